import { parseArgs } from 'node:util';
import { systemClock } from '../adapters/systemClock.js';
import { readDatabaseConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { connectPool } from '../db/pool.js';
import { exitOnError, OperatorError } from '../errors.js';
import { startJobQueue } from '../jobs/jobQueue.js';
import { createLogger } from '../logger.js';
import { createModeratorCommand } from './createModerator.js';
import { importEventsCommand } from './importEvents.js';
import { importPlacesCommand } from './importPlaces.js';

/** Each is `{ name, usage, options, run(context, { values, positionals }) }`; `run` returns its report. */
const COMMANDS = [createModeratorCommand, importPlacesCommand, importEventsCommand];

const USAGE = [
  'Usage:',
  ...COMMANDS.map(({ name, usage }) => `  npm run admin -- ${name} ${usage}`),
].join('\n');

function parseCommandLine([commandName, ...args]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new OperatorError(USAGE);
  }
  try {
    return {
      command,
      parsedArguments: parseArgs({ args, options: command.options, allowPositionals: true }),
    };
  } catch (error) {
    throw new OperatorError(`${error.message}\n${USAGE}`);
  }
}

async function main() {
  const { command, parsedArguments } = parseCommandLine(process.argv.slice(2));
  const config = readDatabaseConfig(process.env);
  const pool = await connectPool(config);
  await migrateDatabase(config.databaseUrl);
  const jobQueue = await startJobQueue(config.databaseUrl, createLogger('error'));
  try {
    const context = { pool, db: createDatabase(pool), clock: systemClock, jobQueue };
    process.stdout.write(`${await command.run(context, parsedArguments)}\n`);
  } finally {
    await jobQueue.stop();
    await pool.end();
  }
}

main().catch(exitOnError);
