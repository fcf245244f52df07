import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createDevServer } from './createDevServer.js';
import { createTemporaryDatabase, deleteAllRows, dropDatabase } from './databases.js';
import { reservePort } from './ports.js';

// The Socket.IO adapter keeps one pooled connection for LISTEN.
const LISTENER_CONNECTION_COUNT = 1;

async function waitUntilPoolIsIdle(pool) {
  while (pool.totalCount - pool.idleCount > LISTENER_CONNECTION_COUNT) {
    await setTimeout(1);
  }
}

/**
 * A dev server with its own database, port and media directory, which `close` removes.
 * The database is a copy of `templateUrl`, and the media directory is created in `parentDirectory`.
 */
export async function createTemporaryServer({
  templateUrl,
  parentDirectory = tmpdir(),
  ...options
} = {}) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const mediaDirectory = await mkdtemp(join(parentDirectory, 'stoopside-media-'));
  const reservation = await reservePort();
  const server = await createDevServer({
    databaseUrl,
    // Several test workers share PostgreSQL's connections; see dev/testing/workerCount.js.
    databasePoolSize: 10,
    mediaDirectory,
    port: reservation.port,
    ...options,
  });
  const { pool, viewerCache } = server.context;

  // A handler keeps running after its client has disconnected, and would write into the next test.
  async function drainRequests() {
    server.app.server.closeAllConnections();
    await waitUntilPoolIsIdle(pool);
  }

  return {
    ...server,
    waitUntilIdle: () => waitUntilPoolIsIdle(pool),

    async listen() {
      await server.app.ready();
      await reservation.release();
      await server.listen();
    },

    async reset() {
      await drainRequests();
      await deleteAllRows(pool);
      viewerCache.clear();
      server.clock.reset();
      server.mailer.emails.length = 0;
      server.pushSender.pushes.length = 0;
    },

    async close() {
      await drainRequests();
      await reservation.release();
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
