// Reads the stored state directly, so that an assertion does not depend on who may see it.
import sql, { join } from 'sql-template-tag';

export async function getListingStatus(server, { id }) {
  const { status } = await server.db.queryRow(sql`SELECT status FROM listings WHERE id = ${id}`);
  return status;
}

export async function getRequestStatus(server, { id }) {
  const { status } = await server.db.queryRow(sql`SELECT status FROM requests WHERE id = ${id}`);
  return status;
}

/** Resolves to the kinds of the request's system messages, oldest first. */
export async function listRequestMessageKinds(server, { id }) {
  const rows = await server.db.queryRows(
    sql`SELECT kind FROM messages WHERE request_id = ${id} ORDER BY created_at`,
  );
  return rows.map(({ kind }) => kind);
}

/** Each query selects the rows that violate the invariant. */
const VIOLATION_QUERY_BY_INVARIANT = {
  'a listing has one accepted request if it is in progress, and otherwise none': sql`
    SELECT FROM listings listing WHERE (listing.status = 'in_progress')::integer <> (
      SELECT count(*) FROM requests
      WHERE status = 'accepted' AND listing.id IN (listing_id, offered_listing_id))`,
  'a closed listing has no pending request': sql`
    SELECT FROM requests request JOIN listings listing ON listing.id = request.listing_id
    WHERE listing.status = 'closed' AND request.status = 'pending'`,
  'a member has at most one open request for a listing': sql`
    SELECT FROM requests WHERE status IN ('pending', 'accepted')
    GROUP BY listing_id, requester_id HAVING count(*) > 1`,
  'a request is in the chat of its two parties': sql`
    SELECT FROM requests request JOIN chats chat ON chat.id = request.chat_id
    WHERE (member_a, member_b) <> (least(owner_id, requester_id), greatest(owner_id, requester_id))`,
  'the system messages of a request record each status change once': sql`
    SELECT FROM requests request WHERE (status, (
      SELECT string_agg(kind, ' ' ORDER BY created_at) FROM messages
      WHERE request_id = request.id AND kind NOT IN ('request_terms_changed', 'request_thanked')
        AND kind NOT LIKE 'pickup%'
    )) IN (
      ('pending', 'request_created'),
      ('declined', 'request_created request_declined'),
      ('declined', 'request_created request_listing_closed'),
      ('cancelled', 'request_created request_cancelled'),
      ('accepted', 'request_created request_accepted'),
      ('cancelled', 'request_created request_accepted request_called_off'),
      ('done', 'request_created request_accepted request_completed')
    ) IS NOT TRUE`,
  'terms do not change after acceptance': sql`
    SELECT FROM messages change JOIN messages acceptance USING (request_id)
    WHERE change.kind = 'request_terms_changed' AND acceptance.kind = 'request_accepted'
      AND change.created_at > acceptance.created_at`,
  'closes_at is 14 days after the last completion, unless a request followed it': sql`
    SELECT FROM chats chat WHERE closes_at IS DISTINCT FROM (
      SELECT CASE WHEN kind = 'request_completed' THEN completed_at + interval '14 days' END
      FROM messages message JOIN requests request ON request.id = message.request_id
      WHERE message.chat_id = chat.id AND kind IN ('request_created', 'request_completed')
      ORDER BY message.created_at DESC LIMIT 1)`,
  'last_message_at is the time of the newest message': sql`
    SELECT FROM chats chat WHERE last_message_at IS DISTINCT FROM (
      SELECT max(created_at) FROM messages WHERE chat_id = chat.id)`,
  'only an accepted request has a pickup': sql`
    SELECT FROM pickups JOIN requests ON id = request_id WHERE status <> 'accepted'`,
};

/** Resolves to the names of the listing and chat invariants that the database violates. */
export async function listViolatedInvariants(server) {
  const checks = Object.entries(VIOLATION_QUERY_BY_INVARIANT).map(
    ([name, query]) => sql`SELECT ${name}::text AS name WHERE EXISTS (${query})`,
  );
  const rows = await server.db.queryRows(join(checks, ' UNION ALL '));
  return rows.map(({ name }) => name);
}
