import sql, { raw } from 'sql-template-tag';

/** The JSON object that matches profileSummarySchema, for the profiles row named `tableAlias`. */
export function selectProfileSummary(tableAlias) {
  return raw(`json_build_object(
    'id', ${tableAlias}.id,
    'username', ${tableAlias}.username,
    'displayName', coalesce(${tableAlias}.display_name, ${tableAlias}.username),
    'avatarUrl', ${tableAlias}.avatar_url)`);
}

/** The ids of everyone who blocked the viewer or whom the viewer blocked. */
export function selectBlockedProfileIds(viewerId) {
  return sql`
    SELECT blocked_id FROM profile_blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM profile_blocks WHERE blocked_id = ${viewerId}`;
}

/** `viewerId` is an id, null for a visitor, or an `sql` fragment that names a column. */
export function isProfileVisibleTo(tableAlias, viewerId) {
  const profile = raw(tableAlias);
  return sql`(${profile}.suspended_at IS NULL AND ${profile}.deleted_at IS NULL
    AND ${profile}.id NOT IN (${selectBlockedProfileIds(viewerId)}))`;
}
