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
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, profile_id)
);
CREATE INDEX org_memberships_profile_index ON org_memberships (profile_id);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid REFERENCES organizations,
  host_id uuid REFERENCES profiles,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  time_zone text NOT NULL,
  place_text text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  flyer_url text,
  cancelled_at timestamptz(3),
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX events_grid_cell_index ON events (grid_cell, ends_at);
