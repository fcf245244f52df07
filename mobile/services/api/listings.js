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
    listMyListings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    listProfileListings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: profileId, pageParam }) => ({
        url: `/profiles/${profileId}/listings`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    getListing: build.query({
      query: (listingId) => `/listings/${listingId}`,
      providesTags: ['Listing'],
    }),
    createListing: build.mutation({
      query: (data) => ({ method: 'POST', url: '/listings', data }),
      invalidatesTags: ['Listing'],
    }),
    updateListing: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/listings/${id}`, data }),
      invalidatesTags: ['Listing', 'Request'],
    }),
    bumpListing: build.mutation({
      query: (listingId) => ({ method: 'POST', url: `/listings/${listingId}/bump` }),
      invalidatesTags: ['Listing'],
    }),
    closeListing: build.mutation({
      query: (listingId) => ({ method: 'POST', url: `/listings/${listingId}/close` }),
      invalidatesTags: ['Listing', 'Request', 'Chat'],
    }),
    relistListing: build.mutation({
      query: (listingId) => ({ method: 'POST', url: `/listings/${listingId}/relist` }),
      invalidatesTags: ['Listing'],
    }),
  }),
});

export const {
  useListPreviewQuery,
  useListFeedInfiniteQuery,
  useListMyListingsInfiniteQuery,
  useListProfileListingsInfiniteQuery,
  useGetListingQuery,
  useBumpListingMutation,
  useCloseListingMutation,
  useRelistListingMutation,
} = listingsApi;
