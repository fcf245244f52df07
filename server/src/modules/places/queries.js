import sql from 'sql-template-tag';
import { isFartherThanCursor } from '../../db/distancePagination.js';
import { isInsideArea, selectDistanceM } from '../../db/geo.js';

function selectPlaceColumns(origin) {
  return sql`place.id, place.type, place.name, place.notes, place.lat, place.lng,
    place.stock_status AS "stockStatus", place.stock_reported_at AS "stockReportedAt",
    ${selectDistanceM('place', origin)} AS "distanceM"`;
}

export function selectPlace(db, viewer, placeId) {
  return db.queryRow(sql`
    SELECT ${selectPlaceColumns({ lat: viewer.homeLat, lng: viewer.homeLng })}
    FROM places place WHERE place.id = ${placeId}`);
}

/** The inner query reads only places_grid_cell_index, so that only one page of rows is fetched. */
export function selectNearbyPlaces(db, area, { types, cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectPlaceColumns(area)}
    FROM places place
    WHERE place.id = ANY(ARRAY(
      SELECT place.id
      FROM places place
      WHERE ${isInsideArea('place', area)} AND place.type = ANY(${types}::text[])
        AND ${isFartherThanCursor('place', area, cursor)}
      ORDER BY ${selectDistanceM('place', area)}, place.id
      LIMIT ${limit + 1}
    ))
    ORDER BY "distanceM", place.id`);
}

export function updateStockStatus(db, { placeId, status, now }) {
  return db.execute(sql`
    UPDATE places SET stock_status = ${status}, stock_reported_at = ${now} WHERE id = ${placeId}`);
}

/** `places` must have distinct import keys. Resolves to `{ createdCount, updatedCount }`. */
export function upsertPlaces(db, places) {
  // EXCEPT drops unchanged rows before their generated columns are computed.
  // The final SELECT sees the table as it was before the INSERT.
  return db.queryRow(sql`
    WITH written AS (
      INSERT INTO places (import_key, type, name, notes, lat, lng)
      SELECT * FROM json_to_recordset(${JSON.stringify(places)}::json)
        AS imported("importKey" text, type text, name text, notes text, lat float8, lng float8)
      EXCEPT SELECT import_key, type, name, notes, lat, lng FROM places
      ON CONFLICT (import_key) DO UPDATE
      SET type = excluded.type, name = excluded.name, notes = excluded.notes,
        lat = excluded.lat, lng = excluded.lng
      RETURNING id
    )
    SELECT (count(*) - count(previous.id))::integer AS "createdCount",
      count(previous.id)::integer AS "updatedCount"
    FROM written LEFT JOIN places previous USING (id)`);
}
