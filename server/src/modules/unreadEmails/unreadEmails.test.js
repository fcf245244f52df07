import { createMessage, createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createActiveProfile, signIn } from '@stoopside/dev/testing/factories/profiles';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { createVouch } from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it, vi } from 'vitest';
import { enqueueUnreadEmails, SEND_UNREAD_EMAIL_JOB } from './service.js';

const server = setUpTestServer();

const listUnreadEmails = () => server.mailer.emails.filter(({ headers }) => headers);

async function runEmailJobAfter(minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  await server.runScheduledJob('enqueue-unread-emails');
}

describe('the unread email', () => {
  it('is not sent after 29 minutes', async () => {
    await createUnreadChat(server);

    await runEmailJobAfter(29);

    expect(listUnreadEmails()).toEqual([]);
  });

  it('links the recipient to the chat after 30 minutes', async () => {
    const chat = await createUnreadChat(server);

    await runEmailJobAfter(30);

    expect(listUnreadEmails()).toMatchObject([
      {
        to: chat.recipient.email,
        subject: 'Ana R. sent you a message on Stoopside',
        text: expect.stringContaining(`${server.url}/l/chats/${chat.id}`),
      },
    ]);
  });

  it('is sent for an unread request', async () => {
    await createExchangeRequest(server);

    await runEmailJobAfter(31);

    expect(listUnreadEmails()).toMatchObject([{ subject: expect.stringContaining('a request') }]);
  });

  it('is sent once while the chat stays unread', async () => {
    const chat = await createUnreadChat(server);
    await runEmailJobAfter(31);
    await createMessage(chat);

    await runEmailJobAfter(31);

    expect(listUnreadEmails()).toHaveLength(1);
  });

  it('is sent again for a message that follows a read', async () => {
    const chat = await createUnreadChat(server);
    await runEmailJobAfter(31);
    await chat.recipient.api.post(`/chats/${chat.id}/read`);
    await createMessage(chat);

    await runEmailJobAfter(31);

    expect(listUnreadEmails()).toHaveLength(2);
  });

  it('is sent once when two processes run the job', async () => {
    await createUnreadChat(server);
    server.clock.advance(31 * MINUTE_MS);

    await Promise.all([enqueueUnreadEmails(server.context), enqueueUnreadEmails(server.context)]);
    await server.runQueuedJobs();

    expect(listUnreadEmails()).toHaveLength(1);
  });

  it('is sent by a retry of its job after an SMTP failure', async () => {
    const { jobQueue } = server.context;
    await createUnreadChat(server);
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
    await expect(runEmailJobAfter(31)).rejects.toThrow('Connection refused');
    // A worker marks a job whose handler throws as failed.
    const [job] = await jobQueue.findJobs(SEND_UNREAD_EMAIL_JOB);
    await jobQueue.fail(SEND_UNREAD_EMAIL_JOB, job.id);

    await server.runQueuedJobs();

    expect(listUnreadEmails()).toHaveLength(1);
  });

  it.each([
    ['a read', ({ id, recipient }) => recipient.api.post(`/chats/${id}/read`)],
    ['a block', ({ sender, recipient }) => createBlock(recipient, sender)],
    ['opting out', ({ recipient }) => recipient.api.patch('/me', { emailFallback: false })],
  ])('is not sent after %s', async (_, performAction) => {
    await performAction(await createUnreadChat(server));

    await runEmailJobAfter(31);

    expect(listUnreadEmails()).toEqual([]);
  });

  it("keeps a sender's name on one line", async () => {
    const sender = await createActiveProfile(server, { displayName: 'Ana\r\n\r\nR.' });
    await createUnreadChat(server, { sender });

    await runEmailJobAfter(31);

    expect(listUnreadEmails()[0].text).toMatch(/^Ana R\. sent you/);
  });

  it('calls a sender without a username "A neighbor"', async () => {
    const sender = await signIn(server, 'newcomer@example.org');
    await createVouch(server, { newMember: (await sender.api.get('/me')).body });
    await createUnreadChat(server, { sender });

    await runEmailJobAfter(31);

    expect(listUnreadEmails()[0].subject).toBe('A neighbor sent you a message on Stoopside');
  });

  it("is written in the recipient's language", async () => {
    const { recipient } = await createUnreadChat(server);
    await recipient.api.patch('/me', { locale: 'es' });

    await runEmailJobAfter(31);

    expect(listUnreadEmails()[0].subject).toBe('Ana R. te envió un mensaje en Stoopside');
  });
});

describe('the List-Unsubscribe link', () => {
  async function receiveUnsubscribeLink() {
    const { recipient } = await createUnreadChat(server);
    await runEmailJobAfter(31);
    return {
      url: listUnreadEmails()[0].headers['List-Unsubscribe'].slice(1, -1),
      isSubscribed: async () => (await recipient.api.get('/me')).body.emailFallback,
    };
  }

  it('changes nothing on GET', async () => {
    const { url, isSubscribed } = await receiveUnsubscribeLink();

    await fetch(url);

    expect(await isSubscribed()).toBe(true);
  });

  it('shows a confirmation form on GET', async () => {
    const { url } = await receiveUnsubscribeLink();

    const response = await fetch(url);

    expect(await response.text()).toContain('<form method="post">');
  });

  it.each([
    ['URL-encoded', URLSearchParams],
    ['multipart', FormData],
  ])('turns the setting off on a %s one-click POST', async (_, FormBody) => {
    const { url, isSubscribed } = await receiveUnsubscribeLink();
    const body = new FormBody();
    body.append('List-Unsubscribe', 'One-Click');

    await fetch(url, { method: 'POST', body });

    expect(await isSubscribed()).toBe(false);
  });

  it('returns 404 for an unknown token', async () => {
    expect((await server.visitorApi.post('/unsubscribe/unknown')).status).toBe(404);
  });
});
