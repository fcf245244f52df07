import { randomUUID } from 'node:crypto';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

const openAsRosa = ({ openApp, seed }, path) => openApp({ member: seed.members.rosa, path });
const openProfile = (tools, memberKey) =>
  openAsRosa(tools, `profiles/${tools.seed.members[memberKey].id}`);

async function openEditProfile(tools) {
  await openAsRosa(tools, 'profile');
  await tools.press(t('profiles.edit.title'));
}

export const SCENES = {
  own: (tools) => openAsRosa(tools, 'profile'),

  async 'own-scrolled'(tools) {
    await openAsRosa(tools, 'profile');
    await tools.scrollToText(t('profiles.neighbor.preview'));
  },

  'own-pending': ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'profile' }),
  'own-long-name': ({ openApp, seed }) =>
    openApp({ member: seed.members.maximiliana, path: 'profile' }),

  ...createNetworkScenes('own', ['/profiles', '/me/', '/saves'], (tools) =>
    openAsRosa(tools, 'profile'),
  ),

  timeline: (tools) => openAsRosa(tools, 'timeline'),
  'timeline-empty': ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'timeline' }),

  ...createNetworkScenes('timeline', ['/me/timeline'], (tools) => openAsRosa(tools, 'timeline')),

  neighbor: (tools) => openProfile(tools, 'marcus'),
  'neighbor-long-name': (tools) => openProfile(tools, 'maximiliana'),
  'neighbor-pending': (tools) => openProfile(tools, 'theo'),
  'neighbor-self': (tools) => openProfile(tools, 'rosa'),
  'neighbor-gone': (tools) => openAsRosa(tools, `profiles/${randomUUID()}`),

  async 'neighbor-menu'(tools) {
    await openProfile(tools, 'marcus');
    await tools.press(t('common.more'));
  },

  ...createNetworkScenes('neighbor', ['/profiles'], (tools) => openProfile(tools, 'marcus')),

  similar: (tools) => openAsRosa(tools, 'neighbors'),
  ...createNetworkScenes('similar', ['/neighbors'], (tools) => openAsRosa(tools, 'neighbors')),

  async 'similar-empty'(tools) {
    await tools.seed.members.rosa.api.patch('/me', { interests: [], isDiscoverable: false });
    await openAsRosa(tools, 'neighbors');
  },

  edit: openEditProfile,

  async 'edit-photo'(tools) {
    await openEditProfile(tools);
    await tools.press(t('photos.add'));
    await tools.choosePhoto();
    await tools.waitForText(t('profiles.edit.changePhoto'));
  },

  async 'edit-discard'(tools) {
    await openEditProfile(tools);
    await tools.typeText(t('profiles.form.displayName'), 'Rosa Marín');
    await tools.press(t('common.back'));
  },

  async 'similar-unreachable'(tools) {
    await openAsRosa(tools, 'profile');
    await tools.goOffline();
    await tools.press(t('profiles.similar.title'));
  },
};
