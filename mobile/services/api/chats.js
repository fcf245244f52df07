import { emitWithAck } from '../realtime/socket';
import { api, CURSOR_PAGINATION, getListItems } from './api';

const MESSAGE_PAGE_SIZE = 30;

const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChats: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/chats', params: { cursor: pageParam } }),
      providesTags: ['Chat'],
    }),
    countUnreadChats: build.query({ query: () => '/chats/unread-count', providesTags: ['Chat'] }),
    getChat: build.query({ query: (chatId) => `/chats/${chatId}`, providesTags: ['Chat'] }),
    listMessages: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: chatId, pageParam }) => ({
        url: `/chats/${chatId}/messages`,
        params: { cursor: pageParam, limit: MESSAGE_PAGE_SIZE },
      }),
      providesTags: (data, error, chatId) => [{ type: 'Message', id: chatId }],
    }),
    openChat: build.mutation({
      query: (profileId) => ({ method: 'POST', url: '/chats', data: { profileId } }),
      invalidatesTags: ['Chat'],
    }),
    markChatRead: build.mutation({
      query: ({ chatId, ...data }) => ({ method: 'POST', url: `/chats/${chatId}/read`, data }),
      invalidatesTags: ['Chat', 'Notification'],
    }),
    sendMessage: build.mutation({
      async queryFn({ photoUrls, ...fields }, { dispatch, extra }) {
        const payload = { ...fields, photoUrl: photoUrls[0] };
        const result = await emitWithAck(extra.socket, 'message:send', payload);
        if (result.data) {
          dispatch(cacheMessage(result.data.message));
        }
        return result;
      },
      // Success is followed by message:new. A refusal can mean that the chat became read-only.
      invalidatesTags: (data, error) => (error ? ['Chat'] : []),
    }),
  }),
});

/** Adds `message` to its cached thread, so that it shows before the thread is refetched. */
export function cacheMessage(message) {
  return chatsApi.util.updateQueryData('listMessages', message.chatId, (thread) => {
    if (!getListItems(thread).some(({ id }) => id === message.id)) {
      const { items } = thread.pages[0];
      items.push(message);
      items.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    }
  });
}

export function dropOlderMessagePages(chatId) {
  return chatsApi.util.updateQueryData('listMessages', chatId, (thread) => {
    thread.pages.splice(1);
    thread.pageParams.splice(1);
  });
}

export const {
  useListChatsInfiniteQuery,
  useCountUnreadChatsQuery,
  useGetChatQuery,
  useListMessagesInfiniteQuery,
  useOpenChatMutation,
  useMarkChatReadMutation,
} = chatsApi;
