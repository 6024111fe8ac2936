-- name: ClaimVideo :one
UPDATE videos SET state = 'processing', claim = @claim, attempts = attempts + 1, percent = 0, touched_at = @now
WHERE id = (
  SELECT v.id FROM videos v WHERE v.state = 'waiting' OR (v.state = 'processing' AND v.touched_at <= @silent_since)
  ORDER BY v.touched_at LIMIT 1 FOR UPDATE SKIP LOCKED
)
RETURNING *;

-- name: RenewClaim :execrows
UPDATE videos SET percent = @percent, touched_at = @now WHERE id = @id AND claim = @claim;

-- name: ReturnClaim :exec
UPDATE videos SET state = 'waiting', claim = '', attempts = attempts - 1, percent = 0 WHERE id = @id AND claim = @claim;

-- name: FinishVideo :execrows
UPDATE videos
SET state = 'ready', claim = '', percent = 100, sha256 = @sha256, large_key = @large_key, small_key = @small_key, poster_key = @poster_key,
  seconds = @seconds, width = @width, height = @height
WHERE id = @id AND claim = @claim;
