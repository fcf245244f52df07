import { useDispatch } from 'react-redux';
import { api } from '../services/api/api';
import { useGetListingQuery } from '../services/api/listings';

/** `listing` is undefined until it has loaded, and once the server reports that it is gone. */
export function useListing(listingId) {
  const dispatch = useDispatch();
  const query = useGetListingQuery(listingId, { skip: !listingId });
  const listing = query.error?.status === 404 ? undefined : query.currentData;

  function refreshListing() {
    dispatch(api.util.invalidateTags(['Listing', 'Request', 'Save']));
    return query.refetch();
  }

  return { query, listing, refreshListing };
}
