import sql from 'sql-template-tag';

export function insertNotifications(
  db,
  { type, recipientIds, actorId, listingId, path, params },
  now,
) {
  return db.queryRows(sql`
    INSERT INTO notifications (profile_id, type, actor_id, listing_id, path, params, created_at)
    SELECT recipient_id, ${type}, ${actorId}, ${listingId}, ${path}, ${params ?? {}}, ${now}
    FROM unnest(${recipientIds}::uuid[]) AS recipient_id
    RETURNING id, profile_id AS "profileId"`);
}

export function markPathRead(db, { profileId, path, now }) {
  return db.execute(sql`
    UPDATE notifications SET read_at = ${now}
    WHERE profile_id = ${profileId} AND path = ${path} AND read_at IS NULL`);
}
