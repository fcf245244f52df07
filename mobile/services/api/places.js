import { MAX_PAGE_SIZE } from '@stoopside/domain/limits';
import { api, CURSOR_PAGINATION } from './api';

const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { area, types }, pageParam }) => ({
        url: '/places',
        params: { ...area, types: types?.join(','), limit: MAX_PAGE_SIZE, cursor: pageParam },
      }),
      providesTags: ['Place'],
    }),
    getPlace: build.query({ query: (placeId) => `/places/${placeId}`, providesTags: ['Place'] }),
    reportStockStatus: build.mutation({
      query: ({ placeId, status }) => ({
        method: 'POST',
        url: `/places/${placeId}/status`,
        data: { status },
      }),
      invalidatesTags: ['Place'],
    }),
  }),
});

export const { useListPlacesInfiniteQuery, useGetPlaceQuery, useReportStockStatusMutation } =
  placesApi;
