-- name: GetLesson :one
SELECT * FROM lessons WHERE id = @id;

-- name: ListQuestions :many
SELECT * FROM quiz_questions WHERE lesson_id = @lesson_id ORDER BY position;

-- name: ShareCourse :one
SELECT id FROM courses WHERE id = @id AND state = 'published' FOR KEY SHARE;

-- name: ShareCourseOfLesson :one
SELECT c.id FROM courses c
WHERE c.id = (SELECT l.course_id FROM lessons l WHERE l.id = @lesson_id) AND c.state = 'published'
FOR KEY SHARE;

-- name: Enroll :execrows
INSERT INTO enrollments (profile_id, course_id, started_at, active_at)
SELECT @profile_id, c.id, @now, @now FROM courses c
WHERE c.id = (SELECT l.course_id FROM lessons l WHERE l.id = @lesson_id) AND c.state = 'published' FOR KEY SHARE
ON CONFLICT (profile_id, course_id) DO UPDATE SET active_at = excluded.active_at;

-- name: LockEnrollment :one
SELECT started_at FROM enrollments WHERE profile_id = @profile_id AND course_id = @course_id FOR UPDATE;

-- name: ListWork :many
SELECT member.id::uuid AS profile_id, attempts.passed::boolean AS quiz_passed, attempts.best::int AS best_score,
  attempts.total::int AS attempt_count, coalesce(a.status, '')::text AS assignment_status
FROM unnest(@profile_ids::uuid[]) AS member (id)
CROSS JOIN LATERAL (
  SELECT coalesce(bool_or(q.passed), false) AS passed, coalesce(max(q.score), 0) AS best, count(*) AS total
  FROM quiz_attempts q WHERE q.profile_id = member.id AND q.lesson_id = @lesson_id
) attempts
LEFT JOIN assignments a ON a.profile_id = member.id AND a.lesson_id = @lesson_id;

-- name: ListMembersMidLesson :many
SELECT q.profile_id FROM quiz_attempts q WHERE q.lesson_id = @lesson_id
UNION SELECT a.profile_id FROM assignments a WHERE a.lesson_id = @lesson_id
EXCEPT SELECT p.profile_id FROM lesson_progress p WHERE p.lesson_id = @lesson_id;

-- name: CompleteLesson :many
INSERT INTO lesson_progress (profile_id, lesson_id, completed_at)
SELECT unnest(@profile_ids::uuid[]), @lesson_id, @now
ON CONFLICT DO NOTHING
RETURNING profile_id;

-- name: GetAttempt :one
SELECT * FROM quiz_attempts WHERE id = @id;

-- name: AddAttempt :exec
INSERT INTO quiz_attempts (id, lesson_id, profile_id, quiz_version, score, passed, at)
VALUES (@id, @lesson_id, @profile_id, @quiz_version, @score, @passed, @at);
