-- name: LockLesson :one
SELECT id FROM lessons WHERE id = @id FOR NO KEY UPDATE;

-- name: GetVideo :one
SELECT * FROM videos WHERE id = @id;

-- name: ListVideos :many
SELECT * FROM videos WHERE lesson_id = @lesson_id;

-- name: LockVideos :many
SELECT * FROM videos WHERE lesson_id = @lesson_id FOR UPDATE;

-- name: AddVideo :exec
INSERT INTO videos (id, lesson_id, name, size, touched_at) VALUES (@id, @lesson_id, @name, @size, @now);

-- name: DeleteVideo :exec
DELETE FROM videos WHERE id = @id;

-- name: AddPart :execrows
WITH grown AS (
  UPDATE videos v
  SET received = v.received + @length::bigint, touched_at = @now, state = CASE WHEN v.received + @length::bigint = v.size THEN 'waiting' ELSE v.state END
  WHERE v.id = @id AND v.state = 'uploading' AND v.received = @start::bigint
  RETURNING v.id
)
INSERT INTO video_parts (video_id, start, key) SELECT grown.id, @start::bigint, @key::text FROM grown;

-- name: ListParts :many
SELECT key FROM video_parts WHERE video_id = @video_id ORDER BY start;

-- name: DeleteParts :many
WITH emptied AS (UPDATE videos SET received = 0 WHERE id = @video_id AND state = 'failed')
DELETE FROM video_parts WHERE video_id = @video_id RETURNING key;

-- name: ResumeVideo :exec
UPDATE videos SET state = CASE WHEN received = size THEN 'waiting' ELSE 'uploading' END, failure = '', attempts = 0, touched_at = @now
WHERE id = @id AND state IN ('uploading', 'failed');

-- name: LockIdleVideos :many
SELECT * FROM videos
WHERE (state = 'uploading' OR (state = 'failed' AND received > 0)) AND touched_at <= @touched_before
FOR UPDATE SKIP LOCKED;

-- name: FailVideo :execrows
UPDATE videos SET state = 'failed', failure = @failure, claim = '', percent = 0, touched_at = @now WHERE id = @id AND state = @state AND claim = @claim;
