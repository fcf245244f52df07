import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { isProfileVisibleTo } from '../profiles/fragments.js';
import { IS_EVENT_VISIBLE } from './fragments.js';

/** Orders a new attendee against an edit or cancellation, so that every attendee is notified. */
export function lockEventAgainstChanges(db, eventId) {
  return db.execute(sql`SELECT FROM events WHERE id = ${eventId} FOR SHARE`);
}

export function insertAttendee(db, { eventId, profileId, now }) {
  return db.execute(sql`
    INSERT INTO event_attendees (event_id, profile_id, created_at)
    VALUES (${eventId}, ${profileId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function deleteAttendee(db, eventId, profileId) {
  return db.execute(sql`
    DELETE FROM event_attendees WHERE event_id = ${eventId} AND profile_id = ${profileId}`);
}

/** Empty for an event that is not visible, whose title a notification must not quote. */
export function selectAttendeeIds(db, eventId) {
  return db.queryRows(sql`
    SELECT profile_id AS id FROM event_attendees JOIN events event ON event.id = event_id
    WHERE event_id = ${eventId} AND ${IS_EVENT_VISIBLE}`);
}

export function selectAttendees(db, viewer, eventId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT profile.id, username, coalesce(display_name, username) AS "displayName",
      avatar_url AS "avatarUrl", attendee.created_at AS "respondedAt"
    FROM event_attendees attendee JOIN profiles profile ON profile.id = attendee.profile_id
    WHERE event_id = ${eventId} AND ${isProfileVisibleTo('profile', viewer.id)}
      AND ${isOlderThanCursor('attendee.created_at', 'profile.id', cursor)}
    ORDER BY attendee.created_at DESC, profile.id DESC
    LIMIT ${limit + 1}`);
}
