import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryServer } from '../server/createTemporaryServer.js';

const TEST_START_TIME = '2027-01-06T15:00:00.000Z';

// With `isolate: false`, a worker keeps this module, and so its server, from file to file.
let workerServer;

async function startServer(configOverrides) {
  const server = await createTemporaryServer({ ...inject('serverStorage'), ...configOverrides });
  await server.listen();
  return { ...server, visitorApi: server.createApiClient() };
}

async function getWorkerServer() {
  workerServer ??= await startServer();
  return workerServer;
}

/**
 * Returns a listening server; see createDevServer for its members. It is the worker's shared
 * server, or a separate one if `configOverrides` is given.
 * Each test starts with an empty database and the clock frozen at TEST_START_TIME, a Wednesday.
 */
export function setUpTestServer(configOverrides) {
  const server = {};

  beforeAll(async () => {
    Object.assign(
      server,
      await (configOverrides ? startServer(configOverrides) : getWorkerServer()),
    );
  });
  beforeEach(async () => {
    await server.reset();
    server.clock.freezeAt(TEST_START_TIME);
  });
  if (configOverrides) {
    afterAll(() => server.close());
  }

  return server;
}
