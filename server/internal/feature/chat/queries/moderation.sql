-- name: LockMessage :one
SELECT id, sender_id, conversation_id, text, visibility FROM messages WHERE id = @id FOR NO KEY UPDATE;

-- name: IsMessageVisible :one
SELECT EXISTS (SELECT FROM visible_messages(@viewer_id) m JOIN conversation_sides c ON c.id = m.conversation_id
  WHERE c.viewer_id = @viewer_id::uuid AND m.id = @id::uuid);

-- name: SetVisibility :one
UPDATE messages SET visibility = @visibility WHERE id = @id RETURNING unread_by;

-- name: HideAllBy :many
UPDATE messages SET visibility = 'hidden' WHERE sender_id = @sender_id AND visibility <> 'hidden' RETURNING id, conversation_id, unread_by;
