import { translateServerText } from '../browser/i18n.js';

const openPage = ({ page, server }, path) => page.goto(server.url + path);

/** Opens the link page of the first item that rosa gets from `listPath`. */
async function openFirstItem(tools, listPath) {
  const { token, homeLat: lat, homeLng: lng } = tools.seed.members.rosa;
  const { body } = await tools.server.createApiClient(token).get(listPath, { query: { lat, lng } });
  await openPage(tools, `/l${listPath}/${body.items[0].id}`);
}

async function openCodeForm(tools) {
  await openPage(tools, '/delete-account');
  await tools.typeText(
    translateServerText('pages.deletion.emailLabel'),
    tools.seed.members.rosa.email,
  );
  await tools.press(translateServerText('pages.deletion.sendCode'));
}

export const SCENES = {
  listing: (tools) => openPage(tools, `/l/listings/${tools.seed.listings.bike.id}`),

  'listing-without-photo': (tools) => openPage(tools, `/l/listings/${tools.seed.listings.long.id}`),

  find: (tools) => openFirstItem(tools, '/finds'),

  event: (tools) => openFirstItem(tools, '/events'),

  organization: (tools) => openFirstItem(tools, '/organizations'),

  rules: (tools) => openPage(tools, '/rules'),

  vouch: (tools) => openPage(tools, `/l/vouch/${tools.seed.members.theo.vouchToken}`),

  corner: (tools) => openPage(tools, '/l/corner?lat=40.68&lng=-73.97'),

  'find-gone': (tools) => openPage(tools, `/l/finds/${crypto.randomUUID()}`),

  privacy: (tools) => openPage(tools, '/privacy'),

  deletion: (tools) => openPage(tools, '/delete-account'),

  async 'deletion-code-refused'(tools) {
    await openCodeForm(tools);
    await tools.typeText(translateServerText('pages.deletion.codeLabel'), '482913');
    await tools.press(translateServerText('pages.deletion.confirm'));
    await tools.waitForText(translateServerText('errors.wrong_code', { count: 4 }));
  },

  async 'deletion-done'(tools) {
    await openCodeForm(tools);
    await tools.waitForText(translateServerText('pages.deletion.codeTitle'));
    await tools.typeText(
      translateServerText('pages.deletion.codeLabel'),
      tools.server.getSignInCode(tools.seed.members.rosa.email),
    );
    await tools.press(translateServerText('pages.deletion.confirm'));
    await tools.waitForText(translateServerText('pages.deletion.doneTitle'));
  },
};
