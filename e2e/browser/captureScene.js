import { setTimeout } from 'node:timers/promises';
import { auditControls } from './auditControls.js';
import { openPhonePage } from './chromium.js';
import { createSceneTools } from './sceneTools.js';

const SETTLE_INTERVAL_MS = 120;

/** Returns a function that waits until no request is pending and the page has stopped changing. */
function trackActivity(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('framenavigated', () => pendingRequests.clear());
  for (const eventName of ['requestfinished', 'requestfailed', 'requestheld']) {
    page.on(eventName, (request) => pendingRequests.delete(request));
  }

  return async function waitUntilSettled() {
    let previousHtml;
    for (let attempt = 0; attempt < 50; attempt += 1) {
      await setTimeout(SETTLE_INTERVAL_MS);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const html = await page.innerHTML('body');
      if (html === previousHtml && pendingRequests.size === 0) {
        return;
      }
      previousHtml = html;
    }
  };
}

function collectConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    // Chromium logs every refused request, which the error scenes cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
  return errors;
}

async function switchToLargeSpanish(page) {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(() => {
    // A page that the server renders has no controls.
    window.previewControls?.setFontScale(2);
    window.previewControls?.setLanguage('es');
  });
  await page.setViewportSize({ width: 320, height: 844 });
}

/** Runs one scene and saves its light, dark and large-text pictures. Resolves to `{ files, errors }`. */
export async function captureScene({ browser, server, seed, previewUrl, runScene, filePrefix }) {
  const page = await openPhonePage(browser);
  const errors = collectConsoleErrors(page);
  const waitUntilSettled = trackActivity(page);
  const files = [];

  async function saveScreenshot(variant) {
    await waitUntilSettled();
    const path = `${filePrefix}.${variant}.png`;
    await page.screenshot({ path });
    files.push(path);
  }

  try {
    await runScene(createSceneTools({ page, server, seed, previewUrl }));
    await saveScreenshot('light');
    errors.push(...(await auditControls(page)));
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot('dark');
    await switchToLargeSpanish(page);
    await saveScreenshot('large');
  } catch (error) {
    errors.push(error.message);
    await saveScreenshot('failed');
  }
  await page.close();
  return { files, errors };
}
