import { api, CURSOR_PAGINATION } from './api';

// Every pause in typing leaves a cache entry, so unused results are dropped early.
const UNUSED_RESULTS_LIFETIME_SECONDS = 300;

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchNearby: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, cursor: pageParam },
      }),
      keepUnusedDataFor: UNUSED_RESULTS_LIFETIME_SECONDS,
      providesTags: ['Listing', 'Find', 'Event', 'Place', 'Organization'],
    }),
    listSavedSearches: build.query({
      query: () => '/saved-searches',
      providesTags: ['SavedSearch'],
    }),
    createSavedSearch: build.mutation({
      query: (query) => ({ method: 'POST', url: '/saved-searches', data: { query } }),
      invalidatesTags: ['SavedSearch'],
    }),
    deleteSavedSearch: build.mutation({
      query: (savedSearchId) => ({ method: 'DELETE', url: `/saved-searches/${savedSearchId}` }),
      invalidatesTags: ['SavedSearch'],
    }),
  }),
});

export const {
  useSearchNearbyInfiniteQuery,
  useListSavedSearchesQuery,
  useCreateSavedSearchMutation,
  useDeleteSavedSearchMutation,
} = searchApi;
