import { randomUUID } from 'node:crypto';

const openAsRosa = ({ openApp, seed }, path) => openApp({ member: seed.members.rosa, path });
const openProfile = (tools, memberKey) =>
  openAsRosa(tools, `profiles/${tools.seed.members[memberKey].id}`);

async function openEditProfile(tools) {
  await openAsRosa(tools, 'profile');
  await tools.press('Edit profile');
}

export const SCENES = {
  own: (tools) => openAsRosa(tools, 'profile'),

  async 'own-scrolled'(tools) {
    await openAsRosa(tools, 'profile');
    await tools.waitForText('Bump');
    await tools.scrollToText('My public profile');
  },

  'own-pending': ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'profile' }),
  'own-long-name': ({ openApp, seed }) =>
    openApp({ member: seed.members.maximiliana, path: 'profile' }),

  async 'own-loading'(tools) {
    await Promise.all(['/profiles', '/me/', '/saves'].map(tools.holdRequests));
    await openAsRosa(tools, 'profile');
  },

  async 'own-offline'(tools) {
    await openAsRosa(tools, 'profile');
    await tools.waitForText('Bump');
    await tools.goOffline();
  },

  timeline: (tools) => openAsRosa(tools, 'timeline'),
  'timeline-empty': ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'timeline' }),

  async 'timeline-error'(tools) {
    await tools.failRequests('/me/timeline');
    await openAsRosa(tools, 'timeline');
  },

  neighbor: (tools) => openProfile(tools, 'marcus'),
  'neighbor-long-name': (tools) => openProfile(tools, 'maximiliana'),
  'neighbor-pending': (tools) => openProfile(tools, 'theo'),
  'neighbor-self': (tools) => openProfile(tools, 'rosa'),
  'neighbor-gone': (tools) => openAsRosa(tools, `profiles/${randomUUID()}`),

  async 'neighbor-menu'(tools) {
    await openProfile(tools, 'marcus');
    await tools.press('More options');
  },

  async 'neighbor-loading'(tools) {
    await tools.holdRequests('/profiles');
    await openProfile(tools, 'marcus');
  },

  similar: (tools) => openAsRosa(tools, 'neighbors'),

  async 'similar-empty'(tools) {
    await tools.seed.members.rosa.api.patch('/me', { interests: [], isDiscoverable: false });
    await openAsRosa(tools, 'neighbors');
  },

  edit: openEditProfile,

  async 'edit-photo'(tools) {
    await openEditProfile(tools);
    await tools.press('Add a photo');
    await tools.choosePhoto();
    await tools.waitForText('Change photo');
  },

  async 'edit-discard'(tools) {
    await openEditProfile(tools);
    await tools.typeText('Name (optional)', 'Rosa Marín');
    await tools.press('Back');
  },
};
