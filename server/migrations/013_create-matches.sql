-- Whether a normalized word says nothing about what kind of thing is offered or needed.
CREATE FUNCTION is_filler_word(word text)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN word ~ '^(\d|.$)' OR word = ANY (string_to_array(
  -- Offering and asking
  'free need needed needs looking want wanted iso seeking please anyone anybody someone somebody '
  'does do can could have has got borrow lend loan give giving away offer offering available '
  'an the my our your you we me some any anything is are it this these '
  -- Quantities and containers
  'one two three four five six dozen few several many lots assorted extra spare leftover set pair '
  'inch foot ft cm size '
  -- Condition
  'new old used vintage barely lightly gently like unopened good great nice working condition '
  -- Sizes, colors and materials
  'small mini little medium large big huge tall long short round '
  'black white gray grey brown red blue green yellow pink purple navy beige '
  'wood wooden oak pine metal steel plastic leather '
  -- Spanish
  'gratis busco necesito regalo ofrezco alguien tiene un una unos unas el la los las mi '
  'nuevo nueva usado usada grande pequeno pequena blanco blanca negro negra rojo roja azul verde',
  ' '));

-- Puts the word that names the thing last, as it is in "coffee table".
CREATE FUNCTION reorder_phrase(words text)
RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  -- "repair my bike" becomes "my bike repair".
  words := regexp_replace(
    words, '^(?:need |can )?(repair|help|walk|carry|assemble|install) (.+)', '\2 \1');
  -- "mesa de centro" becomes "centro mesa".
  RETURN regexp_replace(words, '^(.+?) de (\w+).*$', '\2 \1');
END
$$;

-- The stems of the title's first phrase that is not all filler, last word first: "Free oak coffee
-- table for a small room" gives {tabl, coffe}. NULL if the title is all filler.
CREATE FUNCTION list_match_terms(title text)
RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT array_agg(coalesce((ts_lexize('english_stem', word))[1], word) ORDER BY word_index DESC)
  FROM
    regexp_split_to_table(
      regexp_replace(lower(title), '\mhelp with\M', 'help'),
      '[,;:!?()&+–—]|\s-\s|\s(for|with|in|on|at|to|from|before|that|you|and|or|para|con|en|y)\s'
    ) WITH ORDINALITY AS phrases (phrase, phrase_index),
    string_to_table(reorder_phrase(replace_synonyms(normalize_text(phrase))), ' ')
      WITH ORDINALITY AS words (word, word_index)
  WHERE NOT is_filler_word(word)
  GROUP BY phrase_index
  ORDER BY phrase_index
  LIMIT 1;
END;

-- Two titles match if they name the same thing and one is at least as specific as the other.
CREATE FUNCTION do_terms_match(first_terms text[], second_terms text[])
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN first_terms[1] = second_terms[1]
  AND (first_terms <@ second_terms OR first_terms @> second_terms);

ALTER TABLE listings ADD match_terms text[] GENERATED ALWAYS AS (
  CASE WHEN status = 'available' THEN list_match_terms(title) END) STORED;
CREATE INDEX listings_match_index ON listings ((match_terms[1]), kind, grid_cell)
  INCLUDE (match_terms, lat, lng, owner_id, last_activity_at, id) WHERE status = 'available';

-- A row records that a member was told about a listing or a find, which happens at most once.
CREATE TABLE match_alerts (
  profile_id uuid NOT NULL REFERENCES profiles,
  type text NOT NULL CHECK (type IN ('listing_match', 'saved_search_match')),
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  find_id uuid REFERENCES finds ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (listing_id, profile_id),
  UNIQUE (find_id, profile_id),
  CHECK (num_nonnulls(listing_id, find_id) = 1)
);
CREATE INDEX match_alerts_profile_index ON match_alerts (profile_id, created_at);
