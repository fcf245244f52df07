import { exhaustVouchQuota, postVouch } from '@stoopside/dev/testing/factories/vouches';
import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

function openVouchLink({ openApp, seed }, viewerKey, linkOwnerKey) {
  const { [viewerKey]: member, [linkOwnerKey]: linkOwner } = seed.members;
  return openApp({ member, path: `vouch/${linkOwner.vouchToken}` });
}

const openIntroductions = ({ openApp, seed }) =>
  openApp({ member: seed.members.rosa, path: 'introductions' });

export const SCENES = {
  wait: ({ openApp, seed }) => openApp({ member: seed.members.theo, path: 'vouch-wait' }),

  async 'wait-unlocked'({ openApp, seed, waitForText }) {
    await openApp({ member: seed.members.theo, path: 'vouch-wait' });
    await waitForText(t('vouches.wait.title'));
    await postVouch(seed.members.rosa, seed.members.theo);
    await waitForText(t('vouches.unlocked.title'));
  },

  async 'unlocked-dialog'({ openApp, seed, waitForText }) {
    await openApp({ member: seed.members.theo, path: 'profile' });
    await waitForText(t('profiles.timeline.empty.message'));
    await postVouch(seed.members.rosa, seed.members.theo);
    await waitForText(t('vouches.unlocked.title'));
  },

  async 'introduction-new'({ openApp, seed, press }) {
    await openApp({ member: seed.members.theo, path: 'vouch-wait' });
    await press(t('vouches.introduction.title'));
  },

  async 'introduction-posted'({ openApp, seed, press }) {
    await openApp({ member: seed.members.noor, path: 'vouch-wait' });
    await press(t('vouches.introduction.title'));
  },

  introductions: openIntroductions,
  ...createNetworkScenes('introductions', ['/introductions'], openIntroductions),

  async 'introductions-empty'({ openApp, seed }) {
    await seed.members.noor.api.delete('/me/introduction');
    await openApp({ member: seed.members.rosa, path: 'introductions' });
  },

  confirm: (tools) => openVouchLink(tools, 'rosa', 'noor'),

  async 'confirm-done'(tools) {
    await openVouchLink(tools, 'rosa', 'theo');
    await tools.press(t('vouches.confirm.submit'));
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

  ...createNetworkScenes('confirm', ['/vouch-links'], (tools) =>
    openVouchLink(tools, 'rosa', 'theo'),
  ),

  async 'wait-offline'({ openApp, goOffline, seed }) {
    await openApp({ member: seed.members.theo, path: 'vouch-wait' });
    await goOffline();
  },
};
