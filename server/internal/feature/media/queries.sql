-- name: Create :exec
INSERT INTO uploads (key, owner_id, purpose, state, created_at) VALUES (@key, @owner_id::uuid, @purpose, 'awaited', @created_at);

-- name: Claim :one
UPDATE uploads SET state = 'receiving' WHERE key = @key AND state = 'awaited' RETURNING purpose;

-- name: Unclaim :exec
UPDATE uploads SET state = 'awaited' WHERE key = @key AND state = 'receiving';

-- name: Finish :one
UPDATE uploads SET state = 'stored', content_type = @content_type WHERE key = @key AND state = 'receiving' RETURNING key;

-- name: GetContentType :one
SELECT content_type FROM uploads WHERE key = @key AND state IN ('stored', 'attached');

-- name: Attach :execrows
UPDATE uploads SET state = 'attached'
WHERE key = @key AND owner_id = @owner_id::uuid AND purpose = @purpose AND state = 'stored';

-- name: Release :exec
UPDATE uploads SET state = 'released' WHERE key = ANY(@keys::text[]);

-- name: ReleaseAbandoned :exec
UPDATE uploads SET state = 'released' WHERE state <> 'attached' AND state <> 'released' AND created_at <= @created_before;

-- name: ListReleased :many
SELECT key FROM uploads WHERE state = 'released';

-- name: Delete :exec
DELETE FROM uploads WHERE key = @key;
