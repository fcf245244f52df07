import { MINUTE_MS } from '@stoopside/domain/durations';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const countRows = (tableName) => server.db.execute(sql`SELECT FROM ${raw(tableName)}`);

async function runJobAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runScheduledJob('delete-expired-rows');
}

describe('delete-expired-rows', () => {
  it.each([
    [1, 10 * MINUTE_MS - 1],
    [0, 10 * MINUTE_MS],
  ])('leaves %i sign-in codes after %i ms', async (expectedCount, ageMs) => {
    await server.visitorApi.post('/auth/email', { email: 'ana@example.org' });

    await runJobAfter(ageMs);

    expect(await countRows('sign_in_codes')).toBe(expectedCount);
  });

  it.each([
    [1, MINUTE_MS - 1],
    [0, MINUTE_MS],
  ])('leaves %i one-minute rate limits after %i ms', async (expectedCount, ageMs) => {
    const expire = server.clock.now().getTime() + MINUTE_MS;
    await server.db.execute(sql`INSERT INTO rate_limits (key, expire) VALUES ('key', ${expire})`);

    await runJobAfter(ageMs);

    expect(await countRows('rate_limits')).toBe(expectedCount);
  });
});
