-- name: GetOwnAssignment :one
SELECT * FROM assignments WHERE profile_id = @profile_id AND lesson_id = @lesson_id;

-- name: GetAssignment :one
SELECT * FROM assignments WHERE id = @id;

-- name: SubmitAssignment :one
INSERT INTO assignments AS a (id, lesson_id, profile_id, submission_ids, text, image_keys, status, submitted_at, updated_at)
VALUES (@id, @lesson_id, @profile_id, ARRAY[@id::uuid], @text, @image_keys, 'submitted', @now, @now)
ON CONFLICT (profile_id, lesson_id) DO UPDATE
SET submission_ids = a.submission_ids || excluded.id, text = excluded.text, image_keys = excluded.image_keys,
  status = 'submitted', grade = NULL, updated_at = excluded.updated_at,
  -- Correcting work that still waits keeps its place in the queue.
  submitted_at = CASE a.status WHEN 'submitted' THEN a.submitted_at ELSE excluded.submitted_at END
RETURNING id;

-- name: GradeAssignment :exec
UPDATE assignments
SET status = @status, grade = @grade, comment = @comment, graded_by = @graded_by, updated_at = @now
WHERE id = @id;

-- name: ListGradingQueue :many
SELECT sqlc.embed(a), p.display_name, coalesce(p.avatar_key, '') AS avatar_key,
  l.title AS lesson_title, l.instructions, c.id AS course_id, c.title AS course_title
FROM grading_queue g
JOIN assignments a ON a.id = g.id
JOIN profiles p ON p.id = a.profile_id
JOIN lessons l ON l.id = a.lesson_id
JOIN courses c ON c.id = l.course_id
WHERE (g.submitted_at, g.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY g.submitted_at, g.id
LIMIT @fetch_rows;

-- name: GetSubmission :one
SELECT sqlc.embed(a), p.display_name, coalesce(p.avatar_key, '') AS avatar_key,
  l.title AS lesson_title, l.instructions, c.id AS course_id, c.title AS course_title
FROM assignments a
JOIN profiles p ON p.id = a.profile_id
JOIN lessons l ON l.id = a.lesson_id
JOIN courses c ON c.id = l.course_id
WHERE a.id = @id;

-- name: CountGradingQueue :one
SELECT count(*)::int FROM grading_queue;

-- name: ListSubmissionsOutOfQueue :many
SELECT a.id FROM assignments a
WHERE a.lesson_id = ANY(ARRAY(SELECT l.id FROM lessons l WHERE l.course_id = @course_id)) AND a.status = 'submitted'
  AND (SELECT true FROM grading_queue g WHERE g.id = a.id) IS NULL;
