import { t } from '../browser/i18n.js';
import { createNetworkScenes } from '../browser/networkScenes.js';

function openQueue({ openApp, seed }) {
  return openApp({ member: seed.members.lena, path: 'moderation' });
}

function openReport({ openApp, seed }, report) {
  return openApp({ member: seed.members.lena, path: `moderation/reports/${report.id}` });
}

export const SCENES = {
  queue: openQueue,

  ...createNetworkScenes('queue', ['/moderation'], openQueue),

  async 'queue-empty'(tools) {
    const { members, safety } = tools.seed;
    const api = tools.server.createApiClient(members.lena.token);
    await api.post(`/moderation/reports/${safety.listingReport.id}/dismiss`);
    await api.post(`/moderation/reports/${safety.messageReport.id}/dismiss`);
    await openQueue(tools);
  },

  async resolved(tools) {
    await openQueue(tools);
    await tools.press(t('moderation.views.resolved'), 'radio');
  },

  async 'audit-log'(tools) {
    await openQueue(tools);
    await tools.press(t('moderation.views.log'), 'radio');
  },

  'report-listing': (tools) => openReport(tools, tools.seed.safety.listingReport),

  ...createNetworkScenes('report-message', ['/moderation'], (tools) =>
    openReport(tools, tools.seed.safety.messageReport),
  ),

  async 'report-resolved'(tools) {
    await openReport(tools, tools.seed.safety.resolvedReport);
    await tools.scrollToText(t('moderation.vouchChain'));
  },

  'report-gone': (tools) => openReport(tools, { id: crypto.randomUUID() }),

  async decision(tools) {
    await openReport(tools, tools.seed.safety.listingReport);
    await tools.press(t('moderation.decide'));
  },

  async 'suspension-confirmation'(tools) {
    await openReport(tools, tools.seed.safety.listingReport);
    await tools.press(t('moderation.decide'));
    await tools.press(t('moderation.actions.suspend.label', { name: 'Vic D.' }));
  },
};
