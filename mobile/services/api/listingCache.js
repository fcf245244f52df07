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

/** `data` is a listing, or a list that may hold it. */
function findListing(data, listingId) {
  return [data, ...getListItems(data)].find((item) => item?.id === listingId);
}

/** A thunk that assigns `changes` to every cached copy of a listing. */
export function patchCachedListing(listingId, changes) {
  function updateData(data) {
    const listing = findListing(data, listingId);
    if (listing) {
      Object.assign(listing, changes);
    }
  }

  return (dispatch, getState) => {
    for (const query of api.util.selectInvalidatedBy(getState(), ['Listing'])) {
      dispatch(api.util.updateQueryData(query.endpointName, query.originalArgs, updateData));
    }
  };
}

/** Returns a copy of the listing from any cached query, or undefined. */
export function selectCachedListing(state, listingId) {
  return api.util
    .selectInvalidatedBy(state, ['Listing'])
    .map(({ endpointName, originalArgs }) =>
      api.endpoints[endpointName].select(originalArgs)(state),
    )
    .map(({ data }) => findListing(data, listingId))
    .find(Boolean);
}
