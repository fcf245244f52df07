import { createActiveProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

/** Resolves to `{ id, sender, recipient }` for a chat without messages, which `sender` opened. */
export async function createChat(server, { sender, recipient } = {}) {
  sender ??= await createActiveProfile(server, { displayName: 'Ana R.' });
  recipient ??= await createActiveProfile(server, { displayName: 'Ben K.' });
  const { id } = await requireSuccess(sender.api.post('/chats', { profileId: recipient.id }));
  return { id, sender, recipient };
}

export function createMessage(chat, { sender = chat.sender, ...fields } = {}) {
  return requireSuccess(
    sender.api.post(`/chats/${chat.id}/messages`, { body: 'Is it still free?', ...fields }),
  );
}

/** Resolves to a chat with one `message` that its recipient has not read. */
export async function createUnreadChat(server, members) {
  const chat = await createChat(server, members);
  return { ...chat, message: await createMessage(chat) };
}
