export const SCENES = {
  async faq({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa, path: 'help' });
    await press('How do I get a vouch?');
  },

  async contact({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa, path: 'help' });
    await scrollToText('Still need a hand?');
  },

  async 'contact-error'({ openApp, failRequests, scrollToText, seed }) {
    await failRequests('/config');
    await openApp({ member: seed.members.rosa, path: 'help' });
    await scrollToText('Still need a hand?');
  },

  rules: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'rules' }),

  privacy: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'privacy' }),
};
