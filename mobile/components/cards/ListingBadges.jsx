import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import KindBadge from './KindBadge';

const TONE_BY_STATUS = { in_progress: 'accent', closed: 'neutral', hidden: 'danger' };

/** The kind of a listing, and a badge for each way in which it differs from the usual. Put it in a Row. */
export default function ListingBadges({ listing, showsCategory, tone = 'neutral' }) {
  const { t } = useTranslation();

  return (
    <>
      <KindBadge kind={listing.kind} />
      {showsCategory && <Badge tone={tone} label={t(`common.categories.${listing.category}`)} />}
      {listing.isLoan && <Badge tone={tone} icon="autorenew" label={t('listings.loan')} />}
      {listing.visibility === 'members_only' && (
        <Badge tone={tone} icon="lock-outline" label={t('listings.visibilities.members_only')} />
      )}
      {listing.status !== 'available' && (
        <Badge
          tone={TONE_BY_STATUS[listing.status]}
          label={t(`listings.statuses.${listing.status}`)}
        />
      )}
    </>
  );
}
