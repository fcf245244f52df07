import { createDatabase } from './database.js';

/**
 * Calls `operation` with a copy of `context` whose `db` is inside one transaction.
 * If `context` is already in a transaction, `operation` joins it.
 */
export async function runInTransaction(context, operation) {
  if (context.commitCallbacks) {
    return operation(context);
  }

  const client = await context.pool.connect();
  const transaction = { ...context, db: createDatabase(client), commitCallbacks: [] };
  let result;
  try {
    await client.query('BEGIN');
    result = await operation(transaction);
    await client.query('COMMIT');
  } catch (error) {
    // Releasing with the rollback's error destroys the connection instead of reusing it.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  transaction.commitCallbacks.forEach((callback) => callback());
  return result;
}

/** Calls the synchronous `callback` after the commit, or at once outside a transaction. */
export function runAfterCommit(context, callback) {
  if (context.commitCallbacks) {
    context.commitCallbacks.push(callback);
  } else {
    callback();
  }
}

/** For bulk work that an operator starts. It lasts until the transaction ends. */
export async function disableStatementTimeout(transaction) {
  await transaction.db.client.query('SET LOCAL statement_timeout = 0');
}
