import { createPhone } from './phone';

/**
 * Returns this file's API `server` (see createDevServer) and a `phone` (see createPhone).
 * Each test starts with an empty database, a running clock and a new phone.
 */
export function setUpTestApp() {
  const server = {};
  const phone = {};

  beforeAll(async () => {
    Object.assign(server, await globalThis.startApiServer());
  });
  beforeEach(async () => {
    await server.reset();
    Object.assign(phone, await createPhone(server));
  });
  afterEach(async () => {
    await phone.close();
    jest.restoreAllMocks();
  });

  return { server, phone };
}
