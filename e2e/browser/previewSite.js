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
    isDevelopment ? '--dev' : '--no-minify',
  ]);
}

export async function servePreview() {
  const app = fastify({ forceCloseConnections: true });
  app.register(fastifyStatic, { root: fileURLToPath(new URL('dist', PREVIEW_DIRECTORY)) });
  app.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
