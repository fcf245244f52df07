import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile, DEFAULT_HOME } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createRemoteClient, openSocket } from '@stoopside/dev/testing/remoteClient';

const WRITES_PER_MEMBER = 50;
const ACK_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 300;
const NO_RESPONSE = { status: 0 };

export async function createChatPair(server) {
  const pair = [await createActiveProfile(server), await createActiveProfile(server)];
  const chat = await requireSuccess(pair[0].api.post('/chats', { profileId: pair[1].id }));
  return Promise.all(
    pair.map(async (member) => ({
      ...member,
      chatId: chat.id,
      photoUrl: await createUpload(member),
    })),
  );
}

async function sendMessage(socket, message) {
  // As in the app: Socket.IO does not retry a handshake that failed on a dropped database connection.
  if (!socket.active) {
    socket.connect();
  }
  if (!socket.connected) {
    return NO_RESPONSE;
  }
  const ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', message);
  return { status: ack.message ? 201 : ack.status };
}

/** Of each ten writes, eight are messages, one is a listing and one is a find. */
function sendWrite({ member, api, socket }, { index, id, text }) {
  switch (index % 10) {
    case 3:
      return api.post('/listings', { id, kind: 'give', category: 'good', title: text });
    case 7:
      return api.post('/finds', { id, title: text, photoUrls: [member.photoUrl], ...DEFAULT_HOME });
    default:
      return sendMessage(socket, { id, chatId: member.chatId, body: text });
  }
}

export async function connectClient(url, member) {
  const socket = await openSocket(url, member.token, {
    reconnection: true,
    reconnectionDelay: 200,
    reconnectionDelayMax: 1000,
  });
  return { member, socket, api: createRemoteClient(url, member.token) };
}

/** Sends a member's writes in order, and repeats each with the same id as the app's queue does. */
export async function sendWrites(client, { signal, onAcknowledgment }) {
  const { member, socket } = client;
  const acknowledgedTexts = [];
  let retryCount = 0;

  try {
    for (let index = 0; index < WRITES_PER_MEMBER; index += 1) {
      const write = { index, id: randomUUID(), text: `Write ${index} by ${member.username}` };
      while ((await sendWrite(client, write).catch(() => NO_RESPONSE)).status !== 201) {
        signal.throwIfAborted();
        retryCount += 1;
        await setTimeout(RETRY_DELAY_MS);
      }
      acknowledgedTexts.push(write.text);
      await onAcknowledgment();
    }
  } finally {
    socket.close();
  }
  return { member, acknowledgedTexts, retryCount };
}
