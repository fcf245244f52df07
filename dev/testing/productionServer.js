import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { findFreePort } from '../server/ports.js';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const { scripts } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
// The heap limits of `npm start`, which make V8 collect garbage sooner.
const NODE_FLAGS = scripts.start.split(' ').filter((word) => word.startsWith('--'));
const POLL_INTERVAL_MS = 50;

const isRunning = (child) => child.exitCode === null && child.signalCode === null;

async function waitUntilListening(url, child) {
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (!isRunning(child)) {
      throw new Error(
        `The server for ${url} exited with code ${child.exitCode} before it listened`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Starts the production entry point in its own process, on loopback. `variables` are its environment. */
export async function startProductionServer(
  variables,
  { entry = PRODUCTION_ENTRY, stdout = 'ignore' } = {},
) {
  const port = variables.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...NODE_FLAGS, entry], {
    env: {
      PORT: port,
      PUBLIC_URL: 'https://stoopside.example.org',
      MAIL_FROM: 'hello@example.org',
      ...variables,
    },
    stdio: ['ignore', stdout, 'inherit'],
  });
  await waitUntilListening(url, child);

  return {
    url,
    port,
    pid: child.pid,
    isRunning: () => isRunning(child),
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      if (isRunning(child)) {
        child.kill(signal);
        await once(child, 'exit');
      }
      return child.exitCode;
    },
  };
}
