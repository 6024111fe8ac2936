-- name: Count :one
INSERT INTO throttles AS t (key, hits, resets_at) VALUES (@key, 1, @resets_at)
ON CONFLICT (key) DO UPDATE SET
  hits = CASE WHEN t.resets_at <= @now THEN 1 ELSE t.hits + 1 END,
  resets_at = CASE WHEN t.resets_at <= @now THEN excluded.resets_at ELSE t.resets_at END
RETURNING hits, resets_at;

-- name: Refund :exec
UPDATE throttles SET hits = hits - 1 WHERE key = @key AND hits > 0;

-- name: DeleteExpired :exec
DELETE FROM throttles WHERE resets_at <= @now;
