import { getBoundingBox } from '@stoopside/domain/geo';
import sql, { raw } from 'sql-template-tag';

const CELLS_PER_DEGREE = 10;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

const getRowIndex = (lat) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const getColumnIndex = (lng) => Math.floor((lng + 180) * CELLS_PER_DEGREE);

/** Lists the values of the SQL function get_grid_cell that an area `{ lat, lng, radiusM }` touches. */
export function listGridCells(area) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(area, area.radiusM);
  const cells = [];
  for (let row = getRowIndex(minLat); row <= getRowIndex(maxLat); row += 1) {
    for (let column = getColumnIndex(minLng); column <= getColumnIndex(maxLng); column += 1) {
      cells.push(row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT));
    }
  }
  return cells;
}

/** The distance in whole meters from `origin` to the `lat` and `lng` columns of `tableAlias`. */
export function selectDistanceM(tableAlias, origin) {
  const table = raw(tableAlias);
  return sql`get_distance_m(${origin.lat}, ${origin.lng}, ${table}.lat, ${table}.lng)::integer`;
}

/** The indexable condition that a row with `grid_cell`, `lat` and `lng` lies inside `area`. */
export function isInsideArea(tableAlias, area) {
  return sql`(${raw(tableAlias)}.grid_cell = ANY(${listGridCells(area)}::integer[])
    AND ${selectDistanceM(tableAlias, area)} <= ${area.radiusM})`;
}

// Subqueries hide the bounds from the planner, so that it reuses one plan for every area.
function isBetween(column, min, max) {
  return sql`${raw(column)} BETWEEN (SELECT ${min}::float8) AND (SELECT ${max}::float8)`;
}

/** Lets an index on `lat` and `lng` skip distant rows. Longitude has no single range at the antimeridian. */
export function isInsideBoundingBox(tableAlias, area) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(area, area.radiusM);
  const lngRange = minLng < -180 || maxLng > 180 ? [-180, 180] : [minLng, maxLng];
  return sql`${isBetween(`${tableAlias}.lat`, minLat, maxLat)} AND ${isBetween(`${tableAlias}.lng`, ...lngRange)}`;
}
