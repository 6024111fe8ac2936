-- name: ListPosts :many
SELECT p.* FROM post_cards(@viewer_id) p
WHERE (p.created_at, p.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY p.created_at DESC, p.id DESC LIMIT @row_limit;

-- A common word fills the page from the latest posts. Only when it doesn't are all matches read, through the trigram index.
-- A text without a trigram would read that whole index, so it goes on through the posts instead.
-- name: SearchPosts :many
SELECT p.* FROM post_cards(@viewer_id) p
WHERE p.id = ANY(coalesce(
  (SELECT coalesce(array_agg(found.id), '{}') FROM (
    SELECT latest.id FROM (
      SELECT v.id, v.created_at, v.search_text FROM visible_posts(@viewer_id) v
      WHERE (v.created_at, v.id) < (@before_time::timestamptz, @before_id::uuid)
      ORDER BY v.created_at DESC, v.id DESC LIMIT CASE WHEN @has_trigram::boolean THEN 20 * @row_limit::int END
    ) latest
    WHERE latest.search_text LIKE (SELECT containing(@q::text))
    ORDER BY latest.created_at DESC, latest.id DESC LIMIT @row_limit::int
  ) found HAVING count(*) = @row_limit::int OR NOT @has_trigram::boolean),
  ARRAY(
    SELECT matching.id FROM (
      SELECT v.id, v.created_at FROM visible_posts(@viewer_id) v WHERE v.search_text LIKE (SELECT containing(@q::text)) OFFSET 0
    ) matching
    WHERE (matching.created_at, matching.id) < (@before_time::timestamptz, @before_id::uuid)
    ORDER BY matching.created_at DESC, matching.id DESC LIMIT @row_limit::int
  )
))
ORDER BY p.created_at DESC, p.id DESC;

-- name: ListPinned :many
SELECT p.* FROM post_cards(@viewer_id) p
WHERE p.pinned_at IS NOT NULL AND (p.pinned_at, p.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY p.pinned_at DESC, p.id DESC LIMIT @row_limit;

-- name: GetPost :one
SELECT p.* FROM post_cards(@viewer_id) p WHERE p.id = @id::uuid;

-- name: CountNewPosts :one
SELECT count(*)::int FROM (
  SELECT p.id FROM visible_posts(@viewer_id) p WHERE p.created_at > @after::timestamptz ORDER BY p.created_at DESC LIMIT 99
) newer;

-- name: SeesPost :one
SELECT EXISTS (SELECT FROM visible_posts(@viewer_id) p WHERE p.id = @id::uuid);

-- name: SeesComment :one
SELECT EXISTS (SELECT FROM visible_comments(@viewer_id) c WHERE c.id = @id::uuid);

-- name: ListComments :many
SELECT c.id, c.post_id, c.text, c.visibility, c.edited, c.created_at, c.author_id,
  coalesce(a.display_name, '') AS author_name, coalesce(a.avatar_key, '') AS author_avatar_key, coalesce(a.role, '') AS author_role,
  (CASE WHEN strpos(c.text, '@') > 0 THEN visible_mentions(@viewer_id, c.id) END)::jsonb AS mentions
FROM visible_comments(@viewer_id) c LEFT JOIN visible_profiles(@viewer_id) a ON a.id = c.author_id
WHERE c.post_id = @post_id::uuid AND (c.created_at, c.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY c.created_at DESC, c.id DESC LIMIT @row_limit;

-- name: GetComment :one
SELECT c.id, c.post_id, c.text, c.visibility, c.edited, c.created_at, c.author_id,
  coalesce(a.display_name, '') AS author_name, coalesce(a.avatar_key, '') AS author_avatar_key, coalesce(a.role, '') AS author_role,
  visible_mentions(@viewer_id, c.id)::jsonb AS mentions
FROM visible_comments(@viewer_id) c LEFT JOIN visible_profiles(@viewer_id) a ON a.id = c.author_id
WHERE c.id = @id::uuid;
