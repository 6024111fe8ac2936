-- name: Send :many
INSERT INTO notifications (profile_id, type, target_id, source_id, actor_id, official, subject, outcome, created_at)
SELECT r.id, @type, r.target_id, r.source_id, nullif(r.actor_id, '00000000-0000-0000-0000-000000000000'), @official, @subject, @outcome, @created_at
FROM (
  SELECT DISTINCT unnest(@recipient_ids::uuid[]) AS id, unnest(@target_ids::uuid[]) AS target_id,
    unnest(@source_ids::uuid[]) AS source_id, unnest(@actor_ids::uuid[]) AS actor_id
) r, sight(r.id) s
WHERE (SELECT true FROM profiles p WHERE p.id = r.id) AND (@official OR r.actor_id <> ALL(s.blocked)) AND r.target_id <> ALL(s.shunned)
ON CONFLICT (profile_id, target_id) WHERE type = 'message' AND NOT read DO NOTHING
RETURNING profile_id;

-- name: ListStaff :many
SELECT id FROM profiles WHERE role = 'staff' AND status = 'approved' AND id <> @except_id;

-- name: ListMembers :many
SELECT id FROM profiles WHERE status = 'approved' AND id <> @except_id;

-- name: Settle :many
UPDATE notifications SET read = true WHERE id IN (
  SELECT n.id FROM notifications n
  WHERE n.type = @type AND n.target_id = ANY(@target_ids::uuid[]) AND NOT n.read
  ORDER BY n.id FOR UPDATE -- the order of ReadAll, so that the two cannot deadlock
) RETURNING profile_id;

-- name: SettleFor :many
UPDATE notifications SET read = true WHERE id IN (
  SELECT n.id FROM notifications n
  WHERE n.profile_id = @profile_id AND n.type = @type AND n.target_id = @target_id AND NOT n.read ORDER BY n.id FOR UPDATE
) RETURNING profile_id;

-- name: Withdraw :many
WITH gone AS (
  DELETE FROM notifications WHERE id IN (
    SELECT n.id FROM notifications n
    WHERE n.type = ANY(@types::text[]) AND (n.target_id = ANY(@ids::uuid[]) OR (n.source_id <> n.target_id AND n.source_id = ANY(@ids::uuid[])))
    ORDER BY n.id FOR UPDATE
  ) RETURNING profile_id, read
)
SELECT DISTINCT gone.profile_id FROM gone WHERE NOT gone.read;

-- name: ReadAll :exec
UPDATE notifications SET read = true WHERE id IN (
  SELECT n.id FROM notifications n WHERE n.profile_id = @profile_id AND NOT n.read ORDER BY n.id FOR UPDATE
);

-- name: Read :one
UPDATE notifications SET read = true WHERE id = @id AND profile_id = @profile_id RETURNING id;

-- name: CountUnread :one
SELECT count(*) FROM visible_notifications(@profile_id) n WHERE NOT n.read;

-- name: List :many
SELECT n.id, n.type, n.target_id, n.subject, n.outcome, n.read, n.created_at,
  coalesce((SELECT actor.display_name FROM visible_profiles(@profile_id) actor WHERE actor.id = n.actor_id), '')::text AS actor_name
FROM visible_notifications(@profile_id) n
WHERE (n.created_at, n.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY n.created_at DESC, n.id DESC LIMIT @row_limit;

-- Joins, since a deletion can bring tens of thousands of ids.
-- name: Forget :many
WITH gone AS (
  DELETE FROM notifications WHERE id IN (
    SELECT n.id FROM unnest(@ids::uuid[]) AS item(id) JOIN notifications n ON n.target_id = item.id
    UNION SELECT n.id FROM unnest(@ids::uuid[]) AS item(id) JOIN notifications n ON n.source_id = item.id AND n.source_id <> n.target_id
  ) RETURNING profile_id, read
)
SELECT DISTINCT gone.profile_id FROM gone WHERE NOT gone.read;
