import { Photo } from '../ui';

export default function OrganizationLogo({ orgId, url, size }) {
  return (
    <Photo
      url={url}
      illustration="houses"
      tintId={orgId}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
