import { getBoundingBox } from '@stoopside/domain/geo';
import { MAX_ALERT_RADIUS_M } from '@stoopside/domain/limits';
import sql from 'sql-template-tag';
import { isFartherThanCursor } from '../../db/distancePagination.js';
import { isInsideArea, selectDistanceM } from '../../db/geo.js';
import { isFindLive, isFindVisibleTo } from './fragments.js';

function selectFindColumns(viewer, origin) {
  return sql`find.id, find.title, find.photo_urls AS "photoUrls", find.lat, find.lng,
    find.corner_label AS "cornerLabel", find.spotted_at AS "spottedAt",
    find.expires_at AS "expiresAt", find.confirmed_at AS "confirmedAt", find.gone_at AS "goneAt",
    find.is_reported_gone AS "isReportedGone", find.poster_id = ${viewer.id} AS "isMine",
    ${selectDistanceM('find', origin)} AS "distanceM"`;
}

function createFindStatement(viewer, findId, now) {
  return sql`
    SELECT ${selectFindColumns(viewer, { lat: viewer.homeLat, lng: viewer.homeLng })}
    FROM finds find
    WHERE find.id = ${findId} AND ${isFindVisibleTo(viewer.id, now)}`;
}

export function selectFind(db, viewer, findId, now) {
  return db.queryRow(createFindStatement(viewer, findId, now));
}

export function lockFind(db, viewer, findId, now) {
  return db.queryRow(sql`${createFindStatement(viewer, findId, now)} FOR NO KEY UPDATE`);
}

/** Includes an expired or removed find, so that a late replay of its create still succeeds. */
export function selectOwnFind(db, viewer, findId) {
  return db.queryRow(sql`
    SELECT ${selectFindColumns(viewer, { lat: viewer.homeLat, lng: viewer.homeLng })}
    FROM finds find
    WHERE find.id = ${findId} AND find.poster_id = ${viewer.id}`);
}

export function selectNearbyFinds(db, viewer, area, { cursor, limit, now }) {
  return db.queryRows(sql`
    SELECT ${selectFindColumns(viewer, area)}
    FROM finds find
    WHERE ${isInsideArea('find', area)} AND ${isFartherThanCursor('find', area, cursor)}
      AND ${isFindLive(now)}
    ORDER BY "distanceM", find.id
    LIMIT ${limit + 1}`);
}

/** Resolves to 0 if the id exists. */
export function insertFind(db, find, now) {
  return db.execute(sql`
    INSERT INTO finds (id, poster_id, title, photo_urls, lat, lng, corner_label, spotted_at,
      expires_at, created_at)
    VALUES (${find.id}, ${find.posterId}, ${find.title}, ${find.photoUrls}, ${find.lat}, ${find.lng},
      ${find.cornerLabel}, ${find.spottedAt}, ${find.expiresAt}, ${now})
    ON CONFLICT (id) DO NOTHING`);
}

export function updateFindState(db, { id, confirmedAt, goneAt, isReportedGone }) {
  return db.execute(sql`
    UPDATE finds
    SET confirmed_at = ${confirmedAt}, gone_at = ${goneAt}, is_reported_gone = ${isReportedGone}
    WHERE id = ${id}`);
}

/** Resolves to 0 if the member has already reported this find. */
export function insertGoneReport(db, { findId, reporterId, now }) {
  return db.execute(sql`
    INSERT INTO find_gone_reports (find_id, reporter_id, created_at)
    VALUES (${findId}, ${reporterId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function selectPoster(db, findId) {
  return db.queryRow(sql`SELECT poster_id AS id FROM finds WHERE id = ${findId}`);
}

/** Resolves to the find, or to undefined if it is no longer live or its alerts were already sent. */
export function markFindAlerted(db, findId, now) {
  return db.queryRow(sql`
    UPDATE finds find SET alerted_at = ${now}
    WHERE find.id = ${findId} AND find.alerted_at IS NULL AND ${isFindLive(now)}
    RETURNING find.id, find.poster_id AS "posterId", find.title, find.lat, find.lng`);
}

export function selectAlertRecipients(db, find) {
  const { minLat, maxLat } = getBoundingBox(find, MAX_ALERT_RADIUS_M);
  return db.queryRows(sql`
    SELECT id FROM profiles
    WHERE stoop_alerts AND home_lat BETWEEN ${minLat} AND ${maxLat} AND id <> ${find.posterId}
      AND get_distance_m(${find.lat}, ${find.lng}, home_lat, home_lng) <= alert_radius_m`);
}
