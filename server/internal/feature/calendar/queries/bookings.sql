-- name: Book :exec
INSERT INTO bookings (event_id, profile_id, created_at, remind_at) VALUES (@event_id, @profile_id, @now, sqlc.narg(remind_at))
ON CONFLICT DO NOTHING;

-- name: Unbook :exec
DELETE FROM bookings WHERE profile_id = @profile_id AND event_id = @event_id;

-- name: CountBookings :one
SELECT count(*)::int FROM bookings WHERE event_id = @event_id;

-- name: ListBookings :many
SELECT b.profile_id, b.created_at, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role
FROM bookings b JOIN profiles p ON p.id = b.profile_id
WHERE b.event_id = @event_id AND (b.created_at, b.profile_id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY b.created_at, b.profile_id LIMIT @fetch_rows;

-- name: ListEarliestBookings :many
SELECT DISTINCT ON (b.profile_id) b.profile_id, b.event_id
FROM bookings b JOIN events e ON e.id = b.event_id JOIN profiles p ON p.id = b.profile_id
WHERE b.event_id = ANY(@event_ids::uuid[]) AND p.status = 'approved' AND p.id <> @except_id
ORDER BY b.profile_id, e.starts_at;

-- name: PlanReminders :exec
UPDATE bookings SET remind_at = sqlc.narg(remind_at) WHERE event_id = @event_id;

-- name: ListEventsToRemindOf :many
SELECT DISTINCT event_id FROM bookings WHERE remind_at IS NOT NULL AND remind_at <= @now::timestamptz;

-- name: ClaimReminders :many
UPDATE bookings b SET remind_at = sqlc.narg(next)
WHERE b.event_id = @event_id AND b.profile_id = ANY(ARRAY(
  SELECT due.profile_id FROM bookings due
  WHERE due.event_id = @event_id AND due.remind_at IS NOT NULL AND due.remind_at <= @now::timestamptz
  FOR NO KEY UPDATE SKIP LOCKED
))
RETURNING b.profile_id, EXISTS (SELECT FROM profiles p WHERE p.id = b.profile_id AND p.status = 'approved') AS approved;
