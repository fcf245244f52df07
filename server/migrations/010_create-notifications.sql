CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles,
  type text NOT NULL,
  actor_id uuid REFERENCES profiles,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  -- The app screen that a tap opens, such as 'chats/<id>'.
  path text NOT NULL,
  params jsonb NOT NULL DEFAULT '{}',
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_profile_index ON notifications (profile_id, created_at DESC, id DESC);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  profile_id uuid NOT NULL REFERENCES profiles,
  -- Revoking the auth token removes the device token that it registered.
  auth_token_id uuid NOT NULL REFERENCES auth_tokens ON DELETE CASCADE
);
CREATE INDEX device_tokens_profile_index ON device_tokens (profile_id);
CREATE INDEX device_tokens_auth_token_index ON device_tokens (auth_token_id);
