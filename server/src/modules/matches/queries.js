import sql from 'sql-template-tag';
import { isInsideArea } from '../../db/geo.js';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  isListingBrowsableBy,
  LISTINGS_WITH_OWNERS,
  selectListingColumns,
} from '../listings/fragments.js';
import { selectNewestListings } from '../search/fragments.js';

// These bound the work of selectSwaps for a member with many Asks in a dense city.
const MAX_SWAP_ASK_COUNT = 10;
const MAX_GIVES_PER_ASK = 20;

function isNearbyMatch(viewer, { area, kind, terms }) {
  return sql`listing.kind = ${kind} AND listing.owner_id <> ${viewer.id}
    AND ${isInsideArea('listing', area)} AND do_terms_match(listing.match_terms, ${terms})`;
}

export function selectMatchTerms(db, title) {
  return db.queryRow(sql`SELECT list_match_terms(${title}) AS terms`);
}

export function selectMatches(db, viewer, { area, kind, terms, cursor, limit }) {
  const condition = sql`${isNearbyMatch(viewer, { area, kind, terms })}
    AND ${isOlderThanCursor('listing.last_activity_at', 'listing.id', cursor)}`;
  return db.queryPageRows(selectNewestListings(viewer, condition, limit + 1));
}

function selectListingsOf(ownerId, { kind, browsableBy }) {
  return sql`
    SELECT listing.id, listing.category, listing.title, listing.photo_urls AS "photoUrls",
      listing.match_terms
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.owner_id = ${ownerId} AND listing.kind = ${kind}
      AND ${isListingBrowsableBy(browsableBy)}`;
}

/** The viewer's Give that answers an Ask of the neighbor who owns the listing aliased as `give`. */
function selectOfferedListing(viewer) {
  const neighborId = sql`give.owner_id`;
  return sql`
    SELECT offered.*
    FROM (${selectListingsOf(neighborId, { kind: 'ask', browsableBy: viewer.id })}) neighbor_ask
    JOIN (${selectListingsOf(viewer.id, { kind: 'give', browsableBy: neighborId })}) offered
      ON do_terms_match(offered.match_terms, neighbor_ask.match_terms)
    WHERE NOT EXISTS (
      SELECT FROM requests
      WHERE (listing_id, requester_id) IN ((give.id, ${viewer.id}), (offered.id, ${neighborId})))
    ORDER BY offered.id
    LIMIT 1`;
}

/** Selects one swap for each neighbor, unless either of the two has requested the other's Give. */
export function selectSwaps(db, viewer, area, limit) {
  return db.queryRows(sql`
    SELECT * FROM (
      SELECT DISTINCT ON (listing.owner_id)
        ${selectListingColumns(viewer)}, to_json(offered) AS "offeredListing"
      FROM (
        ${selectListingsOf(viewer.id, { kind: 'ask', browsableBy: viewer.id })}
        ORDER BY listing.last_activity_at DESC
        LIMIT ${MAX_SWAP_ASK_COUNT}
      ) own_ask,
      LATERAL (
        SELECT listing.id, listing.owner_id FROM listings listing
        WHERE listing.status = 'available'
          AND ${isNearbyMatch(viewer, { area, kind: 'give', terms: sql`own_ask.match_terms` })}
        ORDER BY listing.last_activity_at DESC
        LIMIT ${MAX_GIVES_PER_ASK}
      ) give,
      LATERAL (${selectOfferedListing(viewer)}) offered,
      ${LISTINGS_WITH_OWNERS}
      WHERE listing.id = give.id AND ${isListingBrowsableBy(viewer.id)}
      ORDER BY listing.owner_id, listing.last_activity_at DESC
    ) swap
    ORDER BY "lastActivityAt" DESC, id
    LIMIT ${limit}`);
}
