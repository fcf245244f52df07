import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { selectProfileSummary } from '../profiles/fragments.js';

const SELECT_BLOCKS = sql`
  SELECT block.blocked_id AS "profileId", ${selectProfileSummary('blocked')} AS profile,
    block.created_at AS "createdAt",
    EXISTS (
      SELECT FROM profile_blocks earlier
      WHERE earlier.blocker_id = block.blocked_id AND earlier.blocked_id = block.blocker_id
        AND earlier.created_at < block.created_at
    ) AS "hasEarlierReverseBlock"
  FROM profile_blocks block JOIN profiles blocked ON blocked.id = block.blocked_id`;

/** Inserts nothing if the block exists, or if `blockedId` is unknown or deleted. */
export function insertBlock(db, { blockerId, blockedId, now }) {
  return db.execute(sql`
    INSERT INTO profile_blocks (blocker_id, blocked_id, created_at)
    SELECT ${blockerId}, id, ${now} FROM profiles WHERE id = ${blockedId} AND deleted_at IS NULL
    ON CONFLICT DO NOTHING`);
}

export function deleteBlock(db, blockerId, blockedId) {
  return db.execute(sql`
    DELETE FROM profile_blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
}

export function selectBlock(db, blockerId, blockedId) {
  return db.queryRow(sql`
    ${SELECT_BLOCKS} WHERE block.blocker_id = ${blockerId} AND block.blocked_id = ${blockedId}`);
}

export function selectBlocks(db, blockerId, { cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_BLOCKS}
    WHERE block.blocker_id = ${blockerId}
      AND ${isOlderThanCursor('block.created_at', 'block.blocked_id', cursor)}
    ORDER BY block.created_at DESC, block.blocked_id DESC
    LIMIT ${limit + 1}`);
}
