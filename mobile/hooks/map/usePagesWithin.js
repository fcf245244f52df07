import { useEffect } from 'react';
import { getListItems } from '../../services/api/api';

const MAX_PAGE_COUNT = 6;

/** Loads pages, nearest first, until they reach `radiusM`. Returns whether MAX_PAGE_COUNT truncated them. */
export function usePagesWithin(
  radiusM,
  { currentData, hasNextPage, isFetching, isError, fetchNextPage },
) {
  const isIncomplete = hasNextPage && getListItems(currentData).at(-1)?.distanceM <= radiusM;
  const isAtPageLimit = currentData?.pages.length >= MAX_PAGE_COUNT;
  const shouldFetch = isIncomplete && !isAtPageLimit && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, currentData, fetchNextPage]);
  return isIncomplete && isAtPageLimit;
}
