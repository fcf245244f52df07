import { api, CURSOR_PAGINATION } from './api';

const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEvents: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { orgId }, pageParam }) => ({
        url: '/events',
        params: { orgId, cursor: pageParam },
      }),
      providesTags: ['Event'],
    }),
    getEvent: build.query({ query: (eventId) => `/events/${eventId}`, providesTags: ['Event'] }),
    createEvent: build.mutation({
      query: (data) => ({ method: 'POST', url: '/events', data }),
      invalidatesTags: ['Event'],
    }),
    updateEvent: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/events/${id}`, data }),
      invalidatesTags: ['Event'],
    }),
    cancelEvent: build.mutation({
      query: (eventId) => ({ method: 'POST', url: `/events/${eventId}/cancel` }),
      invalidatesTags: ['Event'],
    }),
    setEventGoing: build.mutation({
      query: ({ id, isGoing }) => ({
        method: isGoing ? 'POST' : 'DELETE',
        url: `/events/${id}/attendees`,
      }),
      invalidatesTags: ['Event'],
    }),
    listEventAttendees: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: eventId, pageParam }) => ({
        url: `/events/${eventId}/attendees`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Event'],
    }),
  }),
});

export const {
  useListEventsInfiniteQuery,
  useGetEventQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useCancelEventMutation,
  useSetEventGoingMutation,
  useListEventAttendeesInfiniteQuery,
} = eventsApi;
