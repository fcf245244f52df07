const TOKEN_KEY = 'authToken';

/** Per browser tab, so that two tabs can be two members. */
export const tokenStore = {
  readToken: async () => sessionStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => sessionStorage.removeItem(TOKEN_KEY),
};
