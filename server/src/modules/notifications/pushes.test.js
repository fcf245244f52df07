import { createChat, createMessage } from '@stoopside/dev/testing/factories/chats';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../db/transaction.js';
import { flushPushOutbox } from './pushOutbox.js';
import { SEND_PUSHES_JOB } from './pushService.js';
import { createNotifications } from './service.js';

const server = setUpTestServer();
afterEach(() => vi.restoreAllMocks());

const registerDevice = (member, token = 'phone') =>
  member.api.post('/device-tokens', { token, platform: 'ios' });

async function createChatWithDevice() {
  const chat = await createChat(server);
  await registerDevice(chat.recipient);
  return chat;
}

async function deliverPushes() {
  await server.runQueuedJobs();
  return server.pushSender.pushes;
}

const createFindAlert = (context, member) =>
  createNotifications(context, { type: 'find_alert', recipientIds: [member.id], path: 'finds/1' });

describe('a push', () => {
  it('carries the text and the path of the screen to open', async () => {
    const chat = await createChatWithDevice();

    await createMessage(chat, { body: 'Hello' });

    const data = { type: 'message', path: `chats/${chat.id}` };
    expect(await deliverPushes()).toEqual([
      { token: 'phone', payload: { platform: 'ios', title: 'Ana R.', body: 'Hello', data } },
    ]);
  });

  it('is sent only for the last message of a burst', async () => {
    const chat = await createChatWithDevice();

    await createMessage(chat, { body: 'First' });
    await createMessage(chat, { body: 'Second' });

    expect(await deliverPushes()).toMatchObject([{ payload: { body: 'Second' } }]);
  });

  it.each([
    ['reads the chat', ({ id, recipient }) => recipient.api.post(`/chats/${id}/read`)],
    ['signs out', ({ recipient }) => recipient.api.delete('/auth/token')],
    [
      'mutes messages',
      ({ recipient }) => recipient.api.patch('/me', { mutedCategories: ['messages'] }),
    ],
    ['blocks the sender', ({ sender, recipient }) => createBlock(recipient, sender)],
  ])('is dropped if the recipient %s before delivery', async (_, performAction) => {
    const chat = await createChatWithDevice();
    await createMessage(chat);

    await performAction(chat);

    expect(await deliverPushes()).toEqual([]);
  });

  it('is not sent for a transaction that rolled back', async () => {
    const { recipient } = await createChatWithDevice();

    await runInTransaction(server.context, async (transaction) => {
      await createFindAlert(transaction, recipient);
      throw new Error('Rollback');
    }).catch(() => {});

    expect(await deliverPushes()).toEqual([]);
  });

  it('is not enqueued without a pushSender', async () => {
    const { recipient } = await createChatWithDevice();

    await createFindAlert({ ...server.context, pushSender: null }, recipient);

    expect(await deliverPushes()).toEqual([]);
  });
});

describe('flushPushOutbox', () => {
  const fetchPushJobs = () => server.context.jobQueue.fetch(SEND_PUSHES_JOB, { batchSize: 10 });

  it('enqueues one job for the messages of several chats', async () => {
    const chat = await createChatWithDevice();
    await createMessage(chat);
    await createMessage(await createChat(server, { recipient: chat.recipient }));

    await flushPushOutbox(server.context, 'infinity');

    expect(await fetchPushJobs()).toHaveLength(1);
  });

  it('enqueues no job for a message that is not older than createdBefore', async () => {
    await createMessage(await createChatWithDevice());

    await flushPushOutbox(server.context, server.clock.now());

    expect(await fetchPushJobs()).toEqual([]);
  });

  it('keeps the push for the next flush if its job cannot be enqueued', async () => {
    await createMessage(await createChatWithDevice());
    vi.spyOn(server.context.jobQueue, 'send').mockRejectedValueOnce(new Error('Connection lost'));

    await flushPushOutbox(server.context, 'infinity').catch(() => {});

    expect(await deliverPushes()).toHaveLength(1);
  });
});

describe('a failed push', () => {
  it('is retried without repeating the one that succeeded', async () => {
    const chat = await createChatWithDevice();
    await registerDevice(chat.recipient, 'tablet');
    vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway timeout'));

    await createMessage(chat);

    expect((await deliverPushes()).map(({ token }) => token).sort()).toEqual(['phone', 'tablet']);
  });

  it('is dropped after 11 attempts', async () => {
    const chat = await createChatWithDevice();
    const send = vi
      .spyOn(server.pushSender, 'send')
      .mockRejectedValue(new Error('Gateway timeout'));
    await createMessage(chat);

    await deliverPushes();

    expect(send).toHaveBeenCalledTimes(11);
  });
});

describe('a device token', () => {
  it('gets no push for a message sent after sign-out', async () => {
    const chat = await createChatWithDevice();
    await chat.recipient.api.delete('/auth/token');

    await createMessage(chat);

    expect(await deliverPushes()).toEqual([]);
  });

  it('belongs only to the last account that registered it', async () => {
    const chat = await createChatWithDevice();
    await registerDevice(chat.sender);

    await createMessage(chat, { body: 'To the first account' });
    await createMessage(chat, { sender: chat.recipient, body: 'To the last account' });

    expect(await deliverPushes()).toMatchObject([{ payload: { body: 'To the last account' } }]);
  });

  it('is removed when the gateway reports it dead', async () => {
    const chat = await createChatWithDevice();
    vi.spyOn(server.pushSender, 'send').mockResolvedValueOnce({ isTokenDead: true });
    await createMessage(chat);
    await deliverPushes();

    await createMessage(chat);

    expect(await deliverPushes()).toEqual([]);
  });
});
