import { exhaustVouchQuota, postVouch } from '@stoopside/dev/testing/factories/vouches';

function openVouchLink({ openApp, seed }, viewerKey, linkOwnerKey) {
  const { [viewerKey]: member, [linkOwnerKey]: linkOwner } = seed.members;
  return openApp({ member, path: `vouch/${linkOwner.vouchToken}` });
}

export const SCENES = {
  wait: ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'vouch-wait' }),

  async 'wait-unlocked'({ openApp, seed, waitForText }) {
    await openApp({ member: seed.members.theo, path: 'vouch-wait' });
    await waitForText('One neighbor to go');
    await postVouch(seed.members.rosa, seed.members.theo);
    await waitForText("You're in!");
  },

  async 'unlocked-dialog'({ openApp, seed, waitForText }) {
    await openApp({ member: seed.members.theo, path: 'profile' });
    await waitForText('What you give and receive');
    await postVouch(seed.members.rosa, seed.members.theo);
    await waitForText("You're in!");
  },

  async 'introduction-new'({ openApp, seed, press }) {
    await openApp({ member: seed.members.theo, path: 'vouch-wait' });
    await press('Ask for a vouch');
  },

  async 'introduction-posted'({ openApp, seed, press }) {
    await openApp({ member: seed.members.noor, path: 'vouch-wait' });
    await press('Ask for a vouch');
  },

  introductions: ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: 'introductions' }),

  async 'introductions-empty'({ openApp, seed }) {
    await seed.members.noor.api.delete('/me/introduction');
    await openApp({ member: seed.members.rosa, path: 'introductions' });
  },

  confirm: (tools) => openVouchLink(tools, 'rosa', 'noor'),

  async 'confirm-done'(tools) {
    await openVouchLink(tools, 'rosa', 'theo');
    await tools.press('Yes, I vouch for them');
  },

  async 'confirm-limit'(tools) {
    await exhaustVouchQuota(tools.server, tools.seed.members.rosa);
    await openVouchLink(tools, 'rosa', 'theo');
  },

  'confirm-already-member': (tools) => openVouchLink(tools, 'rosa', 'maximiliana'),
  'confirm-own-link': (tools) => openVouchLink(tools, 'theo', 'theo'),
  'confirm-own-used-link': (tools) => openVouchLink(tools, 'rosa', 'rosa'),
  'confirm-as-pending': (tools) => openVouchLink(tools, 'theo', 'noor'),
  'confirm-invalid': ({ openApp, seed }) =>
    openApp({ member: seed.members.rosa, path: 'vouch/unknown' }),

  async 'confirm-loading'(tools) {
    await tools.holdRequests('/vouch-links');
    await openVouchLink(tools, 'rosa', 'theo');
  },

  async 'confirm-error'(tools) {
    await tools.failRequests('/vouch-links');
    await openVouchLink(tools, 'rosa', 'theo');
  },
};
