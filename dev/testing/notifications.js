import sql from 'sql-template-tag';

/** Resolves to the notifications stored for `profile`, oldest first, as `{ type, path, params }`. */
export function listStoredNotifications(server, profile) {
  return server.db.queryRows(sql`
    SELECT type, path, params FROM notifications WHERE profile_id = ${profile.id} ORDER BY created_at`);
}
