import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createUpload } from '../testing/factories/media.js';

const CACHE_DIRECTORY = new URL('../../.data/sample-photos/', import.meta.url);
const PHOTO_SIZE_PX = 900;
const TINTS = {
  orange: '#FFE3C2',
  blue: '#CDEAFE',
  pink: '#FDE0E6',
  green: '#DFF3C9',
  purple: '#E7DEFC',
  yellow: '#FFF0B3',
};

// Concurrent seeds share one load, so that none reads a file that another is still writing.
const pendingPhotosByName = new Map();

async function renderSamplePhoto(emojiName, tintName) {
  // Imported on a cache miss only, because the file is about 100 MB.
  const { default: emojiSet } = await import('@iconify-json/fluent-emoji/icons.json', {
    with: { type: 'json' },
  });
  const emoji = emojiSet.icons[emojiName];
  if (!emoji || !TINTS[tintName]) {
    throw new Error(`Unknown emojiName "${emojiName}" or tintName "${tintName}"`);
  }
  // An emoji is 32 units wide. The margin keeps it whole when a card crops the photo.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE_PX}" height="${PHOTO_SIZE_PX}" viewBox="0 0 64 64">
    <radialGradient id="highlight"><stop stop-color="#fff" stop-opacity=".7"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="64" height="64" fill="${TINTS[tintName]}"/><rect width="64" height="64" fill="url(#highlight)"/>
    <g transform="translate(16 16)">${emoji.body}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

async function loadSamplePhoto(emojiName, tintName) {
  const cacheFile = new URL(`${emojiName}-${tintName}.jpg`, CACHE_DIRECTORY);
  if (!existsSync(cacheFile)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(cacheFile, await renderSamplePhoto(emojiName, tintName));
  }
  return readFile(cacheFile);
}

/** Uploads a Fluent Emoji on a tint as `owner`, and resolves to the photo's URL. */
export async function uploadSamplePhoto(owner, emojiName, tintName) {
  const name = `${emojiName}-${tintName}`;
  if (!pendingPhotosByName.has(name)) {
    pendingPhotosByName.set(name, loadSamplePhoto(emojiName, tintName));
  }
  return createUpload(owner, await pendingPhotosByName.get(name));
}
