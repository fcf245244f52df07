import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

describe('tokenStore', () => {
  it('reads the token from secure storage', async () => {
    await tokenStore.writeToken('secret');

    expect(await tokenStore.readToken()).toBe('secret');
  });

  it('returns null after the token is deleted', async () => {
    await tokenStore.writeToken('secret');

    await tokenStore.deleteToken();

    expect(await tokenStore.readToken()).toBeNull();
  });
});
