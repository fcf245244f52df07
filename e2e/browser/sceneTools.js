import { fileURLToPath } from 'node:url';
import { t } from './i18n.js';

const PHOTO_PATH = fileURLToPath(new URL('../../dev/testing/fixtures/photo.jpg', import.meta.url));

/** Returns what a scene's function receives. `apiPath` is a pattern for the start of a request's path. */
export function createSceneTools({ phone, server, seed, previewUrl }) {
  const { page, fontScale, waitUntilSettled } = phone;
  const matchApiPath = (apiPath) => (url) =>
    url.origin === server.url && new RegExp(`^${apiPath}`).test(url.pathname);
  const getVisibleText = (text, options) =>
    page.getByText(text, options).filter({ visible: true }).first();

  async function press(name, role = 'button') {
    await page.getByRole(role, { name, exact: true }).last().click();
  }

  return {
    page,
    server,
    seed,
    isLargeText: fontScale > 1,
    press,
    waitUntilSettled,

    /** Opens the screen at `path` as `member`, or as a visitor. `settings` are the preview's. */
    async openApp({ member, path = '', ...settings } = {}) {
      await page.evaluate((entries) => Object.assign(sessionStorage, entries), {
        previewSettings: JSON.stringify({ api: server.url, fontScale, ...settings }),
        ...(member && { authToken: member.token }),
      });
      await page.goto(`${previewUrl}/${path}`);
      await page.locator('[role=heading]:visible, [role=button]:visible').first().waitFor();
    },

    typeText: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => getVisibleText(text).waitFor(),

    /** `options` are those of Playwright's getByText. */
    async scrollToText(text, options) {
      await waitUntilSettled();
      await getVisibleText(text, options).evaluate((element) => element.scrollIntoView());
    },

    /** Answers the file chooser that pressing the button `name` opens with a JPEG. */
    async choosePhoto(name = t('photos.choose')) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(name)]);
      await fileChooser.setFiles(PHOTO_PATH);
    },

    holdRequests: (apiPath) =>
      page.route(matchApiPath(apiPath), (route) => page.emit('requestheld', route.request())),
    failRequests: (apiPath) =>
      page.route(matchApiPath(apiPath), (route) =>
        route.fulfill({ status: 502, headers: { 'access-control-allow-origin': '*' } }),
      ),

    /** The open screen finishes loading first. Photos keep loading, as from a phone's disk cache. */
    async goOffline() {
      await waitUntilSettled();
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
