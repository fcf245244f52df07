import { availableParallelism } from 'node:os';

// A worker's server opens up to 14 connections, and a few test files start two more servers.
// Four workers stay within PostgreSQL's default max_connections of 100.
const MAX_WORKER_COUNT = 4;

// A worker spends about a third of its time waiting for timers and PostgreSQL.
export const TEST_WORKER_COUNT = Math.min(availableParallelism() + 1, MAX_WORKER_COUNT);
