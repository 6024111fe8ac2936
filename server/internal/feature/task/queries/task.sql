-- name: Create :one
INSERT INTO tasks AS t (id, owner_id, title, due_at, done_at, created_at) VALUES (@id, @owner_id, @title, @due_at, @done_at, @now)
ON CONFLICT (id) DO UPDATE SET title = t.title WHERE t.owner_id = @owner_id AND t.assigned_by IS NULL
RETURNING *;

-- name: Find :one
SELECT id FROM tasks WHERE id = @id AND owner_id = @owner_id;

-- name: ListOpen :many
SELECT sqlc.embed(t), coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM tasks t LEFT JOIN LATERAL (SELECT * FROM visible_profiles(@owner_id) v WHERE v.id = t.assigned_by LIMIT 1) p ON true
WHERE t.owner_id = @owner_id AND t.done_at IS NULL AND t.place > @after_place
ORDER BY t.place LIMIT @row_limit;

-- name: ListDone :many
SELECT sqlc.embed(t), coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM tasks t LEFT JOIN LATERAL (SELECT * FROM visible_profiles(@owner_id) v WHERE v.id = t.assigned_by LIMIT 1) p ON true
WHERE t.owner_id = @owner_id AND t.done_at IS NOT NULL AND (t.done_at, t.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY t.done_at DESC, t.id DESC LIMIT @row_limit;

-- name: CountOpen :one
SELECT count(*) FROM tasks WHERE owner_id = @owner_id AND done_at IS NULL;

-- name: Update :one
UPDATE tasks SET title = @title, due_at = @due_at WHERE id = @id AND owner_id = @owner_id AND assigned_by IS NULL RETURNING *;

-- name: SetDone :one
UPDATE tasks SET done_at = CASE WHEN @done::boolean THEN coalesce(done_at, @now::timestamptz) END
WHERE id = @id AND owner_id = @owner_id RETURNING assigned_by;

-- name: Delete :one
DELETE FROM tasks WHERE id = @id AND owner_id = @owner_id AND assigned_by IS NULL RETURNING id;
