import { api, CURSOR_PAGINATION } from './api';

const orgAsksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrgAsks: build.query({
      query: (orgId) => ({ url: '/org-asks', params: { orgId } }),
      providesTags: ['OrgAsk'],
    }),
    getOrgAsk: build.query({
      query: (orgAskId) => `/org-asks/${orgAskId}`,
      providesTags: ['OrgAsk'],
    }),
    createOrgAsk: build.mutation({
      query: (data) => ({ method: 'POST', url: '/org-asks', data }),
      invalidatesTags: ['OrgAsk'],
    }),
    endOrgAsk: build.mutation({
      query: (orgAskId) => ({ method: 'POST', url: `/org-asks/${orgAskId}/end` }),
      invalidatesTags: ['OrgAsk'],
    }),
    setOrgAskGoing: build.mutation({
      query: ({ id, isGoing }) => ({
        method: isGoing ? 'POST' : 'DELETE',
        url: `/org-asks/${id}/responses`,
      }),
      invalidatesTags: ['OrgAsk'],
    }),
    listOrgAskResponses: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: orgAskId, pageParam }) => ({
        url: `/org-asks/${orgAskId}/responses`,
        params: { cursor: pageParam },
      }),
      providesTags: ['OrgAsk'],
    }),
  }),
});

export const {
  useListOrgAsksQuery,
  useGetOrgAskQuery,
  useCreateOrgAskMutation,
  useEndOrgAskMutation,
  useSetOrgAskGoingMutation,
  useListOrgAskResponsesInfiniteQuery,
} = orgAsksApi;
