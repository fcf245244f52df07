import { findFreePort } from '@stoopside/dev/server/ports';
import { describe, expect, it } from 'vitest';
import { connectPool } from './pool.js';

describe('connectPool', () => {
  it('names the redacted address and DATABASE_URL when the server is unreachable', async () => {
    const port = await findFreePort();

    const connection = connectPool({ databaseUrl: `postgres://ana:secret@127.0.0.1:${port}/app` });

    await expect(connection).rejects.toThrow(
      /postgres:\/\/ana:\*\*\*@127.0.0.1:\d+\/app.*DATABASE_URL/,
    );
  });
});
