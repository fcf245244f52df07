import { EventEmitter } from 'node:events';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createViewerCache } from './viewerCache.js';

const server = setUpTestServer();

async function createCachedMember() {
  const member = await createActiveProfile(server);
  await member.api.get('/me');
  return member;
}

describe('a cached viewer', () => {
  it.each(['/auth/token', '/auth/tokens'])('is refused at once after DELETE %s', async (path) => {
    const member = await createCachedMember();

    await member.api.delete(path);

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it('reads from the new home at once after a move', async () => {
    await createListing(server);
    const member = await createCachedMember();

    await member.api.patch('/me', { homeLat: 10, homeLng: 10 });

    expect((await member.api.get('/listings')).body.items).toEqual([]);
  });

  it('cannot write with a revoked token, even if the eviction is lost', async () => {
    const member = await createCachedMember();

    await server.db.execute(sql`DELETE FROM auth_tokens`);

    expect((await member.api.patch('/me', {})).status).toBe(401);
  });

  it('is not stored if an eviction happened while it was loading', async () => {
    const cache = createViewerCache(new EventEmitter());
    await cache.getViewer('token', async () => {
      cache.evictProfile('ana');
      return { id: 'ana', status: 'active' };
    });

    expect(await cache.getViewer('token', async () => undefined)).toBeUndefined();
  });
});
