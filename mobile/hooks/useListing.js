import { useDispatch, useSelector } from 'react-redux';
import { api } from '../services/api/api';
import { selectCachedListing } from '../services/api/listingCache';
import { useGetListingQuery } from '../services/api/listings';

/**
 * Until `query` has loaded, `listing` is the copy from a cached list, so it opens at once and offline.
 * That copy lacks `isLiked` and `saveCount`. `listing` is undefined once the server reports it gone.
 */
export function useListing(listingId) {
  const dispatch = useDispatch();
  const query = useGetListingQuery(listingId, { skip: !listingId });
  const listing = useSelector(
    (state) => query.currentData ?? (listingId && selectCachedListing(state, listingId)),
  );

  function refreshListing() {
    dispatch(api.util.invalidateTags(['Listing', 'Request', 'Save']));
    return query.refetch();
  }

  return { query, listing: query.error?.status === 404 ? undefined : listing, refreshListing };
}
