import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { DAY_MS } from '@stoopside/domain/durations';
import { api } from '../services/api/api';
import { systemApi } from '../services/api/system';
import { readCacheMiddleware } from './readCacheMiddleware';

const CONFIG = { contactEmail: 'help@example.org' };

/** Resolves to a store with CONFIG cached under getConfig, which has no subscriber. */
async function createStoreWithConfig() {
  const store = configureStore({
    reducer: combineSlices(api),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware().concat(readCacheMiddleware, api.middleware),
  });
  await store.dispatch(api.util.upsertQueryData('getConfig', undefined, CONFIG));
  return store;
}

const getCachedConfig = (store) => systemApi.endpoints.getConfig.select()(store.getState()).data;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('readCacheMiddleware', () => {
  it('keeps the data of an invalidated query without subscribers', async () => {
    const store = await createStoreWithConfig();

    store.dispatch(api.util.invalidateTags(['Config']));

    expect(getCachedConfig(store)).toEqual(CONFIG);
  });

  it('restores nothing after resetApiState', async () => {
    const store = await createStoreWithConfig();

    store.dispatch(api.util.resetApiState());

    expect(getCachedConfig(store)).toBeUndefined();
  });

  it('lets a restored query expire after keepUnusedDataFor', async () => {
    const store = await createStoreWithConfig();
    store.dispatch(api.util.invalidateTags(['Config']));

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(getCachedConfig(store)).toBeUndefined();
  });
});
