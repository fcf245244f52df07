-- pg_restore evaluates generated columns with an empty search_path. A SQL function with a RETURN or
-- BEGIN ATOMIC body binds its names at creation; a PL/pgSQL function here may call only built-ins.

-- Lowercase words without accents or apostrophes, separated by single spaces.
CREATE FUNCTION normalize_text(value text)
RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  translate(lower(unaccent('unaccent', value)), '''`´', ''),
  -- Equivalent to [^[:alnum:]]+, and several times faster because it skips single spaces.
  '[^[:alnum:]]{2,}|[^[:alnum:] ]', ' ', 'g'));

-- Replaces household synonyms and irregular plurals in normalized text with one canonical term.
CREATE FUNCTION replace_synonyms(words text)
RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  synonym text[];
BEGIN
  FOREACH synonym SLICE 1 IN ARRAY '{
    {couch, sofa}, {bicycle, bike}, {refrigerator, fridge}, {television, tv}, {carpet, rug},
    {area rug, rug}, {bookcase, bookshelf}, {bookshelve, bookshelf}, {bedside table, nightstand},
    {chest of drawer, dresser}, {pram, stroller}, {highchair, high chair}, {luggage, suitcase},
    {ac, air conditioner}, {crockpot, slow cooker}, {crock pot, slow cooker},
    {coffee machine, coffee maker}, {vacuum cleaner, vacuum}, {microwave oven, microwave},
    {houseplant, house plant}, {stepladder, step ladder}, {cellphone, phone}, {jacket, coat},
    {photo, picture}, {children, kid}, {child, kid}, {newborn, baby}, {infant, baby},
    {tutoring, lesson}, {tutor, lesson}, {teacher, lesson}, {class, lesson}, {fix, repair},
    {dog walker, dog walk}, {babysitter, babysitting}, {sitter, sitting},
    {knive, knife}, {shelve, shelf}, {scarve, scarf}, {loave, loaf}, {mice, mouse},
    {bici, bicicleta}, {refrigerador, nevera}
  }'::text[] LOOP
    -- strpos is far cheaper than a pattern, of which PostgreSQL caches only 32.
    IF strpos(words, synonym[1]) > 0 THEN
      words := regexp_replace(words, '\m' || synonym[1] || '(e?s)?\M', synonym[2], 'g');
    END IF;
  END LOOP;
  RETURN words;
END
$$;

-- Both vectors hold stems, and also each word as written: "batterie" is no prefix of "batteri".
CREATE FUNCTION to_text_vector(words text)
RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- The cast truncates a word that would exceed tsvector's limit of 2,046 bytes.
RETURN array_to_tsvector(string_to_array(words, ' ')::varchar(100)[])
  || strip(to_tsvector('english', words));

CREATE FUNCTION to_title_vector(words text)
RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(string_to_array(words, ' '))
  || strip(to_tsvector('english', replace_synonyms(words)));

-- The keys of a word are the word, the word without each letter after the first and, for a long
-- word, its consonants. Two words share a key if a letter is missing, added, wrong or transposed.
CREATE FUNCTION list_spelling_keys(words text)
RETURNS text[] LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  word text;
  keys text[] := '{}';
BEGIN
  FOREACH word IN ARRAY string_to_array(words, ' ') LOOP
    keys := keys || left(word, 20);
    CONTINUE WHEN length(word) NOT BETWEEN 4 AND 20;
    FOR letter_index IN 2..length(word) LOOP
      keys := keys || overlay(word PLACING '' FROM letter_index FOR 1);
    END LOOP;
    IF length(word) >= 6 THEN
      keys := keys || ('0' || left(word, 1) || translate(substr(word, 2), 'aeiouy', ''));
    END IF;
  END LOOP;
  RETURN keys;
END
$$;

-- Omits articles, single letters and "free", unless the query has no other word.
CREATE FUNCTION list_query_words(query text)
RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN string_to_array(coalesce(
  nullif(normalize_text(regexp_replace(normalize_text(query),
    '\m([a-z]|an|the|of|for|and|free|de|el|la|un|una|para|gratis)\M', '', 'g')), ''),
  normalize_text(query)), ' ');

-- Requires every word: as written, by its stem or by its synonym. The last word may be a prefix.
-- Only letters and digits reach tsquery, so operators are plain text. NULL if there is no word.
CREATE FUNCTION to_search_query(query text)
RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT string_agg('(' || (
    (word || CASE WHEN word_index = cardinality(words) AND length(word) > 1 THEN ':*' ELSE '' END)::tsquery
    || plainto_tsquery('english', word)
    || plainto_tsquery('english', replace_synonyms(word))
  )::text || ')', ' & ')::tsquery
  FROM list_query_words(query) AS words, unnest(words) WITH ORDINALITY AS term (word, word_index);
END;

-- Requires a spelling key of every word, with or without a plural "s".
CREATE FUNCTION to_spelling_query(query text)
RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT string_agg('(' || array_to_string(
    list_spelling_keys(regexp_replace(word, '^(.{3,}[^s])s?$', '\1 \1s')), ' | '
  ) || ')', ' & ')::tsquery
  FROM unnest(list_query_words(query)) AS word;
END;

-- Most listings are closed and never searched, so only available ones store their vectors.
ALTER TABLE listings
  ADD title_vector tsvector GENERATED ALWAYS AS (CASE WHEN status = 'available'
    THEN to_title_vector(normalize_text(title)) END) STORED,
  ADD text_vector tsvector GENERATED ALWAYS AS (CASE WHEN status = 'available'
    THEN to_text_vector(normalize_text(title || ' ' || description)) END) STORED,
  ADD spelling_vector tsvector GENERATED ALWAYS AS (CASE WHEN status = 'available'
    THEN array_to_tsvector(list_spelling_keys(normalize_text(title))) END) STORED;

-- Puts the grid cell in front of each lexeme, so that a search reads only its own area's entries.
CREATE FUNCTION to_cell_vector(grid_cell integer, vector tsvector)
RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(
  ARRAY(SELECT grid_cell::text || '_' || lexeme FROM unnest(tsvector_to_array(vector)) AS lexeme));

-- With fastupdate, every search would also scan the index's list of pending entries.
CREATE INDEX listings_search_index ON listings USING gin (
  to_cell_vector(grid_cell, title_vector),
  to_cell_vector(grid_cell, text_vector),
  to_cell_vector(grid_cell, spelling_vector)
) WITH (fastupdate = off) WHERE status = 'available';

-- An area holds few enough of the other types to filter the rows that their grid_cell index finds.
ALTER TABLE finds
  ADD title_vector tsvector GENERATED ALWAYS AS (to_title_vector(normalize_text(title))) STORED,
  ADD text_vector tsvector GENERATED ALWAYS AS (
    to_text_vector(normalize_text(title || ' ' || corner_label))) STORED,
  ADD spelling_vector tsvector GENERATED ALWAYS AS (
    array_to_tsvector(list_spelling_keys(normalize_text(title)))) STORED;

ALTER TABLE events
  ADD title_vector tsvector GENERATED ALWAYS AS (to_title_vector(normalize_text(title))) STORED,
  ADD text_vector tsvector GENERATED ALWAYS AS (to_text_vector(
    normalize_text(title || ' ' || kind || ' ' || place_text || ' ' || description))) STORED,
  ADD spelling_vector tsvector GENERATED ALWAYS AS (
    array_to_tsvector(list_spelling_keys(normalize_text(title)))) STORED;

-- A place's type counts as part of its name, so that "fridge" finds "The Friendly Pantry".
CREATE FUNCTION get_place_type_words(place_type text)
RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN place_type || ' ' || CASE place_type
  WHEN 'garden' THEN 'huerto'
  WHEN 'fridge' THEN 'nevera'
  WHEN 'free_library' THEN 'biblioteca'
  WHEN 'free_store' THEN 'tienda'
  WHEN 'shelf' THEN 'estante'
  ELSE ''
END;

-- A place's name skips the synonyms, which would slow down a large import.
ALTER TABLE places
  ADD title_vector tsvector GENERATED ALWAYS AS (
    to_text_vector(normalize_text(name || ' ' || get_place_type_words(type)))) STORED,
  ADD text_vector tsvector GENERATED ALWAYS AS (
    to_text_vector(normalize_text(name || ' ' || get_place_type_words(type) || ' ' || notes))) STORED,
  ADD spelling_vector tsvector GENERATED ALWAYS AS (
    array_to_tsvector(list_spelling_keys(normalize_text(name || ' ' || get_place_type_words(type))))) STORED;

ALTER TABLE organizations
  ADD title_vector tsvector GENERATED ALWAYS AS (to_title_vector(normalize_text(name))) STORED,
  ADD text_vector tsvector GENERATED ALWAYS AS (
    to_text_vector(normalize_text(name || ' ' || description))) STORED,
  ADD spelling_vector tsvector GENERATED ALWAYS AS (
    array_to_tsvector(list_spelling_keys(normalize_text(name)))) STORED;

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles,
  query text NOT NULL CHECK (char_length(query) BETWEEN 2 AND 80),
  search_query tsquery GENERATED ALWAYS AS (to_search_query(query)) STORED,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX saved_searches_query_index ON saved_searches (profile_id, lower(query));
