import { trackActivity } from './trackActivity.js';

/** Opens a page that emulates one of DEVICES in New York. Resolves to the device with that `page`. */
export async function openPhone(browser, device) {
  const page = await browser.newPage({
    viewport: { width: device.width, height: 844 },
    locale: `${device.locale}-US`,
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  // The browser's text size setting, which the server's web pages follow.
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * device.fontScale } });
  // A development bundle connects to Metro's sockets, which a static export does not have.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  // Chromium intercepts file choosers only some time after the first listener is added.
  page.on('filechooser', () => {});
  return { ...device, page, waitUntilSettled: trackActivity(page) };
}

/** Undoes what a scene did. Scenes share a page, because a new one compiles the bundle again. */
export async function resetPhone({ page }, previewUrl) {
  await page.goto(`${previewUrl}/blank`);
  await page.evaluate(() => sessionStorage.clear());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' });
  await page.mouse.up();
}
