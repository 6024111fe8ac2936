-- name: Create :one
INSERT INTO contacts AS c (id, owner_id, name, phone, note, status, next_contact_at, numbers, identity, first_identity)
VALUES (@id, @owner_id, @name, @phone, @note, @status, @next_contact_at, @numbers, @identity, @first_identity)
ON CONFLICT (id) DO UPDATE SET status = c.status WHERE c.owner_id = @owner_id
RETURNING *;

-- name: Add :copyfrom
INSERT INTO contacts (id, owner_id, name, phone, note, status, next_contact_at, numbers, identity, first_identity)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: Get :one
SELECT * FROM contacts WHERE id = @id AND owner_id = @owner_id;

-- name: Update :one
UPDATE contacts SET name = @name, phone = @phone, note = @note, status = @status, next_contact_at = @next_contact_at,
  numbers = @numbers, identity = @identity
WHERE id = @id AND owner_id = @owner_id RETURNING *;

-- name: Delete :one
DELETE FROM contacts WHERE id = @id AND owner_id = @owner_id RETURNING id;

-- name: List :many
SELECT c.* FROM contacts c
WHERE c.owner_id = @owner_id AND (c.sort_name, c.id) > (@after_name::text, @after_id::uuid) AND c.status = ANY(@statuses::text[])
ORDER BY c.sort_name, c.id LIMIT @row_limit;

-- name: Search :many
SELECT c.* FROM contacts c
WHERE c.owner_id = @owner_id AND (c.sort_name, c.id) > (@after_name::text, @after_id::uuid) AND c.status = ANY(@statuses::text[])
  AND ((c.sort_name || ' ' || c.search_note) LIKE ALL (ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word)) OR c.numbers LIKE ANY (@number_patterns::text[]))
ORDER BY c.sort_name, c.id LIMIT @row_limit;

-- name: ListDue :many
SELECT c.* FROM contacts c
WHERE c.owner_id = @owner_id AND c.next_contact_at IS NOT NULL AND c.next_contact_at <= @today
  AND (c.next_contact_at, c.id) > (@after_date::date, @after_id::uuid)
ORDER BY c.next_contact_at, c.id LIMIT @row_limit;

-- name: CountDue :one
SELECT count(*) FROM contacts WHERE owner_id = @owner_id AND next_contact_at IS NOT NULL AND next_contact_at <= @today;

-- name: AwaitOtherImports :exec
SELECT pg_advisory_xact_lock(hashtextextended('contact import ' || @owner_id::uuid, 0));

-- name: ListIdentities :many
SELECT identity, first_identity FROM contacts WHERE owner_id = @owner_id;
