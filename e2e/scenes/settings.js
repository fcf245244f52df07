import { t } from '../browser/i18n.js';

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
    await tools.scrollToText(t('settings.sections.display'));
  },

  async bottom(tools) {
    await openSettings(tools);
    await tools.scrollToText(t('settings.signOutEverywhere.label'));
  },

  'browse-radius': (tools) => pressSetting(tools, t('settings.radius.label')),
  theme: (tools) => pressSetting(tools, t('settings.theme.label')),
  language: (tools) => pressSetting(tools, t('settings.language.label')),
  'sign-out': (tools) => pressSetting(tools, t('settings.signOut.label')),
  'sign-out-everywhere': (tools) => pressSetting(tools, t('settings.signOutEverywhere.label')),

  async 'sign-out-offline'(tools) {
    await pressSetting(tools, t('settings.signOut.label'));
    await tools.goOffline();
    await tools.press(t('settings.signOut.label'));
    await tools.waitForText(t('settings.signOutLocally.confirm'));
  },

  async 'top-offline'(tools) {
    await openSettings(tools);
    await tools.goOffline();
  },
};
