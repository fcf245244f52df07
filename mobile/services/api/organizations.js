import { api, CURSOR_PAGINATION } from './api';

/** The tags that a change to an organization, or to the member's role in it, invalidates. */
export const ORGANIZATION_TAGS = ['Organization', 'OrgAsk', 'Event', 'Listing'];

const organizationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrganizations: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/organizations', params: { cursor: pageParam } }),
      providesTags: ['Organization'],
    }),
    listMyOrganizations: build.query({
      query: () => '/me/organizations',
      providesTags: ['Organization'],
    }),
    getOrganization: build.query({
      query: (orgId) => `/organizations/${orgId}`,
      providesTags: ['Organization'],
    }),
    createOrganization: build.mutation({
      query: (data) => ({ method: 'POST', url: '/organizations', data }),
      invalidatesTags: ['Organization'],
    }),
    updateOrganization: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/organizations/${id}`, data }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
    searchTimeZones: build.query({
      query: (searchText) => ({ url: '/time-zones', params: { q: searchText } }),
      keepUnusedDataFor: 0,
    }),

    listOrgMembers: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: orgId, pageParam }) => ({
        url: `/organizations/${orgId}/members`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Organization'],
    }),
    searchMemberCandidates: build.query({
      query: ({ orgId, searchText }) => ({
        url: `/organizations/${orgId}/member-candidates`,
        params: { q: searchText },
      }),
      // It has no tag, so a neighbor who was just added stays in the results, marked as added.
      keepUnusedDataFor: 0,
    }),
    addOrgMember: build.mutation({
      query: ({ orgId, profileId }) => ({
        method: 'POST',
        url: `/organizations/${orgId}/members`,
        data: { profileId },
      }),
      invalidatesTags: ['Organization'],
    }),
    setOrgMemberRole: build.mutation({
      query: ({ orgId, profileId, role }) => ({
        method: 'PATCH',
        url: `/organizations/${orgId}/members/${profileId}`,
        data: { role },
      }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
    removeOrgMember: build.mutation({
      query: ({ orgId, profileId }) => ({
        method: 'DELETE',
        url: `/organizations/${orgId}/members/${profileId}`,
      }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),

    listOrgListings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: orgId, pageParam }) => ({
        url: `/organizations/${orgId}/listings`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Listing'],
    }),
    setListingHidden: build.mutation({
      query: ({ listingId, isHidden }) => ({
        method: 'POST',
        url: `/listings/${listingId}/${isHidden ? 'hide' : 'unhide'}`,
      }),
      invalidatesTags: ['Listing'],
    }),
  }),
});

export const {
  useListOrganizationsInfiniteQuery,
  useListMyOrganizationsQuery,
  useGetOrganizationQuery,
  useCreateOrganizationMutation,
  useUpdateOrganizationMutation,
  useSearchTimeZonesQuery,
  useListOrgMembersInfiniteQuery,
  useSearchMemberCandidatesQuery,
  useAddOrgMemberMutation,
  useSetOrgMemberRoleMutation,
  useRemoveOrgMemberMutation,
  useListOrgListingsInfiniteQuery,
  useSetListingHiddenMutation,
} = organizationsApi;
