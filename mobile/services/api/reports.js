import { ALL_TAGS, api, CURSOR_PAGINATION } from './api';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Report'],
    }),
    listReports: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: status, pageParam }) => ({
        url: '/moderation/reports',
        params: { status, cursor: pageParam },
      }),
      providesTags: ['Report'],
    }),
    getReport: build.query({
      query: (reportId) => `/moderation/reports/${reportId}`,
      providesTags: ['Report'],
    }),
    applyModerationAction: build.mutation({
      query: ({ reportId, type, note }) => ({
        method: 'POST',
        url: `/moderation/reports/${reportId}/${type}`,
        data: { note },
      }),
      invalidatesTags: ALL_TAGS,
    }),
    listModerationActions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/moderation/actions', params: { cursor: pageParam } }),
      providesTags: ['Report'],
    }),
  }),
});

export const {
  useCreateReportMutation,
  useListReportsInfiniteQuery,
  useGetReportQuery,
  useApplyModerationActionMutation,
  useListModerationActionsInfiniteQuery,
} = reportsApi;
