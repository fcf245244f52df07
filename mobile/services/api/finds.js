import { MAX_PAGE_SIZE } from '@stoopside/domain/limits';
import { api, CURSOR_PAGINATION } from './api';

const findsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFinds: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: area, pageParam }) => ({
        url: '/finds',
        params: { ...area, limit: MAX_PAGE_SIZE, cursor: pageParam },
      }),
      providesTags: ['Find'],
    }),
    getFind: build.query({ query: (findId) => `/finds/${findId}`, providesTags: ['Find'] }),
    createFind: build.mutation({
      query: (data) => ({ method: 'POST', url: '/finds', data }),
      invalidatesTags: ['Find'],
    }),
    markFindGone: build.mutation({
      query: (findId) => ({ method: 'POST', url: `/finds/${findId}/gone` }),
      invalidatesTags: ['Find'],
    }),
    restoreFind: build.mutation({
      query: (findId) => ({ method: 'POST', url: `/finds/${findId}/restore` }),
      invalidatesTags: ['Find'],
    }),
    confirmFind: build.mutation({
      query: (findId) => ({ method: 'POST', url: `/finds/${findId}/confirm` }),
      invalidatesTags: ['Find'],
    }),
  }),
});

export const {
  useListFindsInfiniteQuery,
  useGetFindQuery,
  useMarkFindGoneMutation,
  useRestoreFindMutation,
  useConfirmFindMutation,
} = findsApi;
