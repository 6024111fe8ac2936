-- +goose Up
-- A piece is up to six letters of a word, from any letter on. Whatever is part of a word begins a piece, as with
-- trigrams, but a rare word's pieces are rare too.
CREATE FUNCTION pieces_in(folded text) RETURNS SETOF text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT substr(word, start, 6)
  FROM regexp_split_to_table(folded, '[^[:alnum:]]+') word, LATERAL (SELECT generate_series(1, length(word) - 2)) letters(start)
$$;

-- +goose StatementBegin
CREATE FUNCTION pieces_of(folded text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 SET search_path FROM CURRENT AS $$
BEGIN
  RETURN array_to_tsvector(ARRAY(SELECT * FROM pieces_in(folded)));
END $$;
-- +goose StatementEnd

-- Every search reads the whole pending list, so it is kept short.
CREATE INDEX ON posts USING gin (pieces_of(search_text)) WITH (gin_pending_list_limit = 256);

-- The latest matches among a number of posts, or among all for null.
CREATE FUNCTION walk_posts(viewer uuid, pattern text, before_time timestamptz, before_id uuid, wanted int, among int)
RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  SELECT latest.id FROM (
    SELECT v.id, v.created_at, v.search_text FROM visible_posts(viewer) v
    WHERE (v.created_at, v.id) < (before_time, before_id) ORDER BY v.created_at DESC, v.id DESC LIMIT among
  ) latest
  WHERE latest.search_text LIKE pattern ORDER BY latest.created_at DESC, latest.id DESC LIMIT wanted
$$;

-- The index has no order, so it must read every match. A word that shows among the latest posts is quicker to find by walking on.
-- +goose StatementBegin
CREATE FUNCTION find_posts(viewer uuid, typed text, before_time timestamptz, before_id uuid, wanted int)
RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  pattern text = containing(typed);
  piece text = (SELECT p FROM pieces_in(fold(typed)) p ORDER BY length(p) DESC LIMIT 1);
  ids uuid[];
BEGIN
  IF piece IS NULL OR EXISTS (SELECT FROM walk_posts(viewer, pattern, before_time, before_id, 1, 25 * wanted)) THEN
    ids = ARRAY(SELECT * FROM walk_posts(viewer, pattern, before_time, before_id, wanted, CASE WHEN piece IS NOT NULL THEN 250 * wanted END));
    IF piece IS NULL OR cardinality(ids) = wanted THEN
      RETURN ids;
    END IF;
  END IF;
  RETURN ARRAY(
    SELECT matching.id FROM (
      SELECT v.id, v.created_at FROM visible_posts(viewer) v
      WHERE pieces_of(v.search_text) @@ (piece || ':*')::tsquery AND v.search_text LIKE pattern OFFSET 0
    ) matching
    WHERE (matching.created_at, matching.id) < (before_time, before_id) ORDER BY matching.created_at DESC, matching.id DESC LIMIT wanted
  );
END $$;
-- +goose StatementEnd
