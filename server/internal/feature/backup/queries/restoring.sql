-- name: HasTeam :one
SELECT EXISTS (SELECT FROM team);

-- name: GetOwnerAndHeir :one
SELECT o.id AS owner_id, h.id AS heir_id
FROM profiles o, profiles h JOIN accounts a ON a.id = h.auth_uid
WHERE o.is_owner AND a.email = lower(trim(@email::text)) AND h.status = 'approved';
