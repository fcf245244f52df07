export function isSaveItem({ endpointName }) {
  return endpointName === 'saveListing' || endpointName === 'unsaveListing';
}

/** Whether `listing` is saved once the offline queue's `items` are sent. */
export function isSavedAfterQueue(listing, items) {
  const lastItem = items.findLast((item) => isSaveItem(item) && item.payload.id === listing.id);
  return lastItem ? lastItem.endpointName === 'saveListing' : listing.isSaved;
}
