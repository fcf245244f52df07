import { createChat, createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { HOUR_MS } from '@stoopside/domain/durations';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const openList = ({ openApp, seed }) =>
  openApp({ member: seed.members.rosa, path: 'notifications' });

async function openSettings({ openApp, scrollToText, seed }, previewSettings) {
  await seed.members.rosa.api.patch('/me', { stoopAlerts: true });
  await openApp({ member: seed.members.rosa, path: 'settings', ...previewSettings });
  await scrollToText(t('notifications.title'), { exact: true });
}

export const SCENES = {
  list: openList,

  async 'list-empty'({ openApp, server }) {
    await openApp({ member: await createActiveProfile(server), path: 'notifications' });
  },

  ...createNetworkScenes('list', ['/notifications'], openList),

  settings: openSettings,
  'settings-denied': (tools) => openSettings(tools, { denied: 'notifications' }),
  'settings-undetermined': (tools) => openSettings(tools, { notifications: 'undetermined' }),

  async 'permission-prompt'({ openApp, server, seed, typeText, press, waitForText }) {
    const { id, sender } = await createChat(server, { sender: seed.members.rosa });
    await openApp({ member: sender, path: `chats/${id}`, notifications: 'undetermined' });
    await typeText(t('chats.composer.label'), 'Is it still free?');
    await press(t('chats.composer.send'));
    await waitForText(t('notifications.prompt.title'));
  },

  async 'unsubscribe-page'({ page, server }) {
    await createUnreadChat(server);
    server.clock.advance(HOUR_MS);
    await server.runScheduledJob('enqueue-unread-emails');
    await page.goto(server.mailer.emails.at(-1).headers['List-Unsubscribe'].slice(1, -1));
  },
};
