CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  logo_url text,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  time_zone text NOT NULL,
  archived_at timestamptz(3),
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX organizations_grid_cell_index ON organizations (grid_cell);

CREATE TABLE org_memberships (
  org_id uuid NOT NULL REFERENCES organizations,
  profile_id uuid NOT NULL REFERENCES profiles,
  role text NOT NULL CHECK (role IN ('member', 'steward')),
  -- Decides steward succession. Unlike created_at, it has no ties.
  join_order integer GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, profile_id)
);
CREATE INDEX org_memberships_profile_index ON org_memberships (profile_id);

-- Lowercase, unaccented words with a space before each, or NULL without a word. The result has no
-- LIKE wildcard, so '%' || normalize_name(query) || '%' matches from the start of any word.
CREATE FUNCTION normalize_name(name text)
RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ' ' || nullif(trim(regexp_replace(
  lower(unaccent('unaccent', name)), '[[:punct:][:space:]]+', ' ', 'g')), '');

-- For a steward's search for new members.
ALTER TABLE profiles ADD COLUMN search_name text
  GENERATED ALWAYS AS (normalize_name(coalesce(display_name, '') || ' ' || username)) STORED;
CREATE INDEX profiles_search_name_index ON profiles USING gin (search_name gin_trgm_ops);

CREATE TABLE org_asks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  -- A Monday. starts_at and ends_at bound that week in the organization's zone.
  week_of date NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  -- Only the latest ask of a series has it: renewal moves it to the next week's row.
  repeats boolean NOT NULL DEFAULT false,
  -- Set when a steward ends the ask before ends_at.
  ended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX org_asks_org_index ON org_asks (org_id, ends_at);
CREATE INDEX org_asks_renewal_index ON org_asks (ends_at) WHERE repeats;

CREATE TABLE org_ask_responses (
  org_ask_id uuid NOT NULL REFERENCES org_asks ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_ask_id, profile_id)
);
CREATE INDEX org_ask_responses_profile_index ON org_ask_responses (profile_id);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid REFERENCES organizations,
  host_id uuid REFERENCES profiles,
  -- An imported event has these two instead of org_id and host_id.
  import_key text UNIQUE,
  host_name text,
  kind text NOT NULL DEFAULT 'event' CHECK (kind IN ('event', 'workshop', 'skill_share')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  time_zone text NOT NULL,
  place_text text NOT NULL CHECK (char_length(place_text) <= 80),
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  flyer_url text,
  cancelled_at timestamptz(3),
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX events_grid_cell_index ON events (grid_cell, ends_at);
CREATE INDEX events_org_index ON events (org_id, ends_at);
CREATE INDEX events_host_index ON events (host_id);

CREATE TABLE event_attendees (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (event_id, profile_id)
);
CREATE INDEX event_attendees_profile_index ON event_attendees (profile_id);
