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
  -- Set only for a loan. It is part of the terms, so a change increments terms_version.
  return_due_at timestamptz(3),
  terms_version integer NOT NULL DEFAULT 1,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'declined', 'done', 'cancelled')),
  -- When the borrower's reminder is due. Cleared once it is sent.
  remind_at timestamptz(3),
  accepted_at timestamptz(3),
  completed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX requests_one_accepted_index ON requests (listing_id) WHERE status = 'accepted';
CREATE UNIQUE INDEX requests_one_open_index ON requests (listing_id, requester_id)
  WHERE status IN ('pending', 'accepted');
CREATE INDEX requests_listing_index ON requests (listing_id, created_at, id);
CREATE INDEX requests_offered_listing_index ON requests (offered_listing_id)
  WHERE offered_listing_id IS NOT NULL;
CREATE INDEX requests_reminder_index ON requests (remind_at)
  WHERE status = 'accepted' AND remind_at IS NOT NULL;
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
CREATE INDEX reviews_reviewer_index ON reviews (reviewer_id);

-- A row exists only while its request is accepted, so the spot is erased when the exchange ends.
CREATE TABLE pickups (
  request_id uuid PRIMARY KEY REFERENCES requests,
  proposer_id uuid NOT NULL REFERENCES profiles,
  version integer NOT NULL DEFAULT 1,
  times timestamptz(3)[] NOT NULL CHECK (cardinality(times) BETWEEN 1 AND 3),
  spot text NOT NULL CHECK (char_length(spot) BETWEEN 1 AND 160),
  confirmed_time timestamptz(3) CHECK (confirmed_time = ANY (times)),
  -- When the reminder is due. Cleared once it is sent.
  remind_at timestamptz(3)
);
CREATE INDEX pickups_reminder_index ON pickups (remind_at) WHERE remind_at IS NOT NULL;
