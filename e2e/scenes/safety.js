import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

async function openListingMenu({ openApp, press, seed }) {
  await openApp({ member: seed.members.rosa, path: `listings/${seed.listings.bike.id}` });
  await press(t('common.more'));
}

async function openReportForm(tools) {
  await openListingMenu(tools);
  await tools.press(t('safety.report.titles.listing'));
}

const openBlocks = ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'blocks' });

export const SCENES = {
  async report(tools) {
    await openReportForm(tools);
    await tools.press(t('safety.reasons.selling.label'), 'radio');
  },

  'report-empty': openReportForm,

  async 'report-sent'(tools) {
    await openReportForm(tools);
    await tools.press(t('safety.reasons.spam.label'), 'radio');
    await tools.press(t('safety.report.submit'));
  },

  async 'block-confirmation'(tools) {
    await openListingMenu(tools);
    await tools.press(t('safety.block.action', { name: 'Marcus T.' }));
  },

  blocks: openBlocks,
  ...createNetworkScenes('blocks', ['/blocks'], openBlocks),

  'blocks-empty': ({ openApp, seed }) => openApp({ member: seed.members.marcus, path: 'blocks' }),

  async settings({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.lena, path: 'settings' });
    await scrollToText(t('safety.settings.safety'));
  },

  deletion: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'delete-account' }),

  async 'deletion-confirmation'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa, path: 'delete-account' });
    await press(t('safety.deletion.submit'));
  },

  async 'deletion-done'({ openApp, press, seed, waitForText }) {
    await openApp({ member: seed.members.rosa, path: 'delete-account' });
    await press(t('safety.deletion.submit'));
    await press(t('safety.deletion.confirm'));
    await waitForText(t('auth.welcome.title'));
  },

  suspended: ({ openApp, seed }) => openApp({ member: seed.safety.suspendedMember }),
};
