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

CREATE TABLE chat_reads (
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  last_read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (chat_id, profile_id)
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
  created_at timestamptz(3) NOT NULL,
  UNIQUE (chat_id, created_at)
);
