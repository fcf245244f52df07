import { removeDuplicateIds } from '../utils/removeDuplicateIds';
import { submitItem } from './offlineQueueThunks';

const SWIPE_ENDPOINTS = ['likeListing', 'passListing', 'undoPass'];

export const isSwipeItem = ({ endpointName }) => SWIPE_ENDPOINTS.includes(endpointName);
export const isLikeItem = ({ endpointName }) => endpointName === 'likeListing';

/** The swipes of one card share a resource key, so an Undo is never sent before its pass. */
export function submitSwipe(endpointName, card, label) {
  return submitItem({ endpointName, payload: card, resourceKey: `swipe:${card.id}`, label });
}

/** Returns the deck as it will be once the queued `swipeItems` are sent. */
export function applyQueuedSwipes(cards, swipeItems) {
  function isInDeck(card) {
    const lastItem = swipeItems.findLast(({ payload }) => payload.id === card.id);
    return !lastItem || lastItem.endpointName === 'undoPass';
  }

  const queuedCards = swipeItems.map(({ payload }) => payload).reverse();
  return removeDuplicateIds([...queuedCards, ...cards]).filter(isInDeck);
}
