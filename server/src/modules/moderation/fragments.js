import sql from 'sql-template-tag';

// Every removal and suspension has a report, so starting from reports avoids scanning the content.
const REMOVED_TARGETS = sql`
  SELECT report.target_type, report.target_id,
    report.snapshot_photo_urls || target.photo_urls AS photo_urls
  FROM reports report, LATERAL (
    SELECT removed_at, photo_urls FROM listings WHERE target_type = 'listing' AND id = target_id
    UNION ALL
    SELECT removed_at, photo_urls FROM finds WHERE target_type = 'find' AND id = target_id
    UNION ALL
    SELECT removed_at, ARRAY[photo_url] FROM messages WHERE target_type = 'message' AND id = target_id
    UNION ALL
    SELECT removed_at, ARRAY[flyer_url] FROM events WHERE target_type = 'event' AND id = target_id
    UNION ALL
    SELECT removed_at, ARRAY[logo_url] FROM organizations
    WHERE target_type = 'organization' AND id = target_id
  ) target
  WHERE target.removed_at IS NOT NULL`;

const SUSPENDED_AUTHOR_IDS = sql`
  SELECT author.id FROM reports JOIN profiles author ON author.id = reports.author_id
  WHERE author.suspended_at IS NOT NULL`;

/**
 * Selects the URLs of the photos that a removal or a suspension hides. A logo or a flyer follows its
 * organization or event, which can stay visible while its uploader is suspended.
 */
export const MODERATED_PHOTO_URLS = sql`
  WITH removed_targets AS (${REMOVED_TARGETS}), suspended_author_ids AS (${SUSPENDED_AUTHOR_IDS})
  SELECT unnest(array_remove(photo_urls, NULL)) FROM removed_targets
  UNION
  SELECT flyer_url FROM events
  WHERE flyer_url IS NOT NULL AND (host_id IN (TABLE suspended_author_ids)
    OR org_id IN (SELECT target_id FROM removed_targets WHERE target_type = 'organization'))
  UNION
  SELECT url FROM uploads
  WHERE owner_id IN (TABLE suspended_author_ids)
    AND NOT EXISTS (SELECT FROM organizations WHERE logo_url = uploads.url)
    AND NOT EXISTS (SELECT FROM events WHERE flyer_url = uploads.url)`;
