import { useDeviceServices } from '../context/DeviceServicesContext';

/** `path` is a screen path such as `listings/<id>`; the server has a web page for it under /l/. */
export function useShareLink() {
  const { apiUrl, system } = useDeviceServices();
  const getLinkUrl = (path) => `${apiUrl}/l/${path}`;

  return {
    getLinkUrl,
    shareLink: (path, message) => system.shareLink({ message, url: getLinkUrl(path) }),
  };
}
