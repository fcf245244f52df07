import sql, { join, raw } from 'sql-template-tag';

// The export holds what the member wrote or chose. Other members appear only as ids.
const QUERY_BY_SECTION_NAME = {
  listings: (profileId) => sql`
    SELECT id, kind, category, title, description, photo_urls AS "photoUrls", status, visibility,
      org_id AS "orgId", to_iso_string(created_at) AS "createdAt"
    FROM listings WHERE owner_id = ${profileId}`,
  finds: (profileId) => sql`
    SELECT id, title, photo_urls AS "photoUrls", lat, lng, corner_label AS "cornerLabel",
      to_iso_string(spotted_at) AS "spottedAt", to_iso_string(created_at) AS "createdAt"
    FROM finds WHERE poster_id = ${profileId}`,
  messages: (profileId) => sql`
    SELECT id, chat_id AS "chatId", body, photo_url AS "photoUrl",
      to_iso_string(created_at) AS "createdAt"
    FROM messages WHERE sender_id = ${profileId} AND kind = 'text'`,
  requests: (profileId) => sql`
    SELECT id, requester_id AS "requesterId", owner_id AS "ownerId", listing_title AS "listingTitle",
      offered_listing_title AS "offeredListingTitle", status,
      CASE WHEN requester_id = ${profileId} THEN note END AS note,
      CASE WHEN requester_id = ${profileId} OR accepted_at IS NOT NULL THEN terms END AS terms,
      to_iso_string(completed_at) AS "completedAt", to_iso_string(created_at) AS "createdAt"
    FROM requests WHERE requester_id = ${profileId} OR owner_id = ${profileId}`,
  reviews: (profileId) => sql`
    SELECT request_id AS "requestId", would_again AS "wouldAgain", thank_you AS "thankYou",
      to_iso_string(created_at) AS "createdAt"
    FROM reviews WHERE reviewer_id = ${profileId}`,
  likes: (profileId) => sql`
    SELECT listing_id AS "listingId", to_iso_string(created_at) AS "createdAt"
    FROM likes WHERE liker_id = ${profileId}`,
  passes: (profileId) => sql`
    SELECT listing_id AS "listingId", to_iso_string(created_at) AS "createdAt"
    FROM passes WHERE profile_id = ${profileId}`,
  saves: (profileId) => sql`
    SELECT listing_id AS "listingId", to_iso_string(created_at) AS "createdAt"
    FROM saves WHERE profile_id = ${profileId}`,
  savedSearches: (profileId) => sql`
    SELECT query, to_iso_string(created_at) AS "createdAt"
    FROM saved_searches WHERE profile_id = ${profileId}`,
  vouches: (profileId) => sql`
    SELECT new_member_id AS "newMemberId", to_iso_string(created_at) AS "createdAt"
    FROM vouches WHERE voucher_id = ${profileId}`,
  organizations: (profileId) => sql`
    SELECT organization.id, organization.name, membership.role,
      to_iso_string(membership.created_at) AS "createdAt"
    FROM org_memberships membership JOIN organizations organization ON organization.id = org_id
    WHERE profile_id = ${profileId}`,
  orgAskResponses: (profileId) => sql`
    SELECT org_ask_id AS "orgAskId", to_iso_string(created_at) AS "createdAt"
    FROM org_ask_responses WHERE profile_id = ${profileId}`,
  hostedEvents: (profileId) => sql`
    SELECT id, title, description, place_text AS "placeText", to_iso_string(starts_at) AS "startsAt",
      to_iso_string(ends_at) AS "endsAt", to_iso_string(created_at) AS "createdAt"
    FROM events WHERE host_id = ${profileId}`,
  attendedEvents: (profileId) => sql`
    SELECT event_id AS "eventId", to_iso_string(created_at) AS "createdAt"
    FROM event_attendees WHERE profile_id = ${profileId}`,
  goneReports: (profileId) => sql`
    SELECT find_id AS "findId", to_iso_string(created_at) AS "createdAt"
    FROM find_gone_reports WHERE reporter_id = ${profileId}`,
  reports: (profileId) => sql`
    SELECT target_type AS "targetType", target_id AS "targetId", reason, note,
      to_iso_string(created_at) AS "createdAt"
    FROM reports WHERE reporter_id = ${profileId}`,
  blocks: (profileId) => sql`
    SELECT blocked_id AS "profileId", to_iso_string(created_at) AS "createdAt"
    FROM profile_blocks WHERE blocker_id = ${profileId}`,
  photos: (profileId) => sql`
    SELECT url, to_iso_string(created_at) AS "createdAt"
    FROM uploads WHERE owner_id = ${profileId}`,
};

export const EXPORT_SECTION_NAMES = Object.keys(QUERY_BY_SECTION_NAME);

/** Resolves to `{ json }`, the text of the export. One statement reads every section from one snapshot. */
export function selectExportJson(db, profileId, { profileJson, now }) {
  const columns = EXPORT_SECTION_NAMES.map(
    (sectionName) => sql`(
      SELECT coalesce(json_agg(section), '[]')
      FROM (${QUERY_BY_SECTION_NAME[sectionName](profileId)} ORDER BY "createdAt") section
    ) AS "${raw(sectionName)}"`,
  );
  return db.queryRow(sql`
    SELECT row_to_json(account)::text AS json FROM (
      SELECT to_iso_string(${now}) AS "exportedAt", ${profileJson}::json AS profile, ${join(columns)}
    ) account`);
}
