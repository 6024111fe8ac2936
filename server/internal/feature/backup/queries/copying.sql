-- The backup before an upgrade runs these on the schema of any earlier release.

-- name: ExportSnapshot :one
SELECT pg_export_snapshot()::text;

-- name: ListFiles :many
SELECT u.key FROM uploads u WHERE u.state IN ('stored', 'attached')
UNION ALL
SELECT p.key || '.small.jpg' FROM uploads p WHERE p.state IN ('stored', 'attached') AND p.content_type = 'image/jpeg';

-- name: IsFileKept :one
SELECT EXISTS (SELECT FROM uploads WHERE key = replace(@key::text, '.small.jpg', '') AND state IN ('stored', 'attached'));
