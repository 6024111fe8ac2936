-- name: ListStarting :many
SELECT p.id, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role, left(p.bio, 100)::text AS bio, left(p.search_name, 40)::text AS sort_name
FROM visible_profiles(@viewer_id) p
WHERE p.status = 'approved'
  AND (left(p.search_name, 40), p.id) > (greatest(@after_name::text, trim(fold(@typed::text)) COLLATE "C"), @after_id::uuid)
  AND left(p.search_name, 40) < trim(fold(@typed::text)) || chr(1114111)
ORDER BY left(p.search_name, 40), p.id LIMIT @row_limit;

-- The other matches. This one walks the names in order, which suits a search too short for the trigram index.
-- name: Browse :many
SELECT p.id, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role, left(p.bio, 100)::text AS bio, left(p.search_name, 40)::text AS sort_name
FROM visible_profiles(@viewer_id) p
WHERE p.status = 'approved' AND (left(p.search_name, 40), p.id) > (@after_name::text, @after_id::uuid)
  -- Without coalesce the planner expects so few matches that it sorts all names instead.
  AND coalesce(p.search_name LIKE ALL(ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word))
    AND NOT starts_with(left(p.search_name, 40), (SELECT trim(fold(@typed::text)))), false)
ORDER BY left(p.search_name, 40), p.id LIMIT @row_limit;

-- name: Search :many
SELECT p.id, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role, left(p.bio, 100)::text AS bio, left(p.search_name, 40)::text AS sort_name
FROM visible_profiles(@viewer_id) p
WHERE p.search_name LIKE (SELECT containing(@longest_word::text)) AND p.search_name LIKE (SELECT containing(@last_word::text))
  AND p.status || '' = 'approved' -- keeps the planner from the index of Browse, which would read every name for a rare one
  AND (left(p.search_name, 40), p.id) > (@after_name::text, @after_id::uuid)
  AND p.search_name LIKE ALL(ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word))
  AND NOT starts_with(left(p.search_name, 40), (SELECT trim(fold(@typed::text))))
ORDER BY left(p.search_name, 40), p.id LIMIT @row_limit;

-- name: GetProfile :one
SELECT p.id, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role, p.bio, p.approved_at::timestamptz AS joined_at
FROM visible_profiles(@viewer_id) p WHERE p.id = @id::uuid AND p.status = 'approved';
