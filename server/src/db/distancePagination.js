import { idSchema } from '@stoopside/domain/schemas/common';
import sql, { raw } from 'sql-template-tag';
import * as z from 'zod';
import { selectDistanceM } from './geo.js';
import { createPage, decodeCursor } from './pagination.js';

const distanceCursorSchema = z.tuple([z.int32(), idSchema]);

/** The condition for the next page of a list ordered by distance from `origin`, then by id. */
export function isFartherThanCursor(tableAlias, origin, cursor) {
  if (!cursor) {
    return sql`true`;
  }
  const [distanceM, id] = decodeCursor(cursor, distanceCursorSchema);
  return sql`(${selectDistanceM(tableAlias, origin)}, ${raw(tableAlias)}.id) > (${distanceM}, ${id})`;
}

export function createDistancePage(rows, limit) {
  return createPage(rows, limit, ({ distanceM, id }) => [distanceM, id]);
}
