import { auditControls } from './auditControls.js';
import { auditText } from './auditText.js';
import { createSceneTools } from './sceneTools.js';

const FAILING_CONSOLE_TYPES = ['error', 'warning'];
const EXPECTED_MESSAGE_PREFIXES = [
  // Chromium logs every refused request, which the error scenes cause on purpose.
  'Failed to load resource',
  // resetPhone turns Reduce Motion on.
  '[Reanimated] Reduced motion setting is enabled',
  // gluestack's toast always asks for the native driver, which a browser lacks.
  'Animated: `useNativeDriver` is not supported',
];

function collectConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    const isExpected = EXPECTED_MESSAGE_PREFIXES.some((prefix) =>
      message.text().startsWith(prefix),
    );
    if (FAILING_CONSOLE_TYPES.includes(message.type()) && !isExpected) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Runs one scene on `phone` and saves its pictures. Resolves to `{ files, errors }`. */
export async function captureScene({ phone, runScene, filePrefix, ...toolOptions }) {
  const { page, locale, colorSchemes, waitUntilSettled } = phone;
  const errors = collectConsoleErrors(page);
  const files = [];

  async function saveScreenshot(variant) {
    await waitUntilSettled();
    const path = `${filePrefix}.${locale}-${variant}.png`;
    await page.screenshot({ path });
    files.push(path);
  }

  try {
    await runScene(createSceneTools({ phone, ...toolOptions }));
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(colorScheme);
    }
    errors.push(...(await auditControls(page)), ...(await auditText(page)));
  } catch (error) {
    errors.push(error.message);
    await saveScreenshot('failed');
  }
  page.removeAllListeners('pageerror');
  page.removeAllListeners('console');
  return { files, errors };
}
