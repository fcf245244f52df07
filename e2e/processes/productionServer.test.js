import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { startProductionServer } from '@stoopside/dev/testing/productionServer';
import { startPushGateway } from '@stoopside/dev/testing/pushGateway';
import { createRemoteClient } from '@stoopside/dev/testing/remoteClient';
import { startSmtpServer } from '@stoopside/dev/testing/smtpServer';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

const POLLING = { timeout: 20_000 };
// Arranges each test's data in the database that the production processes share.
const server = setUpTestServer();
const smtpServer = await startSmtpServer();
const gateway = await startPushGateway();
afterAll(() => Promise.all([smtpServer.close(), gateway.close()]));

function startProcess() {
  const { databaseUrl, mediaDirectory } = server.context.config;
  return startProductionServer({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: 4,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: smtpServer.url,
    PUSH_GATEWAY_URL: gateway.url,
  });
}

async function sendMessageThrough({ url }, recipient, body) {
  const api = createRemoteClient(url, (await createActiveProfile(server)).token);
  const chat = await requireSuccess(api.post('/chats', { profileId: recipient.id }));
  await requireSuccess(api.post(`/chats/${chat.id}/messages`, { body }));
}

const hasRows = async (query) => (await server.context.pool.query(query)).rowCount > 0;

describe('two server processes on one database', () => {
  let first;
  let second;
  beforeAll(async () => {
    [first, second] = await Promise.all([startProcess(), startProcess()]);
    return () => Promise.all([first.stop(), second.stop()]);
  });

  it("deliver each other's socket events", async () => {
    const recipient = await createActiveProfile(server);
    const event = waitForEvent(await connectSocket(second, recipient), 'message:new');

    await sendMessageThrough(first, recipient, 'Hello');

    expect((await event).body).toBe('Hello');
  });

  it('deliver an event that is too large for NOTIFY', async () => {
    const recipient = await createActiveProfile(server);
    const event = waitForEvent(await connectSocket(second, recipient), 'message:new');

    await sendMessageThrough(first, recipient, '🪑'.repeat(2000));

    expect((await event).body).toBe('🪑'.repeat(2000));
  });

  it('share rate limits', async () => {
    const requestCode = ({ url }) =>
      createRemoteClient(url).post('/auth/email', { email: 'ana@example.org' });
    await Promise.all(Array.from({ length: 10 }, () => requireSuccess(requestCode(first))));

    expect((await requestCode(second)).status).toBe(429);
  });

  it('both refuse a token that one of them revoked', async () => {
    const { token } = await createActiveProfile(server);
    await requireSuccess(createRemoteClient(second.url, token).get('/me'));

    await createRemoteClient(first.url, token).delete('/auth/token');

    await expect
      .poll(() => createRemoteClient(second.url, token).get('/me'))
      .toMatchObject({ status: 401 });
  });

  it('run each job once', async () => {
    const recipient = await createActiveProfile(server);
    await recipient.api.post('/device-tokens', { token: 'device', platform: 'ios' });
    gateway.onPush = vi.fn();

    for (const serverProcess of [first, second, first, second]) {
      await sendMessageThrough(serverProcess, recipient, 'Hello');
    }

    await vi.waitUntil(() => gateway.onPush.mock.calls.length >= 4, POLLING);
    await vi.waitUntil(
      async () => !(await hasRows("SELECT FROM pgboss.job WHERE state < 'completed'")),
      POLLING,
    );
    expect(gateway.onPush).toHaveBeenCalledTimes(4);
  });
});

describe('SIGTERM', () => {
  it('ends the process with code 0 while a socket is connected', async () => {
    const serverProcess = await startProcess();
    await connectSocket(serverProcess, await createActiveProfile(server));

    expect(await serverProcess.stop()).toBe(0);
  });

  it('lets a request that is in flight finish', async () => {
    const serverProcess = await startProcess();
    const member = await createActiveProfile(server);
    const shutdownStart = waitForEvent(await connectSocket(serverProcess, member), 'disconnect');
    const lockHolder = await server.context.pool.connect();
    await lockHolder.query('BEGIN; SELECT FROM profiles FOR UPDATE');
    const response = createRemoteClient(serverProcess.url, member.token).patch('/me', {
      displayName: 'Ana',
    });
    await vi.waitUntil(
      () =>
        hasRows(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        ),
      POLLING,
    );

    const exit = serverProcess.stop();
    await shutdownStart;
    lockHolder.release(true);
    await exit;

    expect((await response).status).toBe(200);
  });
});

describe('starting without configuration', () => {
  it('exits with a message that names the variable', async () => {
    const run = promisify(execFile)(process.execPath, ['server/src/main.js'], { env: {} });

    await expect(run).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^DATABASE_URL must be/),
    });
  });
});
