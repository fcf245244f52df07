import sql from 'sql-template-tag';

/** Resolves to 0 if the id exists, or if the reporter has an open report on the same target. */
export function insertReport(db, report, snapshot, now) {
  return db.execute(sql`
    INSERT INTO reports (id, reporter_id, target_type, target_id, author_id, reason, note,
      snapshot_title, snapshot_text, snapshot_photo_urls, created_at)
    VALUES (${report.id}, ${report.reporterId}, ${report.targetType}, ${report.targetId},
      ${snapshot.authorId}, ${report.reason}, ${report.note},
      ${snapshot.title}, ${snapshot.text}, ${snapshot.photoUrls}, ${now})
    ON CONFLICT DO NOTHING`);
}

/** Selects the reporter's report with this `id`, or their open report on the same target. */
export function selectMatchingReport(db, { id, reporterId, targetType, targetId }) {
  return db.queryRow(sql`
    SELECT id, target_type AS "targetType", target_id AS "targetId", reason, note,
      created_at AS "createdAt"
    FROM reports
    WHERE reporter_id = ${reporterId} AND (id = ${id}
      OR (target_type = ${targetType} AND target_id = ${targetId} AND resolved_at IS NULL))`);
}

export function selectModeratorsExcept(db, { reporterId, authorId }) {
  return db.queryRows(sql`
    SELECT id FROM profiles
    WHERE is_moderator AND id <> ${reporterId} AND id IS DISTINCT FROM ${authorId}`);
}
