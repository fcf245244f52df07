import { randomBytes } from 'node:crypto';
import { connectPool } from '@stoopside/server/db/pool';
import { escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/stoopside_dev';

const UNKNOWN_DATABASE_CODE = '3D000';

const getName = (databaseUrl) => new URL(databaseUrl).pathname.slice(1);
const getQuotedName = (databaseUrl) => escapeIdentifier(getName(databaseUrl));

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(databaseUrl, statement) {
  const pool = await connectPool({
    databaseUrl: replaceDatabaseName(databaseUrl, 'postgres'),
    databasePoolSize: 1,
  });
  try {
    await pool.query('SET statement_timeout = 0');
    return await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export async function ensureDatabase(databaseUrl) {
  try {
    const pool = await connectPool({ databaseUrl });
    await pool.end();
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
  }
}

/** Creates a database on the server of DATABASE_URL, empty or as a copy, and resolves to its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const prefix = templateUrl ? getName(templateUrl) : 'stoopside_temp';
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  const template = templateUrl ? getQuotedName(templateUrl) : 'template0';
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}

/** Drops a template and the copies of it that createTemporaryDatabase made. */
export async function dropTemplateAndCopies(templateUrl) {
  const { rows } = await runMaintenanceStatement(templateUrl, {
    text: 'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    values: [getName(templateUrl)],
  });
  for (const { datname } of rows) {
    await dropDatabase(replaceDatabaseName(templateUrl, datname));
  }
}

export async function deleteAllRows(pool) {
  const { rows } = await pool.query(`
    SELECT quote_ident(tablename) AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  // Foreign keys are checked when the statement ends, so one statement needs no table order.
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await pool.query(`WITH ${deletions.join(', ')} DELETE FROM pgboss.job`);
}
