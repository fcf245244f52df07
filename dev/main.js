import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { exitOnError } from '@stoopside/server/errors';
import sql from 'sql-template-tag';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from './expoCli.js';
import { printInstructions } from './printInstructions.js';
import { seedNeighborhood } from './seed/seedNeighborhood.js';
import { startControlServer } from './server/controlServer.js';
import { createDevServer } from './server/createDevServer.js';
import { deleteAllRows, DEV_DATABASE_URL, ensureDatabase } from './server/databases.js';

const API_PORT = Number(process.env.PORT || 3000);
const CONTROL_PORT = API_PORT + 1;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 250;

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const advertisedHost = process.env.HOST || getLanAddress() || '127.0.0.1';
const urls = {
  apiUrl: `http://${advertisedHost}:${API_PORT}`,
  metroUrl: `exp://${advertisedHost}:${METRO_PORT}`,
  controlUrl: `http://127.0.0.1:${CONTROL_PORT}`,
  previewUrl: `http://localhost:${PREVIEW_PORT}`,
};

async function startApi({ shouldReset }) {
  await ensureDatabase(DEV_DATABASE_URL);
  const server = await createDevServer({
    databaseUrl: DEV_DATABASE_URL,
    host: process.env.HOST || '0.0.0.0',
    port: API_PORT,
    publicUrl: urls.apiUrl,
    mediaDirectory: fileURLToPath(new URL('../.data/dev-media', import.meta.url)),
  });
  if (shouldReset) {
    await deleteAllRows(server.context.pool);
  }
  if (!(await server.db.queryRow(sql`SELECT 1 FROM profiles LIMIT 1`))) {
    process.stdout.write('Seeding the sample neighborhood...\n');
    await seedNeighborhood(server);
  }
  // A day of test logins would reach the limit on sign-in codes.
  await server.db.execute(sql`DELETE FROM rate_limits`);

  server.mailer.onSend = ({ to, subject }) => process.stdout.write(`Email to ${to}: ${subject}\n`);
  await server.startWorkers();
  await server.listen();
  return server;
}

function startBundlers() {
  const stdio = ['ignore', 'inherit', 'inherit'];
  return [
    spawnExpo(MOBILE_DIRECTORY, ['start', '--port', METRO_PORT], {
      env: { PUBLIC_URL: urls.apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: advertisedHost },
      stdio,
    }),
    spawnExpo(PREVIEW_DIRECTORY, ['start', '--web', '--port', PREVIEW_PORT], {
      env: { EXPO_PUBLIC_API_URL: urls.apiUrl, EXPO_PUBLIC_CONTROL_URL: urls.controlUrl },
      stdio,
    }),
  ];
}

async function waitForBundler(port) {
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
  }
}

async function main() {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const server = await startApi({ shouldReset: values.reset });
  const controlServer = await startControlServer(server, CONTROL_PORT);
  const bundlers = startBundlers();

  // npm forwards Ctrl-C, so the signal can arrive twice.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const bundlerExits = bundlers.map((bundler) => once(bundler, 'exit'));
  Promise.all([METRO_PORT, PREVIEW_PORT].map(waitForBundler)).then(() => printInstructions(urls));

  await Promise.race([stopSignal, ...bundlerExits]);
  process.exitCode = bundlers.some(({ exitCode }) => exitCode) ? 1 : 0;
  bundlers.forEach((bundler) => bundler.kill());
  await Promise.all([controlServer.close(), server.close(), ...bundlerExits]);
}

main().catch(exitOnError);
