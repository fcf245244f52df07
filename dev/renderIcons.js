// Draws the app's icons and splash image. Run `node dev/renderIcons.js` after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

// A front door with a fanlight, above three steps, on a 100 × 100 grid.
const MARK = `<g fill="#fff">
  <path fill-rule="evenodd" d="M34 55V26a16 16 0 0 1 32 0v29a2 2 0 0 1-2 2H36a2 2 0 0 1-2-2z
    M40.5 26.5h8.4v-9.4a9.5 9.5 0 0 0-8.4 9.4zM51.1 17.1v9.4h8.4a9.5 9.5 0 0 0-8.4-9.4z
    M58.5 39.5a2.3 2.3 0 1 0 0 4.6 2.3 2.3 0 0 0 0-4.6z"/>
  <rect x="27" y="60" width="46" height="8" rx="3"/>
  <rect x="19" y="71" width="62" height="8" rx="3"/>
  <rect x="11" y="82" width="78" height="8" rx="3"/>
</g>`;
const GRADIENT = `<linearGradient id="gradient" x2="1" y2="1">
  <stop stop-color="#087A55"/><stop offset="1" stop-color="#41606D"/>
</linearGradient><rect width="100" height="100" fill="url(#gradient)"/>`;

const drawMark = (scale) =>
  `<g transform="translate(50 49) scale(${scale}) translate(-50 -50)">${MARK}</g>`;

function createImage(sizePx, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

const resolvePath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

// The App Store refuses an icon that has an alpha channel.
await createImage(1024, GRADIENT + drawMark(0.8))
  .removeAlpha()
  .toFile(resolvePath('mobile/assets/icon.png'));
// An Android launcher may mask all but the middle 61% of an adaptive icon.
await createImage(1024, drawMark(0.53)).toFile(resolvePath('mobile/assets/adaptive-icon.png'));
await createImage(1024, GRADIENT).toFile(resolvePath('mobile/assets/adaptive-icon-background.png'));
await createImage(96, drawMark(1.1)).toFile(resolvePath('mobile/assets/notification-icon.png'));
await createImage(1024, drawMark(0.8)).toFile(resolvePath('mobile/assets/splash-icon.png'));
await createImage(256, GRADIENT + drawMark(0.8)).toFile(resolvePath('server/assets/icon.png'));
