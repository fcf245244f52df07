import { api, CURSOR_PAGINATION } from './api';

const listingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPreview: build.query({ query: () => '/preview', providesTags: ['Listing'] }),
    listFeed: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    createListing: build.mutation({
      query: (data) => ({ method: 'POST', url: '/listings', data }),
      invalidatesTags: ['Listing'],
    }),
  }),
});

export const { useListPreviewQuery, useListFeedInfiniteQuery } = listingsApi;
