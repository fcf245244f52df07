import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLYFILL_URL = import.meta.resolve('./promiseWithResolvers.js');

export const MOBILE_DIRECTORY = new URL('../mobile/', import.meta.url);
export const PREVIEW_DIRECTORY = new URL('preview/', import.meta.url);

/** Starts the Expo CLI so that it calls no outside host. */
export function spawnExpo(projectDirectory, args, { env, stdio }) {
  return spawn(process.execPath, ['--import', POLYFILL_URL, EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // There is no TypeScript to set up, and the search for it fails on Node 20.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Skips the download of the desktop debugger, which needs an interactive terminal to open.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
    stdio,
  });
}

/** Runs an Expo command to its end and resolves to its standard output. */
export async function runExpo(projectDirectory, args, env) {
  const child = spawnExpo(projectDirectory, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with ${exitCode}:\n${output}${errorOutput}`);
  }
  return output;
}
