import { api, CURSOR_PAGINATION } from './api';

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: ['Notification'],
    }),
    countUnreadNotifications: build.query({
      query: () => '/notifications/unread-count',
      providesTags: ['Notification'],
    }),
    markNotificationsRead: build.mutation({
      query: (path) => ({ method: 'POST', url: '/notifications/read', data: { path } }),
      invalidatesTags: ['Notification'],
    }),
    registerDeviceToken: build.mutation({
      query: (data) => ({ method: 'POST', url: '/device-tokens', data }),
    }),
  }),
});

/** A thunk that sends this phone's current push token to the server, if it has one. */
export function registerDevice() {
  return async (dispatch, getState, { deviceServices }) => {
    const deviceToken = await deviceServices.notifications.getDeviceToken();
    if (deviceToken) {
      const { registerDeviceToken } = notificationsApi.endpoints;
      await dispatch(registerDeviceToken.initiate(deviceToken, { track: false }));
    }
  };
}

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
