import { useNavigation } from '@react-navigation/native';
import { isFindLive } from '@stoopside/domain/finds';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getListItems } from '../../services/api/api';
import { useSearchNearbyInfiniteQuery } from '../../services/api/search';
import { addRecentSearch } from '../../store/accountSlice';
import { useNow } from '../useNow';

/** `filters` are the `type` and `kind` of GET /search. */
export function useSearchResults(queryText, filters) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const query = useSearchNearbyInfiniteQuery({ q: queryText, ...filters });
  // The previous results stay on screen until the next ones arrive or fail.
  const data = query.isError ? query.currentData : query.data;

  // A member who opens a result seldom presses the keyboard's search key first.
  useEffect(
    () => navigation.addListener('blur', () => dispatch(addRecentSearch(queryText))),
    [dispatch, navigation, queryText],
  );

  return {
    query,
    results: getListItems(data).filter((item) => item.type !== 'find' || isFindLive(item, now)),
    isApproximate: Boolean(data?.pages[0].isApproximate),
  };
}
