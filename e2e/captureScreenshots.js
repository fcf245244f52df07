// Usage: npm run screenshots -- [--dev] [--skip-build] [--locale LOCALE] [PATTERN...]
// A PATTERN is a regular expression for "<file>/<scene>", such as "auth/" or "code-".
import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { LOCALES } from '@stoopside/domain/locales';
import { exitOnError } from '@stoopside/server/errors';
import { captureScene } from './browser/captureScene.js';
import { launchChromium } from './browser/chromium.js';
import { writeContactSheet } from './browser/contactSheet.js';
import { DEVICES } from './browser/devices.js';
import { openPhone, resetPhone } from './browser/emulatedPhone.js';
import { i18n } from './browser/i18n.js';
import { buildPreview, servePreview } from './browser/previewSite.js';
import { createSeededTemplate } from './browser/seededTemplate.js';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);
const OUTPUT_DIRECTORY = fileURLToPath(new URL('screenshots', import.meta.url));
const PICTURES_PER_SHEET = 6;
// Batches run side by side, and each seeds its own server.
const MAX_BATCH_COUNT = 4;
const MIN_BATCH_SIZE = 20;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Each file in scenes/ exports `SCENES`: functions by name, which bring the app to one state. */
async function listScenes(patterns) {
  const scenes = [];
  for (const fileName of await readdir(SCENES_DIRECTORY)) {
    const { SCENES } = await import(new URL(fileName, SCENES_DIRECTORY));
    for (const [name, runScene] of Object.entries(SCENES)) {
      scenes.push({ id: `${basename(fileName, '.js')}/${name}`, runScene });
    }
  }
  const filter = new RegExp(patterns.join('|'));
  return scenes.filter(({ id }) => filter.test(id));
}

async function writeContactSheets(files) {
  for (const [index, sheetFiles] of splitIntoChunks(files, PICTURES_PER_SHEET).entries()) {
    const sheetPath = join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
    await writeContactSheet(sheetFiles, sheetPath);
    const sceneNames = new Set(sheetFiles.map((file) => basename(file).split('.')[0]));
    process.stdout.write(`${sheetPath}: ${[...sceneNames].join(', ')}\n`);
  }
}

async function captureBatch({ scenes, template }, { browser, device, previewUrl }) {
  const phone = await openPhone(browser, device);
  const batchFiles = [];
  for (const { id, runScene } of scenes) {
    await resetPhone(phone, previewUrl);
    const { files, errors } = await captureScene({
      ...(await template.restore()),
      phone,
      previewUrl,
      runScene,
      filePrefix: join(OUTPUT_DIRECTORY, id.replace('/', '-')),
    });
    batchFiles.push(...files);
    if (errors.length > 0) {
      process.stderr.write(`${id} failed in "${device.locale}":\n${errors.join('\n')}\n`);
      process.exitCode = 1;
    }
  }
  await phone.page.close();
  return batchFiles;
}

function createBatches(allScenes) {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(allScenes.length / MAX_BATCH_COUNT));
  return Promise.all(
    splitIntoChunks(allScenes, batchSize).map(async (scenes) => ({
      scenes,
      template: await createSeededTemplate(),
    })),
  );
}

async function main() {
  const { values, positionals } = parseArgs({
    options: {
      dev: { type: 'boolean' },
      'skip-build': { type: 'boolean' },
      locale: { type: 'string', multiple: true, default: LOCALES },
    },
    allowPositionals: true,
  });
  const scenes = await listScenes(positionals);
  if (!values['skip-build']) {
    await buildPreview({ isDevelopment: values.dev });
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const [preview, browser] = await Promise.all([servePreview(), launchChromium()]);
  const batches = await createBatches(scenes);
  try {
    const files = [];
    for (const device of DEVICES.filter(({ locale }) => values.locale.includes(locale))) {
      await i18n.changeLanguage(device.locale);
      const filesByBatch = await Promise.all(
        batches.map((batch) => captureBatch(batch, { browser, device, previewUrl: preview.url })),
      );
      files.push(...filesByBatch.flat());
    }
    await writeContactSheets(files);
  } finally {
    await Promise.all([browser.close(), preview.close()]);
    await Promise.all(batches.map(({ template }) => template.close()));
  }
}

main().catch(exitOnError);
