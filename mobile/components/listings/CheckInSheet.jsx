import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useGetListingQuery } from '../../services/api/listings';
import { QueryState } from '../common';
import { BottomSheet } from '../modals';
import { SkeletonRows, StateCard } from '../ui';
import CheckInChoices from './CheckInChoices';

/** Where the check-in notification of an inactive listing leads. */
export default function CheckInSheet({ listingId, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const query = useGetListingQuery(listingId);
  const doneAction = { label: t('common.done'), onPress: onClose };

  return (
    <BottomSheet isOpen title={t('listings.checkIn.title')} onClose={onClose}>
      <QueryState query={query} skeleton={<SkeletonRows count={2} />} gone={{ action: doneAction }}>
        {(listing) =>
          listing.status === 'available' && listing.ownerId === me.id ? (
            <CheckInChoices listing={listing} onClose={onClose} />
          ) : (
            <StateCard
              illustration="check"
              title={t('listings.checkIn.resolved')}
              message={t('listings.checkIn.resolvedMessage', { title: listing.title })}
              action={doneAction}
            />
          )
        }
      </QueryState>
    </BottomSheet>
  );
}
