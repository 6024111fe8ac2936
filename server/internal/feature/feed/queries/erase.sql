-- name: LockPostsTouchedBy :exec
SELECT FROM posts p WHERE p.id IN (
  SELECT o.id FROM posts o WHERE o.author_id = @profile_id
  UNION SELECT l.post_id FROM likes l WHERE l.profile_id = @profile_id
  UNION SELECT c.post_id FROM comments c WHERE c.author_id = @profile_id
) ORDER BY p.id FOR NO KEY UPDATE;

-- name: ListHeldCommentsUnder :many
SELECT c.id FROM posts p JOIN comments c ON c.post_id = p.id WHERE p.author_id = @profile_id AND c.visibility <> 'shown';

-- name: ErasePosts :exec
DELETE FROM posts WHERE author_id = @profile_id;
