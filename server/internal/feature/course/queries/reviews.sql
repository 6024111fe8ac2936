-- name: IsCoursePublished :one
SELECT EXISTS (SELECT FROM courses WHERE id = @id AND state = 'published');

-- name: ListReviews :many
SELECT r.id, r.profile_id, r.stars, r.text, r.edited, r.visibility, r.created_at,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM visible_reviews(@viewer_id) r LEFT JOIN visible_profiles(@viewer_id) p ON p.id = r.profile_id
WHERE r.course_id = @course_id::uuid AND (r.created_at, r.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY r.created_at DESC, r.id DESC
LIMIT @fetch_rows;

-- name: SaveReview :one
INSERT INTO reviews AS r (id, course_id, profile_id, stars, text, created_at)
VALUES (@id, @course_id, @profile_id, @stars, @text, @now)
ON CONFLICT (profile_id, course_id) DO UPDATE
SET stars = excluded.stars, text = excluded.text,
  edited = r.edited OR (r.stars, r.text) <> (excluded.stars, excluded.text)
RETURNING *;

-- name: DeleteReview :one
DELETE FROM reviews WHERE profile_id = @profile_id AND course_id = @course_id RETURNING id;

-- name: LockReview :one
SELECT * FROM reviews WHERE id = @id FOR NO KEY UPDATE;

-- name: IsReviewVisible :one
SELECT EXISTS (SELECT FROM visible_reviews(@viewer_id) r JOIN courses c ON c.id = r.course_id WHERE r.id = @id::uuid AND c.state = 'published');

-- name: SetReviewVisibility :exec
UPDATE reviews SET visibility = @visibility WHERE id = @id;

-- name: HideReviewsBy :many
UPDATE reviews SET visibility = 'hidden' WHERE profile_id = @profile_id AND visibility <> 'hidden' RETURNING id;
