import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  isProfileNearArea,
  isProfileVisibleTo,
  selectProfileColumns,
  selectProfileDistanceM,
} from '../profiles/fragments.js';

/** Resolves to 0 for an active profile. An edit keeps the introduction's position in the list. */
export function updateIntroduction(db, { profileId, introduction, now }) {
  return db.execute(sql`
    UPDATE profiles
    SET introduction = ${introduction}, introduced_at = coalesce(introduced_at, ${now})
    WHERE id = ${profileId} AND status = 'pending'`);
}

export function clearIntroduction(db, profileId) {
  return db.execute(sql`
    UPDATE profiles SET introduction = NULL, introduced_at = NULL WHERE id = ${profileId}`);
}

export function selectIntroductions(db, viewer, area, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectProfileColumns(viewer)}, profile.introduction,
      profile.introduced_at AS "introducedAt", profile.vouch_token AS "vouchToken"
    FROM profiles profile
    WHERE profile.introduction IS NOT NULL AND ${isProfileNearArea(area)}
      AND ${selectProfileDistanceM(area)} <= ${area.radiusM}
      AND ${isProfileVisibleTo('profile', viewer.id)}
      AND ${isOlderThanCursor('profile.introduced_at', 'profile.id', cursor)}
    ORDER BY profile.introduced_at DESC, profile.id DESC
    LIMIT ${limit + 1}`);
}
