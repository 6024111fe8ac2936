-- name: KeepCoached :many
SELECT c.member_id FROM coached_by(@leader_id) c WHERE c.member_id = ANY(@ids::uuid[]);

-- name: GetPresence :one
SELECT m.approved_at::timestamptz AS joined_at, greatest(m.active_at, m.created_at)::timestamptz AS active_at,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM profiles m LEFT JOIN visible_profiles(@viewer_id) p ON p.id = m.id WHERE m.id = @id;

-- name: ListProgress :many
SELECT c.id, c.title, count(*) AS lessons, count(lp.lesson_id) AS completed,
  coalesce((array_agg(l.title ORDER BY l.position, l.id) FILTER (WHERE lp.lesson_id IS NULL))[1], '')::text AS next_lesson,
  EXISTS (SELECT FROM certificates t WHERE t.profile_id = @member_id AND t.course_id = c.id) AS has_certificate,
  EXISTS (SELECT FROM recommendations r WHERE r.member_id = @member_id AND r.course_id = c.id AND r.leader_id = @leader_id) AS is_recommended
FROM courses c JOIN live_lessons l ON l.course_id = c.id
LEFT JOIN lesson_progress lp ON lp.lesson_id = l.id AND lp.profile_id = @member_id
GROUP BY c.id ORDER BY c.position, c.id;

-- name: ListNotes :many
SELECT id, text, created_at FROM follow_notes
WHERE leader_id = @leader_id AND member_id = @member_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit;

-- name: CreateNote :one
INSERT INTO follow_notes AS n (id, leader_id, member_id, text, created_at) VALUES (@id, @leader_id, @member_id, @text, @now)
ON CONFLICT (id) DO UPDATE SET text = n.text WHERE n.leader_id = @leader_id AND n.member_id = @member_id
RETURNING id, text, created_at;

-- name: UpdateNote :one
UPDATE follow_notes n SET text = @text
WHERE n.id = @id AND n.leader_id = @leader_id AND EXISTS (SELECT FROM coached_by(@leader_id) c WHERE c.member_id = n.member_id)
RETURNING id, text, created_at;

-- name: DeleteNote :one
DELETE FROM follow_notes n
WHERE n.id = @id AND n.leader_id = @leader_id AND EXISTS (SELECT FROM coached_by(@leader_id) c WHERE c.member_id = n.member_id)
RETURNING id;

-- name: GetCourseTitle :one
SELECT title FROM courses WHERE id = @id AND state = 'published';

-- name: Recommend :many
INSERT INTO recommendations (member_id, course_id, leader_id, created_at)
SELECT m.id, @course_id, @leader_id, @now FROM unnest(@member_ids::uuid[]) m(id)
WHERE NOT EXISTS (SELECT FROM certificates t WHERE t.profile_id = m.id AND t.course_id = @course_id)
ORDER BY m.id -- so that two repeats at once cannot deadlock
ON CONFLICT DO NOTHING RETURNING id, member_id;

-- name: Withdraw :many
DELETE FROM recommendations WHERE leader_id = @leader_id AND member_id = @member_id AND course_id = @course_id RETURNING id;

-- name: ListRecommended :many
SELECT DISTINCT ON (c.position, c.id) c.id, c.title, r.leader_id,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM recommendations r JOIN courses c ON c.id = r.course_id LEFT JOIN visible_profiles(@member_id) p ON p.id = r.leader_id
WHERE r.member_id = @member_id AND c.state = 'published'
  AND EXISTS (SELECT FROM coached_by(r.leader_id) u WHERE u.member_id = r.member_id OFFSET 0)
  AND NOT EXISTS (SELECT FROM certificates t WHERE t.profile_id = r.member_id AND t.course_id = c.id)
ORDER BY c.position, c.id, r.created_at DESC;
