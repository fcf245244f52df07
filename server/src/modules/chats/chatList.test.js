import {
  createChat,
  createMessage,
  createUnreadChat,
} from '@stoopside/dev/testing/factories/chats';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const listChats = async (member) => (await member.api.get('/chats')).body.items;

describe('POST /chats', () => {
  it('gives both members the same chat when they open it concurrently', async () => {
    const first = await createActiveProfile(server);
    const second = await createActiveProfile(server);

    const chats = await Promise.all([
      createChat(server, { sender: first, recipient: second }),
      createChat(server, { sender: second, recipient: first }),
    ]);

    expect(chats[0].id).toBe(chats[1].id);
  });

  it("refuses the member's own id", async () => {
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/chats', { profileId: member.id });

    expect(body.code).toBe('chat_with_self');
  });

  it('returns 404 for a pending member, who could not reply', async () => {
    const member = await createActiveProfile(server);
    const pendingMember = await createPendingProfile(server);

    const { status } = await member.api.post('/chats', { profileId: pendingMember.id });

    expect(status).toBe(404);
  });

  it('refuses the 51st new chat of a day', async () => {
    const member = await createActiveProfile(server);
    const profiles = await server.db.queryRows(sql`
      INSERT INTO profiles (status, created_at)
      SELECT 'active', ${server.clock.now()} FROM generate_series(1, 51) RETURNING id`);

    const responses = await Promise.all(
      profiles.map(({ id }) => member.api.post('/chats', { profileId: id })),
    );

    expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
      { status: 429, body: { code: 'chat_limit' } },
    ]);
  });
});

describe('GET /chats', () => {
  it('lists an empty chat for the member who opened it', async () => {
    const chat = await createChat(server);

    expect(await listChats(chat.sender)).toMatchObject([{ id: chat.id, lastMessage: null }]);
  });

  it('omits an empty chat for the other member', async () => {
    const chat = await createChat(server);

    expect(await listChats(chat.recipient)).toEqual([]);
  });

  it('pages by latest message', async () => {
    const { id: olderChatId, recipient } = await createUnreadChat(server);
    server.clock.advance(MINUTE_MS);
    await createUnreadChat(server, { recipient });
    const { nextCursor } = (await recipient.api.get('/chats?limit=1')).body;

    const { body } = await recipient.api.get(`/chats?limit=1&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ id: olderChatId }], nextCursor: null });
  });
});

describe('the unread dot', () => {
  it('shows for the recipient of a message', async () => {
    const chat = await createUnreadChat(server);

    expect(await listChats(chat.recipient)).toMatchObject([
      { isUnread: true, lastMessage: chat.message },
    ]);
  });

  it('does not show for the sender', async () => {
    const chat = await createUnreadChat(server);

    expect(await listChats(chat.sender)).toMatchObject([{ isUnread: false }]);
  });

  it('clears when the chat is read', async () => {
    const chat = await createUnreadChat(server);

    await chat.recipient.api.post(`/chats/${chat.id}/read`);

    expect(await listChats(chat.recipient)).toMatchObject([{ isUnread: false }]);
  });

  it('returns for a message sent in the same millisecond as the read', async () => {
    const chat = await createUnreadChat(server);
    await chat.recipient.api.post(`/chats/${chat.id}/read`);

    await createMessage(chat);

    expect(await listChats(chat.recipient)).toMatchObject([{ isUnread: true }]);
  });

  it('stays for a message newer than the messageId that was read', async () => {
    const chat = await createUnreadChat(server);
    await createMessage(chat);

    await chat.recipient.api.post(`/chats/${chat.id}/read`, { messageId: chat.message.id });

    expect(await listChats(chat.recipient)).toMatchObject([{ isUnread: true }]);
  });

  it('counts a chat with two unread messages once', async () => {
    const chat = await createUnreadChat(server);
    await createMessage(chat);

    expect((await chat.recipient.api.get('/chats/unread-count')).body).toEqual({ count: 1 });
  });

  it('emits chat:read to the other member', async () => {
    const chat = await createUnreadChat(server);
    const event = waitForEvent(await connectSocket(server, chat.sender), 'chat:read');

    await chat.recipient.api.post(`/chats/${chat.id}/read`);

    expect(await event).toEqual({
      chatId: chat.id,
      profileId: chat.recipient.id,
      lastReadAt: chat.message.createdAt,
    });
  });
});
