// A cache of JSON values that several processes share. It is synchronous, as Jest's `require` is.
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// A killed process leaves its lock behind, so a lock is ignored after this time.
const LOCK_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 25;

function sleepSync(durationMs) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

function tryAcquireLock(lockPath) {
  try {
    writeFileSync(lockPath, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') {
      return false;
    }
    throw error;
  }
}

function waitForEntryOrLock(entryPath, lockPath) {
  const deadlineMs = Date.now() + LOCK_TIMEOUT_MS;
  while (!existsSync(entryPath) && !tryAcquireLock(lockPath) && Date.now() < deadlineMs) {
    sleepSync(POLL_INTERVAL_MS);
  }
}

function writeFileAtomically(path, content) {
  const temporaryPath = `${path}.${process.pid}`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, path);
}

/** Returns the entry for `key`. If it is missing, one process calls `computeValue` and the others wait. */
export function getOrComputeEntry(cacheDirectory, key, computeValue) {
  const entryPath = join(cacheDirectory, `${key}.json`);
  const lockPath = join(cacheDirectory, `${key}.lock`);

  mkdirSync(cacheDirectory, { recursive: true });
  waitForEntryOrLock(entryPath, lockPath);
  try {
    if (!existsSync(entryPath)) {
      writeFileAtomically(entryPath, JSON.stringify(computeValue()));
    }
  } finally {
    rmSync(lockPath, { force: true });
  }
  return JSON.parse(readFileSync(entryPath, 'utf8'));
}
