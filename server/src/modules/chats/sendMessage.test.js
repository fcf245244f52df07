import { randomUUID } from 'node:crypto';
import {
  createChat,
  createMessage,
  createUnreadChat,
} from '@stoopside/dev/testing/factories/chats';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const postMessage = (chat, fields) =>
  chat.sender.api.post(`/chats/${chat.id}/messages`, { body: 'Hello', ...fields });
const postMessages = (chat, count, fields) =>
  Promise.all(Array.from({ length: count }, () => postMessage(chat, fields)));
const getThreadPage = async (chat, query = '') =>
  (await chat.recipient.api.get(`/chats/${chat.id}/messages?${query}`)).body;

describe('message:send', () => {
  it('acknowledges with the stored message', async () => {
    const chat = await createChat(server);
    const socket = await connectSocket(server, chat.sender);
    const input = { id: randomUUID(), chatId: chat.id, body: 'Hello' };

    const ack = await socket.emitWithAck('message:send', input);

    expect(ack.message).toMatchObject({ ...input, senderId: chat.sender.id });
  });

  it('emits message:new to the other member', async () => {
    const chat = await createChat(server);
    const event = waitForEvent(await connectSocket(server, chat.recipient), 'message:new');

    const message = await createMessage(chat);

    expect(await event).toEqual(message);
  });

  it.each([
    ['a blank body', '  '],
    ['2,001 code points', '🪑'.repeat(2001)],
  ])('refuses %s', async (_, body) => {
    const chat = await createChat(server);
    const socket = await connectSocket(server, chat.sender);

    const ack = await socket.emitWithAck('message:send', { chatId: chat.id, body });

    expect(ack).toMatchObject({ status: 400, code: 'invalid_input' });
  });
});

describe('a replayed message id', () => {
  it('returns the stored message to each of 8 concurrent requests', async () => {
    const chat = await createChat(server);

    const responses = await postMessages(chat, 8, { id: randomUUID() });

    const [storedMessage] = (await getThreadPage(chat)).items;
    expect(responses.map(({ body }) => body.createdAt)).toEqual(
      Array(8).fill(storedMessage.createdAt),
    );
  });

  it('does not notify a second time', async () => {
    const chat = await createUnreadChat(server);
    await chat.recipient.api.post(`/chats/${chat.id}/read`);

    await createMessage(chat, { id: chat.message.id });

    expect((await chat.recipient.api.get('/notifications/unread-count')).body.count).toBe(0);
  });

  it("is refused if it belongs to another member's message", async () => {
    const { message } = await createUnreadChat(server);

    const { body } = await postMessage(await createChat(server), { id: message.id });

    expect(body.code).toBe('id_conflict');
  });
});

describe('the message limit', () => {
  it('accepts exactly 60 of 65 concurrent messages', async () => {
    const responses = await postMessages(await createChat(server), 65);

    expect(responses.filter(({ status }) => status !== 201)).toMatchObject(
      Array(5).fill({ status: 429, body: { code: 'message_limit' } }),
    );
  });

  it('resets after one minute', async () => {
    const chat = await createChat(server);
    await postMessages(chat, 60);
    server.clock.advance(MINUTE_MS);

    expect((await postMessage(chat)).status).toBe(201);
  });
});

describe('GET /chats/:id/messages', () => {
  it('pages through messages that both members sent in one millisecond', async () => {
    const chat = await createChat(server);
    await Promise.all([
      postMessages(chat, 15),
      postMessages({ ...chat, sender: chat.recipient }, 15),
    ]);

    const firstPage = await getThreadPage(chat);
    const secondPage = await getThreadPage(chat, `cursor=${firstPage.nextCursor}`);

    const messages = [...firstPage.items, ...secondPage.items];
    expect(messages.map(({ createdAt }) => Date.parse(createdAt) - server.clock.now())).toEqual(
      Array.from({ length: 30 }, (_, index) => 29 - index),
    );
  });
});

describe('an attachment', () => {
  it('can be a photo without text', async () => {
    const chat = await createChat(server);
    const photoUrl = await createUpload(chat.sender);

    await createMessage(chat, { body: '', photoUrl });

    expect((await getThreadPage(chat)).items).toMatchObject([{ body: '', photoUrl }]);
  });

  it("cannot be another member's photo", async () => {
    const chat = await createChat(server);

    const { body } = await postMessage(chat, { photoUrl: await createUpload(chat.recipient) });

    expect(body.code).toBe('unknown_photo');
  });

  it("can be the recipient's listing", async () => {
    const chat = await createChat(server);
    const listing = await createListing(server, { owner: chat.recipient });

    await createMessage(chat, { listingId: listing.id });

    expect((await getThreadPage(chat)).items).toMatchObject([
      { listing: { title: listing.title } },
    ]);
  });

  it("is left out if it is a third member's listing", async () => {
    const chat = await createChat(server);
    const listing = await createListing(server);

    const message = await createMessage(chat, { listingId: listing.id });

    expect(message.listingId).toBeNull();
  });
});
