CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles,
  org_id uuid REFERENCES organizations,
  kind text NOT NULL CHECK (kind IN ('give', 'ask')),
  category text NOT NULL CHECK (category IN ('skill', 'service', 'good', 'gift')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  photo_urls text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_urls) <= 3),
  is_loan boolean NOT NULL DEFAULT false,
  visibility text NOT NULL DEFAULT 'community' CHECK (visibility IN ('community', 'members_only')),
  -- The API reports 'hidden' while hidden_at is set, so that unhiding restores this value.
  status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'in_progress', 'closed')),
  -- A copy of the owner's public_lat and public_lng.
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  -- A steward sets hidden_at; a moderator sets removed_at.
  hidden_at timestamptz(3),
  removed_at timestamptz(3),
  last_activity_at timestamptz(3) NOT NULL,
  last_bumped_at timestamptz(3),
  last_checkin_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (visibility = 'community' OR org_id IS NOT NULL),
  CHECK (NOT is_loan OR (kind = 'give' AND category = 'good'))
);
CREATE INDEX listings_feed_index ON listings (grid_cell, last_activity_at DESC, id DESC, lat, lng)
  WHERE status = 'available';
CREATE INDEX listings_activity_index ON listings (last_activity_at) WHERE status = 'available';
CREATE INDEX listings_check_in_index ON listings (greatest(last_activity_at, last_checkin_at))
  WHERE status = 'available';
CREATE INDEX listings_owner_index ON listings (owner_id, last_activity_at DESC, id DESC);
CREATE INDEX listings_org_index ON listings (org_id, last_activity_at DESC, id DESC)
  WHERE org_id IS NOT NULL;

CREATE TABLE likes (
  liker_id uuid NOT NULL REFERENCES profiles,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (liker_id, listing_id)
);
CREATE INDEX likes_listing_index ON likes (listing_id);

CREATE TABLE passes (
  profile_id uuid NOT NULL REFERENCES profiles,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (profile_id, listing_id)
);
CREATE INDEX passes_listing_index ON passes (listing_id);

CREATE TABLE saves (
  profile_id uuid NOT NULL REFERENCES profiles,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (profile_id, listing_id)
);
CREATE INDEX saves_listing_index ON saves (listing_id, created_at, profile_id);
CREATE INDEX saves_profile_index ON saves (profile_id, created_at, listing_id);
