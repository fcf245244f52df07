function openQueue({ openApp, seed }) {
  return openApp({ member: seed.members.lena, path: 'moderation' });
}

function openReport({ openApp, seed }, report) {
  return openApp({ member: seed.members.lena, path: `moderation/reports/${report.id}` });
}

export const SCENES = {
  queue: openQueue,

  async 'queue-loading'(tools) {
    await tools.holdRequests('/moderation');
    await openQueue(tools);
  },

  async 'queue-error'(tools) {
    await tools.failRequests('/moderation');
    await openQueue(tools);
  },

  async 'queue-empty'(tools) {
    const { members, safety } = tools.seed;
    const api = tools.server.createApiClient(members.lena.token);
    await api.post(`/moderation/reports/${safety.listingReport.id}/dismiss`);
    await api.post(`/moderation/reports/${safety.messageReport.id}/dismiss`);
    await openQueue(tools);
  },

  async resolved(tools) {
    await openQueue(tools);
    await tools.press('Resolved', 'radio');
  },

  async 'audit-log'(tools) {
    await openQueue(tools);
    await tools.press('Audit log', 'radio');
  },

  'report-listing': (tools) => openReport(tools, tools.seed.safety.listingReport),

  async 'report-message-offline'(tools) {
    await openReport(tools, tools.seed.safety.messageReport);
    await tools.waitForText('Reported by Rosa M.');
    await tools.goOffline();
  },

  async 'report-resolved'(tools) {
    await openReport(tools, tools.seed.safety.resolvedReport);
    await tools.scrollToText('Author and vouch chain');
  },

  'report-gone': (tools) => openReport(tools, { id: crypto.randomUUID() }),

  async decision(tools) {
    await openReport(tools, tools.seed.safety.listingReport);
    await tools.press('Decide');
  },

  async 'suspension-confirmation'(tools) {
    await openReport(tools, tools.seed.safety.listingReport);
    await tools.press('Decide');
    await tools.press('Suspend Vic D.');
  },
};
