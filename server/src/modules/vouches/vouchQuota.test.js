import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import {
  createVouch,
  exhaustVouchQuota,
  postVouch,
} from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function createPartiesAtLimit() {
  const voucher = await createActiveProfile(server);
  await exhaustVouchQuota(server, voucher);
  return { voucher, newMember: await createPendingProfile(server) };
}

describe('the limit of five vouches in 30 days', () => {
  it('returns 429 for a sixth vouch 1 ms before the 30 days end', async () => {
    const { voucher, newMember } = await createPartiesAtLimit();
    server.clock.advance(30 * DAY_MS - 1);

    expect(await postVouch(voucher, newMember)).toMatchObject({
      status: 429,
      body: { code: 'vouch_limit' },
    });
  });

  it('accepts a sixth vouch after exactly 30 days', async () => {
    const { voucher, newMember } = await createPartiesAtLimit();
    server.clock.advance(30 * DAY_MS);

    expect((await postVouch(voucher, newMember)).status).toBe(201);
  });

  it('leaves the new member pending after a refusal', async () => {
    const { voucher, newMember } = await createPartiesAtLimit();

    await postVouch(voucher, newMember);

    expect((await newMember.api.get('/me')).body.status).toBe('pending');
  });

  it('counts nextAllowedAt from the oldest vouch in the window', async () => {
    const { voucher, createdAt } = await createVouch(server);
    server.clock.advance(10 * DAY_MS);
    await Promise.all(Array.from({ length: 4 }, () => createVouch(server, { voucher })));

    const { body } = await postVouch(voucher, await createPendingProfile(server));

    expect(body.nextAllowedAt).toBe(addDuration(createdAt, 30 * DAY_MS).toISOString());
  });

  it('reports the exhausted quota on the vouch link', async () => {
    const { voucher, newMember } = await createPartiesAtLimit();

    const { body } = await voucher.api.get(`/vouch-links/${newMember.vouchToken}`);

    expect(body).toMatchObject({
      remainingCount: 0,
      nextAllowedAt: addDuration(server.clock.now(), 30 * DAY_MS).toISOString(),
    });
  });

  it('accepts exactly five of eight concurrent vouches', async () => {
    const voucher = await createActiveProfile(server);
    const newMembers = await Promise.all(
      Array.from({ length: 8 }, () => createPendingProfile(server)),
    );

    const responses = await Promise.all(
      newMembers.map((newMember) => postVouch(voucher, newMember)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      201, 201, 201, 201, 201, 429, 429, 429,
    ]);
  });
});
