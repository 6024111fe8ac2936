-- name: ListEvents :many
SELECT sqlc.embed(e), (b.profile_id IS NOT NULL)::boolean AS booked
FROM events e LEFT JOIN LATERAL (
  SELECT mine.profile_id FROM bookings mine WHERE mine.profile_id = @viewer AND mine.event_id = e.id LIMIT 1
) b ON true
WHERE e.state <> 'removed' AND e.starts_at >= @from_time AND e.starts_at < @to_time
  AND (e.starts_at, e.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY e.starts_at, e.id LIMIT @fetch_rows;

-- name: GetNextEvent :one
SELECT sqlc.embed(e), EXISTS (SELECT FROM bookings b WHERE b.profile_id = @viewer AND b.event_id = e.id) AS booked
FROM events e
WHERE e.state <> 'removed' AND e.state = 'scheduled' AND e.starts_at > sqlc.arg(now)::timestamptz - interval '24 hours' AND e.ends_at > sqlc.arg(now)
ORDER BY e.starts_at, e.id LIMIT 1;

-- name: GetEvent :one
SELECT sqlc.embed(e), EXISTS (SELECT FROM bookings b WHERE b.profile_id = @viewer AND b.event_id = e.id) AS booked
FROM events e WHERE e.id = @id;

-- name: ShareEvent :one
SELECT * FROM events WHERE id = @id FOR SHARE;

-- name: AddEvents :exec
INSERT INTO events (id, series_id, week, weeks, title, description, kind, video_link, local_date, local_time, time_zone, starts_at, ends_at, created_by)
SELECT d.id, @series_id, d.week, sqlc.arg(weeks), @title, @description, @kind, @video_link, d.local_date, @local_time, @time_zone,
  d.starts_at, d.starts_at + make_interval(mins => @minutes::int), @created_by::uuid
FROM (
  SELECT unnest(@ids::uuid[]) AS id, generate_series(0, sqlc.arg(weeks)::int - 1) AS week,
    unnest(@local_dates::text[]) AS local_date, unnest(@starts::timestamptz[]) AS starts_at
) d
ORDER BY d.week;

-- name: LockDates :many
SELECT e.* FROM events chosen JOIN events e ON e.series_id = chosen.series_id AND e.week >= chosen.week
WHERE chosen.id = @id AND (e.id = chosen.id OR @following::boolean)
ORDER BY e.week FOR NO KEY UPDATE OF e;

-- name: SaveEvent :exec
UPDATE events SET title = @title, description = @description, kind = @kind, video_link = @video_link,
  local_date = @local_date, local_time = @local_time, time_zone = @time_zone, starts_at = @starts_at, ends_at = @ends_at,
  exceptions = @exceptions, state = @state, revision = revision + 1
WHERE id = @id;
