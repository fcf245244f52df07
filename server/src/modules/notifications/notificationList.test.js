import {
  createChat,
  createMessage,
  createUnreadChat,
} from '@stoopside/dev/testing/factories/chats';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createNotifications } from './service.js';

const server = setUpTestServer();

const listNotifications = async (member) => (await member.api.get('/notifications')).body.items;
const countUnread = async (member) =>
  (await member.api.get('/notifications/unread-count')).body.count;
const removeListings = () =>
  server.db.execute(sql`UPDATE listings SET removed_at = ${server.clock.now()}`);

function notifyMember(member, fields) {
  return createNotifications(server.context, {
    type: 'find_alert',
    recipientIds: [member.id],
    path: 'finds/1',
    params: { title: 'Oak chair' },
    ...fields,
  });
}

describe('createNotifications', () => {
  it('emits notification:new', async () => {
    const member = await createActiveProfile(server);
    const event = waitForEvent(await connectSocket(server, member), 'notification:new');

    await notifyMember(member);

    expect(await event).toEqual({ type: 'find_alert', path: 'finds/1' });
  });

  it('skips a recipient who blocked the actor', async () => {
    const { sender, recipient } = await createChat(server);
    await createBlock(recipient, sender);

    await notifyMember(recipient, { actorId: sender.id });

    expect(await listStoredNotifications(server, recipient)).toEqual([]);
  });

  it('skips a recipient who may not see the listing', async () => {
    const member = await createActiveProfile(server);
    const listing = await createListing(server);
    await removeListings();

    await notifyMember(member, { listingId: listing.id });

    expect(await listStoredNotifications(server, member)).toEqual([]);
  });
});

describe('GET /notifications', () => {
  it("uses the member's current language", async () => {
    const member = await createActiveProfile(server);
    await notifyMember(member);

    await member.api.patch('/me', { locale: 'es' });

    expect(await listNotifications(member)).toMatchObject([
      { title: 'Gratis en la acera, cerca de ti', body: 'Oak chair', path: 'finds/1' },
    ]);
  });

  it('includes a notification about a visible listing', async () => {
    const member = await createActiveProfile(server);

    await notifyMember(member, { listingId: (await createListing(server)).id });

    expect(await listNotifications(member)).toHaveLength(1);
  });

  it('omits a notification whose listing was removed later', async () => {
    const member = await createActiveProfile(server);
    await notifyMember(member, { listingId: (await createListing(server)).id });

    await removeListings();

    expect(await listNotifications(member)).toEqual([]);
  });

  it('omits a notification whose message was removed', async () => {
    const { recipient } = await createUnreadChat(server);

    await server.db.execute(sql`UPDATE messages SET removed_at = ${server.clock.now()}`);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  it("has one row for a chat's messages, with the newest text", async () => {
    const chat = await createUnreadChat(server);

    await createMessage(chat, { body: 'I can come at 5' });

    expect(await listNotifications(chat.recipient)).toMatchObject([
      { title: 'Ana R. · 2 messages', body: 'I can come at 5', path: `chats/${chat.id}` },
    ]);
  });

  it('counts only the messages since the chat was read', async () => {
    const chat = await createUnreadChat(server);
    await chat.recipient.api.post(`/chats/${chat.id}/read`);

    await createMessage(chat);

    expect(await listNotifications(chat.recipient)).toMatchObject([
      { title: 'Ana R.', readAt: null },
    ]);
  });
});

describe('POST /notifications/read', () => {
  it.each([
    [{}, 0],
    [{ path: 'finds/1' }, 1],
  ])('with %j leaves %i of 2 unread', async (body, expectedCount) => {
    const member = await createActiveProfile(server);
    await notifyMember(member, { path: 'finds/1' });
    await notifyMember(member, { path: 'finds/2' });

    await member.api.post('/notifications/read', body);

    expect(await countUnread(member)).toBe(expectedCount);
  });

  it("leaves another member's notifications unread", async () => {
    const { id, sender, recipient } = await createUnreadChat(server);

    await sender.api.post('/notifications/read', { path: `chats/${id}` });

    expect(await countUnread(recipient)).toBe(1);
  });
});

describe('the delete-expired-notifications job', () => {
  it.each([
    [90, 1],
    [91, 0],
  ])('after %i days leaves %i notifications', async (ageInDays, expectedCount) => {
    const member = await createActiveProfile(server);
    await notifyMember(member);
    server.clock.advance(ageInDays * DAY_MS);

    await server.runScheduledJob('delete-expired-notifications');

    expect(await listNotifications(member)).toHaveLength(expectedCount);
  });
});
