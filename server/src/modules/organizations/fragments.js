import sql, { raw } from 'sql-template-tag';

/** Neither archived nor removed by a moderator. Expects the alias `organization`. */
export const IS_ORGANIZATION_ACTIVE = sql`
  (organization.archived_at IS NULL AND organization.removed_at IS NULL)`;

/** The profile's role in the organization that `orgIdColumn` names, or NULL. */
export function selectOrgRole(orgIdColumn, profileId) {
  return sql`(SELECT role FROM org_memberships
    WHERE org_id = ${raw(orgIdColumn)} AND profile_id = ${profileId})`;
}

/** An array, unlike IN with a subquery, lets PostgreSQL use an index inside an OR. */
export function isOrganizationOf(orgIdColumn, profileId) {
  return sql`${raw(orgIdColumn)} = ANY(ARRAY(
    SELECT org_id FROM org_memberships WHERE profile_id = ${profileId}))`;
}
