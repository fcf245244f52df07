import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListProfileListingsInfiniteQuery } from '../../services/api/listings';
import { getListingPhoto } from '../../utils/listingPhoto';
import { KindBadge, RowCard } from '../cards';
import { LoadMoreButton, QueryState } from '../common';
import { BottomSheet } from '../modals';
import { SkeletonRows, StateCard } from '../ui';

/** Lets the member choose which of `profile`'s listings to request. */
export default function ListingPickerSheet({ profile, onPick, onClose }) {
  const { t } = useTranslation();
  const query = useListProfileListingsInfiniteQuery(profile.id);
  const listings = getListItems(query.currentData);

  return (
    <BottomSheet isOpen title={t('chats.request.choose')} onClose={onClose}>
      {listings.map((listing) => (
        <RowCard
          key={listing.id}
          photo={getListingPhoto(listing)}
          badges={<KindBadge kind={listing.kind} />}
          title={listing.title}
          onPress={() => onPick(listing.id)}
        />
      ))}
      {listings.length === 0 && (
        <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
          {() => (
            <StateCard
              illustration="mailbox"
              title={t('chats.request.empty', { name: profile.displayName })}
              action={{ label: t('common.gotIt'), onPress: onClose }}
            />
          )}
        </QueryState>
      )}
      {query.hasNextPage && <LoadMoreButton query={query} />}
    </BottomSheet>
  );
}
