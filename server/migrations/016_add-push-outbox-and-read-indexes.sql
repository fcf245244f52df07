-- A row lives for about two seconds, so the table needs no index.
CREATE TABLE message_push_outbox (
  notification_id uuid NOT NULL,
  message_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- Lists read a member's name and photo from this index, without visiting the wide table row.
CREATE UNIQUE INDEX profiles_summary_index ON profiles (id)
  INCLUDE (username, display_name, avatar_url, interests, suspended_at, deleted_at);

-- Few rows meet these conditions, so a lookup that finds none reads one or two cached pages.
CREATE INDEX organizations_removed_index ON organizations (id) WHERE removed_at IS NOT NULL;
CREATE INDEX profiles_deactivated_index ON profiles (id)
  WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL;
CREATE INDEX requests_open_chat_index ON requests (chat_id) WHERE status IN ('pending', 'accepted');

-- With both coordinates as keys, an index scan skips the rows outside an area's bounding box.
DROP INDEX finds_grid_cell_index, events_grid_cell_index, organizations_grid_cell_index,
  places_grid_cell_index, profiles_discoverable_index;
CREATE INDEX finds_grid_cell_index ON finds (grid_cell, expires_at, lat, lng);
CREATE INDEX events_grid_cell_index ON events (grid_cell, ends_at, lat, lng);
CREATE INDEX organizations_grid_cell_index ON organizations (grid_cell, lat, lng);
CREATE INDEX places_grid_cell_index ON places (grid_cell, lat, lng) INCLUDE (type, id);
CREATE INDEX profiles_discoverable_index ON profiles (grid_cell, public_lat, public_lng)
  INCLUDE (interest_mask, id)
  WHERE status = 'active' AND is_discoverable AND username IS NOT NULL
    AND suspended_at IS NULL AND deleted_at IS NULL;
