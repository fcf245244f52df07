CREATE TABLE finds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  poster_id uuid NOT NULL REFERENCES profiles,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  photo_urls text[] NOT NULL CHECK (cardinality(photo_urls) BETWEEN 1 AND 3),
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  corner_label text NOT NULL DEFAULT '' CHECK (char_length(corner_label) <= 80),
  spotted_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- The latest "Still there".
  confirmed_at timestamptz(3),
  gone_at timestamptz(3),
  -- Whether another member's report, and not the poster, set gone_at.
  is_reported_gone boolean NOT NULL DEFAULT false,
  alerted_at timestamptz(3),
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX finds_grid_cell_index ON finds (grid_cell, expires_at);
CREATE INDEX finds_poster_index ON finds (poster_id, created_at);

CREATE TABLE find_gone_reports (
  find_id uuid NOT NULL REFERENCES finds ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (find_id, reporter_id)
);
CREATE INDEX find_gone_reports_reporter_index ON find_gone_reports (reporter_id);

CREATE INDEX profiles_find_alerts_index ON profiles (home_lat) INCLUDE (home_lng, alert_radius_m, id)
WHERE stoop_alerts;

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Identifies the place across imports.
  import_key text UNIQUE,
  type text NOT NULL CHECK (type IN ('garden', 'fridge', 'free_library', 'free_store', 'shelf')),
  name text NOT NULL,
  notes text NOT NULL DEFAULT '',
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED,
  stock_status text CHECK (stock_status IN ('stocked', 'low', 'empty')),
  stock_reported_at timestamptz(3)
);
CREATE INDEX places_grid_cell_index ON places (grid_cell, lat) INCLUDE (lng, type, id);
