import { setTimeout } from 'node:timers/promises';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { startPushGateway } from '@stoopside/dev/testing/pushGateway';
import { createRemoteClient } from '@stoopside/dev/testing/remoteClient';
import { createChatPair } from './workload.js';

const OUTAGE_DURATION_MS = 8000;
const DELIVERY_TIMEOUT_MS = 60_000;

async function isSmtpOutageReported(url) {
  const { body } = await createRemoteClient(url).post('/auth/email', { email: 'ana@example.org' });
  return body.code === 'email_unavailable';
}

async function isPushRetried(server, { url, gatewayPort }) {
  const [sender, recipient] = await createChatPair(server);
  await requireSuccess(recipient.api.post('/device-tokens', { token: 'device', platform: 'ios' }));
  await requireSuccess(
    createRemoteClient(url, sender.token).post(`/chats/${sender.chatId}/messages`, {
      body: 'Hello',
    }),
  );
  await setTimeout(OUTAGE_DURATION_MS);

  const gateway = await startPushGateway(gatewayPort);
  const push = await Promise.race([
    new Promise((resolve) => {
      gateway.onPush = resolve;
    }),
    setTimeout(DELIVERY_TIMEOUT_MS, null, { ref: false }),
  ]);
  gateway.close();
  return push !== null;
}

export async function checkOutages(server, deployment) {
  // The workload's sign-ins used up this address's hourly codes.
  await server.context.pool.query('DELETE FROM rate_limits');
  return {
    unreportedSmtpOutages: (await isSmtpOutageReported(deployment.url)) ? 0 : 1,
    pushesLostInOutage: (await isPushRetried(server, deployment)) ? 0 : 1,
  };
}
