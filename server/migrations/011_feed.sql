-- +goose Up
-- Whoever changes a post, or its likes or comments, locks the post's row first.
-- Room on each page lets a counter change without touching the indexes.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  like_count int NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  -- Of the comments that are shown.
  comment_count int NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  edited boolean NOT NULL DEFAULT false,
  -- A post that has been pinned stays an announcement. It is announced once.
  announcement boolean NOT NULL DEFAULT false,
  announced boolean NOT NULL DEFAULT false,
  pinned_at timestamptz,
  visibility visibility NOT NULL DEFAULT 'shown',
  image_key text NOT NULL DEFAULT '',
  text text NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (fold(text)) STORED
) WITH (fillfactor = 85);
CREATE INDEX ON posts (created_at, id);
CREATE INDEX ON posts (author_id);
CREATE INDEX ON posts (author_id) WHERE visibility <> 'shown';
CREATE INDEX ON posts (pinned_at, id) WHERE pinned_at IS NOT NULL;
CREATE INDEX ON posts (id) WHERE announcement AND NOT announced;

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  day date NOT NULL,
  PRIMARY KEY (post_id, profile_id)
);
CREATE INDEX ON likes (profile_id, day) INCLUDE (post_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  edited boolean NOT NULL DEFAULT false,
  -- Whether its reply notifications have gone out.
  told boolean NOT NULL DEFAULT false,
  visibility visibility NOT NULL DEFAULT 'shown',
  text text NOT NULL
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (author_id, post_id);
CREATE INDEX ON comments (author_id) WHERE visibility <> 'shown';

-- The name is the one in the text. An edit that drops a mention empties it and keeps the row, so nobody is told twice.
CREATE TABLE mentions (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  item_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(comment_id, post_id)) STORED,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  name text NOT NULL,
  told boolean NOT NULL DEFAULT false,
  PRIMARY KEY (item_id, profile_id)
);
CREATE INDEX ON mentions (post_id);
CREATE INDEX ON mentions (comment_id);
CREATE INDEX ON mentions (profile_id);

-- Triggers keep the counters and the points of likes, so that they also follow a deleted account.
-- +goose StatementBegin
CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE post record;
BEGIN
  FOR post IN SELECT post_id AS id, count(*) AS likes FROM changed GROUP BY 1 ORDER BY 1 LOOP
    UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN post.likes ELSE -post.likes END WHERE id = post.id;
  END LOOP;
  IF TG_OP = 'INSERT' THEN
    PERFORM award_likes(array_agg(post_id), array_agg((SELECT author_id FROM posts WHERE id = post_id)), array_agg(profile_id), array_agg(day))
    FROM changed;
  ELSE
    PERFORM revoke_likes(array_agg(post_id), array_agg(profile_id)) FROM changed;
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET comment_count = comment_count + (NEW.visibility = 'shown' IS TRUE)::int - (OLD.visibility = 'shown' IS TRUE)::int
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;

-- The mentions that a viewer may follow. As a call, it costs a list nothing until a text holds an @.
CREATE FUNCTION visible_mentions(viewer uuid, item uuid) RETURNS jsonb LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT jsonb_agg(jsonb_build_object('id', m.profile_id, 'name', m.name) ORDER BY m.name)
    FROM mentions m JOIN visible_profiles(viewer) p ON p.id = m.profile_id
    WHERE m.item_id = item AND m.name <> '' AND p.status = 'approved'
  );
END $$;
-- +goose StatementEnd
CREATE TRIGGER count_inserted AFTER INSERT ON likes REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_likes();
CREATE TRIGGER count_deleted AFTER DELETE ON likes REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_likes();
CREATE TRIGGER count_comments AFTER INSERT OR DELETE OR UPDATE OF visibility ON comments FOR EACH ROW EXECUTE FUNCTION count_comments();

-- An announcement is the team's own word, which a block doesn't stop.
CREATE FUNCTION visible_posts(viewer uuid) RETURNS SETOF posts LANGUAGE sql STABLE AS $$
  SELECT p.* FROM posts p, sight(viewer) s
  WHERE can_see(viewer, CASE WHEN p.announcement THEN '{}' ELSE s.blocked END, s.shunned, p.id, p.author_id, p.visibility)
$$;

CREATE FUNCTION visible_comments(viewer uuid) RETURNS SETOF comments LANGUAGE sql STABLE AS $$
  SELECT c.* FROM comments c JOIN visible_posts(viewer) p ON p.id = c.post_id, sight(viewer) s
  WHERE can_see(viewer, s.blocked, s.shunned, c.id, c.author_id, c.visibility)
$$;

-- A row type alone. It is an empty view because sqlc reads neither composite types nor RETURNS TABLE.
CREATE VIEW post_card AS
SELECT id, created_at, pinned_at, text, image_key, visibility, edited, announcement,
  author_id, ''::text AS author_name, ''::text AS author_avatar_key, ''::text AS author_role,
  false::boolean AS liked, like_count, comment_count, '[]'::jsonb AS mentions
FROM posts WHERE false;

-- Posts as one viewer reads them. The counters are corrected by looking only at the few people who can make a difference.
CREATE FUNCTION post_cards(viewer uuid) RETURNS SETOF post_card LANGUAGE sql STABLE AS $$
  SELECT p.id, p.created_at, p.pinned_at, p.text, p.image_key, p.visibility, p.edited, p.announcement,
    p.author_id, coalesce(a.display_name, ''), coalesce(a.avatar_key, ''), coalesce(a.role, ''),
    p.like_count > 0 AND (SELECT true FROM likes l WHERE l.post_id = p.id AND l.profile_id = viewer) IS TRUE,
    p.like_count - CASE WHEN p.like_count > 0 AND s.blocked <> '{}' THEN (
      -- One look-up for each person: with ANY, the planner may read all the likes of a popular post.
      SELECT count(DISTINCT other)::int FROM unnest(s.blocked) other WHERE (SELECT true FROM likes l WHERE l.post_id = p.id AND l.profile_id = other)
    ) ELSE 0 END,
    p.comment_count + CASE WHEN s.blocked <> '{}' OR s.shunned <> '{}' OR EXISTS (
      SELECT FROM comments c WHERE c.author_id = viewer AND c.visibility <> 'shown'
    ) THEN (
      SELECT coalesce(sum(can_see(viewer, s.blocked, s.shunned, c.id, c.author_id, c.visibility)::int - (c.visibility = 'shown')::int), 0)::int
      FROM comments c
      WHERE c.post_id = p.id AND c.author_id = ANY(viewer || s.blocked || ARRAY(SELECT r.author_id FROM comments r WHERE r.id = ANY(s.shunned)))
    ) ELSE 0 END,
    CASE WHEN strpos(p.text, '@') > 0 THEN visible_mentions(viewer, p.id) END
  FROM visible_posts(viewer) p LEFT JOIN visible_profiles(viewer) a ON a.id = p.author_id, sight(viewer) s
$$;
