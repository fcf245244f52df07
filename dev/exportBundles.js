import { readFile, stat } from 'node:fs/promises';
import { MOBILE_DIRECTORY, runExpo } from './expoCli.js';

const OUTPUT_DIRECTORY = new URL('dist/', MOBILE_DIRECTORY);

const readJson = async (path) =>
  JSON.parse(await readFile(new URL(path, OUTPUT_DIRECTORY), 'utf8'));

async function describeBundle(path) {
  const { size } = await stat(new URL(path, OUTPUT_DIRECTORY));
  const { sources } = await readJson(`${path}.map`);
  return { path, byteCount: size, sources };
}

/** Exports the release Hermes bundles, and resolves to `{ path, byteCount, sources }` by platform. */
export async function exportBundles() {
  await runExpo(MOBILE_DIRECTORY, ['export', '-p', 'ios', '-p', 'android', '--source-maps'], {
    PUBLIC_URL: 'https://stoopside.example.org',
  });
  const { ios, android } = (await readJson('metadata.json')).fileMetadata;
  return { ios: await describeBundle(ios.bundle), android: await describeBundle(android.bundle) };
}
