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
  gone_at timestamptz(3),
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX finds_grid_cell_index ON finds (grid_cell, expires_at);
CREATE INDEX finds_poster_index ON finds (poster_id, created_at);

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('garden', 'fridge', 'free_library', 'free_store', 'shelf')),
  name text NOT NULL,
  notes text NOT NULL DEFAULT '',
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (get_grid_cell(lat, lng)) STORED
);
CREATE INDEX places_grid_cell_index ON places (grid_cell);
