import sql from 'sql-template-tag';

const TABLE_BY_TARGET_TYPE = {
  listing: sql`listings`,
  find: sql`finds`,
  message: sql`messages`,
  event: sql`events`,
  organization: sql`organizations`,
};

/** Resolves to undefined if the target was deleted with its author's account. */
export function selectRemovalState(db, { targetType, targetId }) {
  return db.queryRow(sql`
    SELECT removed_at IS NOT NULL AS "isRemoved"
    FROM ${TABLE_BY_TARGET_TYPE[targetType]} WHERE id = ${targetId}`);
}

/** A null `removedAt` restores the target. Resolves to 0 if it is already in that state. */
export function updateRemovedAt(db, { targetType, targetId }, removedAt) {
  return db.execute(sql`
    UPDATE ${TABLE_BY_TARGET_TYPE[targetType]} SET removed_at = ${removedAt}
    WHERE id = ${targetId} AND (removed_at IS NULL) <> ${removedAt === null}`);
}

/** A null `suspendedAt` ends the suspension. Resolves to 0 if the profile is already in that state. */
export function updateSuspendedAt(db, profileId, suspendedAt) {
  return db.execute(sql`
    UPDATE profiles SET suspended_at = ${suspendedAt}
    WHERE id = ${profileId} AND (suspended_at IS NULL) <> ${suspendedAt === null}`);
}

export function resolveOpenReports(db, { targetType, targetId }, now) {
  return db.queryRows(sql`
    UPDATE reports SET resolved_at = ${now}
    WHERE target_type = ${targetType} AND target_id = ${targetId} AND resolved_at IS NULL
    RETURNING id`);
}

export function insertActions(db, reportIds, { moderatorId, type, note }, now) {
  return db.execute(sql`
    INSERT INTO moderation_actions (report_id, moderator_id, type, note, created_at)
    SELECT id, ${moderatorId}, ${type}, ${note}, ${now} FROM reports WHERE id = ANY(${reportIds})`);
}
