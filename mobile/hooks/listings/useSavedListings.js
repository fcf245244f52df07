import { getListItems } from '../../services/api/api';
import { useListSavedListingsInfiniteQuery } from '../../services/api/saves';
import { isSavedAfterQueue, isSaveItem } from '../../store/queuedSaves';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { useQueuedItems } from '../sync/useQueuedItems';

/** Returns the Saved `query`, and its `listings` with the queued saves and unsaves applied. */
export function useSavedListings() {
  const query = useListSavedListingsInfiniteQuery();
  const queuedItems = useQueuedItems(isSaveItem);
  const queuedListings = queuedItems.map(({ payload }) => payload).reverse();
  const listings = removeDuplicateIds([...queuedListings, ...getListItems(query.currentData)]);

  return { query, listings: listings.filter((listing) => isSavedAfterQueue(listing, queuedItems)) };
}
