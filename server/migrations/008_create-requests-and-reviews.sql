CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chat_id uuid NOT NULL REFERENCES chats,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  offered_listing_id uuid REFERENCES listings ON DELETE SET NULL,
  requester_id uuid NOT NULL REFERENCES profiles,
  owner_id uuid NOT NULL REFERENCES profiles,
  -- Copies from the listings, frozen at acceptance.
  listing_kind text NOT NULL CHECK (listing_kind IN ('give', 'ask')),
  listing_title text NOT NULL,
  offered_listing_title text,
  is_gift boolean NOT NULL,
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 500),
  terms text NOT NULL DEFAULT '' CHECK (char_length(terms) <= 500),
  terms_version integer NOT NULL DEFAULT 1,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'declined', 'done', 'cancelled')),
  completed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX requests_one_accepted_index ON requests (listing_id) WHERE status = 'accepted';
CREATE UNIQUE INDEX requests_one_open_index ON requests (listing_id, requester_id)
  WHERE status IN ('pending', 'accepted');
CREATE INDEX requests_chat_index ON requests (chat_id, status);
CREATE INDEX requests_owner_index ON requests (owner_id, status, completed_at);
CREATE INDEX requests_requester_index ON requests (requester_id, status, completed_at);

ALTER TABLE messages ADD FOREIGN KEY (request_id) REFERENCES requests;

CREATE TABLE reviews (
  request_id uuid NOT NULL REFERENCES requests,
  reviewer_id uuid NOT NULL REFERENCES profiles,
  would_again boolean NOT NULL,
  thank_you text CHECK (char_length(thank_you) BETWEEN 1 AND 500),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (request_id, reviewer_id)
);
