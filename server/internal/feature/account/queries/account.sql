-- name: GetSessionHolder :one
SELECT p.id FROM sessions s JOIN profiles p ON p.auth_uid = s.account_id WHERE s.id = @session_id;

-- Deletions take turns, since two could meet in the sponsor tree or on each other's posts.
-- name: AwaitTurn :exec
SELECT pg_advisory_xact_lock(hashtext('account deletion'));

-- name: LimitLockWaits :exec
SELECT set_config('lock_timeout', @milliseconds::text, true);

-- What goes with a member and is known elsewhere by its id alone.
-- name: ListItemsOf :many
SELECT @profile_id::uuid AS id
UNION ALL SELECT p.id FROM posts p WHERE p.author_id = @profile_id::uuid
UNION ALL SELECT c.id FROM posts p JOIN comments c ON c.post_id = p.id WHERE p.author_id = @profile_id::uuid
UNION ALL SELECT c.id FROM comments c WHERE c.author_id = @profile_id::uuid
UNION ALL SELECT r.id FROM reviews r WHERE r.profile_id = @profile_id::uuid
UNION ALL SELECT k.id FROM cases k WHERE k.author_id = @profile_id::uuid
UNION ALL SELECT k.item_id FROM cases k WHERE k.author_id = @profile_id::uuid;

-- name: RecordDeletion :exec
INSERT INTO deletions (mark, deleted_on) VALUES (@mark, sqlc.arg(now)::timestamptz::date) ON CONFLICT DO NOTHING;

-- name: ListMarks :many
SELECT mark FROM deletions ORDER BY deleted_on, mark;

-- name: ListProfileIDs :many
SELECT id FROM profiles;
