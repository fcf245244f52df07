CREATE TABLE uploads (
  url text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX uploads_owner_index ON uploads (owner_id, created_at);

-- The columns that rate-limiter-flexible expects. Unlogged: a database crash only resets counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
