-- name: ListPosts :many
SELECT p.* FROM post_cards(@viewer_id) p
WHERE (p.created_at, p.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY p.created_at DESC, p.id DESC LIMIT @row_limit;

-- Those for whom post_cards gives what it gives for nobody back to the oldest post, likes aside. No like is older than its post, in any time zone.
-- name: ListCommonViewers :many
SELECT viewer.place::int AS place, ARRAY(
  SELECT l.post_id FROM likes l
  WHERE l.profile_id = viewer.id AND l.day >= (@oldest::timestamptz)::date - 2 AND (l.post_id = ANY(@post_ids::uuid[])) IS TRUE
)::uuid[] AS liked_ids
FROM unnest(@viewer_ids::uuid[]) WITH ORDINALITY AS viewer(id, place), sight(viewer.id) s
WHERE s.blocked = '{}' AND NOT EXISTS (
  SELECT FROM unnest(s.shunned) item WHERE (SELECT p.created_at < @oldest FROM posts p WHERE p.id = item) IS NOT TRUE
  UNION ALL SELECT FROM posts p WHERE p.author_id = viewer.id AND p.visibility <> 'shown' AND (p.created_at >= @oldest) IS TRUE
  UNION ALL SELECT FROM comments c WHERE c.author_id = viewer.id AND c.visibility <> 'shown'
  UNION ALL SELECT FROM profiles a WHERE a.id = viewer.id AND a.visibility <> 'shown'
);

-- name: SearchPosts :many
SELECT p.* FROM post_cards(@viewer_id) p
WHERE p.id = ANY((SELECT find_posts(@viewer_id, @q::text, @before_time::timestamptz, @before_id::uuid, @row_limit::int))::uuid[])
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
