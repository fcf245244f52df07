import sql, { raw } from 'sql-template-tag';
import { isInsideBoundingBox, listGridCells } from '../../db/geo.js';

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

function isProfileDeactivated(tableAlias) {
  return raw(`(${tableAlias}.suspended_at IS NOT NULL OR ${tableAlias}.deleted_at IS NOT NULL)`);
}

/** Suspended or deleted. It reads only profiles_deactivated_index, so it costs less than a join. */
export function isProfileIdDeactivated(idColumn) {
  return sql`EXISTS (SELECT FROM profiles deactivated
    WHERE deactivated.id = ${raw(idColumn)} AND ${isProfileDeactivated('deactivated')})`;
}

/** `viewerId` is an id, null for a visitor, or an `sql` fragment that names a column. */
export function isProfileVisibleTo(tableAlias, viewerId) {
  return sql`(NOT ${isProfileDeactivated(tableAlias)}
    AND ${raw(tableAlias)}.id NOT IN (${selectBlockedProfileIds(viewerId)}))`;
}

/** isProfileVisibleTo, for a query that needs no column of the profile. */
export function isProfileIdVisibleTo(idColumn, viewerId) {
  return sql`(NOT ${isProfileIdDeactivated(idColumn)}
    AND ${raw(idColumn)} NOT IN (${selectBlockedProfileIds(viewerId)}))`;
}

/** For the row aliased as `profile`. Measured to the center of its privacy cell, never to the home. */
export function selectProfileDistanceM({ lat, lng }) {
  return sql`get_distance_m(${lat}, ${lng}, profile.public_lat, profile.public_lng)::integer`;
}

/** The columns of nearbyProfileSchema, for the row aliased as `profile`. */
export function selectProfileColumns(viewer) {
  return sql`profile.id, profile.username, profile.avatar_url AS "avatarUrl", profile.interests,
    coalesce(profile.display_name, profile.username) AS "displayName",
    ${selectProfileDistanceM({ lat: viewer.homeLat, lng: viewer.homeLng })} AS "distanceM"`;
}

/** An indexable superset of the profiles inside `area`. The caller still compares the distance. */
export function isProfileNearArea(area) {
  return sql`(profile.grid_cell = ANY(${listGridCells(area)}::integer[])
    AND ${isInsideBoundingBox('profile.public_lat', 'profile.public_lng', area)})`;
}
