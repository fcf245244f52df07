import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import * as z from 'zod';

const require = createRequire(import.meta.url);

const PATH_BY_FILE_NAME = {
  'icon.png': require.resolve('../../../assets/icon.png'),
  'page.css': require.resolve('../../../assets/page.css'),
  'medium.ttf':
    require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
  'bold.ttf':
    require.resolve('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf'),
  'calendar.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp'),
  'check.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/2705.webp'),
  'envelope.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f48c.webp'),
  'gift.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f381.webp'),
  'handshake.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f91d.webp'),
  'houses.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f3d8-fe0f.webp'),
  'lock.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f512.webp'),
  'magnifier.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f50d.webp'),
  'map.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp'),
  'wave.webp': require.resolve('@lobehub/fluent-emoji-3d/assets/1f44b.webp'),
};

const CONTENT_TYPE_BY_EXTENSION = {
  '.css': 'text/css; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.webp': 'image/webp',
};

export function registerAssetRoutes(app) {
  app.get('/assets/:fileName', {
    config: { access: 'public' },
    schema: {
      summary: 'Download the style sheet, a font or a picture of the web pages',
      params: z.object({ fileName: z.enum(Object.keys(PATH_BY_FILE_NAME)) }),
    },
    handler: ({ params: { fileName } }, reply) =>
      reply
        .type(CONTENT_TYPE_BY_EXTENSION[extname(fileName)])
        .header('cache-control', 'public, max-age=86400')
        .send(createReadStream(PATH_BY_FILE_NAME[fileName])),
  });
}
