import { createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { connectSocket } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const CONTACT_ATTEMPTS = {
  'a like': ({ sender, listing }) => sender.api.post('/likes', { listingId: listing.id }),
  'a save': ({ sender, listing }) => sender.api.post('/saves', { listingId: listing.id }),
  'a request': ({ sender, listing }) => sender.api.post('/requests', { listingId: listing.id }),
  'a new chat': ({ sender, recipient }) => sender.api.post('/chats', { profileId: recipient.id }),
  'a message over HTTP': ({ sender, chatId }) =>
    sender.api.post(`/chats/${chatId}/messages`, { body: 'Hello?' }),
  async 'a message over the socket'({ sender, chatId }) {
    const socket = await connectSocket(server, sender);
    return socket.emitWithAck('message:send', { id: crypto.randomUUID(), chatId, body: 'Hello?' });
  },
  async 'an addition to an organization'({ sender, recipient }) {
    const { id } = await createOrganization(server, { steward: sender });
    return sender.api.post(`/organizations/${id}/members`, { profileId: recipient.id });
  },
};

describe.each([
  ['recipient', 'sender'],
  ['sender', 'recipient'],
])('after the %s blocks the %s', (blockerRole, blockedRole) => {
  async function createBlockedChat() {
    const chat = await createUnreadChat(server);
    const listing = await createListing(server, { owner: chat.recipient });
    await createBlock(chat[blockerRole], chat[blockedRole]);
    return { ...chat, chatId: chat.id, listing };
  }

  it.each(Object.entries(CONTACT_ATTEMPTS))('%s returns 404', async (_, attemptContact) => {
    const chat = await createBlockedChat();

    const { status } = await attemptContact(chat);

    expect(status).toBe(404);
  });

  it('the notification of an earlier message is hidden', async () => {
    const { recipient } = await createBlockedChat();

    const { body } = await recipient.api.get('/notifications');

    expect(body.items).toEqual([]);
  });

  it("the sender's new Give notifies neither the recipient's Ask nor their saved search", async () => {
    const { sender, recipient } = await createBlockedChat();
    await createListing(server, { owner: recipient, kind: 'ask', title: 'Desk lamp' });
    await recipient.api.post('/saved-searches', { query: 'lamp' });

    await createListing(server, { owner: sender, title: 'Desk lamp' });

    await server.runQueuedJobs();
    expect((await recipient.api.get('/notifications')).body.items).toEqual([]);
  });
});
