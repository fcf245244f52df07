import sql from 'sql-template-tag';

/**
 * A moderator has removed neither the event nor its organization, nor suspended its host.
 * Expects the alias `event`. A past or cancelled event is still visible.
 */
export const IS_EVENT_VISIBLE = sql`(event.removed_at IS NULL
  AND (SELECT removed_at FROM organizations WHERE id = event.org_id) IS NULL
  AND (SELECT suspended_at FROM profiles WHERE id = event.host_id) IS NULL)`;
