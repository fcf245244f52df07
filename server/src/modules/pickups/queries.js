import sql from 'sql-template-tag';
import { REQUEST_COLUMNS } from '../requests/fragments.js';

/** Replaces the request's proposal. Resolves to 0 if the same proposal is already stored. */
export function upsertPickup(db, { requestId, proposerId, times, spot }) {
  return db.execute(sql`
    INSERT INTO pickups AS pickup (request_id, proposer_id, times, spot)
    VALUES (${requestId}, ${proposerId},
      ARRAY(SELECT DISTINCT time FROM unnest(${times}::timestamptz[]) AS time ORDER BY time), ${spot})
    ON CONFLICT (request_id) DO UPDATE
    SET proposer_id = excluded.proposer_id, times = excluded.times, spot = excluded.spot,
      version = pickup.version + 1, confirmed_time = NULL, remind_at = NULL
    WHERE (pickup.proposer_id, pickup.times, pickup.spot)
      <> (excluded.proposer_id, excluded.times, excluded.spot)`);
}

export function selectPickup(db, requestId) {
  return db.queryRow(sql`
    SELECT proposer_id AS "proposerId", version, times, confirmed_time AS "confirmedTime"
    FROM pickups WHERE request_id = ${requestId}`);
}

export function markConfirmed(db, requestId, { time, remindAt }) {
  return db.execute(sql`
    UPDATE pickups SET confirmed_time = ${time}, remind_at = ${remindAt}
    WHERE request_id = ${requestId}`);
}

/** Clears remind_at as it reads, so that each reminder is returned once across all processes. */
export function claimDuePickupReminders(db, now) {
  return db.queryRows(sql`
    UPDATE pickups pickup SET remind_at = NULL
    FROM requests request
    WHERE request.id = pickup.request_id AND pickup.request_id IN (
      SELECT request_id FROM pickups WHERE remind_at <= ${now} FOR UPDATE SKIP LOCKED)
    RETURNING ${REQUEST_COLUMNS}, pickup.confirmed_time AS "pickupTime"`);
}
