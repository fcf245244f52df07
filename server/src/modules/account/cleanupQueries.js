import sql from 'sql-template-tag';

export function deleteExpiredSignInCodes(db, now) {
  return db.execute(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
}

/** `rate_limits.expire` is in milliseconds since the epoch. */
export function deleteExpiredRateLimits(db, now) {
  return db.execute(sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
}
