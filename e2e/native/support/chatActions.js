import { screen } from '@testing-library/react-native';
import { press, typeText } from './actions';

/** Launches the app as `member` and waits until the thread has loaded. */
export async function openThread(phone, chat, member) {
  await phone.launchApp({ member, path: `chats/${chat.id}` });
  await screen.findByLabelText('Messages');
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
