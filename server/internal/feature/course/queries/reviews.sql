-- name: IsCoursePublished :one
SELECT EXISTS (SELECT FROM courses WHERE id = @id AND state = 'published');

-- name: ListReviews :many
SELECT sqlc.embed(r), p.display_name, coalesce(p.avatar_key, '') AS avatar_key
FROM reviews r JOIN profiles p ON p.id = r.profile_id
WHERE r.course_id = @course_id AND (r.created_at, r.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY r.created_at DESC, r.id DESC
LIMIT @fetch_rows;

-- name: SaveReview :one
INSERT INTO reviews AS r (id, course_id, profile_id, stars, text, created_at)
VALUES (@id, @course_id, @profile_id, @stars, @text, @now)
ON CONFLICT (profile_id, course_id) DO UPDATE
SET stars = excluded.stars, text = excluded.text,
  edited = r.edited OR (r.stars, r.text) <> (excluded.stars, excluded.text)
RETURNING *;

-- name: DeleteReview :exec
DELETE FROM reviews WHERE profile_id = @profile_id AND course_id = @course_id;
