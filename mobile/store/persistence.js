import { rememberEnhancer } from 'redux-remember';
import { createReadCache } from './readCache';

// Raise this when a stored shape or a queued endpointName changes, and migrate in unserializeSlice.
const STORAGE_VERSION = 1;
const PERSISTED_SLICES = ['account', 'api', 'drafts', 'link', 'offlineQueue', 'preferences'];
const PERSIST_THROTTLE_MS = 200;

function serializeSlice(state, sliceName) {
  return JSON.stringify({
    version: STORAGE_VERSION,
    state: sliceName === 'api' ? createReadCache(state) : state,
  });
}

function unserializeSlice(text) {
  return JSON.parse(text).state;
}

export function createPersistenceEnhancer(storage) {
  return rememberEnhancer(storage, PERSISTED_SLICES, {
    prefix: 'stoopside.',
    serialize: serializeSlice,
    unserialize: unserializeSlice,
    persistThrottle: PERSIST_THROTTLE_MS,
  });
}
