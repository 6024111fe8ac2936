-- name: Create :execrows
INSERT INTO profiles (id, auth_uid, display_name, language, status, role, sponsor_id, sponsor_code, created_at)
VALUES (@id, @auth_uid, @display_name, @language, 'pending', 'member', @sponsor_id, @sponsor_code, @created_at)
ON CONFLICT (sponsor_code) DO NOTHING;

-- name: MakeOwner :exec
UPDATE profiles SET status = 'approved', role = 'staff', is_owner = true, approved_at = @now::timestamptz,
  display_name = @display_name, language = @language
WHERE id = @id;

-- name: SetRole :execrows
UPDATE profiles SET role = @role WHERE id = @id AND status = 'approved' AND NOT is_owner;

-- name: FindSponsor :one
SELECT id, display_name FROM profiles WHERE sponsor_code = @code AND status = 'approved';

-- name: GetMe :one
SELECT p.id, a.email, p.display_name, p.avatar_key, p.bio, p.language, p.status, p.status_reason, p.role, p.is_owner,
  p.sponsor_code, p.sponsor_id, p.visibility, p.created_at,
  coalesce(sponsor.display_name, '')::text AS sponsor_name, coalesce(t.points, 0)::int AS points
FROM profiles p
JOIN accounts a ON a.id = p.auth_uid
LEFT JOIN visible_profiles(@id) sponsor ON sponsor.id = p.sponsor_id
LEFT JOIN point_totals t ON t.profile_id = p.id
WHERE p.id = @id;

-- name: Update :one
UPDATE profiles SET
  display_name = coalesce(sqlc.narg(display_name), display_name),
  bio = coalesce(sqlc.narg(bio), bio),
  language = coalesce(sqlc.narg(language), language)
WHERE id = @id RETURNING avatar_key;

-- name: SetAvatar :exec
UPDATE profiles SET avatar_key = nullif(@avatar_key::text, '') WHERE id = @id;

-- name: ListApplicants :many
SELECT p.id, a.email, p.display_name, p.avatar_key, p.bio, p.language, p.status, p.status_reason, p.created_at,
  coalesce(sponsor.display_name, '')::text AS sponsor_name
FROM profiles p
JOIN accounts a ON a.id = p.auth_uid
LEFT JOIN profiles sponsor ON sponsor.id = p.sponsor_id
WHERE p.status <> 'approved' AND p.status = @status AND (p.created_at, p.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY p.created_at, p.id LIMIT @row_limit;

-- name: Approve :many
UPDATE profiles SET status = 'approved', status_reason = '', approved_at = @now::timestamptz WHERE id IN (
  SELECT p.id FROM profiles p WHERE p.id = ANY(@ids::uuid[]) AND p.status IN ('pending', 'rejected')
  ORDER BY p.id FOR NO KEY UPDATE -- one order, so that two overlapping batches cannot deadlock
) RETURNING id, sponsor_id;

-- name: LockStatus :one
SELECT status FROM profiles WHERE id = @id FOR NO KEY UPDATE;

-- name: Reject :exec
UPDATE profiles SET status = 'rejected', status_reason = @reason WHERE id = @id;

-- name: CountPending :one
SELECT count(*) FROM profiles WHERE status = 'pending';

-- name: Suspend :one
UPDATE profiles SET status = 'suspended', status_reason = @reason
WHERE id = @id AND role <> 'staff' AND status IN ('approved', 'suspended') RETURNING id;

-- name: Reinstate :exec
UPDATE profiles SET status = 'approved', status_reason = '' WHERE id = @id AND status = 'suspended';

-- name: LockProfile :one
SELECT display_name, bio, avatar_key, visibility FROM profiles WHERE id = @id AND approved_at IS NOT NULL FOR NO KEY UPDATE;

-- name: IsProfileVisible :one
SELECT EXISTS (SELECT FROM visible_profiles(@viewer_id) p WHERE p.id = @id::uuid);

-- name: SetVisibility :many
UPDATE profiles SET visibility = @visibility WHERE id = @id AND visibility <> @visibility RETURNING id;

-- name: LockTree :exec
SELECT lock_tree();

-- name: ChangeSponsor :one
UPDATE profiles p SET sponsor_id = sqlc.narg(sponsor_id), awaited_sponsor_id = NULL
WHERE p.id = @id AND (sqlc.narg(sponsor_id)::uuid IS NULL OR EXISTS (SELECT FROM profiles s WHERE s.id = sqlc.narg(sponsor_id) AND s.status = 'approved'))
RETURNING p.id;

-- name: NoteActivity :exec
UPDATE profiles SET active_at = @now::timestamptz WHERE id = @id AND (active_at IS NULL OR active_at < greatest(approved_at, @noted_before::timestamptz));

-- name: LockLeaver :one
SELECT is_owner, sponsor_id, awaited_sponsor_id FROM profiles WHERE id = @id FOR UPDATE;

-- name: PassRecruitsOn :exec
UPDATE profiles SET sponsor_id = sqlc.narg(heir_id), awaited_sponsor_id = coalesce(awaited_sponsor_id, sqlc.narg(awaited_heir_id))
WHERE sponsor_id = @leaver_id::uuid;

-- name: GiveUpOwnership :execrows
UPDATE profiles SET is_owner = false WHERE id = @id AND is_owner;

-- name: TakeOwnership :execrows
UPDATE profiles SET is_owner = true, role = 'staff' WHERE id = @id AND status = 'approved';

-- name: TakePlace :one
UPDATE profiles SET status = 'approved', status_reason = '', approved_at = coalesce(approved_at, @now::timestamptz),
  sponsor_id = coalesce(sqlc.narg(sponsor_id), sponsor_id), awaited_sponsor_id = sqlc.narg(awaited_sponsor_id)
WHERE id = @id AND status <> 'suspended' RETURNING id;

-- name: GatherRecruits :exec
UPDATE profiles SET sponsor_id = @sponsor_id::uuid, awaited_sponsor_id = nullif(awaited_sponsor_id, @invitation_id::uuid)
WHERE awaited_sponsor_id IS NOT NULL AND awaited_sponsor_id = ANY(@branch::uuid[]);

-- name: AwaitInstead :exec
UPDATE profiles SET awaited_sponsor_id = sqlc.narg(above_id) WHERE awaited_sponsor_id = @withdrawn_id::uuid;

-- name: GetOwnerID :one
SELECT id FROM profiles WHERE role = 'staff' AND is_owner;

-- name: FindApproved :one
SELECT p.id FROM profiles p JOIN accounts a ON a.id = p.auth_uid WHERE a.email = lower(trim(@email::text)) AND p.status = 'approved';
