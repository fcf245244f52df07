import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGorushPushSender } from './gorushPushSender.js';

const DATA = { type: 'message', path: 'chats/1' };
const IOS_PAYLOAD = { platform: 'ios', title: 'Ana R.', body: 'Hello', data: DATA };
const ANDROID_PAYLOAD = { ...IOS_PAYLOAD, platform: 'android' };
const FAILING_TOKEN = 'failing-token';

/** Resolves to a sender whose gateway answers as gorush does, reporting `error` for FAILING_TOKEN. */
async function startGateway({ statusCode = 200, error, path = '' } = {}) {
  const requests = [];
  const gateway = createServer(async (request, response) => {
    const { notifications } = await json(request);
    requests.push({ path: request.url, clientPort: request.socket.remotePort, notifications });
    const logs = notifications
      .filter(({ tokens }) => tokens.includes(FAILING_TOKEN))
      .map(({ notif_id }) => ({ notif_id, type: 'failed-push', token: '*****', error }));
    response.writeHead(statusCode).end(JSON.stringify({ success: 'ok', logs }));
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close());

  const pushGatewayUrl = `http://127.0.0.1:${gateway.address().port}${path}`;
  const sender = createGorushPushSender({ pushGatewayUrl, appId: 'org.stoopside.app' });
  return { gateway, requests, sender };
}

const sendConcurrently = (sender, tokens) =>
  Promise.all(tokens.map((token) => sender.send(token, IOS_PAYLOAD)));

describe('createGorushPushSender', () => {
  it.each([
    ['', '/api/push'],
    ['/gorush/push', '/gorush/push'],
  ])('with the URL path "%s" posts to %s', async (path, expectedPath) => {
    const { sender, requests } = await startGateway({ path });

    await sender.send('token', IOS_PAYLOAD);

    expect(requests[0].path).toBe(expectedPath);
  });

  it('sends iOS an alert whose data is under body', async () => {
    const { sender, requests } = await startGateway();

    await sender.send('token', IOS_PAYLOAD);

    expect(requests[0].notifications).toMatchObject([
      {
        tokens: ['token'],
        platform: 1,
        topic: 'org.stoopside.app',
        title: 'Ana R.',
        message: 'Hello',
        data: { body: DATA },
      },
    ]);
  });

  it('sends Android a data message without a topic, to which FCM would broadcast', async () => {
    const { sender, requests } = await startGateway();

    await sender.send('token', ANDROID_PAYLOAD);

    expect(requests[0].notifications).toEqual([
      {
        notif_id: '0',
        tokens: ['token'],
        platform: 2,
        priority: 'high',
        data: {
          title: 'Ana R.',
          message: 'Hello',
          body: JSON.stringify(DATA),
          channelId: 'default',
          tag: expect.any(String),
        },
      },
    ]);
  });

  it('reports a live token after a success', async () => {
    const { sender } = await startGateway();

    expect(await sender.send('token', IOS_PAYLOAD)).toEqual({ isTokenDead: false });
  });

  it.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
    'reports a dead token for "%s"',
    async (error) => {
      const { sender } = await startGateway({ error });

      expect(await sender.send(FAILING_TOKEN, IOS_PAYLOAD)).toEqual({ isTokenDead: true });
    },
  );

  it.each(['ExpiredProviderToken', 'max capacity reached'])('rejects for "%s"', async (error) => {
    const { sender } = await startGateway({ error });

    await expect(sender.send(FAILING_TOKEN, IOS_PAYLOAD)).rejects.toThrow(error);
  });

  it('rejects for an error status', async () => {
    const { sender } = await startGateway({ statusCode: 503 });

    await expect(sender.send('token', IOS_PAYLOAD)).rejects.toThrow('status 503');
  });

  it('rejects when the gateway drops the connection', async () => {
    const { sender, gateway } = await startGateway();
    gateway.on('connection', (socket) => socket.destroy());

    await expect(sender.send('token', IOS_PAYLOAD)).rejects.toThrow();
  });

  it('reports a failure only for the failed push of a batch', async () => {
    const { sender } = await startGateway({ error: 'Unregistered' });

    const results = await sendConcurrently(sender, ['first', FAILING_TOKEN, 'third']);

    expect(results.map(({ isTokenDead }) => isTokenDead)).toEqual([false, true, false]);
  });

  it('sends concurrent pushes in batches of 100', async () => {
    const { sender, requests } = await startGateway();

    await sendConcurrently(sender, Array(200).fill('token'));

    expect(requests.map(({ notifications }) => notifications.length)).toEqual([100, 100]);
  });

  it('opens at most 4 connections for 1,000 concurrent pushes', async () => {
    const { sender, requests } = await startGateway();

    await sendConcurrently(sender, Array(1000).fill('token'));

    expect(new Set(requests.map(({ clientPort }) => clientPort)).size).toBeLessThanOrEqual(4);
  });
});
