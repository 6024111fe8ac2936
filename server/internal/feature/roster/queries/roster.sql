-- Each kind of list has its own branch, and so its own index. Without coalesce the planner expects so few
-- matches that it sorts all names instead.
-- name: Browse :many
WITH asked AS (SELECT ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word) AS patterns)
SELECT p.id, p.display_name, (SELECT a.email FROM accounts a WHERE a.id = p.auth_uid)::text AS email,
  coalesce(p.avatar_key, '')::text AS avatar_key, p.status, p.role, p.is_owner, left(p.search_name, 40)::text AS sort_name
FROM profiles p WHERE p.id = ANY(ARRAY(
  (SELECT m.id FROM profiles m WHERE @show::text = 'all' AND m.status = 'approved'
     AND (left(m.search_name, 40), m.id) > (@after_name::text, @after_id::uuid) AND coalesce(m.search_name LIKE ALL((SELECT patterns FROM asked)::text[]), false)
   ORDER BY left(m.search_name, 40), m.id LIMIT @row_limit)
  UNION ALL
  (SELECT m.id FROM profiles m WHERE @show::text NOT IN ('staff', 'no_sponsor') AND m.status <> 'approved'
     AND (left(m.search_name, 40), m.id) > (@after_name::text, @after_id::uuid)
     AND coalesce(@show::text IN ('all', m.status) AND m.search_name LIKE ALL((SELECT patterns FROM asked)::text[]), false)
   ORDER BY left(m.search_name, 40), m.id LIMIT @row_limit)
  UNION ALL
  (SELECT m.id FROM profiles m WHERE @show::text = 'no_sponsor' AND m.status = 'approved' AND m.sponsor_id IS NULL AND NOT m.is_owner
     AND (left(m.search_name, 40), m.id) > (@after_name::text, @after_id::uuid) AND coalesce(m.search_name LIKE ALL((SELECT patterns FROM asked)::text[]), false)
   ORDER BY left(m.search_name, 40), m.id LIMIT @row_limit)
  UNION ALL
  (SELECT m.id FROM profiles m WHERE @show::text = 'staff' AND m.role = 'staff'
     AND (left(m.search_name, 40), m.id) > (@after_name::text, @after_id::uuid) AND m.search_name LIKE ALL((SELECT patterns FROM asked)::text[]))
))
ORDER BY left(p.search_name, 40), p.id LIMIT @row_limit;

-- A domain can match everyone. Then the next names fill the page, and the index of emails is not read.
-- name: Search :many
WITH asked AS (SELECT '%' || regexp_replace(@email::text, '([\\%_])', '\\\1', 'g') || '%' AS email_pattern),
near AS (
  SELECT following.auth_uid FROM (
    (SELECT m.id, m.auth_uid, left(m.search_name, 40) AS sort_name FROM profiles m
     WHERE m.status = 'approved' AND (left(m.search_name, 40), m.id) > (@after_name::text, @after_id::uuid) ORDER BY 3, 1 LIMIT 4 * @row_limit::int)
    UNION ALL
    (SELECT m.id, m.auth_uid, left(m.search_name, 40) FROM profiles m
     WHERE m.status <> 'approved' AND (left(m.search_name, 40), m.id) > (@after_name::text, @after_id::uuid) ORDER BY 3, 1 LIMIT 4 * @row_limit::int)
    ORDER BY 3, 1 LIMIT 4 * @row_limit::int
  ) following
  WHERE @show::text = 'all' AND (SELECT a.email FROM accounts a WHERE a.id = following.auth_uid) LIKE (SELECT email_pattern FROM asked)
  ORDER BY following.sort_name, following.id LIMIT @row_limit::int
)
SELECT p.id, p.display_name, (SELECT a.email FROM accounts a WHERE a.id = p.auth_uid)::text AS email,
  coalesce(p.avatar_key, '')::text AS avatar_key, p.status, p.role, p.is_owner, left(p.search_name, 40)::text AS sort_name
FROM (
  SELECT m.id, m.auth_uid, m.display_name, m.search_name, m.avatar_key, m.status, m.role, m.is_owner, m.sponsor_id FROM profiles m
  WHERE m.search_name LIKE (SELECT containing(@longest_word::text)) AND m.search_name LIKE ALL(ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word))
  UNION
  SELECT m.id, m.auth_uid, m.display_name, m.search_name, m.avatar_key, m.status, m.role, m.is_owner, m.sponsor_id FROM profiles m
  WHERE m.auth_uid = ANY(ARRAY(
    SELECT auth_uid FROM near
    UNION ALL SELECT a.id FROM accounts a WHERE (SELECT count(*) FROM near) < @row_limit::int AND a.email LIKE (SELECT email_pattern FROM asked)
  ))
) p
WHERE CASE @show::text
    WHEN 'all' THEN true
    WHEN 'staff' THEN p.role = 'staff'
    WHEN 'no_sponsor' THEN p.status = 'approved' AND p.sponsor_id IS NULL AND NOT p.is_owner
    ELSE p.status = @show::text END
  AND (left(p.search_name, 40), p.id) > (@after_name::text, @after_id::uuid)
ORDER BY left(p.search_name, 40), p.id LIMIT @row_limit::int;

-- name: Get :one
SELECT p.display_name, a.email, coalesce(p.avatar_key, '')::text AS avatar_key, p.status, p.status_reason, p.role, p.is_owner,
  p.language, p.sponsor_id, p.created_at, p.active_at,
  coalesce((SELECT s.display_name FROM profiles s WHERE s.id = p.sponsor_id), '')::text AS sponsor_name,
  coalesce((SELECT i.display_name FROM invitations i WHERE i.id = p.awaited_sponsor_id), '')::text AS awaited_sponsor_name,
  coalesce((SELECT t.points FROM point_totals t WHERE t.profile_id = p.id), 0)::int AS points,
  coalesce((SELECT d.size FROM downline_sizes d WHERE d.leader_id = p.id), 0)::int AS downline_size,
  (SELECT count(*) FROM lesson_progress lp WHERE lp.profile_id = p.id AND (lp.lesson_id IN (SELECT l.id FROM live_lessons l)) IS TRUE) AS completed,
  (SELECT count(*) FROM live_lessons) AS lessons,
  (SELECT count(*) FROM sessions s WHERE s.account_id = a.id AND s.expires_at > @now) AS sign_ins
FROM profiles p JOIN accounts a ON a.id = p.auth_uid WHERE p.id = @id;

-- name: GetRole :one
SELECT role FROM profiles WHERE id = @id;

-- name: ListCourses :many
SELECT c.title, array_agg(l.id)::uuid[] AS lesson_ids
FROM live_lessons l JOIN courses c ON c.id = l.course_id GROUP BY c.id ORDER BY c.position, c.id;

-- name: ListMemberIDs :many
SELECT id FROM profiles WHERE approved_at IS NOT NULL ORDER BY left(search_name, 40), id;

-- name: Export :many
SELECT p.display_name, p.language, p.status, p.role, p.is_owner, p.approved_at, p.active_at,
  (SELECT a.email FROM accounts a WHERE a.id = p.auth_uid)::text AS email,
  coalesce((SELECT a.email FROM profiles s JOIN accounts a ON a.id = s.auth_uid WHERE s.id = p.sponsor_id), '')::text AS sponsor_email,
  coalesce((SELECT t.points FROM point_totals t WHERE t.profile_id = p.id), 0)::int AS points,
  (SELECT count(*) FROM certificates c WHERE c.profile_id = p.id) AS certificates,
  ARRAY(SELECT lp.lesson_id FROM lesson_progress lp WHERE lp.profile_id = p.id)::uuid[] AS completed_ids
FROM profiles p WHERE p.id = ANY(@ids::uuid[]) ORDER BY left(p.search_name, 40), p.id;
