import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useActivityLabel } from '../../hooks/listings/useActivityLabel';
import { useStyles } from '../../hooks/useStyles';
import { selectLatestListingItem } from '../../store/queuedListings';
import { ListingBadges } from '../cards';
import { Notice, Row, Text } from '../ui';

const ICON_BY_STATUS = {
  in_progress: 'handshake-outline',
  closed: 'archive-outline',
  hidden: 'eye-off-outline',
};

/** The text of a listing, with its owner's queued edit applied. */
export default function ListingSummary({ listing: storedListing }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const queuedChanges = useSelector(
    (state) => selectLatestListingItem(state, storedListing.id)?.payload,
  );
  const listing = { ...storedListing, ...queuedChanges };
  const activityLabel = useActivityLabel(listing);

  return (
    <>
      {queuedChanges && <Notice icon="clock-outline" title={t('listings.detail.editWaiting')} />}
      <Row wraps isSpread>
        <Row wraps gap="xs" style={styles.badges}>
          <ListingBadges listing={listing} showsCategory />
        </Row>
        <Text variant="caption" color="textMuted">
          {activityLabel}
        </Text>
      </Row>
      <Text variant="title">{listing.title}</Text>
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      {listing.status !== 'available' && (
        <Notice
          icon={ICON_BY_STATUS[listing.status]}
          message={t(`listings.detail.statusNotices.${listing.status}`)}
        />
      )}
      {listing.isLoan && (
        <Notice tone="primary" icon="autorenew" message={t('listings.detail.loanNotice')} />
      )}
    </>
  );
}

const createStyles = () => ({ badges: { flexShrink: 1 } });
