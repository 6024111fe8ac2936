-- name: GetOverview :one
SELECT (SELECT count(*) FROM profiles p WHERE p.status = 'approved') AS members, (SELECT count(*) FROM invitations) AS invitations,
  a.waiting AS approvals, coalesce(a.oldest, now())::timestamptz AS oldest_approval,
  s.waiting AS submissions, coalesce(s.oldest, now())::timestamptz AS oldest_submission,
  r.waiting AS reports, coalesce(r.oldest, now())::timestamptz AS oldest_report
FROM (SELECT count(*) AS waiting, min(p.created_at) AS oldest FROM profiles p WHERE p.status = 'pending') a,
  (SELECT count(*) AS waiting, min(g.submitted_at) AS oldest FROM grading_queue g) s,
  (SELECT count(*) AS waiting, min(c.opened_at) AS oldest FROM cases_for(@staff_id) c WHERE c.status = 'open') r;

-- name: GetToday :one
SELECT team_day(@now)::date;

-- name: ListVisits :many
SELECT (v.day - @first_day::date)::int AS day, v.members_by_gap
FROM visits v WHERE v.day > sqlc.arg(first_day)::date - sqlc.arg(lead_in)::int;

-- name: ListCompletions :many
SELECT c.id, c.title, c.position, coalesce(t.started, 0)::bigint AS started, coalesce(t.certified, 0)::bigint AS finished
FROM courses c LEFT JOIN course_totals t ON t.course_id = c.id WHERE c.state = 'published' AND (c.position, c.id) > (@after_position::bigint, @after_id::uuid)
ORDER BY c.position, c.id LIMIT @row_limit;

-- name: CountStarters :one
SELECT coalesce(t.started, 0)::bigint FROM courses c LEFT JOIN course_totals t ON t.course_id = c.id WHERE c.id = @id;

-- name: ListSteps :many
SELECT l.id, l.title, coalesce((SELECT t.completed FROM lesson_totals t WHERE t.lesson_id = l.id), 0)::bigint AS completed,
  (SELECT count(*) FROM assignments a WHERE l.has_assignment AND a.lesson_id = l.id AND a.status = 'submitted') AS awaiting_grade
FROM lessons l WHERE l.course_id = @course_id AND l.state = 'published' ORDER BY l.position, l.id;
