-- name: TakeTurn :one
SELECT s.failures FROM push_sender s
WHERE s.paused_until <= @now AND EXISTS (SELECT FROM pushes o WHERE o.ticket IS NULL AND o.due_at <= @now)
FOR UPDATE SKIP LOCKED;

-- name: Pause :exec
UPDATE push_sender SET failures = @failures, paused_until = @paused_until;

-- name: ClaimUnsent :many
-- Messages go first, so that a conversation does not wait behind an announcement to everyone.
SELECT id FROM pushes WHERE ticket IS NULL AND due_at <= @now ORDER BY message_id IS NULL, due_at LIMIT @row_limit FOR UPDATE SKIP LOCKED;

-- name: ListDeliverable :many
-- The claimed rows that their readers may still be told. Of one conversation's messages, only the newest counts.
SELECT o.id, o.created_at, d.token, reader.language,
  coalesce(c.muted, '{}')::text[] AS muted, n.id AS notification_id, n.type, n.target_id, n.subject, n.outcome,
  coalesce((SELECT actor.display_name FROM visible_profiles(d.profile_id) actor WHERE actor.id = n.actor_id), '')::text AS actor_name,
  coalesce(CASE WHEN c.preview THEN m.text END, '')::text AS preview
FROM pushes o
JOIN push_devices d ON d.session_id = o.session_id
JOIN sessions s ON s.id = d.session_id AND s.expires_at > @now
JOIN profiles reader ON reader.id = d.profile_id
LEFT JOIN push_preferences c ON c.profile_id = d.profile_id
LEFT JOIN messages m ON m.id = o.message_id
JOIN notifications n ON n.id = coalesce(o.notification_id, (
  SELECT open.id FROM notifications open
  WHERE open.profile_id = d.profile_id AND open.target_id = m.conversation_id AND open.type = 'message' AND NOT open.read
))
WHERE o.id = ANY(@ids::bigint[])
  AND (reader.status = 'approved' OR (reader.status = 'rejected' AND n.type = 'approval'))
  AND (SELECT NOT seen.read FROM visible_notifications(d.profile_id) seen WHERE seen.id = n.id)
  AND (m.id IS NULL OR m.id = (
    SELECT newest.id FROM unread_messages(d.profile_id) newest WHERE newest.conversation_id = m.conversation_id ORDER BY newest.position DESC LIMIT 1
  ))
ORDER BY o.id;

-- name: AwaitReceipts :exec
UPDATE pushes o SET ticket = sent.ticket, sent_at = @now::timestamptz, due_at = @due_at
FROM (SELECT unnest(@ids::bigint[]) AS id, unnest(@tickets::text[]) AS ticket) sent WHERE o.id = sent.id;

-- name: SendAgainLater :exec
UPDATE pushes SET ticket = NULL, sent_at = NULL, refusals = refusals + 1,
  due_at = sqlc.arg(now)::timestamptz + interval '30 seconds' * power(2, least(refusals, 7))
WHERE id = ANY(@ids::bigint[]);

-- name: DropDevices :exec
-- A phone that registered again after the push is spared.
DELETE FROM push_devices d USING pushes o
WHERE o.id = ANY(@ids::bigint[]) AND d.session_id = o.session_id AND d.registered_at <= coalesce(o.sent_at, @now::timestamptz);

-- name: Finish :exec
DELETE FROM pushes WHERE id = ANY(@ids::bigint[]);

-- name: ClaimReceipts :many
-- Moving due_at is the claim, and has a receipt that is not there yet asked for again.
UPDATE pushes SET due_at = @again_at WHERE id IN (
  SELECT o.id FROM pushes o WHERE o.ticket IS NOT NULL AND o.due_at <= @now ORDER BY o.due_at LIMIT @row_limit FOR UPDATE SKIP LOCKED
) RETURNING id, ticket::text AS ticket;

-- name: Expire :exec
DELETE FROM pushes WHERE id IN (SELECT o.id FROM pushes o WHERE coalesce(o.sent_at, o.created_at) <= @before::timestamptz FOR UPDATE SKIP LOCKED);
