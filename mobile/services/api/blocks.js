import { ALL_TAGS, api, CURSOR_PAGINATION } from './api';

// A block changes what almost every list holds, so both writes invalidate every tag.
const blocksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlocks: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Block'],
    }),
    blockProfile: build.mutation({
      query: (profileId) => ({ method: 'POST', url: '/blocks', data: { profileId } }),
      invalidatesTags: ALL_TAGS,
    }),
    unblockProfile: build.mutation({
      query: (profileId) => ({ method: 'DELETE', url: `/blocks/${profileId}` }),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const { useListBlocksInfiniteQuery, useBlockProfileMutation, useUnblockProfileMutation } =
  blocksApi;
