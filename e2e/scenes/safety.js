async function openListingMenu({ openApp, press, seed }) {
  await openApp({ member: seed.members.rosa, path: `listings/${seed.listings.bike.id}` });
  await press('More options');
}

async function openReportForm(tools) {
  await openListingMenu(tools);
  await tools.press('Report listing');
}

export const SCENES = {
  async report(tools) {
    await openReportForm(tools);
    await tools.press('Asking for money', 'radio');
  },

  'report-empty': openReportForm,

  async 'report-sent'(tools) {
    await openReportForm(tools);
    await tools.press('Spam or a scam', 'radio');
    await tools.press('Send report');
  },

  async 'block-confirmation'(tools) {
    await openListingMenu(tools);
    await tools.press('Block Marcus T.');
  },

  blocks: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'blocks' }),

  'blocks-empty': ({ openApp, seed }) => openApp({ member: seed.members.marcus, path: 'blocks' }),

  async 'blocks-loading'({ openApp, holdRequests, seed }) {
    await holdRequests('/blocks');
    await openApp({ member: seed.members.rosa, path: 'blocks' });
  },

  async 'blocks-error'({ openApp, failRequests, seed }) {
    await failRequests('/blocks');
    await openApp({ member: seed.members.rosa, path: 'blocks' });
  },

  async settings({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.lena, path: 'settings' });
    await scrollToText('Safety and help');
  },

  deletion: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'delete-account' }),

  async 'deletion-confirmation'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa, path: 'delete-account' });
    await press('Delete my account');
  },

  async 'deletion-done'({ openApp, press, seed, waitForText }) {
    await openApp({ member: seed.members.rosa, path: 'delete-account' });
    await press('Delete my account');
    await press('Delete for good');
    await waitForText('Your block has what you need.');
  },

  suspended: ({ openApp, seed }) => openApp({ member: seed.safety.suspendedMember }),
};
