export const SCENES = {
  async 'post-sheet'({ openApp, press, seed }) {
    await openApp({ member: seed.members.rosa });
    await press('New post');
  },

  async offline({ openApp, waitForText, goOffline, seed }) {
    await openApp({ member: seed.members.rosa });
    await waitForText('guitar lessons');
    await goOffline();
  },
};
