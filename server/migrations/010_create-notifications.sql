CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles,
  type text NOT NULL,
  actor_id uuid REFERENCES profiles,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  -- The app screen that a tap opens, such as 'chats/<id>'.
  path text NOT NULL,
  params jsonb NOT NULL DEFAULT '{}',
  -- For the type 'message': the newest message, and how many arrived while the row was unread.
  -- There is no foreign key, whose index every message would update; reads skip a missing message.
  message_id uuid,
  message_count integer,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_profile_index ON notifications (profile_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX notifications_one_per_chat_index ON notifications (profile_id, actor_id)
  WHERE message_id IS NOT NULL;
CREATE INDEX notifications_path_index ON notifications (path);
CREATE INDEX notifications_actor_index ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_listing_index ON notifications (listing_id) WHERE listing_id IS NOT NULL;

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  profile_id uuid NOT NULL REFERENCES profiles,
  -- Revoking the auth token removes the device token that it registered.
  auth_token_id uuid NOT NULL REFERENCES auth_tokens ON DELETE CASCADE
);
CREATE INDEX device_tokens_profile_index ON device_tokens (profile_id);
CREATE INDEX device_tokens_auth_token_index ON device_tokens (auth_token_id);

-- Not hashed: every email repeats the token, and it can only turn those emails off.
CREATE TABLE unsubscribe_tokens (
  profile_id uuid PRIMARY KEY REFERENCES profiles,
  token text NOT NULL UNIQUE
);
