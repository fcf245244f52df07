import { parseArgs } from 'node:util';
import { systemClock } from '../adapters/systemClock.js';
import { readDatabaseConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { connectPool } from '../db/pool.js';
import { exitOnError, OperatorError } from '../errors.js';
import { createModeratorCommand } from './createModerator.js';

/** Each is `{ name, usage, options, run(context, { values, positionals }) }`; `run` returns its report. */
const COMMANDS = [createModeratorCommand];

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
  try {
    await migrateDatabase(config.databaseUrl);
    const context = { pool, db: createDatabase(pool), clock: systemClock };
    process.stdout.write(`${await command.run(context, parsedArguments)}\n`);
  } finally {
    await pool.end();
  }
}

main().catch(exitOnError);
