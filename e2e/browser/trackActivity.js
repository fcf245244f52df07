import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 120;
const MAX_POLL_COUNT = 50;

/** Returns a function that waits until no request is pending and the page has stopped changing. */
export function trackActivity(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('framenavigated', () => pendingRequests.clear());
  for (const eventName of ['requestfinished', 'requestfailed', 'requestheld']) {
    page.on(eventName, (request) => pendingRequests.delete(request));
  }

  return async function waitUntilSettled() {
    let previousHtml;
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      await setTimeout(POLL_INTERVAL_MS);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const html = await page.innerHTML('body');
      if (html === previousHtml && pendingRequests.size === 0) {
        return;
      }
      previousHtml = html;
    }
  };
}
