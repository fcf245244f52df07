import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { PREVIEW_DIRECTORY, runExpo } from '@stoopside/dev/expoCli';
import { fastify } from 'fastify';

/** A development bundle is slower, and reports React's warnings. */
export function buildPreview({ isDevelopment }) {
  return runExpo(PREVIEW_DIRECTORY, [
    'export',
    '--platform',
    'web',
    // React Navigation warns about a minified component name.
    '--no-minify',
    ...(isDevelopment ? ['--dev'] : []),
  ]);
}

export async function servePreview() {
  const app = fastify({ forceCloseConnections: true });
  app.register(fastifyStatic, { root: fileURLToPath(new URL('dist', PREVIEW_DIRECTORY)) });
  // An empty page on the preview's origin, from which its storage can be written.
  app.get('/blank', (request, reply) => reply.type('text/html').send('<!doctype html>'));
  app.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
