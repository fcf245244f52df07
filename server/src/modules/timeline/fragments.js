import sql from 'sql-template-tag';

/** The member's done requests. `is_giver` is true for the owner of a Give and the requester of an Ask. */
export function selectCompletedExchanges(profileId) {
  return sql`
    SELECT *, (owner_id = ${profileId}) = (listing_kind = 'give') AS is_giver,
      NOT is_gift OR offered_listing_title IS NOT NULL AS is_trade,
      CASE WHEN owner_id = ${profileId} THEN requester_id ELSE owner_id END AS other_profile_id
    FROM requests
    WHERE status = 'done' AND (owner_id = ${profileId} OR requester_id = ${profileId})`;
}

/** One row of totals. A trade counts as both given and received. */
export function selectExchangeTotals(profileId) {
  return sql`
    SELECT count(*) FILTER (WHERE is_giver OR is_trade)::integer AS "givenCount",
      count(*) FILTER (WHERE NOT is_giver OR is_trade)::integer AS "receivedCount",
      count(DISTINCT other_profile_id)::integer AS "neighborCount"
    FROM (${selectCompletedExchanges(profileId)}) exchange`;
}
