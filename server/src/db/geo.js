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

/** Lets an index on the two columns skip distant rows. Longitude has no single range at the antimeridian. */
export function isInsideBoundingBox(latColumn, lngColumn, area) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(area, area.radiusM);
  const [westLng, eastLng] = minLng < -180 || maxLng > 180 ? [-180, 180] : [minLng, maxLng];
  return sql`${raw(latColumn)} BETWEEN ${minLat} AND ${maxLat}
    AND ${raw(lngColumn)} BETWEEN ${westLng} AND ${eastLng}`;
}

/** The indexable condition that a row with `grid_cell`, `lat` and `lng` lies inside `area`. */
export function isInsideArea(tableAlias, area) {
  return sql`(${raw(tableAlias)}.grid_cell = ANY(${listGridCells(area)}::integer[])
    AND ${isInsideBoundingBox(`${tableAlias}.lat`, `${tableAlias}.lng`, area)}
    AND ${selectDistanceM(tableAlias, area)} <= ${area.radiusM})`;
}
