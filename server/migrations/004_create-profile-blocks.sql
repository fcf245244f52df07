CREATE TABLE profile_blocks (
  blocker_id uuid NOT NULL REFERENCES profiles,
  blocked_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX profile_blocks_blocked_index ON profile_blocks (blocked_id, blocker_id);
