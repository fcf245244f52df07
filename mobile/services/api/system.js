import { api } from './api';

export const systemApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({ query: () => '/health' }),
    getConfig: build.query({ query: () => '/config', providesTags: ['Config'] }),
  }),
});

export const { useGetHealthQuery, useGetConfigQuery } = systemApi;
