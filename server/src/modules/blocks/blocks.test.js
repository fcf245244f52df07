import { createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function createBlockedPair() {
  const blocker = await createActiveProfile(server);
  const blocked = await createActiveProfile(server);
  await createBlock(blocker, blocked);
  return { blocker, blocked };
}

describe('POST /blocks', () => {
  it('stores one block for two simultaneous requests', async () => {
    const blocker = await createActiveProfile(server);
    const blocked = await createActiveProfile(server);

    await Promise.all([createBlock(blocker, blocked), createBlock(blocker, blocked)]);

    const { body } = await blocker.api.get('/blocks');
    expect(body.items).toMatchObject([{ profile: { id: blocked.id } }]);
  });

  it("returns 400 for the viewer's own id", async () => {
    const member = await createActiveProfile(server);

    const response = await member.api.post('/blocks', { profileId: member.id });

    expect(response).toMatchObject({ status: 400, body: { code: 'cannot_block_self' } });
  });

  it('returns 404 for an unknown profileId', async () => {
    const member = await createActiveProfile(server);

    const { status } = await member.api.post('/blocks', { profileId: crypto.randomUUID() });

    expect(status).toBe(404);
  });

  it('cancels a pending request between the two', async () => {
    const { id, owner, requester } = await createExchangeRequest(server);

    await createBlock(owner, requester);

    await owner.api.delete(`/blocks/${requester.id}`);
    expect((await owner.api.get(`/requests/${id}`)).body.status).toBe('cancelled');
  });

  it('releases the listing of an accepted request', async () => {
    const { listing, owner, requester } = await createAcceptedRequest(server);

    await createBlock(requester, owner);

    expect((await owner.api.get(`/listings/${listing.id}`)).body.status).toBe('available');
  });

  it('does not notify the blocked member of the cancelled request', async () => {
    const { owner, requester } = await createExchangeRequest(server);

    await createBlock(owner, requester);

    expect(await listStoredNotifications(server, requester)).toEqual([]);
  });

  it('does not hide a find, which would reveal its poster', async () => {
    const { blocker, blocked } = await createBlockedPair();
    const find = await createFind(server, { poster: blocked });

    const { status } = await blocker.api.get(`/finds/${find.id}`);

    expect(status).toBe(200);
  });
});

describe('GET /blocks', () => {
  it.each([
    ['blocker', expect.any(String)],
    ['blocked', null],
  ])('gives the %s member a name only if they blocked first', async (role, username) => {
    const pair = await createBlockedPair();
    server.clock.advance(1);
    await createBlock(pair.blocked, pair.blocker);

    const { body } = await pair[role].api.get('/blocks');

    expect(body.items).toMatchObject([{ profile: { username } }]);
  });

  it('does not show the blocked member who blocked them', async () => {
    const { blocked } = await createBlockedPair();

    const { body } = await blocked.api.get('/blocks');

    expect(body.items).toEqual([]);
  });
});

describe('DELETE /blocks/:profileId', () => {
  it('lists the chat again', async () => {
    const { id, sender, recipient } = await createUnreadChat(server);
    await createBlock(recipient, sender);

    await recipient.api.delete(`/blocks/${sender.id}`);

    expect((await recipient.api.get('/chats')).body.items).toMatchObject([{ id }]);
  });

  it("does not remove the other member's block", async () => {
    const { blocker, blocked } = await createBlockedPair();

    await blocked.api.delete(`/blocks/${blocker.id}`);

    expect((await blocked.api.get(`/profiles/${blocker.id}`)).status).toBe(404);
  });
});
