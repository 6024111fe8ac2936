-- name: Assign :many
INSERT INTO tasks (id, owner_id, assigned_by, batch_id, title, due_at, created_at)
SELECT gen_random_uuid(), p.id, @assigner_id::uuid, @batch_id::uuid, @title, @due_at, @now
FROM unnest(@owner_ids::uuid[]) p(id)
ORDER BY p.id -- so that two repeats at once cannot deadlock
ON CONFLICT (assigned_by, owner_id, batch_id) WHERE assigned_by IS NOT NULL DO NOTHING
RETURNING id, owner_id;

-- name: Cancel :one
DELETE FROM tasks WHERE id = @id AND assigned_by = @assigner_id::uuid RETURNING owner_id;

-- name: ListAssigned :many
SELECT sqlc.embed(t), coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM tasks t LEFT JOIN LATERAL (SELECT * FROM visible_profiles(@assigner_id) v WHERE v.id = t.owner_id LIMIT 1) p ON true
WHERE t.assigned_by = @assigner_id AND t.serial < @before_serial
  AND EXISTS (SELECT FROM coached_by(@assigner_id) c WHERE c.member_id = t.owner_id OFFSET 0)
ORDER BY t.serial DESC LIMIT @row_limit;

-- name: ListAssignedTo :many
SELECT sqlc.embed(t), coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role
FROM tasks t LEFT JOIN visible_profiles(@assigner_id) p ON p.id = t.owner_id
WHERE t.assigned_by = @assigner_id AND t.owner_id = @owner_id AND t.serial < @before_serial
  AND EXISTS (SELECT FROM coached_by(@assigner_id) c WHERE c.member_id = t.owner_id OFFSET 0)
ORDER BY t.serial DESC LIMIT @row_limit;
