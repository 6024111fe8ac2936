-- name: HasTeam :one
SELECT EXISTS (SELECT FROM team);

-- name: GetOwnerAndHeir :one
SELECT o.id AS owner_id, h.id AS heir_id
FROM profiles o, profiles h JOIN accounts a ON a.id = h.auth_uid
WHERE o.is_owner AND a.email = lower(trim(@email::text)) AND h.status = 'approved';

-- name: ListPossibleFiles :many
SELECT u.key FROM uploads u UNION ALL SELECT p.key || '.small.jpg' FROM uploads p WHERE p.content_type = 'image/jpeg';
