import sql from 'sql-template-tag';

/**
 * A moderator has removed neither the event nor its organization, nor suspended its host.
 * Expects the alias `event`. A past or cancelled event is still visible.
 */
export const IS_EVENT_VISIBLE = sql`(event.removed_at IS NULL
  AND NOT EXISTS (SELECT FROM organizations WHERE id = event.org_id AND removed_at IS NOT NULL)
  AND NOT EXISTS (SELECT FROM profiles WHERE id = event.host_id AND suspended_at IS NOT NULL))`;
