-- name: CreateAccount :exec
INSERT INTO accounts (id, email, password_hash) VALUES (@id, @email, @password_hash);

-- name: FindAccount :one
SELECT a.id, a.password_hash, p.id AS profile_id
FROM accounts a JOIN profiles p ON p.auth_uid = a.id WHERE a.email = @email;

-- name: CreateSession :exec
INSERT INTO sessions (id, account_id, family_hash, current_hash, expires_at)
VALUES (@id, @account_id, @family_hash, @current_hash, @expires_at);

-- name: RotateSession :one
UPDATE sessions s SET previous_hash = @presented_hash, current_hash = @successor_hash, expires_at = @expires_at
FROM profiles p
WHERE p.auth_uid = s.account_id AND s.family_hash = @family_hash AND s.expires_at > @now
  AND (s.current_hash = @presented_hash OR s.previous_hash = @presented_hash)
RETURNING s.id, s.account_id, p.id AS profile_id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE family_hash = @family_hash;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: GetCaller :one
SELECT p.id, p.status, p.language, p.role
FROM sessions s JOIN profiles p ON p.auth_uid = s.account_id
WHERE s.id = @session_id AND s.account_id = @account_id;

-- name: FindEnded :many
SELECT asked.id::uuid FROM unnest(@session_ids::uuid[]) AS asked(id) WHERE NOT EXISTS (
  SELECT FROM sessions s JOIN profiles p ON p.auth_uid = s.account_id WHERE s.id = asked.id AND p.status = 'approved'
);

-- name: DeleteSessionsOf :exec
DELETE FROM sessions s USING profiles p WHERE p.id = @profile_id AND s.account_id = p.auth_uid;
