-- name: CreateAccount :exec
INSERT INTO accounts (id, email, password_hash) VALUES (@id, @email, @password_hash);

-- name: FindAccount :one
SELECT a.id, a.password_hash, p.id AS profile_id
FROM accounts a JOIN profiles p ON p.auth_uid = a.id WHERE a.email = @email;

-- The lock keeps a sign-in with the old password from slipping past a reset.
-- name: CreateSession :execrows
INSERT INTO sessions (id, account_id, family_hash, current_hash, system, browser, signed_in_at, last_used_at, expires_at)
SELECT @id, a.id, @family_hash, @current_hash, @system, @browser, @now, @now, @expires_at
FROM accounts a WHERE a.id = @account_id AND a.password_hash = @password_hash FOR SHARE;

-- name: RotateSession :one
UPDATE sessions s SET previous_hash = @presented_hash, current_hash = @successor_hash, last_used_at = @now, expires_at = @expires_at
FROM profiles p
WHERE p.auth_uid = s.account_id AND s.family_hash = @family_hash AND s.expires_at > @now
  AND (s.current_hash = @presented_hash OR s.previous_hash = @presented_hash)
RETURNING s.id, s.account_id, p.id AS profile_id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE family_hash = @family_hash;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: ListCallers :many
SELECT asked.place::int AS place, p.id, p.auth_uid, p.status, p.language, p.role, p.is_owner
FROM unnest(@session_ids::uuid[]) WITH ORDINALITY AS asked(id, place)
JOIN profiles p ON p.auth_uid = (SELECT s.account_id FROM sessions s WHERE s.id = asked.id);

-- name: FindEnded :many
SELECT asked.id::uuid FROM unnest(@session_ids::uuid[]) AS asked(id) WHERE NOT EXISTS (
  SELECT FROM sessions s JOIN profiles p ON p.auth_uid = s.account_id WHERE s.id = asked.id AND p.status = 'approved'
);

-- name: DeleteSessionsOf :exec
DELETE FROM sessions s USING profiles p WHERE p.id = @profile_id AND s.account_id = p.auth_uid;

-- name: SuspendSessionsOf :exec
WITH ended AS (DELETE FROM sessions s USING profiles p WHERE p.id = @profile_id AND s.account_id = p.auth_uid RETURNING s.family_hash, s.account_id)
INSERT INTO suspended_sessions (family_hash, account_id) SELECT ended.family_hash, ended.account_id FROM ended;

-- name: IsSuspended :one
SELECT EXISTS (
  SELECT FROM suspended_sessions s JOIN profiles p ON p.auth_uid = s.account_id WHERE s.family_hash = @family_hash AND p.status = 'suspended'
);

-- name: DeleteReinstatedSessions :exec
DELETE FROM suspended_sessions s USING profiles p WHERE p.auth_uid = s.account_id AND p.status <> 'suspended';

-- name: GetAccount :one
SELECT a.id, a.email, p.id AS profile_id, p.display_name
FROM profiles p JOIN accounts a ON a.id = p.auth_uid WHERE p.id = @profile_id;

-- name: LockAccount :one
SELECT email, password_hash FROM accounts WHERE id = @id FOR NO KEY UPDATE;

-- name: SetPassword :exec
UPDATE accounts SET password_hash = @password_hash WHERE id = @id;

-- name: SetEmail :exec
UPDATE accounts SET email = @email WHERE id = @id;

-- name: DeleteAccount :exec
DELETE FROM accounts a USING profiles p WHERE p.id = @profile_id AND a.id = p.auth_uid;

-- name: ListDevices :many
SELECT s.id, s.system, s.browser, s.signed_in_at, s.last_used_at FROM sessions s JOIN profiles p ON p.auth_uid = s.account_id
WHERE p.id = @profile_id AND s.expires_at > @now AND (s.signed_in_at, s.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY s.signed_in_at DESC, s.id DESC LIMIT @row_limit;

-- name: DeleteDevice :one
DELETE FROM sessions s USING profiles p WHERE s.id = @id AND p.id = @profile_id AND s.account_id = p.auth_uid RETURNING s.id;

-- name: DeleteOtherDevices :exec
DELETE FROM sessions s USING profiles p WHERE s.id <> @kept_id AND p.id = @profile_id AND s.account_id = p.auth_uid;

-- name: PutCode :exec
INSERT INTO account_codes (account_id, purpose, code_hash, email, expires_at) VALUES (@account_id, @purpose, @code_hash, @email, @expires_at)
ON CONFLICT (account_id, purpose) DO UPDATE
SET code_hash = excluded.code_hash, email = excluded.email, expires_at = excluded.expires_at, wrong_tries = 0;

-- One statement counts and compares, so parallel guesses stay within the limit.
-- name: TryCode :one
UPDATE account_codes c SET wrong_tries = c.wrong_tries + (c.code_hash <> @code_hash)::int
FROM accounts a JOIN profiles p ON p.auth_uid = a.id
WHERE a.email = @email AND c.account_id = a.id AND c.purpose = @purpose AND c.expires_at > @now AND c.wrong_tries < @max_tries
RETURNING c.code_hash = @code_hash AS is_right, a.id AS account_id, p.id AS profile_id, p.display_name;

-- name: SpendCode :one
DELETE FROM account_codes WHERE account_id = @account_id AND purpose = @purpose AND code_hash = @code_hash RETURNING email;

-- name: CancelCodes :exec
WITH unsent AS (DELETE FROM letters l WHERE l.account_id = @account_id::uuid AND l.kind <> 'email_changed')
DELETE FROM account_codes c WHERE c.account_id = @account_id::uuid;

-- name: DeleteExpiredCodes :exec
DELETE FROM account_codes WHERE expires_at <= @now;

-- name: QueueReset :exec
INSERT INTO letters (account_id, kind, recipient, due_at)
SELECT a.id, 'reset', coalesce(a.email, ''), @now FROM (SELECT 1) one LEFT JOIN accounts a ON a.email = @email;

-- name: QueueLetter :exec
INSERT INTO letters (account_id, kind, recipient, due_at) VALUES (@account_id::uuid, @kind, @recipient, @now);

-- Claiming sets the next try, each later than the last, so no transaction stays open while the mail server answers.
-- name: ClaimLetter :one
UPDATE letters l SET attempts = l.attempts + 1, due_at = sqlc.arg(now)::timestamptz + make_interval(mins => 1 << l.attempts)
WHERE l.id = (SELECT d.id FROM letters d WHERE d.due_at <= @now::timestamptz ORDER BY d.id LIMIT 1 FOR UPDATE SKIP LOCKED)
RETURNING l.id, l.account_id, l.kind, l.recipient, l.attempts,
  coalesce((SELECT p.language FROM profiles p WHERE p.auth_uid = l.account_id), '')::text AS language;

-- name: FindLetter :one
SELECT id FROM letters WHERE id = @id;

-- name: DeleteLetter :exec
DELETE FROM letters WHERE id = @id;

-- name: RecordIssue :exec
INSERT INTO issued_codes (profile_id, issuer_id, issued_at) VALUES (@profile_id, @issuer_id::uuid, @now);

-- name: RecordUse :exec
UPDATE issued_codes SET used_at = @now::timestamptz WHERE id = (SELECT max(i.id) FROM issued_codes i WHERE i.profile_id = @profile_id);

-- name: ListIssuedCodes :many
SELECT i.issued_at, i.used_at, coalesce(p.display_name, '')::text AS issuer_name
FROM issued_codes i LEFT JOIN profiles p ON p.id = i.issuer_id
WHERE i.profile_id = @profile_id AND i.issued_at > @since ORDER BY i.used_at IS NULL, i.id DESC LIMIT 10;
