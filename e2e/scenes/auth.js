import { t } from '../browser/i18n.js';

async function openCodeCheck({ openApp, press, typeText, waitForText }) {
  await openApp();
  await press(t('auth.signIn'));
  await typeText(t('auth.email.label'), 'rosa_m@example.org');
  await press(t('auth.email.submit'));
  await waitForText(t('auth.code.title'));
}

export const SCENES = {
  welcome: ({ openApp }) => openApp(),

  async 'welcome-loading'({ openApp, holdRequests }) {
    await holdRequests('/preview');
    await openApp();
  },

  async 'welcome-error'({ openApp, failRequests }) {
    await failRequests('/preview');
    await openApp();
  },

  async 'welcome-empty'({ openApp, server }) {
    await server.reset();
    await openApp();
  },

  async 'preview-sheet'({ openApp, press }) {
    await openApp();
    await press(/guitar lessons/);
  },

  async 'join-prompt'({ openApp, press }) {
    await openApp();
    await press(/guitar lessons/);
    await press(t('auth.welcome.request'));
  },

  async email({ openApp, press }) {
    await openApp();
    await press(t('auth.join'));
  },

  async 'email-unreachable'({ openApp, press, typeText, goOffline }) {
    await openApp();
    await press(t('auth.signIn'));
    await typeText(t('auth.email.label'), 'rosa_m@example.org');
    await goOffline();
    await press(t('auth.email.submit'));
  },

  code: openCodeCheck,

  async 'code-refused'(tools) {
    await openCodeCheck(tools);
    await tools.typeText(t('auth.code.label'), '482913');
  },

  async 'email-invalid'({ openApp, press, typeText }) {
    await openApp();
    await press(t('auth.join'));
    await typeText(t('auth.email.label'), 'rosa');
    await press(t('auth.email.submit'));
  },
};
