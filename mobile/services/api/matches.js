import { api, CURSOR_PAGINATION } from './api';

const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMatches: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { kind, title }, pageParam }) => ({
        url: '/matches',
        params: { kind, title, cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    listSwapSuggestions: build.query({
      query: () => '/swap-suggestions',
      providesTags: ['Listing', 'Request'],
    }),
  }),
});

export const { useListMatchesInfiniteQuery, useListSwapSuggestionsQuery } = matchesApi;
