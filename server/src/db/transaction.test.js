import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import { runAfterCommit, runInTransaction } from './transaction.js';

const server = setUpTestServer();

const insertRow = ({ db }) => db.execute(sql`INSERT INTO rate_limits (key) VALUES ('example')`);

async function runAndRollBack(operation) {
  const transaction = runInTransaction(server.context, async (context) => {
    await operation(context);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow();
}

describe('runInTransaction', () => {
  it('rolls back the writes of a nested call', async () => {
    await runAndRollBack((transaction) => runInTransaction(transaction, insertRow));

    expect(await server.db.queryRows(sql`SELECT key FROM rate_limits`)).toEqual([]);
  });

  it('skips commit callbacks after a rollback', async () => {
    const callback = vi.fn();

    await runAndRollBack((transaction) => runAfterCommit(transaction, callback));

    expect(callback).not.toHaveBeenCalled();
  });

  it('leaves the pool usable after its connection is terminated', async () => {
    await runAndRollBack(({ db }) =>
      db.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    );

    expect(await insertRow(server.context)).toBe(1);
  });
});

describe('a pooled connection', () => {
  it('has a statement timeout', async () => {
    expect(await server.db.queryRow(sql`SHOW statement_timeout`)).toEqual({
      statement_timeout: '10s',
    });
  });
});
