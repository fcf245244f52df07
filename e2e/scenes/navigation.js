import { t } from '../browser/i18n.js';

export const SCENES = {
  async 'post-sheet'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa });
    await press(t('common.post.label'));
  },

  async 'post-pending'({ openApp, press, seed }) {
    await openApp({ member: seed.members.theo, path: 'home' });
    await press(t('common.post.label'));
  },
};
