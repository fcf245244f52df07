import { api } from './api';

const systemApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({ query: () => '/health' }),
    getConfig: build.query({ query: () => '/config', providesTags: ['Config'] }),
  }),
});

export const { useGetHealthQuery, useGetConfigQuery } = systemApi;
