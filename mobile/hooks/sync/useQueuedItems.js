import { shallowEqual, useSelector } from 'react-redux';

/** Returns the offline queue's items that match `predicate`, oldest first. */
export function useQueuedItems(predicate) {
  return useSelector((state) => state.offlineQueue.filter(predicate), shallowEqual);
}
