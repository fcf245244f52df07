import { api } from './api';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/email', data }),
    }),
    verifyCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    revokeToken: build.mutation({
      query: () => ({ method: 'DELETE', url: '/auth/token' }),
    }),
    revokeAllTokens: build.mutation({
      query: () => ({ method: 'DELETE', url: '/auth/tokens' }),
    }),
  }),
});

export const {
  useSendCodeMutation,
  useVerifyCodeMutation,
  useRevokeTokenMutation,
  useRevokeAllTokensMutation,
} = authApi;
