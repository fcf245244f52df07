import { randomUUID } from 'node:crypto';
import {
  createChat,
  createMessage,
  createUnreadChat,
} from '@stoopside/dev/testing/factories/chats';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createPendingProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createBlock,
  moderateTarget,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { connectSocket } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';
import { setChatClosesAt } from './service.js';

const server = setUpTestServer();

async function emitMessage(member, chatId, id) {
  const socket = await connectSocket(server, member);
  return socket.emitWithAck('message:send', { id, chatId, body: 'Hello' });
}

const closeChatAfter = (chat, durationMs) =>
  setChatClosesAt(server.context, chat.id, addDuration(server.clock.now(), durationMs));

describe('message:send from a pending member', () => {
  it('gets the exact vouch refusal', async () => {
    const member = await createPendingProfile(server);

    expect(await emitMessage(member, randomUUID())).toEqual({ error: 'Needs a vouch' });
  });
});

describe.each([
  ['blocked the viewer', ({ sender, recipient }) => createBlock(sender, recipient)],
  ['is blocked', ({ sender, recipient }) => createBlock(recipient, sender)],
  ['is suspended', ({ sender }) => suspendProfile(server, sender)],
])('a chat whose other member %s', (_, endContact) => {
  async function createHiddenChat() {
    const chat = await createUnreadChat(server);
    await endContact(chat);
    return chat;
  }

  it('accepts no message', async () => {
    const { id, recipient } = await createHiddenChat();

    expect(await emitMessage(recipient, id)).toMatchObject({ status: 404 });
  });

  it('cannot be opened again', async () => {
    const { sender, recipient } = await createHiddenChat();

    expect((await recipient.api.post('/chats', { profileId: sender.id })).status).toBe(404);
  });

  it.each(['/chats', '/notifications'])('is omitted from %s', async (path) => {
    const { recipient } = await createHiddenChat();

    expect((await recipient.api.get(path)).body.items).toEqual([]);
  });
});

describe('a chat with closesAt', () => {
  it('accepts a message 1 ms before it', async () => {
    const chat = await createChat(server);
    await closeChatAfter(chat, 1);

    expect(await emitMessage(chat.sender, chat.id)).toHaveProperty('message');
  });

  it('refuses a message at that time', async () => {
    const chat = await createChat(server);
    await closeChatAfter(chat, 0);

    expect(await emitMessage(chat.sender, chat.id)).toMatchObject({ code: 'chat_read_only' });
  });

  it('acknowledges the replay of a message stored before it', async () => {
    const chat = await createUnreadChat(server);
    await closeChatAfter(chat, 0);

    expect(await emitMessage(chat.sender, chat.id, chat.message.id)).toEqual({
      message: chat.message,
    });
  });

  it('stays writable while it holds a pending request', async () => {
    const chat = await createChat(server);
    const listing = await createListing(server, { owner: chat.recipient });
    await chat.sender.api.post('/requests', { listingId: listing.id });
    await closeChatAfter(chat, 0);

    expect(await emitMessage(chat.sender, chat.id)).toHaveProperty('message');
  });
});

describe('removed content', () => {
  it('omits an attached listing that was removed', async () => {
    const chat = await createChat(server);
    const listing = await createListing(server, { owner: chat.recipient });
    await createMessage(chat, { listingId: listing.id });
    await moderateTarget(server, 'remove', 'listing', listing);

    const { body } = await chat.sender.api.get(`/chats/${chat.id}/messages`);

    expect(body.items).toMatchObject([{ listing: null }]);
  });
});
