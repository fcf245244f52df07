import { once } from 'node:events';
import { createServer } from 'node:net';

/** Binds a free loopback port, so that no other process is given it before `release` is called. */
export async function reservePort() {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return {
    port: server.address().port,
    release: () => new Promise((resolve) => server.close(resolve)),
  };
}

export async function findFreePort() {
  const { port, release } = await reservePort();
  await release();
  return port;
}
