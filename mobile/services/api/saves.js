import { api, CURSOR_PAGINATION } from './api';
import { patchAfterSuccess, patchCachedListing } from './listingCache';

const savesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSavedListings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/saves', params: { cursor: pageParam } }),
      providesTags: ['Save', 'Listing'],
    }),
    listListingSaves: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: listingId, pageParam }) => ({
        url: `/listings/${listingId}/saves`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Save'],
    }),
    // The argument is the whole listing, so that Saved can show it while the save is queued.
    saveListing: build.mutation({
      query: ({ id }) => ({ method: 'POST', url: '/saves', data: { listingId: id } }),
      onQueryStarted: ({ id }, lifecycle) =>
        patchAfterSuccess(lifecycle, patchCachedListing(id, { isSaved: true })),
      invalidatesTags: ['Save'],
    }),
    unsaveListing: build.mutation({
      query: ({ id }) => ({ method: 'DELETE', url: `/saves/${id}` }),
      onQueryStarted: ({ id }, lifecycle) =>
        patchAfterSuccess(lifecycle, patchCachedListing(id, { isSaved: false })),
      invalidatesTags: ['Save'],
    }),
  }),
});

export const { useListSavedListingsInfiniteQuery, useListListingSavesInfiniteQuery } = savesApi;
