import sql from 'sql-template-tag';
import { isInsideArea, selectDistanceM } from '../../db/geo.js';
import { isOrganizationOf, selectOrgRole } from '../organizations/fragments.js';
import { isProfileIdVisibleTo } from '../profiles/fragments.js';
import { IS_EVENT_VISIBLE } from './fragments.js';

function selectEventColumns(viewer, now) {
  return sql`id, kind, title, description, starts_at AS "startsAt", ends_at AS "endsAt",
    time_zone AS "timeZone", place_text AS "placeText", lat, lng, flyer_url AS "flyerUrl",
    org_id AS "orgId", ends_at <= ${now} AS "isPast", cancelled_at IS NOT NULL AS "isCancelled",
    ${selectDistanceM('event', { lat: viewer.homeLat, lng: viewer.homeLng })} AS "distanceM",
    CASE WHEN ${isProfileIdVisibleTo('event.host_id', viewer.id)} THEN host_id END AS "hostId",
    coalesce((SELECT name FROM organizations WHERE id = event.org_id), host_name) AS "hostName",
    (SELECT logo_url FROM organizations WHERE id = event.org_id) AS "orgLogoUrl",
    coalesce(${selectOrgRole('event.org_id', viewer.id)} = 'steward', false) AS "canManage",
    (SELECT count(*)::integer FROM event_attendees
      WHERE event_id = event.id AND ${isProfileIdVisibleTo('profile_id', viewer.id)}) AS "goingCount",
    EXISTS (SELECT FROM event_attendees
      WHERE event_id = event.id AND profile_id = ${viewer.id}) AS "isGoing"`;
}

/** With `orgId`, its events. Otherwise those in `area`, of the viewer's organizations or attended. */
function isInScope(viewer, { orgId, area }) {
  if (orgId) {
    return sql`event.org_id = ${orgId}`;
  }
  return sql`(${isInsideArea('event', area)} OR ${isOrganizationOf('event.org_id', viewer.id)}
    OR event.id = ANY(ARRAY(SELECT event_id FROM event_attendees WHERE profile_id = ${viewer.id})))`;
}

export function selectEvent(db, viewer, eventId, now) {
  return db.queryRow(sql`
    SELECT ${selectEventColumns(viewer, now)}
    FROM events event
    WHERE id = ${eventId} AND ${IS_EVENT_VISIBLE}`);
}

/** Includes an event that is not visible, so that a late replay of its create still succeeds. */
export function selectHostedEvent(db, viewer, eventId, now) {
  return db.queryRow(sql`
    SELECT ${selectEventColumns(viewer, now)}
    FROM events event
    WHERE id = ${eventId} AND host_id = ${viewer.id}`);
}

/** Soonest start first. `after` is the `{ time, id }` of the previous page's last event. */
export function selectUpcomingEvents(db, viewer, { scope, now, after, skipsCancelled, rowCount }) {
  return db.queryPageRows(sql`
    SELECT ${selectEventColumns(viewer, now)}
    FROM events event
    WHERE ${isInScope(viewer, scope)} AND ends_at > ${now} AND ${IS_EVENT_VISIBLE}
      AND ${skipsCancelled ? sql`cancelled_at IS NULL` : sql`true`}
      AND ${after ? sql`(starts_at, id) > (${after.time}, ${after.id})` : sql`true`}
    ORDER BY starts_at, id
    LIMIT ${rowCount}`);
}

/** Latest end first. */
export function selectPastEvents(db, viewer, { scope, now, after, rowCount }) {
  return db.queryPageRows(sql`
    SELECT ${selectEventColumns(viewer, now)}
    FROM events event
    WHERE ${isInScope(viewer, scope)} AND ends_at <= ${now} AND ${IS_EVENT_VISIBLE}
      AND ${after ? sql`(ends_at, id) < (${after.time}, ${after.id})` : sql`true`}
    ORDER BY ends_at DESC, id DESC
    LIMIT ${rowCount}`);
}

/** Resolves to 0 if the id exists. */
export function insertEvent(db, event, now) {
  return db.execute(sql`
    INSERT INTO events (id, org_id, host_id, kind, title, description, starts_at, ends_at,
      time_zone, place_text, lat, lng, flyer_url, created_at)
    VALUES (${event.id}, ${event.orgId}, ${event.hostId}, ${event.kind}, ${event.title},
      ${event.description}, ${event.startsAt}, ${event.endsAt}, ${event.timeZone},
      ${event.placeText}, ${event.lat}, ${event.lng}, ${event.flyerUrl}, ${now})
    ON CONFLICT (id) DO NOTHING`);
}

/** Resolves to 0 if no column changes. */
export function updateEvent(db, event) {
  const columns = sql`
    (kind, title, description, starts_at, ends_at, time_zone, place_text, lat, lng, flyer_url)`;
  const values = sql`(${event.kind}, ${event.title}, ${event.description}, ${event.startsAt},
    ${event.endsAt}, ${event.timeZone}, ${event.placeText}, ${event.lat}, ${event.lng},
    ${event.flyerUrl})`;
  return db.execute(sql`
    UPDATE events SET ${columns} = ${values}
    WHERE id = ${event.id} AND ${columns} IS DISTINCT FROM ${values}`);
}

export function cancelEvent(db, eventId, now) {
  return db.execute(sql`UPDATE events SET cancelled_at = ${now} WHERE id = ${eventId}`);
}

export function cancelOrgEvents(db, orgId, now) {
  return db.queryRows(sql`
    UPDATE events SET cancelled_at = ${now}
    WHERE org_id = ${orgId} AND ends_at > ${now} AND cancelled_at IS NULL
    RETURNING id, title`);
}
