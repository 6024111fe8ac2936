-- name: Get :one
SELECT * FROM invitations WHERE id = @id;

-- name: GetSponsorName :one
SELECT sponsor_name(i)::text FROM invitations i WHERE i.id = @id;

-- Without coalesce the planner expects so few matches that it sorts all names instead.
-- name: List :many
SELECT sqlc.embed(i), sponsor_name(i)::text AS sponsor_name, left(i.search_name, 40)::text AS sort_name
FROM invitations i
WHERE (left(i.search_name, 40), i.id) > (@after_name::text, @after_id::uuid)
  AND coalesce(strpos(i.email, @email::text) > 0 OR i.search_name LIKE ALL(ARRAY(SELECT containing(word) FROM unnest(@words::text[]) word)), false)
ORDER BY left(i.search_name, 40), i.id LIMIT @row_limit;

-- name: Count :one
SELECT count(*) AS total, count(*) FILTER (WHERE expires_at <= @now) AS expired,
  count(*) FILTER (WHERE expires_at > @now AND mail = 'queued') AS queued,
  count(*) FILTER (WHERE expires_at > @now AND mail IN ('none', 'failed')) AS unsent
FROM invitations;

-- name: Renew :one
UPDATE invitations SET email = coalesce(nullif(@email::text, ''), email),
  link_serial = link_serial + 1, expires_at = @expires_at, mail = @mail, mail_attempts = 0, mail_due_at = @now
WHERE id = @id RETURNING id;

-- name: RenewExpired :execrows
UPDATE invitations SET link_serial = link_serial + 1, expires_at = @expires_at, mail = @mail, mail_attempts = 0, mail_due_at = @now
WHERE expires_at <= @now;

-- name: QueueUnsent :execrows
UPDATE invitations SET mail = 'queued', mail_attempts = 0, mail_due_at = @now WHERE expires_at > @now AND mail IN ('none', 'failed');

-- Claiming sets the next try, so no transaction stays open while the mail server answers.
-- name: ClaimLetter :one
UPDATE invitations i SET mail_attempts = i.mail_attempts + 1, mail_due_at = sqlc.arg(now)::timestamptz + make_interval(mins => 5 << i.mail_attempts)
WHERE i.id = (SELECT d.id FROM invitations d WHERE d.mail = 'queued' AND d.mail_due_at <= @now::timestamptz ORDER BY d.mail_due_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
RETURNING i.*;

-- name: NoteLetter :exec
UPDATE invitations SET mail = @mail WHERE id = @id AND link_serial = @link_serial;
