import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('queryPageRows', () => {
  it('returns the same rows as queryRows, in the same order', async () => {
    const statement = sql`
      SELECT index, ${'"Café" \\ 🪑'}::text AS title, ARRAY['a', 'b,c'] AS tags, 40.68::float8 AS lat,
        index > 1 AS "isLarge", json_build_object('id', index) AS owner,
        ${server.clock.now()}::timestamptz AS "createdAt", NULL::timestamptz AS "closedAt"
      FROM generate_series(1, 3) AS index
      ORDER BY index DESC`;

    expect(await server.db.queryPageRows(statement)).toEqual(await server.db.queryRows(statement));
  });

  it('returns an empty array for a statement without rows', async () => {
    expect(await server.db.queryPageRows(sql`SELECT 1 WHERE false`)).toEqual([]);
  });
});
