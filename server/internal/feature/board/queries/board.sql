-- name: ListFolders :many
SELECT f.id, f.name, f.position,
  (SELECT count(*) FROM resources r WHERE r.folder_id = f.id)::int AS resource_count,
  coalesce((SELECT r.key FROM resources r WHERE r.folder_id = f.id AND r.kind = 'image' ORDER BY r.position LIMIT 1), '')::text AS cover_key
FROM folders f WHERE (f.position, f.id) > (@after_position::bigint, @after_id::uuid)
ORDER BY f.position, f.id LIMIT @fetch_rows;

-- name: GetFolder :one
SELECT * FROM folders WHERE id = @id;

-- name: AddFolder :exec
INSERT INTO folders (id, name, created_by) VALUES (@id, @name, @created_by::uuid) ON CONFLICT DO NOTHING;

-- name: RenameFolder :one
UPDATE folders SET name = @name WHERE id = @id RETURNING *;

-- name: LockFolder :exec
SELECT FROM folders WHERE id = @id FOR UPDATE;

-- name: EmptyFolder :many
DELETE FROM resources WHERE id IN (SELECT r.id FROM resources r WHERE r.folder_id = @folder_id ORDER BY r.id FOR UPDATE) RETURNING key;

-- name: DeleteFolder :exec
DELETE FROM folders WHERE id = @id;

-- name: LockFolderPositions :many
SELECT position FROM folders WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: PlaceFolders :exec
UPDATE folders f SET position = placed.position
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@positions::bigint[]) AS position) placed WHERE f.id = placed.id;

-- name: ListResources :many
SELECT id, folder_id, kind, title, key, url, text, position FROM resources
WHERE folder_id = @folder_id AND (position, id) > (@after_position::bigint, @after_id::uuid)
ORDER BY position, id LIMIT @fetch_rows;

-- name: SearchResources :many
SELECT id, folder_id, kind, title, key, url, text, position FROM resources
WHERE search_text LIKE (SELECT containing(@q::text)) AND (position, id) > (@after_position::bigint, @after_id::uuid)
ORDER BY position, id LIMIT @fetch_rows;

-- name: GetResource :one
SELECT id, folder_id, kind, title, key, url, text, position FROM resources WHERE id = @id;

-- name: IsResourceBy :one
SELECT EXISTS (SELECT FROM resources WHERE id = @id AND created_by = @created_by::uuid);

-- name: AddResource :execrows
INSERT INTO resources (id, folder_id, kind, title, key, url, text, created_by)
VALUES (@id, @folder_id, @kind, @title, @key, @url, @text, @created_by::uuid) ON CONFLICT DO NOTHING;

-- name: EditResource :exec
UPDATE resources SET title = coalesce(sqlc.narg(title), title),
  url = coalesce(CASE kind WHEN 'link' THEN sqlc.narg(url)::text END, url),
  text = coalesce(CASE kind WHEN 'text' THEN sqlc.narg(text)::text END, text),
  folder_id = coalesce(sqlc.narg(folder_id), folder_id),
  position = CASE WHEN folder_id <> sqlc.narg(folder_id) THEN nextval(pg_get_serial_sequence('resources', 'position')) ELSE position END
WHERE id = @id;

-- name: DeleteResource :many
DELETE FROM resources WHERE id = @id RETURNING key;

-- name: LockResourcePositions :many
SELECT position FROM resources WHERE folder_id = @folder_id AND id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: PlaceResources :exec
UPDATE resources r SET position = placed.position
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@positions::bigint[]) AS position) placed WHERE r.id = placed.id;
