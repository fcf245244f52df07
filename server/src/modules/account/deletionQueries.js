// deletionCoverage.test.js fails if a table that references profiles is missing from this file.
import sql from 'sql-template-tag';

async function executeInOrder(db, statements) {
  for (const statement of statements) {
    await db.execute(statement);
  }
}

export function markProfileDeleted(db, profileId, now) {
  return db.execute(sql`UPDATE profiles SET deleted_at = ${now} WHERE id = ${profileId}`);
}

export function deleteOwnedRows(db, profileId) {
  return executeInOrder(db, [
    sql`DELETE FROM listings WHERE owner_id = ${profileId}`,
    // A find's notifications quote its title, and have no actor_id.
    sql`DELETE FROM notifications
      WHERE path IN (SELECT 'finds/' || id FROM finds WHERE poster_id = ${profileId})`,
    sql`DELETE FROM finds WHERE poster_id = ${profileId}`,
    sql`DELETE FROM likes WHERE liker_id = ${profileId}`,
    sql`DELETE FROM passes WHERE profile_id = ${profileId}`,
    sql`DELETE FROM saves WHERE profile_id = ${profileId}`,
    sql`DELETE FROM saved_searches WHERE profile_id = ${profileId}`,
    sql`DELETE FROM match_alerts WHERE profile_id = ${profileId}`,
    sql`DELETE FROM find_gone_reports WHERE reporter_id = ${profileId}`,
    sql`DELETE FROM org_ask_responses WHERE profile_id = ${profileId}`,
    sql`DELETE FROM event_attendees WHERE profile_id = ${profileId}`,
    sql`DELETE FROM chat_reads WHERE profile_id = ${profileId}`,
    sql`DELETE FROM message_quotas WHERE profile_id = ${profileId}`,
    sql`DELETE FROM unsubscribe_tokens WHERE profile_id = ${profileId}`,
    sql`DELETE FROM notifications WHERE profile_id = ${profileId} OR actor_id = ${profileId}`,
    sql`DELETE FROM profile_blocks WHERE blocker_id = ${profileId} OR blocked_id = ${profileId}`,
    sql`DELETE FROM sign_in_codes WHERE email = (SELECT email FROM profiles WHERE id = ${profileId})`,
    // An event stays with its organization, unless that has no member left or a suspension hid it.
    sql`DELETE FROM events event USING organizations organization, profiles host
      WHERE event.host_id = ${profileId} AND organization.id = event.org_id AND host.id = event.host_id
        AND (organization.archived_at IS NOT NULL OR host.suspended_at IS NOT NULL)`,
  ]);
}

/** Removes the member's text and photos from the rows that other members still need. */
export function eraseSharedRows(db, profileId, now) {
  const uploadUrls = sql`SELECT url FROM uploads WHERE owner_id = ${profileId}`;
  return executeInOrder(db, [
    sql`UPDATE messages SET body = '', photo_url = NULL, removed_at = ${now}
      WHERE sender_id = ${profileId} AND kind = 'text'`,
    // Accepted terms are the record of both parties.
    sql`UPDATE requests SET note = '', terms = CASE WHEN accepted_at IS NULL THEN '' ELSE terms END
      WHERE requester_id = ${profileId}`,
    sql`UPDATE reviews SET thank_you = NULL WHERE reviewer_id = ${profileId}`,
    sql`UPDATE events SET host_id = NULL WHERE host_id = ${profileId}`,
    sql`UPDATE events SET flyer_url = NULL WHERE flyer_url IN (${uploadUrls})`,
    sql`UPDATE organizations SET logo_url = NULL WHERE logo_url IN (${uploadUrls})`,
    sql`UPDATE reports SET note = '' WHERE reporter_id = ${profileId}`,
    sql`UPDATE reports SET snapshot_title = '', snapshot_text = '' WHERE author_id = ${profileId}`,
    sql`UPDATE reports SET snapshot_photo_urls = '{}' WHERE snapshot_photo_urls && ARRAY(${uploadUrls})`,
  ]);
}

export function eraseProfile(db, profileId) {
  return db.execute(sql`
    UPDATE profiles SET
      email = NULL, username = NULL, display_name = NULL, avatar_url = NULL,
      home_lat = NULL, home_lng = NULL, home_label = '', public_lat = NULL, public_lng = NULL,
      interests = '{}', introduction = NULL, introduced_at = NULL, vouch_token = NULL,
      is_moderator = false, is_discoverable = false, stoop_alerts = false, email_fallback = false,
      suspended_at = NULL
    WHERE id = ${profileId}`);
}
