import { ALL_TAGS, api } from './api';

// A change to one of these fields changes what every "nearby" list holds or how it names the member.
const WIDELY_USED_FIELDS = [
  'homeLat',
  'browseRadiusM',
  'interests',
  'username',
  'displayName',
  'avatarUrl',
  'locale',
];

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => '/me',
      providesTags: ['Me'],
    }),
    updateMe: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        // The caller of the mutation shows its error.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(api.util.updateQueryData('getMe', undefined, () => result.data));
        }
      },
      invalidatesTags: (profile, error, changes) =>
        profile && WIDELY_USED_FIELDS.some((field) => field in changes) ? ALL_TAGS : ['Me'],
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = meApi;
