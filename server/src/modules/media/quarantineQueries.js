import sql from 'sql-template-tag';
import { MODERATED_PHOTO_URLS } from '../moderation/fragments.js';

/** Held until the transaction ends. */
export function lockQuarantine(db) {
  return db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('photo-quarantine', 0))`);
}

/** Makes is_quarantined true for exactly the uploads in MODERATED_PHOTO_URLS. */
export function updateQuarantineFlags(db) {
  return db.execute(sql`
    WITH moderated (url) AS (${MODERATED_PHOTO_URLS}),
      quarantined AS (SELECT url FROM uploads WHERE is_quarantined)
    UPDATE uploads
    SET is_quarantined = NOT is_quarantined, is_move_pending = true,
      quarantine_url =
        coalesce(quarantine_url, regexp_replace(url, '[^/]+$', gen_random_uuid() || '.jpg'))
    WHERE url = ANY(ARRAY(
      (TABLE moderated EXCEPT TABLE quarantined) UNION (TABLE quarantined EXCEPT TABLE moderated)))`);
}

export function selectPendingMoves(db) {
  return db.queryRows(sql`SELECT url FROM uploads WHERE is_move_pending`);
}

/** Locks the upload. Resolves to undefined if another process has moved or deleted it. */
export function claimPendingMove(db, url) {
  return db.queryRow(sql`
    UPDATE uploads SET is_move_pending = false WHERE url = ${url} AND is_move_pending
    RETURNING is_quarantined AS "isQuarantined", quarantine_url AS "quarantineUrl"`);
}
