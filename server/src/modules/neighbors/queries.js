import { idSchema } from '@stoopside/domain/schemas/common';
import sql from 'sql-template-tag';
import * as z from 'zod';
import { decodeCursor } from '../../db/pagination.js';
import {
  isProfileNearArea,
  isProfileVisibleTo,
  selectProfileColumns,
  selectProfileDistanceM,
} from '../profiles/fragments.js';

const rankCursorSchema = z.tuple([z.int32().min(0), z.int32(), idSchema]);

// The count is negated so that one row comparison covers a descending and two ascending keys.
function isRankedAfterCursor(cursor) {
  if (!cursor) {
    return sql`true`;
  }
  const [sharedCount, distanceM, id] = decodeCursor(cursor, rankCursorSchema);
  return sql`(-shared_count, distance_m, id) > (${-sharedCount}, ${distanceM}, ${id})`;
}

// Reads only profiles_discoverable_index. OFFSET 0 keeps the caller's conditions out of this
// subquery, so distances are computed only for as many of the best matches as a page needs.
function selectCandidatesBySharedCount(viewer, area) {
  const viewerMask = sql`(SELECT interest_mask FROM profiles WHERE id = ${viewer.id})`;
  const sharedCount = sql`bit_count(profile.interest_mask & ${viewerMask})::integer`;
  return sql`
    SELECT id, public_lat, public_lng, ${sharedCount} AS shared_count
    FROM profiles profile
    WHERE status = 'active' AND is_discoverable AND username IS NOT NULL
      AND ${sharedCount} > 0 AND id <> ${viewer.id}
      AND ${isProfileNearArea(area)} AND ${isProfileVisibleTo('profile', viewer.id)}
    ORDER BY shared_count DESC
    OFFSET 0`;
}

export function selectSimilarProfiles(db, viewer, area, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectProfileColumns(viewer)}, shared_count AS "sharedCount"
    FROM (
      SELECT id, shared_count, distance_m
      FROM (${selectCandidatesBySharedCount(viewer, area)}) profile,
        LATERAL (SELECT ${selectProfileDistanceM(area)} AS distance_m) distance
      WHERE distance_m <= ${area.radiusM} AND ${isRankedAfterCursor(cursor)}
      ORDER BY shared_count DESC, distance_m, id
      LIMIT ${limit + 1}
    ) ranked
    JOIN profiles profile USING (id)
    ORDER BY shared_count DESC, distance_m, profile.id`);
}
