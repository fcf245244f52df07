/** The offline queue's resource key for the creation and the edits of a listing. */
export const getListingResourceKey = (listingId) => `listing:${listingId}`;

export function selectLatestListingItem(state, listingId) {
  const resourceKey = getListingResourceKey(listingId);
  return state.offlineQueue.findLast((item) => item.resourceKey === resourceKey);
}
