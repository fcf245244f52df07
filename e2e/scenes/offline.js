async function postListingOffline({ openApp, press, typeText, waitForText, goOffline, seed }) {
  await openApp({ member: seed.members.rosa });
  await waitForText('Recent activity');
  await press('New post');
  await press('Post a Give');
  await typeText('Title', '8-foot step ladder');
  await goOffline();
  await press('Post');
}

async function refuseListing({ openApp, page, press, typeText, waitForText, server, seed }) {
  await openApp({ member: seed.members.rosa, path: 'compose-listing' });
  await typeText('Title', '8-foot step ladder');
  await page.getByRole('radio', { name: 'Dean Street Mutual Aid' }).click();
  await server.context.pool.query('DELETE FROM org_memberships');
  await press('Post');
  await waitForText('Only members');
  await press('Close');
}

export const SCENES = {
  'post-waiting': postListingOffline,

  async 'outbox-waiting'(tools) {
    await postListingOffline(tools);
    await tools.press(/will send when you reconnect/);
  },

  async 'outbox-discard'(tools) {
    await postListingOffline(tools);
    await tools.press(/will send when you reconnect/);
    await tools.press('Discard');
  },

  'post-refused': refuseListing,

  async 'outbox-refused'(tools) {
    await refuseListing(tools);
    await tools.press(/couldn't be sent/);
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
