import sql from 'sql-template-tag';
import { isFartherThanCursor } from '../../db/distancePagination.js';
import { isInsideArea, selectDistanceM } from '../../db/geo.js';
import { IS_ORGANIZATION_ACTIVE, isOrganizationOf, selectOrgRole } from './fragments.js';

function selectOrganizationColumns(viewer) {
  return sql`id, name, description, logo_url AS "logoUrl", lat, lng, time_zone AS "timeZone",
    created_at AS "createdAt", ${selectOrgRole('organization.id', viewer.id)} AS role,
    ${selectDistanceM('organization', { lat: viewer.homeLat, lng: viewer.homeLng })} AS "distanceM",
    (SELECT count(*)::integer FROM org_memberships WHERE org_id = organization.id) AS "memberCount"`;
}

/** Resolves to 0 if the id exists. */
export function insertOrganization(db, organization, now) {
  return db.execute(sql`
    INSERT INTO organizations (id, name, description, logo_url, lat, lng, time_zone, created_at)
    VALUES (${organization.id}, ${organization.name}, ${organization.description},
      ${organization.logoUrl}, ${organization.lat}, ${organization.lng}, ${organization.timeZone},
      ${now})
    ON CONFLICT (id) DO NOTHING`);
}

export function updateOrganization(db, organization) {
  return db.execute(sql`
    UPDATE organizations
    SET name = ${organization.name}, description = ${organization.description},
      logo_url = ${organization.logoUrl}, lat = ${organization.lat}, lng = ${organization.lng},
      time_zone = ${organization.timeZone}
    WHERE id = ${organization.id}`);
}

export function lockOrganization(db, orgId) {
  return db.queryRow(sql`
    SELECT id, name, description, logo_url AS "logoUrl", lat, lng, time_zone AS "timeZone",
      ${IS_ORGANIZATION_ACTIVE} AS "isActive"
    FROM organizations organization
    WHERE id = ${orgId}
    FOR NO KEY UPDATE`);
}

function selectOrganizationDetail(db, viewer, condition) {
  return db.queryRow(sql`
    SELECT ${selectOrganizationColumns(viewer)},
      (SELECT count(*)::integer FROM org_memberships
        WHERE org_id = organization.id AND role = 'steward') AS "stewardCount"
    FROM organizations organization
    WHERE ${condition}`);
}

export function selectOrganization(db, viewer, orgId) {
  return selectOrganizationDetail(db, viewer, sql`id = ${orgId} AND ${IS_ORGANIZATION_ACTIVE}`);
}

/** Includes a removed organization, so that a late replay of its create still succeeds. */
export function selectOwnOrganization(db, viewer, orgId) {
  const condition = sql`id = ${orgId} AND ${isOrganizationOf('organization.id', viewer.id)}`;
  return selectOrganizationDetail(db, viewer, condition);
}

export function selectNearbyOrganizations(db, viewer, area, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectOrganizationColumns(viewer)}
    FROM organizations organization
    WHERE ${isInsideArea('organization', area)} AND ${IS_ORGANIZATION_ACTIVE}
      AND ${isFartherThanCursor('organization', area, cursor)}
    ORDER BY "distanceM", id
    LIMIT ${limit + 1}`);
}

export function selectOwnOrganizations(db, viewer) {
  return db.queryRows(sql`
    SELECT ${selectOrganizationColumns(viewer)}
    FROM organizations organization
    WHERE ${isOrganizationOf('organization.id', viewer.id)} AND ${IS_ORGANIZATION_ACTIVE}
    ORDER BY name, id`);
}
