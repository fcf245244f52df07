-- One bit for each of the INTERESTS in domain/src/interests.js. A new interest goes at the end.
CREATE FUNCTION get_interest_mask(interests text[])
RETURNS bit(32) LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT coalesce(bit_or(1 << array_position(ARRAY[
    'gardening', 'cooking', 'bikes', 'music', 'repair', 'books', 'pets', 'art', 'kids',
    'languages', 'tech', 'fitness', 'sewing', 'games'
  ], interest)), 0)::bit(32)
  FROM unnest(interests) AS interest
);

-- A deleted account keeps its row, emptied, so that the other party's chats and timeline still open.
CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  username text UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 40),
  avatar_url text,
  home_lat float8,
  home_lng float8,
  home_label text NOT NULL DEFAULT '' CHECK (char_length(home_label) <= 80),
  -- The center of the home's privacy cell: the only position that other members can observe.
  public_lat float8,
  public_lng float8,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(public_lat, public_lng)) STORED,
  interests text[] NOT NULL DEFAULT '{}',
  interest_mask bit(32) GENERATED ALWAYS AS (get_interest_mask(interests)) STORED,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'active')),
  is_moderator boolean NOT NULL DEFAULT false,
  vouched_by uuid REFERENCES profiles,
  vouch_token text UNIQUE,
  -- A pending member's opt-in request for a vouch. Both columns are cleared on activation.
  introduction text CHECK (char_length(introduction) BETWEEN 10 AND 280),
  introduced_at timestamptz(3),
  -- Recomputed only after every third new reviewer, so that one answer cannot be inferred.
  would_again_count integer NOT NULL DEFAULT 0,
  stoop_alerts boolean NOT NULL DEFAULT false,
  alert_radius_m integer NOT NULL DEFAULT 500 CHECK (alert_radius_m BETWEEN 200 AND 2000),
  browse_radius_m integer NOT NULL DEFAULT 3200 CHECK (browse_radius_m BETWEEN 1000 AND 8000),
  is_discoverable boolean NOT NULL DEFAULT true,
  email_fallback boolean NOT NULL DEFAULT true,
  muted_categories text[] NOT NULL DEFAULT '{}',
  locale text NOT NULL DEFAULT 'en',
  rules_accepted_at timestamptz(3),
  suspended_at timestamptz(3),
  deleted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX profiles_grid_cell_index ON profiles (grid_cell, public_lat, public_lng);
CREATE INDEX profiles_introduction_index ON profiles (grid_cell, public_lat)
  WHERE introduction IS NOT NULL;
CREATE INDEX profiles_discoverable_index ON profiles (grid_cell, public_lat)
  INCLUDE (public_lng, interest_mask, id)
  WHERE status = 'active' AND is_discoverable AND username IS NOT NULL
    AND suspended_at IS NULL AND deleted_at IS NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempts_left integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE auth_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  profile_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX auth_tokens_profile_index ON auth_tokens (profile_id);

CREATE TABLE vouches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  voucher_id uuid NOT NULL REFERENCES profiles,
  new_member_id uuid NOT NULL UNIQUE REFERENCES profiles,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX vouches_voucher_index ON vouches (voucher_id, created_at);
