import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevServer } from './createDevServer.js';
import { createTemporaryDatabase, deleteAllRows, dropDatabase } from './databases.js';
import { findFreePort } from './ports.js';

/** A dev server with its own database, media directory and port, which `close` removes. */
export async function createTemporaryServer({ templateUrl, ...options } = {}) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'stoopside-media-'));
  const server = await createDevServer({
    databaseUrl,
    // Several test files run at once, within PostgreSQL's default of 100 connections.
    databasePoolSize: 10,
    mediaDirectory,
    port: await findFreePort(),
    ...options,
  });

  return {
    ...server,

    async reset() {
      await deleteAllRows(server.context.pool);
      server.context.viewerCache.clear();
      server.clock.reset();
      server.mailer.emails.length = 0;
      server.pushSender.pushes.length = 0;
    },

    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
