import { createCornerPath } from '@stoopside/domain/locationLink';
import { t } from '../browser/i18n.js';

async function openComposerWithPhoto({ openApp, seed, choosePhoto, typeText }, settings) {
  await openApp({ member: seed.members.rosa, path: 'community/finds', ...settings });
  await choosePhoto(t('finds.pinFind'));
  await typeText(t('common.form.title'), 'Wooden step stool');
}

export const SCENES = {
  filled: openComposerWithPhoto,
  'location-denied': (tools) => openComposerWithPhoto(tools, { denied: 'location' }),
  'location-approximate': (tools) => openComposerWithPhoto(tools, { denied: 'preciseLocation' }),
  'without-map': (tools) => openComposerWithPhoto(tools, { map: 'off' }),

  async 'camera-denied'({ openApp, seed, press }) {
    await openApp({ member: seed.members.rosa, path: 'community/finds', denied: 'camera' });
    await press(t('finds.pinFind'));
  },

  duplicate: ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: createCornerPath(seed.finds.chair) }),

  async 'invalid-link-and-fields'({ openApp, seed, press }) {
    await openApp({ member: seed.members.rosa, path: 'corner?lat=north' });
    await press(t('finds.compose.submit'));
  },

  async uploading(tools) {
    await openComposerWithPhoto(tools);
    await tools.holdRequests('/media');
    await tools.press(t('finds.compose.submit'));
  },

  async 'restored-draft'(tools) {
    await openComposerWithPhoto(tools);
    await tools.press(t('common.close'));
    await tools.press(t('finds.pinFind'));
  },

  async 'missing-photo'({ openApp, seed, press, typeText, scrollToText }) {
    await openApp({ member: seed.members.rosa, path: 'corner?lat=40.69&lng=-73.98' });
    await typeText(t('common.form.title'), 'Wooden step stool');
    await press(t('finds.compose.submit'));
    await scrollToText(t('photos.label'));
  },
};
