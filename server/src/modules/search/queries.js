import sql, { empty } from 'sql-template-tag';
import { isInsideArea, selectDistanceM } from '../../db/geo.js';
import { IS_EVENT_VISIBLE } from '../events/fragments.js';
import { isFindLive } from '../finds/fragments.js';
import { IS_ORGANIZATION_ACTIVE } from '../organizations/fragments.js';
import { isSearchMatch } from './fragments.js';

/** Resolves to the tsquery texts `{ wordQuery, spellingQuery }`, both null if `text` has no word. */
export function selectTextQueries(db, text) {
  return db.queryRow(sql`
    SELECT to_search_query(${text}) AS "wordQuery", to_spelling_query(${text}) AS "spellingQuery"`);
}

function selectOtherTypes(search) {
  const isNearbyMatch = (tableAlias) =>
    sql`${isInsideArea(tableAlias, search.area)} AND ${isSearchMatch(tableAlias, search)}`;

  return sql`
    SELECT 'find'::text AS type, id, title, lat, lng, json_build_object(
      'photoUrl', photo_urls[1], 'locationLabel', corner_label,
      'expiresAt', to_iso_string(expires_at)) AS details
    FROM finds find WHERE ${isNearbyMatch('find')} AND ${isFindLive(search.now)}
    UNION ALL
    SELECT 'event', id, title, lat, lng, json_build_object(
      'photoUrl', flyer_url, 'locationLabel', place_text, 'eventKind', kind,
      'startsAt', to_iso_string(starts_at), 'timeZone', time_zone)
    FROM events event WHERE ${isNearbyMatch('event')} AND ${IS_EVENT_VISIBLE}
      AND ends_at > ${search.now} AND cancelled_at IS NULL
    UNION ALL
    SELECT 'place', id, name, lat, lng, json_build_object('placeType', type)
    FROM places place WHERE ${isNearbyMatch('place')}
    UNION ALL
    SELECT 'organization', id, name, lat, lng, json_build_object('photoUrl', logo_url)
    FROM organizations organization
    WHERE ${isNearbyMatch('organization')} AND ${IS_ORGANIZATION_ACTIVE}`;
}

/** Selects every type but listings, nearest first. `search.after.sortValue` is a distance. */
export function selectNearestMatches(db, search) {
  const { area, type, after, limit } = search;
  const distanceM = selectDistanceM('result', area);
  return db.queryRows(sql`
    SELECT type, id, title, details, ${distanceM} AS "distanceM"
    FROM (${selectOtherTypes(search)}) result
    WHERE ${type ? sql`type = ${type}` : sql`true`}
      ${after ? sql`AND (${distanceM}, id) > (${after.sortValue}::bigint, ${after.id})` : empty}
    ORDER BY "distanceM", id
    LIMIT ${limit}`);
}
