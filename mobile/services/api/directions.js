import { api } from './api';

const directionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDirections: build.query({
      query: ({ type, id, origin }) => ({
        url: `/${type === 'find' ? 'finds' : 'places'}/${id}/directions`,
        params: origin,
      }),
    }),
  }),
});

export const { useGetDirectionsQuery } = directionsApi;
