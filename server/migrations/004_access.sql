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

CREATE TABLE watched_words (
  phrase text NOT NULL,
  pattern text PRIMARY KEY
);
