import sql, { empty, join, raw } from 'sql-template-tag';
import { isInsideArea, selectDistanceM } from '../../db/geo.js';
import { IS_EVENT_VISIBLE } from '../events/fragments.js';
import { isFindLive } from '../finds/fragments.js';
import { IS_ORGANIZATION_ACTIVE } from '../organizations/fragments.js';
import { selectNewestListings } from './fragments.js';

/** Resolves to the tsquery texts `{ wordQuery, spellingQuery }`, both null if `text` has no word. */
export function selectTextQueries(db, text) {
  return db.queryRow(sql`
    SELECT to_search_query(${text}) AS "wordQuery", to_spelling_query(${text}) AS "spellingQuery"`);
}

function isMatchOf(tableAlias, { matchType, wordQuery, spellingQuery }) {
  const table = raw(tableAlias);
  const isTitleMatch = sql`${table}.title_vector @@ ${wordQuery}::tsquery`;
  return {
    title: isTitleMatch,
    text: sql`${table}.text_vector @@ ${wordQuery}::tsquery AND NOT ${isTitleMatch}`,
    spelling: sql`${table}.spelling_vector @@ ${spellingQuery}::tsquery`,
  }[matchType];
}

/** `search.after` is the `{ sortValue, id }` of the previous result: here its time in epoch ms. */
export function selectMatchingListings(db, viewer, search) {
  const { area, kind, activeSince, after, limit } = search;
  const condition = sql`${isInsideArea('listing', area)} AND ${isMatchOf('listing', search)}
    ${kind ? sql`AND listing.kind = ${kind}` : empty}
    ${activeSince ? sql`AND listing.last_activity_at >= ${activeSince}` : empty}
    ${after ? sql`AND (listing.last_activity_at, listing.id) < (${new Date(after.sortValue)}, ${after.id})` : empty}`;
  return queryWithCustomPlan(db, selectNewestListings(viewer, condition, limit));
}

// An unnamed statement is planned for its values, so the plan suits how common the words are.
async function queryWithCustomPlan(db, { text, values }) {
  return (await db.client.query({ text, values })).rows;
}

function selectRowsOfType(type, search) {
  const isNearbyMatch = sql`${isInsideArea(type, search.area)} AND ${isMatchOf(type, search)}`;
  return {
    find: sql`
      SELECT 'find', id, title, lat, lng, photo_urls[1], NULL, corner_label, spotted_at, NULL
      FROM finds find WHERE ${isNearbyMatch} AND ${isFindLive(search.now)}`,
    event: sql`
      SELECT 'event', id, title, lat, lng, flyer_url, kind, place_text, starts_at, time_zone
      FROM events event WHERE ${isNearbyMatch} AND ${IS_EVENT_VISIBLE}
        AND ends_at > ${search.now} AND cancelled_at IS NULL`,
    place: sql`
      SELECT 'place', id, name, lat, lng, NULL, type, NULL, NULL::timestamptz, NULL
      FROM places place WHERE ${isNearbyMatch}`,
    organization: sql`
      SELECT 'organization', id, name, lat, lng, logo_url, NULL, NULL, NULL::timestamptz, NULL
      FROM organizations organization WHERE ${isNearbyMatch} AND ${IS_ORGANIZATION_ACTIVE}`,
  }[type];
}

/** Selects matches of `search.types`, nearest first. `search.after.sortValue` is a distance. */
export function selectNearestMatches(db, search) {
  const { area, types, after, limit } = search;
  const distanceM = selectDistanceM('result', area);
  const rowsByType = types.map((type) => selectRowsOfType(type, search));
  return db.queryRows(sql`
    SELECT result.*, ${distanceM} AS "distanceM"
    FROM (${join(rowsByType, ' UNION ALL ')})
      AS result (type, id, title, lat, lng, "photoUrl", subtype, "locationLabel", time, "timeZone")
    ${after ? sql`WHERE (${distanceM}, id) > (${after.sortValue}::bigint, ${after.id})` : empty}
    ORDER BY "distanceM", id
    LIMIT ${limit}`);
}
