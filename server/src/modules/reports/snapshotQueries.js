import sql from 'sql-template-tag';
import { IS_EVENT_VISIBLE } from '../events/fragments.js';
import { isListingVisibleTo, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';
import { IS_ORGANIZATION_ACTIVE } from '../organizations/fragments.js';

// A block does not hide a message or a profile here: blocking someone must not stop their report.
const SNAPSHOT_QUERY_BY_TARGET_TYPE = {
  listing: (targetId, viewerId) => sql`
    SELECT listing.owner_id, listing.title, listing.description, listing.photo_urls
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${targetId} AND ${isListingVisibleTo(viewerId)}`,

  find: (targetId) => sql`
    SELECT poster_id, title, corner_label, photo_urls
    FROM finds WHERE id = ${targetId} AND removed_at IS NULL`,

  message: (targetId, viewerId) => sql`
    SELECT message.sender_id, '', message.body, ARRAY[message.photo_url]
    FROM messages message JOIN chats chat ON chat.id = message.chat_id
    WHERE message.id = ${targetId} AND message.kind = 'text' AND message.removed_at IS NULL
      AND ${viewerId} IN (chat.member_a, chat.member_b)`,

  event: (targetId) => sql`
    SELECT host_id, title, concat_ws(chr(10), place_text, description), ARRAY[flyer_url]
    FROM events event WHERE id = ${targetId} AND ${IS_EVENT_VISIBLE}`,

  organization: (targetId) => sql`
    SELECT (
        SELECT profile_id FROM org_memberships
        WHERE org_id = organization.id AND role = 'steward' ORDER BY join_order LIMIT 1
      ), name, description, ARRAY[logo_url]
    FROM organizations organization WHERE id = ${targetId} AND ${IS_ORGANIZATION_ACTIVE}`,

  profile: (targetId) => sql`
    SELECT id, coalesce(display_name, username, ''),
      concat_ws(chr(10), '@' || username, introduction), ARRAY[avatar_url]
    FROM profiles WHERE id = ${targetId} AND deleted_at IS NULL`,
};

/** Resolves to `{ authorId, title, text, photoUrls }`, or undefined if the viewer may not see the target. */
export function selectSnapshot(db, viewerId, { targetType, targetId }) {
  const targetQuery = SNAPSHOT_QUERY_BY_TARGET_TYPE[targetType](targetId, viewerId);
  return db.queryRow(sql`
    SELECT author_id AS "authorId", title, text, array_remove(photo_urls, NULL) AS "photoUrls"
    FROM (${targetQuery}) AS snapshot (author_id, title, text, photo_urls)`);
}
