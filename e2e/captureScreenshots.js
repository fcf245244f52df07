// Usage: npm run screenshots -- [--dev] [--skip-build] [PATTERN...]
// A PATTERN is a regular expression for "<file>/<scene>", such as "auth/" or "code-".
import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { exitOnError } from '@stoopside/server/errors';
import { captureScene } from './browser/captureScene.js';
import { launchChromium } from './browser/chromium.js';
import { writeContactSheet } from './browser/contactSheet.js';
import { buildPreview, servePreview } from './browser/previewSite.js';
import { createSeededTemplate } from './browser/seededTemplate.js';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);
const OUTPUT_DIRECTORY = fileURLToPath(new URL('screenshots', import.meta.url));
const PICTURES_PER_SHEET = 6;
// Batches run side by side, and each seeds its own server.
const MAX_BATCH_COUNT = 4;
const MIN_BATCH_SIZE = 20;

function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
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
  for (const [index, sheetFiles] of splitIntoBatches(files, PICTURES_PER_SHEET).entries()) {
    const sheetPath = join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
    await writeContactSheet(sheetFiles, sheetPath);
    const sceneNames = new Set(sheetFiles.map((file) => basename(file).split('.')[0]));
    process.stdout.write(`${sheetPath}: ${[...sceneNames].join(', ')}\n`);
  }
}

async function captureBatch(scenes, browser, previewUrl) {
  const template = await createSeededTemplate();
  const batchFiles = [];
  try {
    for (const { id, runScene } of scenes) {
      const { server, seed } = await template.restore();
      const filePrefix = join(OUTPUT_DIRECTORY, id.replace('/', '-'));
      const { files, errors } = await captureScene({
        browser,
        server,
        seed,
        previewUrl,
        runScene,
        filePrefix,
      });
      batchFiles.push(...files);
      if (errors.length > 0) {
        process.stderr.write(`${id} failed:\n${errors.join('\n')}\n`);
        process.exitCode = 1;
      }
    }
  } finally {
    await template.close();
  }
  return batchFiles;
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { dev: { type: 'boolean' }, 'skip-build': { type: 'boolean' } },
    allowPositionals: true,
  });
  const scenes = await listScenes(positionals);
  if (!values['skip-build']) {
    await buildPreview({ isDevelopment: values.dev });
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const [preview, browser] = await Promise.all([servePreview(), launchChromium()]);
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(scenes.length / MAX_BATCH_COUNT));
  try {
    const batches = splitIntoBatches(scenes, batchSize);
    const files = await Promise.all(
      batches.map((batch) => captureBatch(batch, browser, preview.url)),
    );
    await writeContactSheets(files.flat());
  } finally {
    await Promise.all([browser.close(), preview.close()]);
  }
}

main().catch(exitOnError);
