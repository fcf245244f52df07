import { createChat } from '@stoopside/dev/testing/factories/chats';
import { screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from './actions';

export const NOT_SENT_TEXT = 'Not sent — retry';

/** Launches the app as `member` and waits until the thread has loaded. */
export async function openThread(phone, chat, member) {
  await phone.launchApp({ member, path: `chats/${chat.id}` });
  await screen.findByLabelText('Messages');
}

/** Resolves to a new chat whose thread is open on its sender's phone. */
export async function openEmptyThread({ server, phone }) {
  const chat = await createChat(server);
  await openThread(phone, chat, chat.sender);
  return chat;
}

export async function sendText(text) {
  await typeText('Message', text);
  await press('Send');
}

/** Resolves to the messages that the chat's recipient can read, oldest first. */
export async function listStoredMessages(chat) {
  const { body } = await chat.recipient.api.get(`/chats/${chat.id}/messages`);
  return body.items.reverse();
}

export function waitForStoredBodies(chat, expectedBodies) {
  return waitFor(async () =>
    expect((await listStoredMessages(chat)).map(({ body }) => body)).toEqual(expectedBodies),
  );
}
