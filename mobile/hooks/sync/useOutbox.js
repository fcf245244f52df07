import { shallowEqual, useSelector } from 'react-redux';
import { useQueuedItems } from './useQueuedItems';

// An item that is being retried stays listed, so that the banner does not flicker.
const isWaiting = (item) => item.status === 'waiting' || Boolean(item.lastError);

function selectRefusedDraftsByKey({ drafts }) {
  return Object.fromEntries(Object.entries(drafts).filter(([, draft]) => draft.refusal));
}

/** Returns the member's unsent writes: waiting queue items and refused drafts. */
export function useOutbox() {
  const waitingItems = useQueuedItems(isWaiting);
  const refusedDraftsByKey = useSelector(selectRefusedDraftsByKey, shallowEqual);
  const refusedDrafts = Object.entries(refusedDraftsByKey).map(([key, draft]) => ({
    key,
    ...draft.refusal,
  }));
  return { waitingItems, refusedDrafts };
}
