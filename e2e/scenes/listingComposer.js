import { t } from '../browser/i18n.js';

function openComposer({ openApp, seed }, settings) {
  return openApp({ member: seed.members.rosa, path: 'compose-listing', ...settings });
}

async function fillComposer(tools) {
  await openComposer(tools);
  await tools.press(t('photos.add'));
  await tools.choosePhoto();
  await tools.waitForText(t('photos.countOfMax', { photoCount: 1, maxCount: 3 }));
  await tools.typeText(t('common.form.title'), '8-foot step ladder');
}

export const SCENES = {
  empty: openComposer,

  async filled(tools) {
    await fillComposer(tools);
    await tools.waitForText(t('matches.give.summary', { count: 2 }));
  },

  async invalid(tools) {
    await openComposer(tools);
    await tools.press(t('common.kinds.ask'), 'radio');
    await tools.press(t('listings.compose.post'));
  },

  async organization(tools) {
    await openComposer(tools);
    await tools.press(t('listings.compose.loan'), 'switch');
    await tools.press(/Mutual Aid/, 'radio');
    await tools.press(t('listings.visibilities.members_only'), 'radio');
  },

  async uploading(tools) {
    await fillComposer(tools);
    await tools.holdRequests('/media');
    await tools.press(t('listings.compose.post'));
  },

  async 'restored-draft'(tools) {
    await fillComposer(tools);
    await tools.press(t('common.close'));
    await tools.press(t('common.post.label'));
    await tools.press(t('common.post.give'));
  },

  async 'camera-denied'(tools) {
    await openComposer(tools, { denied: 'camera' });
    await tools.press(t('photos.add'));
    await tools.press(t('photos.take'));
  },

  edit: (tools) =>
    openComposer(tools, { path: `compose-listing?listingId=${tools.seed.listings.starter.id}` }),

  'edit-gone': (tools) =>
    openComposer(tools, { path: `compose-listing?listingId=${crypto.randomUUID()}` }),
};
