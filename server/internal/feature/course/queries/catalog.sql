-- name: ListCourses :many
SELECT c.id, c.title, c.cover_key, c.position,
  (c.review_count - coalesce(unseen.total, 0))::int AS review_count, (c.review_stars - coalesce(unseen.stars, 0))::int AS review_stars,
  c.published_lessons AS lesson_count, coalesce(e.completed, 0)::int AS completed_count, (e.course_id IS NOT NULL)::boolean AS started,
  (c.id IN (SELECT t.course_id FROM certificates t WHERE t.profile_id = @profile_id))::boolean AS has_certificate
FROM courses c
LEFT JOIN enrollments e ON e.profile_id = @profile_id AND e.course_id = c.id
LEFT JOIN (
  SELECT u.course_id, count(*) AS total, sum(u.stars) AS stars FROM unseen_reviews(@profile_id) u GROUP BY u.course_id
) unseen ON unseen.course_id = c.id
WHERE c.state = 'published' AND (c.position, c.id) > (@after_position::bigint, @after_id::uuid)
ORDER BY c.position, c.id
LIMIT @fetch_rows;

-- name: GetCourse :one
SELECT c.id, c.title, c.description, c.cover_key,
  (c.review_count - coalesce(unseen.total, 0))::int AS review_count, (c.review_stars - coalesce(unseen.stars, 0))::int AS review_stars,
  outline.ids::uuid[] AS lesson_ids, outline.titles::text[] AS lesson_titles,
  outline.videos::int[] AS lesson_video_seconds, outline.quizzes::boolean[] AS lesson_quizzes,
  outline.assignments::boolean[] AS lesson_assignments, outline.completed::boolean[] AS lesson_completed,
  EXISTS (SELECT FROM enrollments e WHERE e.profile_id = @profile_id AND e.course_id = c.id) AS started,
  r.id AS review_id, r.stars AS own_stars, r.text AS own_text, r.edited AS review_edited, r.created_at AS reviewed_at,
  coalesce(r.visibility, '')::text AS review_visibility,
  EXISTS (SELECT FROM certificates t WHERE t.profile_id = @profile_id AND t.course_id = c.id) AS has_certificate
FROM courses c
CROSS JOIN (
  SELECT array_agg(o.id) AS ids, array_agg(o.title) AS titles, array_agg(o.video_seconds) AS videos,
    array_agg(o.has_quiz) AS quizzes, array_agg(o.has_assignment) AS assignments, array_agg(o.completed) AS completed
  FROM (
    SELECT l.id, l.title, l.video_seconds, l.has_quiz, l.has_assignment,
      l.id IN (SELECT p.lesson_id FROM lesson_progress p WHERE p.profile_id = @profile_id) AS completed
    FROM lessons l WHERE l.course_id = @id AND l.state = 'published' ORDER BY l.position, l.id
  ) o
) outline
LEFT JOIN reviews r ON r.profile_id = @profile_id AND r.course_id = c.id
CROSS JOIN (SELECT count(*) AS total, sum(u.stars) AS stars FROM unseen_reviews(@profile_id) u WHERE (u.course_id = @id) IS TRUE) unseen
WHERE c.id = @id AND c.state = 'published';

-- name: FindCurrentCourse :one
SELECT c.id
FROM courses c
LEFT JOIN enrollments e ON e.profile_id = @profile_id AND e.course_id = c.id
WHERE c.state = 'published' AND coalesce(e.completed, 0) < c.published_lessons
ORDER BY e.active_at DESC NULLS LAST, c.position, c.id
LIMIT 1;
