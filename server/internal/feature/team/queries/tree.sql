-- name: GetOverview :one
SELECT me.sponsor_code, me.sponsor_id, coalesce((SELECT d.size FROM downline_sizes d WHERE d.leader_id = me.id), 0)::int AS size,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM profiles me LEFT JOIN visible_profiles(@viewer_id) p ON p.id = me.sponsor_id WHERE me.id = @viewer_id;

-- name: GetSize :one
SELECT coalesce((SELECT size FROM downline_sizes WHERE leader_id = @leader_id), 0)::int;

-- name: ListRecruits :many
SELECT r.id, r.approved_at::timestamptz AS approved_at FROM profiles r
WHERE r.sponsor_id = @sponsor_id::uuid AND (r.approved_at, r.id) > (@after_time::timestamptz, @after_id::uuid)
  AND (@sponsor_id = @leader_id::uuid OR EXISTS (SELECT FROM uplines u WHERE u.leader_id = @leader_id AND u.member_id = @sponsor_id AND u.depth < 10))
ORDER BY r.approved_at, r.id LIMIT @row_limit;

-- name: SearchSmall :many
SELECT p.id, p.approved_at::timestamptz AS approved_at
FROM uplines u, LATERAL (SELECT v.id, v.approved_at, v.search_name FROM visible_profiles(@leader_id) v WHERE v.id = u.member_id OFFSET 0) p
WHERE u.leader_id = @leader_id AND (p.approved_at, p.id) > (@after_time::timestamptz, @after_id::uuid)
  AND p.search_name LIKE ALL(ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word))
ORDER BY p.approved_at, p.id LIMIT @row_limit;

-- name: SearchLarge :many
SELECT p.id, p.approved_at::timestamptz AS approved_at FROM (
  SELECT v.id, v.approved_at FROM visible_profiles(@leader_id) v
  WHERE v.search_name LIKE (SELECT containing(@longest_word::text)) AND (v.approved_at, v.id) > (@after_time::timestamptz, @after_id::uuid)
    AND v.search_name LIKE ALL(ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word))
  ORDER BY v.approved_at, v.id OFFSET 0
) p
WHERE EXISTS (SELECT FROM uplines u WHERE u.leader_id = @leader_id AND u.member_id = p.id OFFSET 0)
ORDER BY p.approved_at, p.id LIMIT @row_limit;

-- OFFSET 0 keeps each look-up by key: the planner cannot know how few ids there are, or how large this downline is.
-- name: Describe :many
SELECT asked.id::uuid AS id, u.depth,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role,
  (c.member_id IS NOT NULL)::boolean AS is_coached,
  (u.depth < 10 AND EXISTS (SELECT FROM downline_sizes d WHERE d.leader_id = asked.id AND d.size > 0 OFFSET 0))::boolean AS has_recruits,
  (SELECT coalesce(sum(e.completed), 0) FROM enrollments e
   WHERE e.profile_id = c.member_id AND e.course_id <> ALL(ARRAY(SELECT o.id FROM courses o WHERE o.state <> 'published')))::bigint AS completed,
  (SELECT coalesce(sum(o.published_lessons), 0) FROM courses o WHERE o.state = 'published')::bigint AS lessons
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS asked(id, place)
CROSS JOIN LATERAL (SELECT x.depth FROM uplines x WHERE x.leader_id = @leader_id AND x.member_id = asked.id OFFSET 0) u
LEFT JOIN LATERAL (SELECT x.member_id FROM coached_by(@leader_id) x WHERE x.member_id = asked.id OFFSET 0) c ON true
LEFT JOIN LATERAL (SELECT x.display_name, x.avatar_key, x.role FROM visible_profiles(@leader_id) x WHERE x.id = asked.id OFFSET 0) p ON true
ORDER BY asked.place;

-- name: ListUpline :many
SELECT u.leader_id, coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM uplines u LEFT JOIN visible_profiles(@member_id) p ON p.id = u.leader_id
WHERE u.member_id = @member_id AND EXISTS (SELECT FROM coached_by(u.leader_id) c WHERE c.member_id = u.member_id)
ORDER BY u.depth;
