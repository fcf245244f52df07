import { idSchema } from '@stoopside/domain/schemas/common';
import sql from 'sql-template-tag';
import * as z from 'zod';
import { decodeCursor } from '../../db/pagination.js';
import {
  isProfileInsideArea,
  isProfileVisibleTo,
  selectProfileColumns,
} from '../profiles/fragments.js';

const rankCursorSchema = z.tuple([z.int32().min(0), z.int32(), idSchema]);

// The count is negated so that one row comparison covers a descending and two ascending keys.
function isRankedAfterCursor(cursor) {
  if (!cursor) {
    return sql`true`;
  }
  const [sharedCount, distanceM, id] = decodeCursor(cursor, rankCursorSchema);
  return sql`(-"sharedCount", "distanceM", id) > (${-sharedCount}, ${distanceM}, ${id})`;
}

export function selectSimilarProfiles(db, viewer, area, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT *
    FROM (
      SELECT ${selectProfileColumns(viewer)},
        (SELECT count(*)::integer FROM unnest(profile.interests) AS interest
          WHERE interest = ANY(${viewer.interests}::text[])) AS "sharedCount"
      FROM profiles profile
      WHERE profile.status = 'active' AND profile.is_discoverable AND profile.username IS NOT NULL
        AND profile.interests && ${viewer.interests}::text[] AND profile.id <> ${viewer.id}
        AND ${isProfileInsideArea(area)} AND ${isProfileVisibleTo('profile', viewer.id)}
    ) candidate
    WHERE ${isRankedAfterCursor(cursor)}
    ORDER BY "sharedCount" DESC, "distanceM", id
    LIMIT ${limit + 1}`);
}
