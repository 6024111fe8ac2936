-- name: Record :execrows
INSERT INTO decisions (id, action, member_id, staff_id, kind, item_id, item_text, hides_item, reason, created_at)
VALUES (@id, @action, @member_id, @staff_id::uuid, @kind, @item_id, @item_text, @hides_item, @reason, @now)
ON CONFLICT (id) DO NOTHING;

-- name: IsDecisionBy :one
SELECT EXISTS (SELECT FROM decisions WHERE id = @id AND staff_id = @staff_id::uuid);

-- name: ForgetHiding :exec
UPDATE decisions SET hides_item = false WHERE member_id = @member_id AND kind = @kind AND item_id = @item_id AND hides_item;

-- name: GetOwnDecision :one
SELECT id, action, kind, item_text, hides_item, reason, created_at FROM decisions
WHERE id = @id AND member_id = @member_id AND action <> 'dismiss';

-- name: ListDecisions :many
SELECT d.id, d.action, d.kind, d.item_id, d.item_text, d.hides_item, d.reason, d.created_at, d.member_id,
  p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role, p.status AS member_status,
  coalesce(staff.display_name, '')::text AS staff_name,
  EXISTS (SELECT FROM swept_items s WHERE s.member_id = d.member_id) AS is_swept
FROM decisions d JOIN profiles p ON p.id = d.member_id LEFT JOIN profiles staff ON staff.id = d.staff_id
WHERE (d.created_at, d.id) < (@before_time::timestamptz, @before_id::uuid) AND (d.member_id <> @staff_id OR d.kind <> 'message')
ORDER BY d.created_at DESC, d.id DESC LIMIT @row_limit;

-- name: RememberSwept :exec
INSERT INTO swept_items (member_id, kind, item_id) SELECT @member_id, @kind, unnest(@item_ids::uuid[]) ON CONFLICT DO NOTHING;

-- An item that staff have since hidden by itself stays hidden.
-- name: TakeSwept :many
WITH taken AS (DELETE FROM swept_items s WHERE s.member_id = @member_id RETURNING s.kind, s.item_id)
SELECT taken.kind, taken.item_id FROM taken WHERE NOT EXISTS (
  SELECT FROM decisions d WHERE d.member_id = @member_id AND d.kind = taken.kind AND d.item_id = taken.item_id AND d.hides_item
) ORDER BY taken.kind, taken.item_id;
