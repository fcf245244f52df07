import sql, { raw } from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { selectProfileSummary } from '../profiles/fragments.js';

const MAX_VOUCH_CHAIN_LENGTH = 10;

// Moderators read profiles without isProfileVisibleTo: a block or suspension must not hide a report.
const selectProfile = (idColumn) =>
  sql`(SELECT ${selectProfileSummary('profile')} FROM profiles profile WHERE id = ${idColumn})`;

// A report about a moderator is hidden from that moderator, who would otherwise learn who sent it.
const isReportVisibleTo = (moderatorId) => sql`report.author_id IS DISTINCT FROM ${moderatorId}`;

const SNAPSHOT_PHOTO_URLS = sql`ARRAY(
  SELECT CASE WHEN is_quarantined THEN quarantine_url ELSE url END
  FROM unnest(report.snapshot_photo_urls) WITH ORDINALITY AS photo (url, photo_index)
  LEFT JOIN uploads USING (url)
  ORDER BY photo_index)`;

const REPORT_COLUMNS = sql`
  report.id, report.target_type AS "targetType", report.target_id AS "targetId",
  report.reason, report.note, report.created_at AS "createdAt", report.resolved_at AS "resolvedAt",
  json_build_object('title', report.snapshot_title, 'text', report.snapshot_text,
    'photoUrls', ${SNAPSHOT_PHOTO_URLS}) AS snapshot,
  ${selectProfile(sql`report.reporter_id`)} AS reporter,
  ${selectProfile(sql`report.author_id`)} AS author,
  (SELECT type FROM moderation_actions WHERE report_id = report.id
    ORDER BY sequence_number DESC LIMIT 1) AS "lastActionType"`;

const SELECT_ACTIONS = sql`
  SELECT action.id, action.sequence_number AS "sequenceNumber", action.type, action.note,
    action.created_at AS "createdAt", ${selectProfile(sql`action.moderator_id`)} AS moderator,
    report.id AS "reportId", report.target_type AS "targetType",
    report.snapshot_title AS "targetTitle", ${selectProfile(sql`report.author_id`)} AS author
  FROM moderation_actions action JOIN reports report ON report.id = action.report_id`;

export function selectReports(db, moderatorId, { status, cursor, limit }) {
  const isOpen = status === 'open';
  const sortColumn = isOpen ? 'report.created_at' : 'report.resolved_at';
  return db.queryRows(sql`
    SELECT ${REPORT_COLUMNS}
    FROM reports report
    WHERE report.resolved_at ${isOpen ? sql`IS NULL` : sql`IS NOT NULL`}
      AND ${isReportVisibleTo(moderatorId)}
      AND ${isOlderThanCursor(sortColumn, 'report.id', cursor)}
    ORDER BY ${raw(sortColumn)} DESC, report.id DESC
    LIMIT ${limit + 1}`);
}

export function selectReport(db, moderatorId, reportId) {
  return db.queryRow(sql`
    SELECT ${REPORT_COLUMNS}
    FROM reports report WHERE report.id = ${reportId} AND ${isReportVisibleTo(moderatorId)}`);
}

/** Selects the member, then their voucher, then that member's voucher, and so on. */
export function selectVouchChain(db, moderatorId, profileId) {
  return db.queryRows(sql`
    WITH RECURSIVE chain AS (
      SELECT id, vouched_by, 1 AS depth FROM profiles WHERE id = ${profileId}
      UNION ALL
      SELECT voucher.id, voucher.vouched_by, depth + 1
      FROM chain JOIN profiles voucher ON voucher.id = chain.vouched_by
      WHERE depth < ${MAX_VOUCH_CHAIN_LENGTH}
    )
    SELECT ${selectProfileSummary('profile')} AS profile, profile.created_at AS "joinedAt",
      profile.suspended_at IS NOT NULL AS "isSuspended", profile.deleted_at IS NOT NULL AS "isDeleted",
      (SELECT count(*)::integer FROM reports report
        WHERE report.author_id = profile.id AND ${isReportVisibleTo(moderatorId)}) AS "reportCount"
    FROM chain JOIN profiles profile USING (id)
    ORDER BY depth`);
}

export function selectReportActions(db, reportId) {
  return db.queryRows(sql`
    ${SELECT_ACTIONS} WHERE report.id = ${reportId} ORDER BY action.sequence_number DESC`);
}

export function selectActions(db, moderatorId, { beforeSequenceNumber, limit }) {
  return db.queryRows(sql`
    ${SELECT_ACTIONS}
    WHERE ${isReportVisibleTo(moderatorId)}
      AND ${beforeSequenceNumber ? sql`action.sequence_number < ${beforeSequenceNumber}` : sql`true`}
    ORDER BY action.sequence_number DESC
    LIMIT ${limit + 1}`);
}
