import sql from 'sql-template-tag';

/** Resolves to the events that were created or changed. Each `importKey` must occur once. */
export function upsertImportedEvents(db, events, now) {
  const newValues = sql`(excluded.kind, excluded.title, excluded.description, excluded.starts_at,
    excluded.ends_at, excluded.time_zone, excluded.place_text, excluded.lat, excluded.lng,
    excluded.host_name,
    CASE WHEN excluded.cancelled_at IS NOT NULL THEN coalesce(event.cancelled_at, ${now}) END)`;
  return db.queryRows(sql`
    INSERT INTO events AS event (import_key, kind, title, description, starts_at, ends_at, time_zone,
      place_text, lat, lng, host_name, cancelled_at, created_at)
    SELECT "importKey", kind, title, description, "startsAt", "endsAt", "timeZone", "placeText",
      lat, lng, "hostName", CASE WHEN "isCancelled" THEN ${now}::timestamptz END, ${now}
    FROM json_to_recordset(${JSON.stringify(events)}) AS imported ("importKey" text, kind text,
      title text, description text, "startsAt" timestamptz, "endsAt" timestamptz, "timeZone" text,
      "placeText" text, lat float8, lng float8, "hostName" text, "isCancelled" boolean)
    ON CONFLICT (import_key) DO UPDATE
    SET (kind, title, description, starts_at, ends_at, time_zone, place_text, lat, lng, host_name,
      cancelled_at) = ${newValues}
    WHERE (event.kind, event.title, event.description, event.starts_at, event.ends_at,
      event.time_zone, event.place_text, event.lat, event.lng, event.host_name, event.cancelled_at)
      IS DISTINCT FROM ${newValues}
    -- xmax is 0 on a row that this statement inserted.
    RETURNING id, title, xmax = 0 AS "isNew", cancelled_at IS NOT NULL AS "isCancelled",
      ends_at > ${now} AND EXISTS (SELECT FROM event_attendees WHERE event_id = event.id)
        AS "needsNotification"`);
}
