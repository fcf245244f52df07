import { api, CURSOR_PAGINATION } from './api';

const boardApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBoard: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/board', params: { cursor: pageParam } }),
      providesTags: ['Listing', 'Find', 'OrgAsk', 'Event', 'Profile', 'Vouch', 'Organization'],
    }),
  }),
});

export const { useGetBoardInfiniteQuery } = boardApi;
