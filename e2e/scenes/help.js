import { t } from '../browser/i18n.js';

export const SCENES = {
  async faq({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa, path: 'help' });
    await press(t('help.faq.vouch.question'));
  },

  async contact({ openApp, scrollToText, seed }) {
    await openApp({ member: seed.members.rosa, path: 'help' });
    await scrollToText(t('help.contact.title'));
  },

  async 'contact-error'({ openApp, failRequests, scrollToText, seed }) {
    await failRequests('/config');
    await openApp({ member: seed.members.rosa, path: 'help' });
    await scrollToText(t('help.contact.title'));
  },

  rules: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'rules' }),

  privacy: ({ openApp, seed }) => openApp({ member: seed.members.rosa, path: 'privacy' }),
};
