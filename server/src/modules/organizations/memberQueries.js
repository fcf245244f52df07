import sql from 'sql-template-tag';
import * as z from 'zod';
import { listGridCells } from '../../db/geo.js';
import { decodeCursor } from '../../db/pagination.js';
import { isProfileVisibleTo, selectProfileSummary } from '../profiles/fragments.js';
import { IS_ORGANIZATION_ACTIVE } from './fragments.js';

const memberCursorSchema = z.tuple([z.boolean(), z.int32()]);

/** Resolves to undefined for a non-member, and for an organization that is not active. */
export function selectMembership(db, orgId, profileId) {
  return db.queryRow(sql`
    SELECT role
    FROM org_memberships JOIN organizations organization ON organization.id = org_id
    WHERE org_id = ${orgId} AND profile_id = ${profileId} AND ${IS_ORGANIZATION_ACTIVE}`);
}

/** Ordered by id, so that concurrent callers lock the organizations in the same order. */
export function selectProfileMemberships(db, profileId) {
  return db.queryRows(sql`
    SELECT org_id AS "orgId" FROM org_memberships WHERE profile_id = ${profileId} ORDER BY org_id`);
}

/** Stewards first, then by join order. `includesUnavailable` adds blocked and suspended members, unnamed. */
export function selectMembers(db, viewer, { orgId, includesUnavailable, cursor, limit }) {
  const [isPastStewards, joinOrder] = cursor
    ? decodeCursor(cursor, memberCursorSchema)
    : [false, 0];
  return db.queryRows(sql`
    SELECT profile_id AS id, role, join_order AS "joinOrder", username,
      coalesce(display_name, username) AS "displayName", avatar_url AS "avatarUrl"
    FROM org_memberships
    LEFT JOIN profiles profile
      ON profile.id = profile_id AND ${isProfileVisibleTo('profile', viewer.id)}
    WHERE org_id = ${orgId} AND (${includesUnavailable} OR profile.id IS NOT NULL)
      AND (role = 'member', join_order) > (${isPastStewards}, ${joinOrder})
    ORDER BY role = 'member', join_order
    LIMIT ${limit + 1}`);
}

/** Active non-members whose username is `username`, or who live in `area` and match `searchText`. */
export function selectMemberCandidates(db, viewer, { orgId, area, searchText, username, limit }) {
  const distanceM = sql`get_distance_m(${area.lat}, ${area.lng}, public_lat, public_lng)`;
  return db.queryRows(sql`
    SELECT ${selectProfileSummary('profile')} AS summary
    FROM profiles profile
    WHERE status = 'active' AND ${isProfileVisibleTo('profile', viewer.id)}
      AND id NOT IN (SELECT profile_id FROM org_memberships WHERE org_id = ${orgId})
      AND (username = ${username} OR (
        grid_cell = ANY(${listGridCells(area)}::integer[]) AND ${distanceM} <= ${area.radiusM}
        AND search_name LIKE (SELECT '%' || normalize_name(${searchText}) || '%')))
    ORDER BY username = ${username} DESC, ${distanceM}, username
    LIMIT ${limit}`);
}

/** The lock orders a new membership against a concurrent deletion of the account. */
export function lockActiveProfile(db, viewer, profileId) {
  return db.queryRow(sql`
    SELECT ${selectProfileSummary('profile')} AS summary
    FROM profiles profile
    WHERE id = ${profileId} AND status = 'active' AND ${isProfileVisibleTo('profile', viewer.id)}
    FOR SHARE OF profile`);
}

/** Resolves to 0 if the profile is already a member. */
export function insertMembership(db, { orgId, profileId, role, now }) {
  return db.execute(sql`
    INSERT INTO org_memberships (org_id, profile_id, role, created_at)
    VALUES (${orgId}, ${profileId}, ${role}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function updateRole(db, { orgId, profileId, role }) {
  return db.execute(sql`
    UPDATE org_memberships SET role = ${role} WHERE org_id = ${orgId} AND profile_id = ${profileId}`);
}

export function deleteMembership(db, orgId, profileId) {
  return db.execute(sql`
    DELETE FROM org_memberships WHERE org_id = ${orgId} AND profile_id = ${profileId}`);
}

export function selectAnySteward(db, orgId) {
  return db.queryRow(sql`
    SELECT profile_id AS id FROM org_memberships WHERE org_id = ${orgId} AND role = 'steward' LIMIT 1`);
}

/** The longest-standing member. A suspended one comes last, since they cannot act. */
export function selectSuccessor(db, orgId) {
  return db.queryRow(sql`
    SELECT profile.id
    FROM org_memberships JOIN profiles profile ON profile.id = profile_id
    WHERE org_id = ${orgId}
    ORDER BY profile.suspended_at IS NOT NULL, join_order
    LIMIT 1`);
}

export function archiveOrganization(db, orgId, now) {
  return db.execute(sql`UPDATE organizations SET archived_at = ${now} WHERE id = ${orgId}`);
}
