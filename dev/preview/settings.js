const STORAGE_KEY = 'previewSettings';

/**
 * The preview's query parameters, kept for the life of the browser tab:
 * `api` (server URL), `fontScale`, `map=off`, and `denied` (a list of camera, location,
 * preciseLocation and notifications).
 */
export const settings = {
  api: process.env.EXPO_PUBLIC_API_URL,
  denied: '',
  fontScale: '1',
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
  ...Object.fromEntries(new URLSearchParams(window.location.search)),
};
sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));

export const isPermissionDenied = (name) => settings.denied.split(',').includes(name);
