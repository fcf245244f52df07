import { Image } from 'expo-image';
import { useEffect } from 'react';
import { getListItems } from '../../services/api/api';
import { useGetDeckQuery } from '../../services/api/deck';
import { applyQueuedSwipes, isSwipeItem } from '../../store/queuedSwipes';
import { useQueuedItems } from '../sync/useQueuedItems';

const REFETCH_BELOW_CARD_COUNT = 10;
const PREFETCHED_CARD_COUNT = 6;

function moveToFront(cards, cardId) {
  return [...cards.filter(({ id }) => id === cardId), ...cards.filter(({ id }) => id !== cardId)];
}

/** Returns the deck's `query` and `cards`, with `topCardId` first, and prefetches the next cards and photos. */
export function useDeckCards(topCardId) {
  const query = useGetDeckQuery();
  const { currentData, isFetching, isError, refetch } = query;
  const swipeItems = useQueuedItems(isSwipeItem);
  const cachedCards = getListItems(currentData);
  const cards = moveToFront(applyQueuedSwipes(cachedCards, swipeItems), topCardId);
  const needsMoreCards =
    Boolean(currentData?.nextCursor) && cachedCards.length < REFETCH_BELOW_CARD_COUNT;

  useEffect(() => {
    if (needsMoreCards && !isFetching && !isError) {
      refetch();
    }
  }, [needsMoreCards, isFetching, isError, refetch]);

  useEffect(() => {
    const urls = cards
      .slice(0, PREFETCHED_CARD_COUNT)
      .flatMap(({ photoUrls }) => photoUrls.slice(0, 1));
    if (urls.length > 0) {
      Image.prefetch(urls, 'disk');
    }
  }, [cards]);

  return { query, cards };
}
