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

-- name: Like :one
WITH post AS (
  SELECT p.id FROM posts p
  WHERE p.id = @id AND p.visibility = 'shown' AND EXISTS (SELECT FROM visible_posts(@viewer_id) v WHERE v.id = @id)
  FOR NO KEY UPDATE
), liked AS (
  INSERT INTO likes (post_id, profile_id, day) SELECT post.id, @viewer_id, @day FROM post ON CONFLICT DO NOTHING
)
SELECT post.id FROM post;

-- name: Unlike :one
WITH post AS (
  SELECT p.id FROM posts p WHERE p.id = @id AND EXISTS (SELECT FROM visible_posts(@viewer_id) v WHERE v.id = @id)
  FOR NO KEY UPDATE
), unliked AS (
  DELETE FROM likes l WHERE l.post_id = (SELECT post.id FROM post) AND l.profile_id = @viewer_id
)
SELECT post.id FROM post;

-- name: Pin :execrows
UPDATE posts p SET announcement = true, pinned_at = coalesce(p.pinned_at, @now::timestamptz)
WHERE p.id = @id AND EXISTS (SELECT FROM profiles a WHERE a.id = p.author_id AND a.role = 'staff');

-- name: Unpin :exec
UPDATE posts SET pinned_at = NULL WHERE id = @id;

-- name: ClaimAnnouncement :one
UPDATE posts SET announced = true WHERE id = (
  SELECT p.id FROM posts p WHERE p.announcement AND NOT p.announced AND p.visibility = 'shown' LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
) RETURNING id, author_id;
