import { LRUCache } from 'lru-cache';
import { runAfterCommit } from '../../db/transaction.js';

const MAX_VIEWER_COUNT = 5000;
// Bounds how long a read can be stale if another process's eviction event is lost.
const VIEWER_TTL_MS = 10_000;
const EVICTION_EVENT = 'viewer:evict';

/** Remembers active members by token, which saves a read its second database round trip. */
export function createViewerCache(io) {
  const viewersByToken = new LRUCache({ max: MAX_VIEWER_COUNT, ttl: VIEWER_TTL_MS });
  let evictionCount = 0;

  function evictProfile(profileId) {
    evictionCount += 1;
    const entries = [...viewersByToken].filter(([, viewer]) => viewer.id === profileId);
    entries.forEach(([token]) => viewersByToken.delete(token));
  }
  io.on(EVICTION_EVENT, evictProfile);

  async function loadAndStore(token, loadViewer) {
    const evictionCountBefore = evictionCount;
    const viewer = await loadViewer();
    // After an eviction during the query, the row may predate the change that caused it.
    if (viewer?.status === 'active' && evictionCount === evictionCountBefore) {
      viewersByToken.set(token, viewer);
    }
    return viewer;
  }

  return {
    getViewer: (token, loadViewer) => viewersByToken.get(token) ?? loadAndStore(token, loadViewer),
    evictProfile,
    clear: () => viewersByToken.clear(),
  };
}

/** Evicts a member from the cache of every server process, after the current transaction commits. */
export function evictViewer(context, profileId) {
  runAfterCommit(context, () => {
    context.viewerCache.evictProfile(profileId);
    context.io.serverSideEmit(EVICTION_EVENT, profileId);
  });
}
