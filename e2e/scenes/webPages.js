async function openPage({ page, server }, path) {
  // The large-text picture calls the preview's controls. A web page takes its language from the request.
  await page.addInitScript(() => {
    window.previewControls = {
      setFontScale(scale) {
        document.documentElement.style.fontSize = `${scale * 100}%`;
      },
      setLanguage() {},
    };
  });
  await page.goto(server.url + path);
}

/** Opens the link page of the first item that rosa gets from `listPath`. */
async function openFirstItem(tools, listPath) {
  const { token, homeLat: lat, homeLng: lng } = tools.seed.members.rosa;
  const { body } = await tools.server.createApiClient(token).get(listPath, { query: { lat, lng } });
  await openPage(tools, `/l${listPath}/${body.items[0].id}`);
}

async function openCodeForm(tools) {
  await openPage(tools, '/delete-account');
  await tools.typeText('Email', tools.seed.members.rosa.email);
  await tools.press('Send my code');
}

export const SCENES = {
  listing: (tools) => openPage(tools, `/l/listings/${tools.seed.listings.bike.id}`),

  async 'listing-spanish-without-photo'(tools) {
    await tools.page.route('**/l/**', (route) =>
      route.continue({ headers: { 'accept-language': 'es' } }),
    );
    await openPage(tools, `/l/listings/${tools.seed.listings.long.id}`);
  },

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
    await tools.typeText('6-digit code', '482913');
    await tools.press('Delete my account');
    await tools.waitForText('4 tries left');
  },

  async 'deletion-done'(tools) {
    await openCodeForm(tools);
    await tools.waitForText('Check your email');
    await tools.typeText('6-digit code', tools.server.getSignInCode(tools.seed.members.rosa.email));
    await tools.press('Delete my account');
    await tools.waitForText('Your account is deleted');
  },
};
