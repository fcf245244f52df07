import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listSearchTitles, searchAs } from '@stoopside/dev/testing/factories/search';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { COMMON_MATCH_COUNT } from './service.js';

const server = setUpTestServer();

/** Inserts "Lamp 1", "Lamp 2" and so on, each a minute older. The API limits listings per day. */
async function createManyLamps() {
  const owner = await createActiveProfile(server);
  await server.db.execute(sql`
    INSERT INTO listings (owner_id, kind, category, title, lat, lng, last_activity_at, created_at)
    SELECT id, 'give', 'good', 'Lamp ' || lamp_number, public_lat, public_lng,
      created_at - lamp_number * interval '1 minute', created_at
    FROM profiles, generate_series(1, ${COMMON_MATCH_COUNT}) AS lamp_number
    WHERE id = ${owner.id}`);
  return owner;
}

describe('a search with COMMON_MATCH_COUNT matches', () => {
  it('pages by recent activity', async () => {
    const owner = await createManyLamps();
    const { nextCursor } = await searchAs(owner, 'lamp', { limit: 2 });

    const titles = await listSearchTitles(owner, 'lamp', { limit: 2, cursor: nextCursor });

    expect(titles).toEqual(['Lamp 3', 'Lamp 4']);
  });

  it('applies the visibility rule', async () => {
    const viewer = await createActiveProfile(server);
    await createBlock(viewer, await createManyLamps());

    expect(await listSearchTitles(viewer, 'lamp')).toEqual([]);
  });
});
