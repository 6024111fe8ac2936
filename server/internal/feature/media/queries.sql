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

-- name: ListOwnedFiles :many
SELECT key FROM uploads WHERE owner_id = @owner_id::uuid AND purpose = ANY(@purposes::text[]) AND state = 'attached' ORDER BY key;

-- name: ReleaseOwned :exec
UPDATE uploads SET state = 'released', owner_id = NULL
WHERE owner_id = @owner_id::uuid AND (purpose = ANY(@purposes::text[]) OR state <> 'attached');

-- name: VacateFolders :exec
INSERT INTO vacated_folders (folder) SELECT unnest(@folders::text[]) ON CONFLICT DO NOTHING;

-- name: ListVacatedFolders :many
SELECT v.folder, EXISTS (SELECT FROM uploads u WHERE u.owner_id IS NULL AND starts_with(u.key, v.folder)) AS is_in_use
FROM vacated_folders v
WHERE NOT EXISTS (SELECT FROM uploads u WHERE u.state <> 'attached' AND u.owner_id IS NULL AND starts_with(u.key, v.folder));

-- name: ForgetFolder :exec
DELETE FROM vacated_folders WHERE folder = @folder;
