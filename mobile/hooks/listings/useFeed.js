import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../services/api/api';
import { useListFeedInfiniteQuery } from '../../services/api/listings';

/** `filters` is `{ kind?, category? }`. `refreshListings` also refetches the deck above the feed. */
export function useFeed() {
  const dispatch = useDispatch();
  const [filters, setFilters] = useState({});
  const query = useListFeedInfiniteQuery(filters);

  function refreshListings() {
    dispatch(api.util.invalidateTags(['Listing']));
    return query.refetch();
  }

  return { query, filters, setFilters, refreshListings };
}
