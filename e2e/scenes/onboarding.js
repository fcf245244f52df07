import { signIn } from '@stoopside/dev/testing/factories/profiles';
import { t } from '../browser/i18n.js';

async function openOnboarding({ openApp, server }, settings) {
  await openApp({ member: await signIn(server, 'sam.rivera@example.org'), ...settings });
}

async function fillForm(tools) {
  await openOnboarding(tools);
  await tools.typeText(t('profiles.form.username'), 'Sam_Rivera');
  await tools.typeText(t('profiles.form.displayName'), 'Sam R.');
  await tools.press(t('map.useMyLocation'));
  await tools.press(t('profiles.interests.gardening'), 'checkbox');
  await tools.press(t('profiles.interests.cooking'), 'checkbox');
  await tools.waitForText(t('profiles.form.usernameAvailable'));
}

export const SCENES = {
  empty: openOnboarding,

  async filled(tools) {
    await fillForm(tools);
    await tools.scrollToText(t('onboarding.title'));
  },

  async 'rules-not-accepted'(tools) {
    await fillForm(tools);
    await tools.press(t('common.continue'));
  },

  async 'username-taken'(tools) {
    await openOnboarding(tools);
    await tools.typeText(t('profiles.form.username'), 'rosa_m');
    await tools.waitForText(t('profiles.form.usernameTaken'));
  },

  async 'postal-code'(tools) {
    await openOnboarding(tools);
    await tools.press(t('profiles.postalCode.show'));
    await tools.typeText(t('profiles.postalCode.label'), '11238');
    await tools.waitForText(t('profiles.postalCode.confirmPin', { postalCode: '11238' }));
  },

  async 'postal-code-unknown'(tools) {
    await openOnboarding(tools);
    await tools.press(t('profiles.postalCode.show'));
    await tools.typeText(t('profiles.postalCode.label'), '00000');
  },

  async 'location-denied-without-map'(tools) {
    await openOnboarding(tools, { map: 'off', denied: 'location' });
    await tools.press(t('map.useMyLocation'));
  },
};
