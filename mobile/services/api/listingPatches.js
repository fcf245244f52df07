// Likes, passes and saves are frequent, so they patch the cache instead of refetching every list.
import { api, getListItems } from './api';

/**
 * For `onQueryStarted`: dispatches `patch` when the mutation succeeds, and again when the queries
 * running at that moment finish, because the server may have answered them before the write.
 */
export async function patchAfterSuccess({ dispatch, queryFulfilled }, patch) {
  try {
    await queryFulfilled;
  } catch {
    // The offline queue retries or reports the failure.
    return;
  }
  dispatch(patch);
  for (const runningQuery of dispatch(api.util.getRunningQueriesThunk())) {
    runningQuery.then(() => dispatch(patch));
  }
}

/** A thunk that assigns `changes` to the listing in each cached listing detail, list and deck. */
export function patchCachedListing(listingId, changes) {
  function updateData(data) {
    const listings = [data, ...getListItems(data)].filter((item) => item?.id === listingId);
    listings.forEach((listing) => Object.assign(listing, changes));
  }

  return (dispatch, getState) => {
    for (const query of api.util.selectInvalidatedBy(getState(), ['Listing'])) {
      dispatch(api.util.updateQueryData(query.endpointName, query.originalArgs, updateData));
    }
  };
}
