import sql from 'sql-template-tag';
import { isInsideBoundingBox, listGridCells, selectDistanceM } from '../../db/geo.js';
import { isListingBrowsableBy, LISTINGS_WITH_OWNERS } from './fragments.js';

/**
 * The statement for the `rowCount` most recently active browsable listings in `area` that meet
 * `condition`. It reads each grid cell in listings_feed_index order, then merges the pages.
 */
export function selectNewestInArea(viewer, area, { columns, condition, rowCount }) {
  const [centerCell] = listGridCells({ ...area, radiusM: 0 });
  const outerCells = listGridCells(area).filter((cell) => cell !== centerCell);

  const selectCellPage = (cellCondition) => sql`
    SELECT ${columns} FROM ${LISTINGS_WITH_OWNERS}
    WHERE ${cellCondition} AND ${isInsideBoundingBox('listing.lat', 'listing.lng', area)}
      AND ${selectDistanceM('listing', area)} <= ${area.radiusM}
      AND ${isListingBrowsableBy(viewer.id)} AND ${condition}
    ORDER BY listing.last_activity_at DESC, listing.id DESC
    LIMIT (SELECT ${rowCount}::integer)`;

  // An outer cell that barely touches the area would be read to its end. A full page from the
  // center cell stops that: nothing older than its last row can be in the result.
  const oldestUsefulTime = sql`coalesce(
    (SELECT min("lastActivityAt") FROM center_page HAVING count(*) = ${rowCount}), '-infinity')`;

  return sql`
    WITH center_page AS (${selectCellPage(sql`listing.grid_cell = ${centerCell}`)})
    TABLE center_page
    UNION ALL
    SELECT outer_page.*
    FROM unnest((SELECT ${outerCells}::integer[])) AS cell, LATERAL (
      ${selectCellPage(sql`listing.grid_cell = cell AND listing.last_activity_at >= ${oldestUsefulTime}`)}
    ) outer_page
    ORDER BY "lastActivityAt" DESC, id DESC
    LIMIT (SELECT ${rowCount}::integer)`;
}
