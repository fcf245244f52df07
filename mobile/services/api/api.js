import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { DAY_MS, SECOND_MS } from '@stoopside/domain/durations';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { sendRequest } from './httpClient';

export const ALL_TAGS = [
  'Block',
  'Chat',
  'Config',
  'Deck',
  'Event',
  'Find',
  'Listing',
  'Me',
  'Message',
  'Notification',
  'OrgAsk',
  'Organization',
  'Place',
  'Profile',
  'Report',
  'Request',
  'Save',
  'SavedSearch',
  'Vouch',
];

/** Merges its payload, a result of createReadCache, into the cache. */
export const restoreReadCache = createAction('readCache/restoreReadCache');

function extractRehydrationInfo(action) {
  if (action.type === REMEMBER_REHYDRATED) {
    return action.payload.api;
  }
  return restoreReadCache.match(action) ? action.payload : undefined;
}

/** Each resource's file adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  // Cached data shows at once and is refreshed behind it. It also feeds the offline read cache.
  keepUnusedDataFor: DAY_MS / SECOND_MS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a route that returns `{ items, nextCursor }`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** Returns the items of a list query's data, paged or not. */
export function getListItems(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
}
