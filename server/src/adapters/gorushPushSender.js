import { hash } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { ANDROID_CHANNEL_ID } from '@stoopside/domain/notificationTypes';
import DataLoader from 'dataloader';

const DEFAULT_PUSH_PATH = '/api/push';
// The default of gorush's core.max_notification.
const MAX_BATCH_SIZE = 100;
const MAX_CONNECTION_COUNT = 4;
// Includes the wait for a free connection.
const REQUEST_TIMEOUT_MS = 60_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// The first three are APNs reasons; the others are FCM error messages.
const DEAD_TOKEN_ERROR =
  /BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;

// A push replaces an earlier one with the same id on the phone. APNs allows 64 bytes.
const getCollapseId = ({ type, path }) => hash('sha256', `${type}:${path}`);

// expo-notifications exposes only the payload's top-level `body` object as `content.data`.
function createIosFields({ title, body, data }, appId) {
  return {
    topic: appId,
    push_type: 'alert',
    title,
    message: body,
    sound: 'default',
    collapse_id: getCollapseId(data),
    data: { body: data },
  };
}

// Without a top-level title or message, gorush sends a data message, which expo-notifications shows.
function createAndroidFields({ title, body, data }) {
  return {
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: ANDROID_CHANNEL_ID,
      tag: getCollapseId(data),
    },
  };
}

/** A PushSender for the HTTP API of appleboy/gorush, which reports failures only with `core.sync`. */
export function createGorushPushSender({ pushGatewayUrl, appId }) {
  const url = new URL(pushGatewayUrl);
  if (url.pathname === '/') {
    url.pathname = DEFAULT_PUSH_PATH;
  }
  // Unlike fetch, an Agent bounds the number of connections during a large fan-out.
  const transport = url.protocol === 'https:' ? https : http;
  const agent = new transport.Agent({ keepAlive: true, maxSockets: MAX_CONNECTION_COUNT });

  async function postNotifications(notifications) {
    const options = {
      agent,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    };
    const response = await new Promise((resolve, reject) => {
      const request = transport.request(url, options, resolve).on('error', reject);
      request.end(JSON.stringify({ notifications }));
    });
    const responseText = await text(response);
    if (response.statusCode !== 200) {
      throw new Error(`PUSH_GATEWAY_URL responded with status ${response.statusCode}`);
    }
    return JSON.parse(responseText);
  }

  /** Resolves to the failure log entry of each notification, or undefined for one that was sent. */
  async function sendBatch(notifications) {
    const { logs } = await postNotifications(
      notifications.map((notification, index) => ({ ...notification, notif_id: String(index) })),
    );
    return notifications.map((_, index) =>
      logs?.find((entry) => entry.type === 'failed-push' && entry.notif_id === String(index)),
    );
  }
  // Pushes that are sent in the same turn of the event loop share a request.
  const batcher = new DataLoader(sendBatch, { cache: false, maxBatchSize: MAX_BATCH_SIZE });

  return {
    /** Resolves to `{ isTokenDead }`. Rejects if the push should be retried. */
    async send(token, payload) {
      const failure = await batcher.load({
        tokens: [token],
        platform: GORUSH_PLATFORMS[payload.platform],
        priority: 'high',
        ...(payload.platform === 'ios'
          ? createIosFields(payload, appId)
          : createAndroidFields(payload)),
      });
      if (failure && !DEAD_TOKEN_ERROR.test(failure.error)) {
        throw new Error(`The push gateway reported "${failure.error}"`);
      }
      return { isTokenDead: Boolean(failure) };
    },
  };
}
