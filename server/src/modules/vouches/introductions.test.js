import {
  createActiveProfile,
  createPendingProfile,
  DEFAULT_HOME,
  offsetFromHome,
  signIn,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import {
  createIntroducedProfile,
  createVouch,
  postVouch,
} from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const putIntroduction = ({ api }, introduction = 'Hello from Dean St.') =>
  api.put('/me/introduction', { introduction });

async function listIntroductions(viewer) {
  viewer ??= await createActiveProfile(server);
  return (await viewer.api.get('/introductions')).body.items;
}

describe('PUT /me/introduction', () => {
  it.each([
    [9, 400],
    [10, 200],
    [280, 200],
    [281, 400],
  ])('answers %i characters with %i', async (length, expectedStatus) => {
    const member = await createPendingProfile(server);

    expect((await putIntroduction(member, '🪑'.repeat(length))).status).toBe(expectedStatus);
  });

  it('refuses an active member', async () => {
    const { body } = await putIntroduction(await createActiveProfile(server));

    expect(body.code).toBe('already_active');
  });

  it('refuses a member without a username', async () => {
    const member = await signIn(server, 'newcomer@example.org');
    await member.api.patch('/me', { homeLat: DEFAULT_HOME.lat, homeLng: DEFAULT_HOME.lng });

    expect((await putIntroduction(member)).body.code).toBe('username_required');
  });

  it('does not move an edited introduction to the top', async () => {
    const older = await createIntroducedProfile(server);
    server.clock.advance(MINUTE_MS);
    const newer = await createIntroducedProfile(server);
    server.clock.advance(MINUTE_MS);

    await putIntroduction(older);

    expect(await listIntroductions()).toMatchObject([{ id: newer.id }, { id: older.id }]);
  });
});

describe('GET /introductions', () => {
  it('gives a nearby member the token to vouch with', async () => {
    await createIntroducedProfile(server);
    const viewer = await createActiveProfile(server);

    const [introduction] = await listIntroductions(viewer);

    expect((await postVouch(viewer, introduction)).status).toBe(201);
  });

  it('omits a pending member who did not opt in', async () => {
    await createPendingProfile(server);

    expect(await listIntroductions()).toEqual([]);
  });

  it('omits a member outside the browse radius', async () => {
    await createIntroducedProfile(server, { home: offsetFromHome({ eastM: 4000 }) });

    expect(await listIntroductions()).toEqual([]);
  });

  it('omits a withdrawn introduction', async () => {
    const member = await createIntroducedProfile(server);

    await member.api.delete('/me/introduction');

    expect(await listIntroductions()).toEqual([]);
  });

  it('omits a member who has been vouched for', async () => {
    await createVouch(server, { newMember: await createIntroducedProfile(server) });

    expect(await listIntroductions()).toEqual([]);
  });

  it('omits a blocked member', async () => {
    const viewer = await createActiveProfile(server);
    await createBlock(viewer, await createIntroducedProfile(server));

    expect(await listIntroductions(viewer)).toEqual([]);
  });
});
