import { t, translateServerText } from '../browser/i18n.js';

async function postListingOffline({ openApp, press, typeText, waitForText, goOffline, seed }) {
  await openApp({ member: seed.members.rosa });
  await waitForText(t('listings.feed.title'));
  await press(t('common.post.label'));
  await press(t('common.post.give'));
  await typeText(t('common.form.title'), '8-foot step ladder');
  await goOffline();
  await press(t('listings.compose.post'));
}

async function refuseListing({ openApp, page, press, typeText, waitForText, server, seed }) {
  await openApp({ member: seed.members.rosa, path: 'compose-listing' });
  await typeText(t('common.form.title'), '8-foot step ladder');
  await page.getByRole('radio', { name: 'Dean Street Mutual Aid' }).click();
  await server.context.pool.query('DELETE FROM org_memberships');
  await press(t('listings.compose.post'));
  await waitForText(translateServerText('errors.not_org_member'));
  await press(t('common.close'));
}

export const SCENES = {
  'post-waiting': postListingOffline,

  async 'outbox-waiting'(tools) {
    await postListingOffline(tools);
    await tools.press(new RegExp(t('offline.willSend', { count: 1 })));
  },

  async 'outbox-discard'(tools) {
    await postListingOffline(tools);
    await tools.press(new RegExp(t('offline.willSend', { count: 1 })));
    await tools.press(t('common.discard'));
  },

  'post-refused': refuseListing,

  async 'outbox-refused'(tools) {
    await refuseListing(tools);
    await tools.press(new RegExp(t('offline.refusedCount', { count: 1 })));
  },

  'outbox-empty': ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'outbox' }),

  async 'session-loading'({ openApp, holdRequests, seed }) {
    await holdRequests('/me');
    await openApp({ member: seed.members.rosa });
  },

  async 'session-error'({ openApp, failRequests, seed }) {
    await failRequests('/me');
    await openApp({ member: seed.members.rosa });
  },

  async recovery({ openApp, page }) {
    // React logs the render error that this malformed response causes.
    page.removeAllListeners('console');
    await page.route('**/preview', (route) => route.fulfill({ json: { items: [{}] } }));
    await openApp();
  },
};
