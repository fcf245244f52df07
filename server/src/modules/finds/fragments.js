// These fragments expect the find to be aliased as `find`. A block does not hide finds, since that
// would reveal who posted them.
import sql from 'sql-template-tag';
import { isProfileIdDeactivated } from '../profiles/fragments.js';

function isFindCurrent(now) {
  return sql`(find.expires_at > ${now} AND find.removed_at IS NULL
    AND NOT ${isProfileIdDeactivated('find.poster_id')})`;
}

export function isFindLive(now) {
  return sql`(find.gone_at IS NULL AND ${isFindCurrent(now)})`;
}

/** The poster still sees a gone find until it expires, so that they can restore it. */
export function isFindVisibleTo(viewerId, now) {
  return sql`((find.gone_at IS NULL OR find.poster_id = ${viewerId}) AND ${isFindCurrent(now)})`;
}
