-- name: Count :many
INSERT INTO throttles AS t (key, hits, resets_at)
SELECT attempt.key, count(*), @resets_at FROM unnest(@keys::bytea[]) attempt(key) GROUP BY 1 ORDER BY 1
ON CONFLICT (key) DO UPDATE SET
  hits = excluded.hits + CASE WHEN t.resets_at <= @now THEN 0 ELSE t.hits END,
  resets_at = CASE WHEN t.resets_at <= @now THEN excluded.resets_at ELSE t.resets_at END
RETURNING key, hits, resets_at;

-- name: Refund :exec
UPDATE throttles SET hits = hits - 1 WHERE key = @key AND hits > 0;

-- name: DeleteExpired :exec
DELETE FROM throttles WHERE key IN (SELECT t.key FROM throttles t WHERE t.resets_at <= @now FOR UPDATE SKIP LOCKED);
