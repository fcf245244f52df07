// A `post` is a new listing or find: `{ listingId?, findId?, authorId, title, lat, lng }`.
import { MAX_BROWSE_RADIUS_M } from '@stoopside/domain/limits';
import sql from 'sql-template-tag';
import { listGridCells } from '../../db/geo.js';
import { isFindLive } from '../finds/fragments.js';
import { isListingBrowsableBy, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';

// A grid_cell column follows the public position, which is at most this far from the exact home.
const MAX_PUBLIC_OFFSET_M = 300;

export function selectListingPost(db, listingId) {
  return db.queryRow(sql`
    SELECT id AS "listingId", owner_id AS "authorId", kind, title, lat, lng
    FROM listings WHERE id = ${listingId} AND status = 'available'`);
}

export function selectFindPost(db, findId, now) {
  return db.queryRow(sql`
    SELECT id AS "findId", poster_id AS "authorId", title, lat, lng
    FROM finds find WHERE id = ${findId} AND ${isFindLive(now)}`);
}

function listCellsAround({ lat, lng }) {
  return listGridCells({ lat, lng, radiusM: MAX_BROWSE_RADIUS_M + MAX_PUBLIC_OFFSET_M });
}

/** The owners of available Asks around `post` whose titles match its title. */
export function selectMatchingAskers(db, post) {
  return db.queryRows(sql`
    SELECT DISTINCT ON (listing.owner_id) listing.owner_id AS "profileId", listing.title AS query
    FROM list_match_terms(${post.title}) AS terms
    JOIN listings listing ON do_terms_match(listing.match_terms, terms)
    WHERE listing.kind = 'ask' AND listing.grid_cell = ANY(${listCellsAround(post)}::integer[])
      AND listing.status = 'available' AND listing.hidden_at IS NULL AND listing.removed_at IS NULL
    ORDER BY listing.owner_id, listing.last_activity_at DESC`);
}

/** The members around `post` who saved a search that finds it. */
export function selectMatchingSearchers(db, post) {
  return db.queryRows(sql`
    WITH post AS MATERIALIZED (
      SELECT title_vector, text_vector FROM listings WHERE id = ${post.listingId}
      UNION ALL
      SELECT title_vector, text_vector FROM finds WHERE id = ${post.findId}
    )
    SELECT DISTINCT ON (profile.id) profile.id AS "profileId", saved_search.query
    FROM post, saved_searches saved_search
    JOIN profiles profile ON profile.id = saved_search.profile_id
    WHERE profile.grid_cell = ANY(${listCellsAround(post)}::integer[])
      AND (post.title_vector @@ search_query OR post.text_vector @@ search_query)
    ORDER BY profile.id, saved_search.created_at DESC`);
}

/**
 * Selects those of `profileIds` who can browse to `post`, and locks their rows so that concurrent
 * jobs cannot exceed a daily limit. The order prevents a deadlock between two jobs.
 */
export function lockRecipients(db, post, profileIds) {
  return db.queryRows(sql`
    SELECT recipient.id FROM profiles recipient
    WHERE recipient.id = ANY(${profileIds}::uuid[]) AND recipient.id <> ${post.authorId}
      AND get_distance_m(recipient.home_lat, recipient.home_lng, ${post.lat}, ${post.lng})
        <= recipient.browse_radius_m
      AND (${post.listingId}::uuid IS NULL OR (
        SELECT ${isListingBrowsableBy(sql`recipient.id`)} FROM ${LISTINGS_WITH_OWNERS}
        WHERE listing.id = ${post.listingId}))
    ORDER BY recipient.id
    FOR NO KEY UPDATE`);
}

/** Skips a member who has an alert for `post`, or `maxCount` alerts of `type` after `since`. */
export function insertAlerts(db, post, { profileIds, type, maxCount, since, now }) {
  return db.queryRows(sql`
    INSERT INTO match_alerts (profile_id, type, listing_id, find_id, created_at)
    SELECT recipient_id, ${type}, ${post.listingId}, ${post.findId}, ${now}
    FROM unnest(${profileIds}::uuid[]) AS recipient_id
    WHERE (
      SELECT count(*) FROM match_alerts
      WHERE profile_id = recipient_id AND type = ${type} AND created_at > ${since}
    ) < ${maxCount}
    ON CONFLICT DO NOTHING
    RETURNING profile_id AS "profileId"`);
}
