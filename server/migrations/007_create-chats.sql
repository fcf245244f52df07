-- last_message_at is in no index, so that each message updates its chat without touching one.
CREATE TABLE chats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_a uuid NOT NULL REFERENCES profiles,
  member_b uuid NOT NULL REFERENCES profiles,
  last_message_at timestamptz(3),
  closes_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (member_a, member_b),
  CHECK (member_a < member_b)
);
CREATE INDEX chats_member_b_index ON chats (member_b);

-- A chat without messages is listed only for a member who has a row here.
CREATE TABLE chat_reads (
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  -- The created_at of the newest message read, or NULL if there is none.
  last_read_at timestamptz(3),
  -- Set when the unread email is queued, and cleared when the chat is read.
  emailed_at timestamptz(3),
  PRIMARY KEY (profile_id, chat_id)
);

-- Every kind except 'text' is a system message, which the app words from the kind and the ids.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES profiles,
  kind text NOT NULL DEFAULT 'text',
  body text NOT NULL DEFAULT '' CHECK (char_length(body) <= 2000),
  photo_url text,
  request_id uuid,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  other_listing_id uuid REFERENCES listings ON DELETE SET NULL,
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (chat_id, created_at)
);
CREATE INDEX messages_sender_index ON messages (sender_id);
CREATE INDEX messages_created_at_index ON messages USING brin (created_at);
CREATE INDEX messages_listing_index ON messages (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX messages_other_listing_index ON messages (other_listing_id)
  WHERE other_listing_id IS NOT NULL;
CREATE INDEX messages_photo_index ON messages (photo_url) WHERE photo_url IS NOT NULL;

-- The message rate limit, counted by the statement that stores a message.
CREATE UNLOGGED TABLE message_quotas (
  profile_id uuid PRIMARY KEY,
  sent_count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);
