import sql from 'sql-template-tag';
import { isInsideArea } from '../../db/geo.js';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  IS_ORGANIZATION_ACTIVE,
  isOrganizationOf,
  selectOrgRole,
} from '../organizations/fragments.js';
import {
  isProfileIdVisibleTo,
  isProfileVisibleTo,
  selectProfileSummary,
} from '../profiles/fragments.js';

const GOING_PREVIEW_SIZE = 3;

const ASKS_OF_ACTIVE_ORGANIZATIONS = sql`org_asks org_ask
  JOIN organizations organization ON organization.id = org_ask.org_id AND ${IS_ORGANIZATION_ACTIVE}`;
const RESPONSES_WITH_PROFILES = sql`
  org_ask_responses response JOIN profiles profile ON profile.id = response.profile_id`;

const isOpen = (now) => sql`(org_ask.ended_at IS NULL AND org_ask.ends_at > ${now})`;

function selectOrgAskColumns(viewer, now) {
  const isSteward = sql`coalesce(${selectOrgRole('org_ask.org_id', viewer.id)} = 'steward', false)`;
  return sql`org_ask.id, org_ask.org_id AS "orgId", organization.name AS "orgName",
    organization.logo_url AS "orgLogoUrl", org_ask.title, org_ask.repeats,
    to_char(org_ask.week_of, 'YYYY-MM-DD') AS "weekOf", org_ask.starts_at AS "startsAt",
    org_ask.ends_at AS "endsAt", org_ask.created_at AS "createdAt",
    NOT ${isOpen(now)} AS "isPast", ${isSteward} AS "canManage",
    (SELECT count(*)::integer FROM org_ask_responses
      WHERE org_ask_id = org_ask.id AND ${isProfileIdVisibleTo('profile_id', viewer.id)}) AS "goingCount",
    EXISTS (SELECT FROM org_ask_responses
      WHERE org_ask_id = org_ask.id AND profile_id = ${viewer.id}) AS "isGoing",
    to_json(ARRAY(
      SELECT ${selectProfileSummary('profile')} FROM ${RESPONSES_WITH_PROFILES}
      WHERE ${isSteward} AND org_ask_id = org_ask.id AND ${isProfileVisibleTo('profile', viewer.id)}
      ORDER BY response.created_at DESC, profile.id DESC
      LIMIT ${GOING_PREVIEW_SIZE})) AS "goingPreview"`;
}

/** Resolves to 0 if the id exists. */
export function insertOrgAsk(db, orgAsk, now) {
  return db.execute(sql`
    INSERT INTO org_asks (id, org_id, title, week_of, starts_at, ends_at, repeats, created_at)
    VALUES (${orgAsk.id}, ${orgAsk.orgId}, ${orgAsk.title}, ${orgAsk.weekOf}, ${orgAsk.startsAt},
      ${orgAsk.endsAt}, ${orgAsk.repeats}, ${now})
    ON CONFLICT (id) DO NOTHING`);
}

export function selectOrgAsk(db, viewer, orgAskId, now) {
  return db.queryRow(sql`
    SELECT ${selectOrgAskColumns(viewer, now)}
    FROM ${ASKS_OF_ACTIVE_ORGANIZATIONS}
    WHERE org_ask.id = ${orgAskId}`);
}

/**
 * Includes the ask of an inactive organization. An ask records no author, so a former steward's
 * replay is recognized by its title.
 */
export function selectReplayedOrgAsk(db, viewer, { id, orgId, title }, now) {
  return db.queryRow(sql`
    SELECT ${selectOrgAskColumns(viewer, now)}
    FROM org_asks org_ask JOIN organizations organization ON organization.id = org_ask.org_id
    WHERE org_ask.id = ${id} AND org_ask.org_id = ${orgId}
      AND (${selectOrgRole('org_ask.org_id', viewer.id)} = 'steward' OR org_ask.title = ${title})`);
}

/** With `orgId`, its open asks. Otherwise this week's, in `area` and of the viewer's organizations. */
export function selectOrgAsks(db, viewer, { orgId, area, now, cursor, limit }) {
  const isInScope = orgId
    ? sql`organization.id = ${orgId}`
    : sql`org_ask.starts_at <= ${now} AND (${isInsideArea('organization', area)}
        OR ${isOrganizationOf('organization.id', viewer.id)})`;
  return db.queryRows(sql`
    SELECT ${selectOrgAskColumns(viewer, now)}
    FROM ${ASKS_OF_ACTIVE_ORGANIZATIONS}
    WHERE ${isInScope} AND ${isOpen(now)}
      AND ${isOlderThanCursor('org_ask.created_at', 'org_ask.id', cursor)}
    ORDER BY org_ask.created_at DESC, org_ask.id DESC
    LIMIT ${limit + 1}`);
}

export function selectOpenAskWeeks(db, orgId, now) {
  return db.queryRows(sql`
    SELECT id, to_char(week_of, 'YYYY-MM-DD') AS "weekOf"
    FROM org_asks org_ask
    WHERE org_id = ${orgId} AND ${isOpen(now)}`);
}

export function updateWeekBounds(db, orgAskId, { startsAt, endsAt }) {
  return db.execute(sql`
    UPDATE org_asks SET starts_at = ${startsAt}, ends_at = ${endsAt} WHERE id = ${orgAskId}`);
}

export function endOrgAsk(db, orgAskId, now) {
  return db.execute(sql`
    UPDATE org_asks SET ended_at = ${now}, repeats = false
    WHERE id = ${orgAskId} AND ended_at IS NULL`);
}

/** Clears `repeats` on the asks whose week is over, so that only one caller receives each. */
export function claimRenewableAsks(db, now) {
  return db.queryRows(sql`
    UPDATE org_asks org_ask SET repeats = false
    FROM organizations organization
    WHERE org_ask.repeats AND org_ask.ends_at <= ${now}
      AND organization.id = org_ask.org_id AND ${IS_ORGANIZATION_ACTIVE}
    RETURNING org_ask.org_id AS "orgId", org_ask.title, organization.time_zone AS "timeZone"`);
}

export function insertResponse(db, { orgAskId, profileId, now }) {
  return db.execute(sql`
    INSERT INTO org_ask_responses (org_ask_id, profile_id, created_at)
    VALUES (${orgAskId}, ${profileId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function deleteResponse(db, orgAskId, profileId) {
  return db.execute(sql`
    DELETE FROM org_ask_responses WHERE org_ask_id = ${orgAskId} AND profile_id = ${profileId}`);
}

export function selectRespondents(db, viewer, orgAskId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT profile.id, username, coalesce(display_name, username) AS "displayName",
      avatar_url AS "avatarUrl", response.created_at AS "respondedAt"
    FROM ${RESPONSES_WITH_PROFILES}
    WHERE org_ask_id = ${orgAskId} AND ${isProfileVisibleTo('profile', viewer.id)}
      AND ${isOlderThanCursor('response.created_at', 'profile.id', cursor)}
    ORDER BY response.created_at DESC, profile.id DESC
    LIMIT ${limit + 1}`);
}
