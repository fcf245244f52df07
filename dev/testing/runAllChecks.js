// `npm test`. Lint and the release checks each use one core, so they run beside the other stages.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

// The stages that use PostgreSQL share a sequence, so that their connections do not add up.
// test:app is first because it uses one core until its transform cache is filled.
const SCRIPT_SEQUENCES = [
  ['test:app', 'test:server'],
  ['lint', 'test:release'],
];

// Babel and React allocate many short-lived objects, which a larger young generation collects faster.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** Runs an npm script and prints its output in one piece when it ends. */
async function runScript(name) {
  process.stdout.write(`Running ${name}\n`);
  const startTimeMs = Date.now();
  const child = spawn(`npm run ${name}`, {
    shell: true,
    env: { ...process.env, NODE_OPTIONS },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const outputChunks = [];
  child.stdout.on('data', (chunk) => outputChunks.push(chunk));
  child.stderr.on('data', (chunk) => outputChunks.push(chunk));
  const [exitCode] = await once(child, 'close');
  process.stdout.write(Buffer.concat(outputChunks));
  return { name, hasPassed: exitCode === 0, durationMs: Date.now() - startTimeMs };
}

async function runSequence(scriptNames) {
  const results = [];
  for (const name of scriptNames) {
    results.push(await runScript(name));
  }
  return results;
}

const results = (await Promise.all(SCRIPT_SEQUENCES.map(runSequence))).flat();
for (const { name, hasPassed, durationMs } of results) {
  const outcome = hasPassed ? 'passed' : 'FAILED';
  process.stdout.write(`${name} ${outcome} in ${Math.round(durationMs / 1000)} s\n`);
}
process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
