import { randomUUID } from 'node:crypto';
import {
  createActiveProfile,
  createPendingProfile,
  signIn,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock, suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { createVouch } from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const getProfile = (viewer, { id }) => viewer.api.get(`/profiles/${id}`);

describe('GET /profiles/:id', () => {
  it('returns only the public fields, also to a pending member', async () => {
    const member = await createActiveProfile(server, { username: 'rosa_m', homeLabel: 'Dean St' });

    const { body } = await getProfile(await createPendingProfile(server), member);

    expect(body).toEqual({
      id: member.id,
      username: 'rosa_m',
      displayName: 'rosa_m',
      avatarUrl: null,
      status: 'active',
      interests: [],
      sharedInterests: [],
      distanceM: expect.any(Number),
      voucher: null,
      givenCount: 0,
      receivedCount: 0,
      neighborCount: 0,
      wouldAgainCount: 0,
      createdAt: member.createdAt,
    });
  });

  it('lists the interests that the viewer shares', async () => {
    const member = await createActiveProfile(server, { interests: ['music', 'art'] });
    const viewer = await createActiveProfile(server, { interests: ['art', 'pets'] });

    expect((await getProfile(viewer, member)).body.sharedInterests).toEqual(['art']);
  });

  it('names the voucher', async () => {
    const { voucher, newMember } = await createVouch(server);

    const { body } = await getProfile(await createActiveProfile(server), newMember);

    expect(body.voucher).toMatchObject({ id: voucher.id, username: voucher.username });
  });

  it('omits a voucher whom the viewer blocked', async () => {
    const { voucher, newMember } = await createVouch(server);
    const viewer = await createActiveProfile(server);
    await createBlock(viewer, voucher);

    expect((await getProfile(viewer, newMember)).body.voucher).toBeNull();
  });

  it('has no distance for a viewer without a home', async () => {
    const member = await createActiveProfile(server);

    const { body } = await getProfile(await signIn(server, 'newcomer@example.org'), member);

    expect(body.distanceM).toBeNull();
  });

  it('returns 404 for a member who blocked the viewer', async () => {
    const member = await createActiveProfile(server);
    const viewer = await createActiveProfile(server);
    await createBlock(member, viewer);

    expect((await getProfile(viewer, member)).status).toBe(404);
  });

  it('returns 404 for a suspended member', async () => {
    const member = await createActiveProfile(server);
    await suspendProfile(server, member);

    expect((await getProfile(await createActiveProfile(server), member)).status).toBe(404);
  });

  it('returns 404 for an unknown id', async () => {
    const viewer = await createActiveProfile(server);

    expect((await getProfile(viewer, { id: randomUUID() })).status).toBe(404);
  });
});
