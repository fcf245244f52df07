import { api, CURSOR_PAGINATION } from './api';

const vouchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVouchLink: build.query({
      query: (token) => `/vouch-links/${encodeURIComponent(token)}`,
      providesTags: ['Vouch', 'Profile'],
    }),
    createVouch: build.mutation({
      query: (data) => ({ method: 'POST', url: '/vouches', data }),
      invalidatesTags: ['Vouch', 'Profile'],
    }),
    listIntroductions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/introductions', params: { cursor: pageParam } }),
      providesTags: ['Vouch', 'Profile'],
    }),
    saveIntroduction: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/me/introduction', data }),
      invalidatesTags: ['Me'],
    }),
    deleteIntroduction: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me/introduction' }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const {
  useGetVouchLinkQuery,
  useCreateVouchMutation,
  useListIntroductionsInfiniteQuery,
  useSaveIntroductionMutation,
  useDeleteIntroductionMutation,
} = vouchesApi;
