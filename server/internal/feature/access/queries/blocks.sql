-- name: Block :one
INSERT INTO blocks AS b (blocker_id, blocked_id, created_at)
SELECT @blocker_id, p.id, @now FROM profiles p WHERE p.id = @blocked_id AND p.id <> @blocker_id AND p.approved_at IS NOT NULL
ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = b.created_at
RETURNING blocked_id;

-- name: Unblock :exec
DELETE FROM blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: ListBlocks :many
SELECT b.blocked_id, b.created_at, (CASE WHEN p.visibility = 'shown' THEN p.display_name ELSE '' END)::text AS display_name
FROM blocks b JOIN profiles p ON p.id = b.blocked_id
WHERE b.blocker_id = @blocker_id AND (b.created_at, b.blocked_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY b.created_at DESC, b.blocked_id DESC LIMIT @row_limit;

-- name: Shun :exec
INSERT INTO shunned_items (viewer_id, item_id) VALUES (@viewer_id, @item_id) ON CONFLICT DO NOTHING;
