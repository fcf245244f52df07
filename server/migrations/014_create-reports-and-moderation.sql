CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES profiles,
  target_type text NOT NULL
    CHECK (target_type IN ('listing', 'find', 'message', 'event', 'organization', 'profile')),
  target_id uuid NOT NULL,
  -- The member who is responsible for the target. An imported event has none.
  author_id uuid REFERENCES profiles,
  reason text NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  -- A copy of the target at the time of the report, so that a later edit cannot hide it.
  snapshot_title text NOT NULL,
  snapshot_text text NOT NULL,
  snapshot_photo_urls text[] NOT NULL,
  resolved_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX reports_one_open_index ON reports (target_id, target_type, reporter_id)
  WHERE resolved_at IS NULL;
CREATE INDEX reports_open_index ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX reports_resolved_index ON reports (resolved_at, id) WHERE resolved_at IS NOT NULL;
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_author_index ON reports (author_id);

-- The audit log. sequence_number orders the actions that share a created_at.
CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  report_id uuid NOT NULL REFERENCES reports,
  moderator_id uuid NOT NULL REFERENCES profiles,
  type text NOT NULL CHECK (type IN ('dismiss', 'remove', 'restore', 'suspend', 'unsuspend')),
  note text NOT NULL CHECK (char_length(note) <= 500),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX moderation_actions_report_index ON moderation_actions (report_id, sequence_number);

CREATE INDEX profiles_moderator_index ON profiles (id) WHERE is_moderator;
