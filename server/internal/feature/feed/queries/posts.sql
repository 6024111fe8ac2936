-- Notifications and reports know an item by its id alone, so a post and a comment never share one.
-- name: CreatePost :execrows
INSERT INTO posts (id, author_id, text, image_key, created_at)
SELECT @id, @author_id, @text, @image_key, @now WHERE NOT EXISTS (SELECT FROM comments c WHERE c.id = @id)
ON CONFLICT (id) DO NOTHING;

-- name: LockPost :one
SELECT id, author_id, text, image_key, visibility FROM posts WHERE id = @id FOR NO KEY UPDATE;

-- name: EditPost :exec
UPDATE posts SET text = @text, image_key = @image_key, edited = true WHERE id = @id;

-- name: DeletePost :exec
DELETE FROM posts WHERE id = @id;

-- name: ListCommentIDs :many
SELECT id FROM comments WHERE post_id = @post_id;

-- name: SetPostsVisibility :exec
UPDATE posts SET visibility = @visibility::text WHERE id = ANY(@ids::uuid[]);

-- name: LockPostsBy :many
SELECT id FROM posts WHERE author_id = @author_id AND visibility <> 'hidden' ORDER BY id FOR NO KEY UPDATE;

-- name: Like :many
WITH allowed AS (
  SELECT a.place, a.post_id, a.member_id FROM (
    SELECT unnest(@post_ids::uuid[]) AS post_id, unnest(@member_ids::uuid[]) AS member_id, generate_subscripts(@post_ids::uuid[], 1) AS place
  ) a
  WHERE a.post_id = ANY(ARRAY(SELECT p.id FROM posts p WHERE p.id = ANY(@post_ids::uuid[]) AND p.visibility = 'shown' ORDER BY p.id FOR NO KEY UPDATE))
    AND (SELECT true FROM visible_posts(a.member_id) v WHERE v.id = a.post_id)
), liked AS (
  INSERT INTO likes (post_id, profile_id, day) SELECT a.post_id, a.member_id, @day FROM allowed a ON CONFLICT DO NOTHING
)
SELECT allowed.place::int FROM allowed;

-- name: Unlike :many
WITH allowed AS (
  SELECT a.place, a.post_id, a.member_id FROM (
    SELECT unnest(@post_ids::uuid[]) AS post_id, unnest(@member_ids::uuid[]) AS member_id, generate_subscripts(@post_ids::uuid[], 1) AS place
  ) a
  WHERE a.post_id = ANY(ARRAY(SELECT p.id FROM posts p WHERE p.id = ANY(@post_ids::uuid[]) ORDER BY p.id FOR NO KEY UPDATE))
    AND (SELECT true FROM visible_posts(a.member_id) v WHERE v.id = a.post_id)
), unliked AS (
  DELETE FROM likes l USING allowed a WHERE l.post_id = a.post_id AND l.profile_id = a.member_id
)
SELECT allowed.place::int FROM allowed;

-- name: Pin :execrows
UPDATE posts p SET announcement = true, pinned_at = coalesce(p.pinned_at, @now::timestamptz)
WHERE p.id = @id AND EXISTS (SELECT FROM profiles a WHERE a.id = p.author_id AND a.role = 'staff');

-- name: Unpin :exec
UPDATE posts SET pinned_at = NULL WHERE id = @id;

-- name: ClaimAnnouncement :one
UPDATE posts SET announced = true WHERE id = (
  SELECT p.id FROM posts p WHERE p.announcement AND NOT p.announced AND p.visibility = 'shown' LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
) RETURNING id, author_id;
