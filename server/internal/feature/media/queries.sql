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
UPDATE uploads SET state = 'released' WHERE state <> 'attached' AND state NOT IN ('held', 'released') AND created_at <= @created_before;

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

-- name: Stage :exec
INSERT INTO uploads (key, purpose, state, content_type, created_at) VALUES (@key, 'video', 'receiving', @content_type, @created_at);

-- name: KeepStaged :execrows
UPDATE uploads SET state = CASE WHEN content_type = '' THEN 'held' ELSE 'attached' END WHERE key = ANY(@keys::text[]) AND state = 'receiving';

-- The row may have been swept while its file was still being written.
-- name: Unstage :exec
INSERT INTO uploads (key, purpose, state, created_at) SELECT staged, 'video', 'released', @now FROM unnest(@keys::text[]) staged WHERE staged <> ''
ON CONFLICT (key) DO UPDATE SET state = 'released' WHERE uploads.state = 'receiving';

-- name: ReleaseLessons :exec
WITH released AS (
  UPDATE uploads SET state = 'released' WHERE purpose = 'video' AND split_part(key, '/', 2) = ANY(@lesson_ids::text[]) RETURNING key
)
INSERT INTO vacated_folders (folder) SELECT DISTINCT 'videos/' || split_part(key, '/', 2) FROM released ON CONFLICT DO NOTHING;
