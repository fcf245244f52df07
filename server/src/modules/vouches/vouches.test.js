import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { createVouch, postVouch } from '@stoopside/dev/testing/factories/vouches';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function createVouchParties() {
  return {
    voucher: await createActiveProfile(server),
    newMember: await createPendingProfile(server),
  };
}

describe('GET /vouch-links/:token', () => {
  it('shows who is asking and how many vouches are left', async () => {
    const { voucher } = await createVouch(server);
    const newMember = await createPendingProfile(server, { displayName: 'Theo' });

    const { body } = await voucher.api.get(`/vouch-links/${newMember.vouchToken}`);

    expect(body).toMatchObject({ profile: { displayName: 'Theo' }, remainingCount: 4 });
  });

  it('does not vouch', async () => {
    const { voucher, newMember } = await createVouchParties();

    await voucher.api.get(`/vouch-links/${newMember.vouchToken}`);

    expect((await newMember.api.get('/me')).body.status).toBe('pending');
  });

  it('tells the voucher that they have already vouched', async () => {
    const { voucher, newMember } = await createVouch(server);

    const { body } = await voucher.api.get(`/vouch-links/${newMember.vouchToken}`);

    expect(body.profile).toMatchObject({ status: 'active', isVouchedByViewer: true });
  });
});

describe('POST /vouches', () => {
  it('activates the new member and records the voucher', async () => {
    const { voucher, newMember } = await createVouch(server);

    const { body } = await newMember.api.get('/me');

    expect(body).toMatchObject({ status: 'active', vouchedBy: voucher.id, vouchToken: null });
  });

  it('emits profile:update to the new member', async () => {
    const { voucher, newMember } = await createVouchParties();
    const event = waitForEvent(await connectSocket(server, newMember), 'profile:update');

    await postVouch(voucher, newMember);

    expect(await event).toEqual({ id: newMember.id });
  });

  it('returns the stored vouch for a repeat', async () => {
    const { id, voucher, newMember } = await createVouch(server);

    expect(await postVouch(voucher, newMember)).toMatchObject({ status: 201, body: { id } });
  });

  it('notifies once for two concurrent requests from one voucher', async () => {
    const { voucher, newMember } = await createVouchParties();

    await Promise.all([postVouch(voucher, newMember), postVouch(voucher, newMember)]);

    expect(await listStoredNotifications(server, newMember)).toMatchObject([
      { type: 'vouch_received', path: 'vouch-wait' },
    ]);
  });

  it('accepts one of two concurrent vouchers', async () => {
    const { voucher, newMember } = await createVouchParties();
    const otherVoucher = await createActiveProfile(server);

    const responses = await Promise.all([
      postVouch(voucher, newMember),
      postVouch(otherVoucher, newMember),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('refuses a pending member who submits their own token', async () => {
    const newMember = await createPendingProfile(server);

    expect(await postVouch(newMember, newMember)).toMatchObject({
      status: 403,
      body: { error: 'Needs a vouch' },
    });
  });

  it('does not accept a profile id as the token', async () => {
    const { voucher, newMember } = await createVouchParties();

    expect((await voucher.api.post('/vouches', { token: newMember.id })).status).toBe(404);
  });

  it('returns 404 when the new member blocked the voucher', async () => {
    const { voucher, newMember } = await createVouchParties();
    await createBlock(newMember, voucher);

    expect((await postVouch(voucher, newMember)).status).toBe(404);
  });

  it("returns 409 for another vouch's id", async () => {
    const { id, voucher } = await createVouch(server);
    const { vouchToken: token } = await createPendingProfile(server);

    const response = await voucher.api.post('/vouches', { id, token });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});
