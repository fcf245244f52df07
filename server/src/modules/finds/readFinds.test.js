import { createFind } from '@stoopside/dev/testing/factories/finds';
import {
  createActiveProfile,
  createPendingProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { moderateTarget, suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function listTitles(member, query) {
  const { body } = await member.api.get('/finds', { query });
  return body.items.map(({ title }) => title);
}

describe('GET /finds', () => {
  it("lists the finds within the member's browse radius, nearest first", async () => {
    await createFind(server, { title: 'Middle', ...offsetFromHome({ northM: 3100 }) });
    await createFind(server, { title: 'Outside', ...offsetFromHome({ northM: 3300 }) });
    await createFind(server, { title: 'Nearest', ...offsetFromHome({ eastM: 100 }) });

    expect(await listTitles(await createPendingProfile(server))).toEqual(['Nearest', 'Middle']);
  });

  it('lists the area that lat, lng and radiusM name', async () => {
    const center = offsetFromHome({ northM: 20_000 });
    const { poster } = await createFind(server, { title: 'Inside', ...center });
    await createFind(server, { title: 'Outside', ...offsetFromHome({ northM: 20_060 }) });

    expect(await listTitles(poster, { ...center, radiusM: 50 })).toEqual(['Inside']);
  });

  it('pages through finds at the same distance without repeating one', async () => {
    const { poster } = await createFind(server, { title: 'Chair' });
    await createFind(server, { poster, title: 'Table' });
    const { body: firstPage } = await poster.api.get('/finds?limit=1');

    const secondTitles = await listTitles(poster, { cursor: firstPage.nextCursor });

    expect([firstPage.items[0].title, ...secondTitles].sort()).toEqual(['Chair', 'Table']);
  });

  it('refuses lat without lng', async () => {
    const member = await createActiveProfile(server);

    expect((await member.api.get('/finds?lat=40.68')).status).toBe(400);
  });

  it.each([
    [DAY_MS - 1, 1],
    [DAY_MS, 0],
  ])('after %i ms lists %i finds', async (elapsedMs, expectedCount) => {
    const { poster } = await createFind(server);

    server.clock.advance(elapsedMs);

    expect(await listTitles(poster)).toHaveLength(expectedCount);
  });

  it('omits a find that a moderator removed', async () => {
    const find = await createFind(server);

    await moderateTarget(server, 'remove', 'find', find);

    expect(await listTitles(find.poster)).toEqual([]);
  });

  it("omits a suspended member's find", async () => {
    const { poster } = await createFind(server);

    await suspendProfile(server, poster);

    expect(await listTitles(await createActiveProfile(server))).toEqual([]);
  });
});

describe('GET /finds/:id', () => {
  it('does not identify the poster', async () => {
    const { id, poster } = await createFind(server);
    const member = await createActiveProfile(server);

    const find = await requireSuccess(member.api.get(`/finds/${id}`));

    expect(JSON.stringify(find)).not.toContain(poster.id);
  });

  it('returns 404 once the find has expired', async () => {
    const { id, poster } = await createFind(server);

    server.clock.advance(DAY_MS);

    expect((await poster.api.get(`/finds/${id}`)).status).toBe(404);
  });
});

describe('GET /finds/:id/directions', () => {
  it('returns the straight-line distance and bearing', async () => {
    const { id, poster } = await createFind(server, offsetFromHome({ northM: -400, eastM: -300 }));

    const { body } = await poster.api.get(`/finds/${id}/directions`, { query: DEFAULT_HOME });

    expect(body).toEqual({ distanceM: 500, bearingDegrees: 217 });
  });
});
