import sql from 'sql-template-tag';

export function selectMembership(db, orgId, profileId) {
  return db.queryRow(sql`
    SELECT role FROM org_memberships WHERE org_id = ${orgId} AND profile_id = ${profileId}`);
}
