-- name: ListStaffCourses :many
SELECT sqlc.embed(c),
  (SELECT count(*) FROM lessons l WHERE l.course_id = c.id AND l.state <> 'archived')::int AS lesson_count,
  coalesce(t.started, 0)::int AS started_count, coalesce(t.certified, 0)::int AS certificate_count
FROM courses c LEFT JOIN course_totals t ON t.course_id = c.id
WHERE (c.position, c.id) > (@after_position::bigint, @after_id::uuid)
ORDER BY c.position, c.id
LIMIT @fetch_rows;

-- name: GetStaffCourse :one
SELECT sqlc.embed(c),
  (SELECT count(*) FROM lessons l WHERE l.course_id = c.id AND l.state <> 'archived')::int AS lesson_count,
  coalesce(t.started, 0)::int AS started_count, coalesce(t.certified, 0)::int AS certificate_count
FROM courses c LEFT JOIN course_totals t ON t.course_id = c.id WHERE c.id = @id;

-- name: LockCourse :one
SELECT * FROM courses WHERE id = @id FOR UPDATE;

-- name: LockCourseOfLesson :one
SELECT * FROM courses c WHERE c.id = (SELECT l.course_id FROM lessons l WHERE l.id = @lesson_id) FOR UPDATE;

-- name: LockCoursePositions :many
SELECT position FROM courses WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: MoveCourses :exec
UPDATE courses c SET position = moved.position
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@positions::int[]) AS position) moved WHERE c.id = moved.id;

-- name: AddCourse :execrows
INSERT INTO courses (id, title, description, cover_key) VALUES (@id, @title, @description, @cover_key)
ON CONFLICT DO NOTHING;

-- name: UpdateCourse :exec
UPDATE courses SET title = @title, description = @description, cover_key = @cover_key, version = version + 1 WHERE id = @id;

-- name: SetCourseState :exec
UPDATE courses SET state = @state WHERE id = @id;

-- name: CourseHoldsProgress :one
SELECT EXISTS (SELECT FROM enrollments WHERE course_id = @id);

-- name: DeleteCourse :exec
DELETE FROM courses WHERE id = @id;

-- name: ListLessonsOfCourse :many
SELECT id, title, state, video_key, has_quiz, has_assignment
FROM lessons WHERE course_id = @course_id ORDER BY position, id;

-- name: ListPublishedLessons :many
SELECT id FROM lessons WHERE course_id = @course_id AND state = 'published';

-- name: ListLessonPositions :many
SELECT position FROM lessons WHERE course_id = @course_id AND id = ANY(@ids::uuid[]) ORDER BY position;

-- name: MoveLessons :exec
UPDATE lessons l SET position = moved.position
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@positions::int[]) AS position) moved WHERE l.id = moved.id;

-- name: AddBlankLesson :exec
INSERT INTO lessons (id, course_id, title, body, instructions, version) VALUES (@id, @course_id, '', '', '', 0);

-- name: UpdateLesson :exec
UPDATE lessons SET title = @title, body = @body, instructions = @instructions, version = version + 1
WHERE id = @id;

-- name: SetLessonVideo :exec
UPDATE lessons SET video_key = @video_key, video_seconds = @video_seconds WHERE id = @id;

-- name: ResetQuiz :exec
WITH cleared AS (DELETE FROM quiz_questions WHERE lesson_id = @id)
UPDATE lessons SET has_quiz = @has_quiz, quiz_version = quiz_version + 1 WHERE lessons.id = @id;

-- name: AddQuestions :copyfrom
INSERT INTO quiz_questions (lesson_id, position, prompt, options, correct_index) VALUES ($1, $2, $3, $4, $5);

-- name: SetLessonState :exec
UPDATE lessons SET state = @state WHERE id = @id;

-- name: DeleteUntouchedLesson :one
DELETE FROM lessons l
WHERE l.id = @id
  AND NOT EXISTS (SELECT FROM lesson_progress p WHERE p.lesson_id = l.id)
  AND NOT EXISTS (SELECT FROM quiz_attempts q WHERE q.lesson_id = l.id)
  AND NOT EXISTS (SELECT FROM assignments a WHERE a.lesson_id = l.id)
RETURNING l.id;
