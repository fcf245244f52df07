import { api } from './api';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that the export never enters the persisted read cache.
    exportAccount: build.mutation({ query: () => '/me/export' }),
    deleteAccount: build.mutation({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});

export const { useExportAccountMutation, useDeleteAccountMutation } = accountApi;
