function openComposer({ openApp, seed }, settings) {
  return openApp({ member: seed.members.rosa, path: 'compose-listing', ...settings });
}

async function fillComposer(tools) {
  await openComposer(tools);
  await tools.press('Add a photo');
  await tools.choosePhoto();
  await tools.waitForText('1 of 3');
  await tools.typeText('Title', '8-foot step ladder');
}

export const SCENES = {
  empty: openComposer,

  async filled(tools) {
    await fillComposer(tools);
    await tools.waitForText('asking for this');
  },

  async invalid(tools) {
    await openComposer(tools);
    await tools.press('Ask', 'radio');
    await tools.press('Post');
  },

  async organization(tools) {
    await openComposer(tools);
    await tools.press('This is a loan', 'switch');
    await tools.press(/Mutual Aid/, 'radio');
    await tools.press('Members only', 'radio');
  },

  async uploading(tools) {
    await fillComposer(tools);
    await tools.holdRequests('/media');
    await tools.press('Post');
  },

  async 'restored-draft'(tools) {
    await fillComposer(tools);
    await tools.press('Close');
    await tools.press('New post');
    await tools.press('Post a Give');
  },

  async 'camera-denied'(tools) {
    await openComposer(tools, { denied: 'camera' });
    await tools.press('Add a photo');
    await tools.press('Take a photo');
  },

  edit: (tools) =>
    openComposer(tools, { path: `compose-listing?listingId=${tools.seed.listings.starter.id}` }),
};
