-- While is_quarantined, an upload's files are stored under the name in quarantine_url, which only
-- moderators receive. is_move_pending is set until the files have followed a change of that flag.
ALTER TABLE uploads
  ADD quarantine_url text,
  ADD is_quarantined boolean NOT NULL DEFAULT false,
  ADD is_move_pending boolean NOT NULL DEFAULT false;

CREATE INDEX uploads_quarantined_index ON uploads (url) WHERE is_quarantined;
CREATE INDEX uploads_move_pending_index ON uploads (url) WHERE is_move_pending;
