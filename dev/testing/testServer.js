import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryServer } from '../server/createTemporaryServer.js';

const TEST_START_TIME = '2027-01-06T15:00:00.000Z';

/**
 * Returns the listening server of this test file; see createDevServer for its members.
 * Each test starts with an empty database and the clock frozen at TEST_START_TIME, a Wednesday.
 */
export function setUpTestServer(configOverrides) {
  const server = {};

  beforeAll(async () => {
    Object.assign(
      server,
      await createTemporaryServer({ templateUrl: inject('templateUrl'), ...configOverrides }),
    );
    server.visitorApi = server.createApiClient();
    await server.listen();
  });
  beforeEach(async () => {
    await server.reset();
    server.clock.freezeAt(TEST_START_TIME);
  });
  afterAll(() => server.close());

  return server;
}
