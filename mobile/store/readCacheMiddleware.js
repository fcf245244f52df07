import { ALL_TAGS, api, restoreReadCache } from '../services/api/api';
import { createReadCache } from './readCache';

/** Lists `[cacheKey, query]` for each query that provided a tag in `oldState` and is not in `newState`. */
function listRemovedQueries(oldState, newState) {
  if (oldState.api.queries === newState.api.queries) {
    return [];
  }
  return api.util
    .selectInvalidatedBy(oldState, ALL_TAGS)
    .filter(({ queryCacheKey }) => !newState.api.queries[queryCacheKey])
    .map(({ queryCacheKey }) => [queryCacheKey, oldState.api.queries[queryCacheKey]]);
}

/**
 * RTK Query removes an invalidated query that no mounted screen uses, which would leave nothing to
 * read offline. This restores it as a cold start does: without tags, until it refetches on mount.
 */
export const readCacheMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const oldState = getState();
    const result = next(action);
    const removedQueries = listRemovedQueries(oldState, getState());
    if (removedQueries.length > 0 && !api.util.resetApiState.match(action)) {
      dispatch(restoreReadCache(createReadCache({ queries: Object.fromEntries(removedQueries) })));
    }
    return result;
  };
