-- name: Open :one
INSERT INTO conversations AS c (id, member_a, member_b, last_message_at)
SELECT @id, least(@viewer_id::uuid, p.id), greatest(@viewer_id::uuid, p.id), @now
FROM visible_profiles(@viewer_id) p WHERE p.id = @peer_id::uuid AND p.id <> @viewer_id::uuid AND p.status = 'approved'
ON CONFLICT (member_a, member_b) DO UPDATE SET last_position = c.last_position
RETURNING id;

-- name: GetConversation :one
SELECT c.id, c.peer_id,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role,
  EXISTS (SELECT FROM reachable_by(@viewer_id) r WHERE r.id = c.peer_id) AS is_open,
  EXISTS (SELECT FROM blocks b WHERE b.blocker_id = @viewer_id::uuid AND b.blocked_id = c.peer_id) AS is_blocked,
  (SELECT count(*) FROM unread_messages(@viewer_id) u WHERE u.conversation_id = c.id) AS unread,
  coalesce((SELECT min(m.position) - 1 FROM messages m WHERE m.unread_by = c.peer_id AND m.conversation_id = c.id),
    CASE WHEN c.peer_id IS NULL THEN 0 ELSE c.last_position END)::bigint AS peer_read_up_to
FROM conversation_sides c LEFT JOIN visible_profiles(@viewer_id) p ON p.id = c.peer_id
WHERE c.viewer_id = @viewer_id::uuid AND c.id = @id::uuid;

-- name: ListConversations :many
SELECT c.id, c.last_message_at, c.peer_id,
  coalesce(p.display_name, '')::text AS display_name, coalesce(p.avatar_key, '')::text AS avatar_key, coalesce(p.role, '')::text AS role,
  coalesce(u.total, 0)::bigint AS unread,
  coalesce(left(m.text, 120), '')::text AS preview, coalesce(m.sender_id = @viewer_id::uuid, false)::boolean AS is_mine,
  (m.read_at IS NOT NULL)::boolean AS is_read
FROM (
  SELECT mine.id, mine.peer_id, mine.last_message_at FROM conversation_sides mine
  WHERE mine.viewer_id = @viewer_id::uuid AND mine.last_position > 0 AND (mine.last_message_at, mine.id) < (@before_time::timestamptz, @before_id::uuid)
  ORDER BY mine.last_message_at DESC, mine.id DESC LIMIT @row_limit
) c
LEFT JOIN visible_profiles(@viewer_id) p ON p.id = c.peer_id
LEFT JOIN (SELECT n.conversation_id, count(*) AS total FROM unread_messages(@viewer_id) n GROUP BY n.conversation_id) u ON u.conversation_id = c.id
LEFT JOIN LATERAL (
  SELECT v.text, v.sender_id, v.read_at FROM visible_messages(@viewer_id) v WHERE v.conversation_id = c.id ORDER BY v.position DESC LIMIT 1
) m ON true
ORDER BY c.last_message_at DESC, c.id DESC;

-- name: CountUnread :one
SELECT count(*) FROM unread_messages(@viewer_id);

-- name: IsMember :one
SELECT EXISTS (SELECT FROM conversation_sides c WHERE c.viewer_id = @viewer_id::uuid AND c.id = @id::uuid);

-- name: ListMessages :many
SELECT m.id, m.position, m.sender_id, m.text, m.visibility, m.created_at, m.read_at
FROM visible_messages(@viewer_id) m
WHERE m.conversation_id = @id::uuid AND m.position < @before_position::bigint AND EXISTS (SELECT FROM conversation_sides c WHERE c.viewer_id = @viewer_id::uuid AND c.id = @id::uuid)
ORDER BY m.position DESC LIMIT @row_limit;

-- name: GetOwnMessage :one
SELECT m.id, m.position, m.sender_id, m.text, m.visibility, m.created_at, m.read_at
FROM messages m WHERE m.id = @id::uuid AND m.sender_id = @sender_id::uuid AND m.conversation_id = @conversation_id::uuid;

-- A conversation's row is locked until the commit, so positions become visible in order.
-- name: Send :many
WITH locked AS MATERIALIZED (
  SELECT c.id, c.member_a, c.member_b, c.last_position, c.last_message_at FROM conversations c
  WHERE c.id = ANY(@conversation_ids::uuid[]) ORDER BY c.id FOR NO KEY UPDATE
), asked AS (
  SELECT unnest(@ids::uuid[]) AS id, unnest(@conversation_ids::uuid[]) AS conversation_id, unnest(@sender_ids::uuid[]) AS sender_id,
    unnest(@texts::text[]) AS text, generate_subscripts(@ids::uuid[], 1) AS place
), sent AS (
  INSERT INTO messages (id, conversation_id, position, sender_id, text, created_at, unread_by)
  SELECT a.id, c.id, c.last_position + row_number() OVER (PARTITION BY c.id ORDER BY a.place), a.sender_id, a.text,
    greatest(c.last_message_at, @now::timestamptz), peer.id
  FROM asked a JOIN locked c ON c.id = a.conversation_id AND a.sender_id IN (c.member_a, c.member_b), LATERAL (
    SELECT r.id FROM reachable_by(a.sender_id) r WHERE r.id = CASE a.sender_id WHEN c.member_a THEN c.member_b ELSE c.member_a END OFFSET 0
  ) peer
  RETURNING id, conversation_id, position, sender_id, created_at, unread_by
), moved AS (
  UPDATE conversations c SET (last_position, last_message_at) = (SELECT max(s.position), max(s.created_at) FROM sent s WHERE s.conversation_id = c.id)
  WHERE c.id = ANY(ARRAY(SELECT s.conversation_id FROM sent s))
)
SELECT s.id, s.conversation_id, s.position, s.sender_id, s.created_at, s.unread_by::uuid AS recipient_id FROM sent s;

-- name: LockConversation :one
SELECT c.id FROM conversations c WHERE c.id = @id::uuid AND @viewer_id::uuid IN (c.member_a, c.member_b) FOR NO KEY UPDATE;

-- name: MarkRead :many
UPDATE messages m SET unread_by = NULL, read_at = @now::timestamptz FROM sight(@viewer_id) s
WHERE m.unread_by = @viewer_id::uuid AND m.conversation_id = @conversation_id::uuid AND m.position <= @up_to::bigint AND m.sender_id <> ALL(s.blocked)
RETURNING m.sender_id;

-- name: HasUnread :one
SELECT EXISTS (SELECT FROM unread_messages(@viewer_id) m WHERE m.conversation_id = @conversation_id::uuid);
