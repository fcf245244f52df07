import { fileURLToPath } from 'node:url';

const PHOTO_PATH = fileURLToPath(new URL('../../dev/testing/fixtures/photo.jpg', import.meta.url));

/** Returns what a scene's function receives. `apiPath` matches the start of a request's path. */
export function createSceneTools({ page, server, seed, previewUrl }) {
  const matchApiPath = (apiPath) => (url) =>
    url.origin === server.url && url.pathname.startsWith(apiPath);

  // Chromium intercepts file choosers only some time after the first listener is added.
  page.on('filechooser', () => {});

  async function press(name, role = 'button') {
    await page.getByRole(role, { name, exact: true }).last().click();
  }

  return {
    page,
    server,
    seed,
    press,

    /** Opens the screen at `path` as `member`, or as a visitor. `settings` are the preview's. */
    async openApp({ member, path = '', ...settings } = {}) {
      await page.addInitScript(
        (entries) => {
          if (sessionStorage.length === 0) {
            Object.assign(sessionStorage, entries);
          }
        },
        {
          previewSettings: JSON.stringify({ api: server.url, ...settings }),
          ...(member && { authToken: member.token }),
        },
      );
      await page.goto(`${previewUrl}/${path}`);
      await page.locator('[role=heading]:visible, [role=button]:visible').first().waitFor();
    },

    typeText: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    scrollToText: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .evaluate((element) => element.scrollIntoView()),

    /** Answers the file chooser that pressing the button `name` opens with a JPEG. */
    async choosePhoto(name = 'Choose from library') {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(name)]);
      await fileChooser.setFiles(PHOTO_PATH);
    },

    holdRequests: (apiPath) =>
      page.route(matchApiPath(apiPath), (route) => page.emit('requestheld', route.request())),
    failRequests: (apiPath) =>
      page.route(matchApiPath(apiPath), (route) =>
        route.fulfill({ status: 502, headers: { 'access-control-allow-origin': '*' } }),
      ),

    /** Photos keep loading, as they do from a phone's disk cache. */
    async goOffline() {
      await page.route(
        (url) => url.origin === server.url && !url.pathname.startsWith('/media/'),
        (route) => route.abort(),
      );
      await page.evaluate(() => {
        Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
        navigator.connection.dispatchEvent(new Event('change'));
      });
    },
  };
}
