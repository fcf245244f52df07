import { createCornerPath } from '@stoopside/domain/locationLink';

async function openComposerWithPhoto({ openApp, seed, choosePhoto, typeText }, settings) {
  await openApp({ member: seed.members.rosa, path: 'community/finds', ...settings });
  await choosePhoto('Pin a find');
  await typeText('Title', 'Wooden step stool');
}

export const SCENES = {
  filled: (tools) => openComposerWithPhoto(tools),
  'location-denied': (tools) => openComposerWithPhoto(tools, { denied: 'location' }),
  'without-map': (tools) => openComposerWithPhoto(tools, { map: 'off' }),

  async 'camera-denied'({ openApp, seed, press }) {
    await openApp({ member: seed.members.rosa, path: 'community/finds', denied: 'camera' });
    await press('Pin a find');
  },

  duplicate: ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: createCornerPath(seed.finds.chair) }),

  async 'invalid-link-and-fields'({ openApp, seed, press }) {
    await openApp({ member: seed.members.rosa, path: 'corner?lat=north' });
    await press('Pin it');
  },

  async uploading(tools) {
    await openComposerWithPhoto(tools);
    await tools.holdRequests('/media');
    await tools.press('Pin it');
  },

  async 'restored-draft'(tools) {
    await openComposerWithPhoto(tools);
    await tools.press('Close');
    await tools.press('Pin a find');
  },
};
