-- name: HasTeam :one
SELECT EXISTS (SELECT FROM team);

-- name: ListPossibleFiles :many
SELECT u.key FROM uploads u UNION ALL SELECT p.key || '.small.jpg' FROM uploads p WHERE p.content_type = 'image/jpeg';
