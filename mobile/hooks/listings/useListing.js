import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../services/api/api';
import { selectCachedListing } from '../../services/api/listingCache';
import { useGetListingQuery } from '../../services/api/listings';

/**
 * Until `query` has loaded, its `currentData` is the copy from a cached list, so the listing opens
 * at once and offline. That copy lacks `isLiked` and `saveCount`.
 */
export function useListing(listingId) {
  const dispatch = useDispatch();
  const query = useGetListingQuery(listingId);
  const currentData = useSelector(
    (state) => query.currentData ?? selectCachedListing(state, listingId),
  );

  function refreshListing() {
    dispatch(api.util.invalidateTags(['Listing', 'Request', 'Save']));
    return query.refetch();
  }

  return { query: { ...query, currentData }, refreshListing };
}
