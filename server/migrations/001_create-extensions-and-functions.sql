CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Haversine distance in meters.
CREATE FUNCTION get_distance_m(from_lat float8, from_lng float8, to_lat float8, to_lng float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- (1 - cos(x)) / 2 equals sin(x / 2) ^ 2, which raises an underflow error for a tiny x.
RETURN 2 * 6371000 * asin(sqrt(float8smaller(1,
  (1 - cos(radians(to_lat + 360 - from_lat))) / 2
  + cos(radians(from_lat + 360)) * cos(radians(to_lat + 360))
    * (1 - cos(radians(to_lng + 360 - from_lng))) / 2
)));

-- Index of the 0.1 degree cell that contains the point. listGridCells uses the same numbering.
CREATE FUNCTION get_grid_cell(lat float8, lng float8)
RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor((lat + 90) * 10)::integer * 3600 + floor((lng + 180) * 10)::integer % 3600;

-- For a timestamp inside json_build_object, which would otherwise end in +00:00.
CREATE FUNCTION to_iso_string(value timestamptz)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
