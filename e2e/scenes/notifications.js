import { createChat, createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { HOUR_MS } from '@stoopside/domain/durations';

const openList = ({ openApp, seed }) =>
  openApp({ member: seed.members.rosa, path: 'notifications' });

async function openSettings({ openApp, scrollToText, seed }, previewSettings) {
  await seed.members.rosa.api.patch('/me', { stoopAlerts: true });
  await openApp({ member: seed.members.rosa, path: 'settings', ...previewSettings });
  await scrollToText(/^Notifications$/);
}

export const SCENES = {
  list: openList,

  async 'list-empty'({ openApp, server }) {
    await openApp({ member: await createActiveProfile(server), path: 'notifications' });
  },

  async 'list-loading'(tools) {
    await tools.holdRequests('/notifications');
    await openList(tools);
  },

  async 'list-error'(tools) {
    await tools.failRequests('/notifications');
    await openList(tools);
  },

  settings: (tools) => openSettings(tools),
  'settings-denied': (tools) => openSettings(tools, { denied: 'notifications' }),
  'settings-undetermined': (tools) => openSettings(tools, { notifications: 'undetermined' }),

  async 'permission-prompt'({ openApp, server, seed, typeText, press, waitForText }) {
    const { id, sender } = await createChat(server, { sender: seed.members.rosa });
    await openApp({ member: sender, path: `chats/${id}`, notifications: 'undetermined' });
    await typeText('Message', 'Is it still free?');
    await press('Send');
    await waitForText('Know when a neighbor answers');
  },

  async 'unsubscribe-page'({ page, server }) {
    await createUnreadChat(server);
    server.clock.advance(HOUR_MS);
    await server.runScheduledJob('enqueue-unread-emails');
    await page.goto(server.mailer.emails.at(-1).headers['List-Unsubscribe'].slice(1, -1));
  },
};
