import { useTranslation } from 'react-i18next';
import { KindBadge } from '../cards';
import { Badge } from '../ui';

/** One badge, to leave room for the Hide button: the kind, or the status once it is not available. */
export default function OrgListingBadge({ listing: { kind, status } }) {
  const { t } = useTranslation();

  return status === 'available' ? (
    <KindBadge kind={kind} />
  ) : (
    <Badge tone="scrim" label={t(`listings.statuses.${status}`)} />
  );
}
