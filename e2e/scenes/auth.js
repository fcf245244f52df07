async function openCodeCheck({ openApp, press, typeText, waitForText }) {
  await openApp();
  await press('Sign in');
  await typeText('Email', 'rosa_m@example.org');
  await press('Send my code');
  await waitForText('Check your email');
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
    await press('Request');
  },

  async email({ openApp, press }) {
    await openApp();
    await press('Join');
  },

  async 'email-unreachable'({ openApp, press, typeText, goOffline }) {
    await openApp();
    await press('Sign in');
    await typeText('Email', 'rosa_m@example.org');
    await goOffline();
    await press('Send my code');
  },

  code: openCodeCheck,

  async 'code-refused'(tools) {
    await openCodeCheck(tools);
    await tools.typeText('6-digit code', '482913');
  },
};
