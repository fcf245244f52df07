import { createMemberHistory, MEMBER_MARKER } from '@stoopside/dev/testing/factories/memberHistory';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

// These keep pointing at the emptied profile. docs/privacy.md gives the reasons.
const KEPT_FOREIGN_KEYS = [
  'chats.member_a',
  'chats.member_b',
  'messages.sender_id',
  'moderation_actions.moderator_id',
  'profiles.vouched_by',
  'reports.author_id',
  'reports.reporter_id',
  'requests.owner_id',
  'requests.requester_id',
  'reviews.reviewer_id',
  'vouches.new_member_id',
  'vouches.voucher_id',
];

/** Resolves to `{ 'table.column': rowCount }` for every foreign key to profiles. */
async function countReferences(profileId) {
  const foreignKeys = await server.db.queryRows(sql`
    SELECT conrelid::regclass::text AS "tableName", attname AS "columnName"
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid = 'profiles'::regclass`);
  const rowCounts = {};
  for (const { tableName, columnName } of foreignKeys) {
    rowCounts[`${tableName}.${columnName}`] = await server.db.execute(
      sql`SELECT FROM ${raw(tableName)} WHERE ${raw(columnName)} = ${profileId}`,
    );
  }
  return rowCounts;
}

async function listTablesContaining(text) {
  const tables = await server.db.queryRows(sql`
    SELECT tablename AS "tableName" FROM pg_tables WHERE schemaname = current_schema()`);
  const tableNames = [];
  for (const { tableName } of tables) {
    const rowCount = await server.db.execute(sql`
      SELECT FROM ${raw(tableName)} table_row WHERE strpos(table_row::text, ${text}) > 0`);
    if (rowCount > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

describe('account deletion', () => {
  // For a new table: clear it in deletionQueries.js and fill it in createMemberHistory.
  it('clears every foreign key to profiles that is not in KEPT_FOREIGN_KEYS', async () => {
    const { member } = await createMemberHistory(server);
    const countsBefore = await countReferences(member.id);

    await requireSuccess(member.api.delete('/me'));

    const countsAfter = await countReferences(member.id);
    const isCleared = (foreignKey) => countsBefore[foreignKey] > 0 && countsAfter[foreignKey] === 0;
    const unclearedKeys = Object.keys(countsAfter).filter((foreignKey) => !isCleared(foreignKey));
    expect(unclearedKeys.sort()).toEqual(KEPT_FOREIGN_KEYS);
  });

  it.each([
    ['names, email or text', () => MEMBER_MARKER],
    ['home coordinates', ({ member }) => String(member.homeLat)],
    ['home label', ({ member }) => member.homeLabel],
    ['photo URL', ({ photoUrl }) => photoUrl],
  ])("leaves the member's %s in no table", async (_, getText) => {
    const history = await createMemberHistory(server);

    await requireSuccess(history.member.api.delete('/me'));

    expect(await listTablesContaining(getText(history))).toEqual([]);
  });
});
