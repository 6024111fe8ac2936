-- name: CreateComment :execrows
INSERT INTO comments (id, post_id, author_id, text, created_at)
SELECT @id, @post_id, @author_id, @text, @now WHERE NOT EXISTS (SELECT FROM posts p WHERE p.id = @id)
ON CONFLICT (id) DO NOTHING;

-- name: LockPostOfComment :one
SELECT p.id FROM posts p WHERE p.id = (SELECT c.post_id FROM comments c WHERE c.id = @id) FOR NO KEY UPDATE;

-- name: LockComment :one
SELECT id, post_id, author_id, text, visibility FROM comments WHERE id = @id FOR NO KEY UPDATE;

-- name: EditComment :exec
UPDATE comments SET text = @text, edited = true WHERE id = @id;

-- name: DeleteComment :exec
DELETE FROM comments WHERE id = @id;

-- name: SetCommentsVisibility :exec
UPDATE comments SET visibility = @visibility::text WHERE id = ANY(@ids::uuid[]);

-- name: LockCommentsBy :many
SELECT c.id FROM comments c JOIN posts p ON p.id = c.post_id WHERE c.author_id = @author_id AND c.visibility <> 'hidden'
ORDER BY p.id FOR NO KEY UPDATE OF p;
