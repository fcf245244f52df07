import { signIn } from '@stoopside/dev/testing/factories/profiles';

async function openOnboarding({ openApp, server }, settings) {
  await openApp({ member: await signIn(server, 'sam.rivera@example.org'), ...settings });
}

async function fillForm(tools) {
  await openOnboarding(tools);
  await tools.typeText('Username', 'Sam_Rivera');
  await tools.typeText('Name (optional)', 'Sam R.');
  await tools.press('Use my location');
  await tools.press('Gardening', 'checkbox');
  await tools.press('Cooking', 'checkbox');
  await tools.waitForText('Available');
}

export const SCENES = {
  empty: (tools) => openOnboarding(tools),

  async filled(tools) {
    await fillForm(tools);
    await tools.scrollToText('Make yourself at home');
  },

  async 'rules-not-accepted'(tools) {
    await fillForm(tools);
    await tools.press('Continue');
  },

  async 'username-taken'(tools) {
    await openOnboarding(tools);
    await tools.typeText('Username', 'rosa_m');
    await tools.waitForText('That username is taken.');
  },

  async 'postal-code'(tools) {
    await openOnboarding(tools);
    await tools.press('Use postal code');
    await tools.typeText('Postal code', '11238');
    await tools.waitForText('Move the pin to your corner');
  },

  async 'postal-code-unknown'(tools) {
    await openOnboarding(tools);
    await tools.press('Use postal code');
    await tools.typeText('Postal code', '00000');
  },

  async 'location-denied-without-map'(tools) {
    await openOnboarding(tools, { map: 'off', denied: 'location' });
    await tools.press('Use my location');
  },
};
