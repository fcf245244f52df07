const openSettings = ({ openApp, seed }) =>
  openApp({ member: seed.members.rosa, path: 'settings' });

async function pressSetting(tools, label) {
  await openSettings(tools);
  await tools.press(label);
}

export const SCENES = {
  top: openSettings,

  async display(tools) {
    await openSettings(tools);
    await tools.scrollToText('Display');
  },

  async bottom(tools) {
    await openSettings(tools);
    await tools.scrollToText('Sign out everywhere');
  },

  'browse-radius': (tools) => pressSetting(tools, 'Browse radius'),
  theme: (tools) => pressSetting(tools, 'Theme'),
  language: (tools) => pressSetting(tools, 'Language'),
  'sign-out': (tools) => pressSetting(tools, 'Sign out'),
  'sign-out-everywhere': (tools) => pressSetting(tools, 'Sign out everywhere'),

  async 'sign-out-offline'(tools) {
    await pressSetting(tools, 'Sign out');
    await tools.goOffline();
    await tools.press('Sign out');
    await tools.waitForText('Sign out anyway');
  },
};
