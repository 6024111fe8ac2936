-- +goose Up
CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- What a member has reported, and so no longer sees, whatever staff decide.
CREATE TABLE shunned_items (
  viewer_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  item_id uuid NOT NULL,
  PRIMARY KEY (viewer_id, item_id)
);

-- A block works both ways.
CREATE VIEW blocked_pairs AS
SELECT blocker_id AS viewer_id, blocked_id AS other_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- What one person is kept from. Postgres inlines it, and works out each array once for a whole query.
CREATE FUNCTION sight(viewer uuid) RETURNS TABLE (blocked uuid[], shunned uuid[]) LANGUAGE sql STABLE AS $$
  SELECT ARRAY(SELECT other_id FROM blocked_pairs WHERE viewer_id = viewer),
    ARRAY(SELECT item_id FROM shunned_items WHERE viewer_id = viewer)
$$;

-- The one definition of "visible to me". Each kind of content has a visible_* function built on it.
CREATE FUNCTION can_see(viewer uuid, blocked uuid[], shunned uuid[], item uuid, author uuid, state text)
RETURNS boolean IMMUTABLE PARALLEL SAFE
RETURN author = viewer OR (state = 'shown' AND author <> ALL(blocked) AND item <> ALL(shunned));

-- A LEFT JOIN on it leaves nameless whoever is blocked, reported by the viewer or hidden.
CREATE FUNCTION visible_profiles(viewer uuid) RETURNS SETOF profiles LANGUAGE sql STABLE AS $$
  SELECT p.* FROM profiles p, sight(viewer) s WHERE can_see(viewer, s.blocked, s.shunned, p.id, p.id, p.visibility)
$$;

CREATE FUNCTION words_of(raw text) RETURNS text IMMUTABLE STRICT PARALLEL SAFE
RETURN ' ' || trim(regexp_replace(fold(raw), '[^[:alnum:]]+', ' ', 'g')) || ' ';

-- A phrase matches whole words. A final * allows any ending, and Arabic, which joins small words to the next, any beginning.
CREATE TABLE watched_words (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phrase text NOT NULL CONSTRAINT watched_words_hold_words CHECK (length(words_of(phrase)) > 3),
  pattern text NOT NULL UNIQUE GENERATED ALWAYS AS (
    CASE WHEN phrase ~ '^[\u0600-\u06ff]' THEN '%' ELSE '% ' END || trim(words_of(phrase)) || CASE WHEN phrase LIKE '%*' THEN '%' ELSE ' %' END
  ) STORED
);
INSERT INTO watched_words (phrase) SELECT unnest(ARRAY[
  'revenu garanti', 'revenus garantis', 'gains garantis', 'devenir riche', 'devenez riche', 'argent facile', 'liberté financière',
  'revenu passif', 'revenus passifs', 'quittez votre emploi', 'guérit', 'guérissent', 'remède miracle', 'perte de poids garantie',
  'guaranteed income', 'guaranteed earnings', 'get rich', 'easy money', 'financial freedom', 'passive income', 'quit your job',
  'cures', 'miracle cure', 'heals', 'guaranteed weight loss',
  'garantiertes Einkommen', 'garantierter Verdienst', 'schnell reich', 'leichtes Geld', 'finanzielle Freiheit', 'passives Einkommen',
  'kündige deinen Job', 'heilt', 'Wundermittel', 'garantiert abnehmen',
  'guadagno garantito', 'guadagni garantiti', 'diventare ricc*', 'soldi facili', 'libertà finanziaria', 'rendita passiva',
  'lascia il tuo lavoro', 'guarisce', 'cura miracolosa', 'dimagrimento garantito',
  'دخل مضمون', 'ربح مضمون', 'أرباح مضمونة', 'ثراء سريع', 'الثراء السريع', 'حرية مالية', 'الحرية المالية', 'دخل سلبي',
  'اترك وظيفتك', 'يشفي', 'يعالج السرطان', 'يعالج السكري', 'علاج سحري'
]);
