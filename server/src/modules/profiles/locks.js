// Profiles come first in the lock order of requests/locks.js.
import sql from 'sql-template-tag';

export function lockProfile({ db }, profileId) {
  return db.execute(sql`SELECT FROM profiles WHERE id = ${profileId} FOR NO KEY UPDATE`);
}

/** Conflicts with lockProfile, but not with itself. */
export function lockProfilesShared({ db }, profileIds) {
  return db.execute(sql`SELECT FROM profiles WHERE id = ANY(${profileIds}) ORDER BY id FOR SHARE`);
}
