import { uploadSamplePhoto } from '@stoopside/dev/seed/samplePhotos';
import { setClockToPast } from '@stoopside/dev/seed/time';
import { createChat, createMessage } from '@stoopside/dev/testing/factories/chats';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { DAY_MS } from '@stoopside/domain/durations';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const openChatList = ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'chats' });

async function openThreadWith({ openApp, server, seed }, recipient) {
  const { id } = await createChat(server, { sender: seed.members.rosa, recipient });
  await openApp({ member: seed.members.rosa, path: `chats/${id}` });
}

const openSeededThread = (tools, memberKey) => openThreadWith(tools, tools.seed.members[memberKey]);

/** Resolves to a two-day chat that a new member started about a listing of rosa's. */
async function createConversation({ server, seed }) {
  const { rosa } = seed.members;
  setClockToPast(server, DAY_MS);
  const chat = await createChat(server, { recipient: rosa });
  await createMessage(chat, {
    body: 'Hi! Is there any starter left?',
    listingId: seed.listings.starter.id,
  });
  server.clock.reset();
  const photoUrl = await uploadSamplePhoto(rosa, 'jar', 'orange');
  await createMessage(chat, { sender: rosa, body: 'Plenty. Fed it this morning.', photoUrl });
  await createMessage(chat, { sender: rosa, body: 'Come by after 5?' });
  await chat.sender.api.post(`/chats/${chat.id}/read`);
  return chat;
}

async function openConversation(tools) {
  await openThreadWith(tools, (await createConversation(tools)).sender);
}

/** Opens a thread of 50 messages, whose first page ends at the 21st. */
async function openLongThread(tools) {
  const chat = await createChat(tools.server, { recipient: tools.seed.members.rosa });
  for (let number = 1; number <= 50; number += 1) {
    const sender = number % 3 === 0 ? chat.recipient : chat.sender;
    await createMessage(chat, { sender, body: `Box ${number} is packed` });
  }
  await openThreadWith(tools, chat.sender);
  await tools.waitForText('Box 21 is packed');
}

export const SCENES = {
  list: openChatList,

  async 'list-empty'({ openApp, server }) {
    await openApp({ member: await createActiveProfile(server), path: 'chats' });
  },

  'list-pending': ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'chats' }),

  ...createNetworkScenes('list', ['/chats'], openChatList),

  thread: openConversation,

  async 'thread-earlier-page'(tools) {
    await openLongThread(tools);
    await tools.scrollToText('Box 21 is packed');
    await tools.waitForText('Box 20 is packed');
  },

  async 'thread-earlier-page-loading'(tools) {
    await openLongThread(tools);
    await tools.holdRequests('/chats');
    await tools.scrollToText(t('chats.showEarlier'));
  },

  'thread-empty': async (tools) =>
    openThreadWith(tools, await createActiveProfile(tools.server, { displayName: 'Ana R.' })),

  async 'thread-not-sent'(tools) {
    await openSeededThread(tools, 'marcus');

    await tools.goOffline();
    await tools.typeText(t('chats.composer.label'), 'Perfect. The back brake squeaks, by the way.');
    await tools.press(t('chats.composer.send'));
  },

  'thread-mutual-like': (tools) => openSeededThread(tools, 'dev'),

  async 'thread-attachments'({ openApp, server, seed, press, choosePhoto, typeText }) {
    const { rosa, maximiliana } = seed.members;
    const { id } = await createChat(server, { sender: rosa, recipient: maximiliana });
    await openApp({ member: rosa, path: `chats/${id}?listingId=${seed.listings.long.id}` });
    await press(t('photos.add'));
    await choosePhoto();
    await typeText(t('chats.composer.label'), 'I have a dolly and straps, if that helps.');
  },

  'thread-read-only': (tools) => openSeededThread(tools, 'june'),

  async 'thread-listing-picker'(tools) {
    await openSeededThread(tools, 'june');
    await tools.press(t('chats.request.action'));
  },

  async 'thread-menu'(tools) {
    await openSeededThread(tools, 'lena');
    await tools.press(t('common.more'));
  },

  async 'thread-message-options'(tools) {
    await openConversation(tools);
    await tools.page.getByText('Hi! Is there any starter left?').click({ delay: 900 });
  },

  async 'thread-deleted-member'(tools) {
    const chat = await createConversation(tools);
    await chat.sender.api.delete('/me');
    await tools.openApp({ member: chat.recipient, path: `chats/${chat.id}` });
  },

  async 'thread-blocked'(tools) {
    const chat = await createConversation(tools);
    await chat.sender.api.post('/blocks', { profileId: chat.recipient.id });
    await tools.openApp({ member: chat.recipient, path: `chats/${chat.id}` });
  },

  ...createNetworkScenes('thread', ['/chats'], (tools) => openSeededThread(tools, 'marcus')),
};
