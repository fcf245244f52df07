import { api, CURSOR_PAGINATION } from './api';

/** The tags that a change to a request invalidates. */
export const EXCHANGE_TAGS = ['Request', 'Chat', 'Message', 'Listing', 'Profile'];

/** Shows a mutation's result on the card at once, ahead of the refetch. */
async function cacheUpdatedRequest({ id }, { dispatch, queryFulfilled }) {
  // The caller of the mutation reports its failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    dispatch(api.util.updateQueryData('getRequest', id, () => result.data));
  }
}

const UPDATE_OPTIONS = { onQueryStarted: cacheUpdatedRequest, invalidatesTags: EXCHANGE_TAGS };

const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRequest: build.query({
      query: (requestId) => `/requests/${requestId}`,
      providesTags: ['Request'],
    }),
    listListingRequests: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { listingId, state }, pageParam }) => ({
        url: `/listings/${listingId}/requests`,
        params: { state, cursor: pageParam },
      }),
      providesTags: ['Request'],
    }),
    createRequest: build.mutation({
      query: (data) => ({ method: 'POST', url: '/requests', data }),
      invalidatesTags: EXCHANGE_TAGS,
    }),
    updateTerms: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/requests/${id}`, data }),
      ...UPDATE_OPTIONS,
    }),
    acceptRequest: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/requests/${id}/accept`, data }),
      ...UPDATE_OPTIONS,
    }),
    declineRequest: build.mutation({
      query: ({ id }) => ({ method: 'POST', url: `/requests/${id}/decline` }),
      ...UPDATE_OPTIONS,
    }),
    cancelRequest: build.mutation({
      query: ({ id }) => ({ method: 'POST', url: `/requests/${id}/cancel` }),
      ...UPDATE_OPTIONS,
    }),
    completeRequest: build.mutation({
      query: ({ id }) => ({ method: 'POST', url: `/requests/${id}/complete` }),
      ...UPDATE_OPTIONS,
    }),
    proposePickup: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/requests/${id}/pickup`, data }),
      ...UPDATE_OPTIONS,
    }),
    confirmPickup: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/requests/${id}/pickup/confirm`, data }),
      ...UPDATE_OPTIONS,
    }),
    createReview: build.mutation({
      query: (data) => ({ method: 'POST', url: '/reviews', data }),
      invalidatesTags: EXCHANGE_TAGS,
    }),
  }),
});

export const {
  useAcceptRequestMutation,
  useCancelRequestMutation,
  useCompleteRequestMutation,
  useConfirmPickupMutation,
  useCreateRequestMutation,
  useCreateReviewMutation,
  useDeclineRequestMutation,
  useGetRequestQuery,
  useListListingRequestsInfiniteQuery,
  useProposePickupMutation,
  useUpdateTermsMutation,
} = requestsApi;
