import sql from 'sql-template-tag';

export function upsertSignInCode(db, { email, codeHash, attemptsLeft, expiresAt }) {
  return db.execute(sql`
    INSERT INTO sign_in_codes (email, code_hash, attempts_left, expires_at)
    VALUES (${email}, ${codeHash}, ${attemptsLeft}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, attempts_left = excluded.attempts_left,
      expires_at = excluded.expires_at`);
}

/** Spends one attempt, or all of them on a match. Resolves to undefined if no code is usable. */
export function spendCodeAttempt(db, { email, codeHash, now }) {
  return db.queryRow(sql`
    UPDATE sign_in_codes
    SET attempts_left = CASE WHEN code_hash = ${codeHash} THEN 0 ELSE attempts_left - 1 END
    WHERE email = ${email} AND attempts_left > 0 AND expires_at > ${now}
    RETURNING code_hash = ${codeHash} AS "isMatch", attempts_left AS "attemptsLeft"`);
}

export function insertAuthToken(db, { profileId, tokenHash, now }) {
  return db.execute(sql`
    INSERT INTO auth_tokens (profile_id, token_hash, created_at)
    VALUES (${profileId}, ${tokenHash}, ${now})`);
}

export function deleteAuthToken(db, authTokenId) {
  return db.execute(sql`DELETE FROM auth_tokens WHERE id = ${authTokenId}`);
}

export function deleteProfileAuthTokens(db, profileId) {
  return db.execute(sql`DELETE FROM auth_tokens WHERE profile_id = ${profileId}`);
}

export function selectViewer(db, tokenHash) {
  return db.queryRow(sql`
    SELECT profile.id, auth_token.id AS "authTokenId", profile.status, profile.locale,
      profile.is_moderator AS "isModerator", profile.suspended_at IS NOT NULL AS "isSuspended",
      profile.home_lat AS "homeLat", profile.home_lng AS "homeLng",
      profile.browse_radius_m AS "browseRadiusM", profile.interests
    FROM auth_tokens auth_token
    JOIN profiles profile ON profile.id = auth_token.profile_id
    WHERE auth_token.token_hash = ${tokenHash}`);
}
