-- name: Send :exec
INSERT INTO notifications (profile_id, type, target_id, actor_id, subject, outcome, created_at)
SELECT p.id, @type, @target_id, sqlc.narg(actor_id), @subject, @outcome, @created_at
FROM profiles p WHERE p.id = ANY(@recipient_ids::uuid[]);

-- name: ListStaff :many
SELECT id FROM profiles WHERE role = 'staff' AND status = 'approved' AND id <> @except_id;

-- name: Settle :exec
UPDATE notifications SET read = true WHERE id IN (
  SELECT n.id FROM notifications n
  WHERE n.type = @type AND n.target_id = ANY(@target_ids::uuid[]) AND NOT n.read
  ORDER BY n.id FOR UPDATE -- the order of ReadAll, so that the two cannot deadlock
);

-- name: ReadAll :exec
UPDATE notifications SET read = true WHERE id IN (
  SELECT n.id FROM notifications n WHERE n.profile_id = @profile_id AND NOT n.read ORDER BY n.id FOR UPDATE
);

-- name: Read :one
UPDATE notifications SET read = true WHERE id = @id AND profile_id = @profile_id RETURNING id;

-- name: CountUnread :one
SELECT count(*) FROM notifications WHERE profile_id = @profile_id AND NOT read;

-- name: List :many
SELECT n.id, n.type, n.target_id, n.subject, n.outcome, n.read, n.created_at,
  coalesce(actor.display_name, '')::text AS actor_name
FROM notifications n LEFT JOIN profiles actor ON actor.id = n.actor_id
WHERE n.profile_id = @profile_id AND (n.created_at, n.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY n.created_at DESC, n.id DESC LIMIT @row_limit;
