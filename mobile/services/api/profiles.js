import { api, CURSOR_PAGINATION } from './api';

const profilesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query({
      query: (profileId) => `/profiles/${profileId}`,
      // The totals change when a request is completed.
      providesTags: ['Profile', 'Request', 'Me'],
    }),
    listSimilarProfiles: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/neighbors', params: { cursor: pageParam } }),
      providesTags: ['Profile'],
    }),
    listTimeline: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/me/timeline', params: { cursor: pageParam } }),
      providesTags: ['Profile', 'Request'],
    }),
    checkUsername: build.query({
      query: (username) => `/usernames/${username}`,
      keepUnusedDataFor: 0,
      // A refused PATCH /me invalidates this tag, so a name that was just taken is checked again.
      providesTags: ['Me'],
    }),
    locatePostalCode: build.query({ query: (postalCode) => `/postal-codes/${postalCode}` }),
  }),
});

export const {
  useGetProfileQuery,
  useListSimilarProfilesInfiniteQuery,
  useListTimelineInfiniteQuery,
  useCheckUsernameQuery,
  useLazyLocatePostalCodeQuery,
} = profilesApi;
