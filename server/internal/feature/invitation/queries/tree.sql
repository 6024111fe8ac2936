-- name: LockTree :exec
SELECT lock_tree();

-- name: FindKnown :many
SELECT i.email, i.id, true AS is_invited FROM unnest(@emails::text[]) asked(email) JOIN invitations i ON i.email = asked.email
UNION ALL
SELECT a.email, p.id, false FROM unnest(@emails::text[]) asked(email) JOIN accounts a ON a.email = asked.email
JOIN profiles p ON p.auth_uid = a.id WHERE p.approved_at IS NOT NULL;

-- name: Add :copyfrom
INSERT INTO invitations (id, email, display_name, language, sponsor_id, sponsor_invitation_id, expires_at, mail, mail_due_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- In both walks OFFSET 0 keeps each step a look-up by key, however small the table was when it was planned.
-- name: FindNearestMember :one
WITH RECURSIVE above AS (
  SELECT i.sponsor_id, i.sponsor_invitation_id FROM invitations i WHERE i.id = @id
  UNION ALL
  SELECT step.sponsor_id, step.sponsor_invitation_id
  FROM above, LATERAL (SELECT s.sponsor_id, s.sponsor_invitation_id FROM invitations s WHERE s.id = above.sponsor_invitation_id OFFSET 0) step
)
SELECT above.sponsor_id FROM above WHERE above.sponsor_invitation_id IS NULL;

-- name: ListBranch :many
WITH RECURSIVE branch AS (
  SELECT i.id FROM invitations i WHERE i.id = @id
  UNION ALL
  SELECT step.id FROM branch, LATERAL (SELECT r.id FROM invitations r WHERE r.sponsor_invitation_id = branch.id OFFSET 0) step
)
SELECT branch.id FROM branch;

-- name: Remove :exec
WITH passed_on AS (
  UPDATE invitations r SET sponsor_id = sqlc.narg(heir_id), sponsor_invitation_id = sqlc.narg(heir_invitation_id) WHERE r.sponsor_invitation_id = @id::uuid
)
DELETE FROM invitations i WHERE i.id = @id::uuid;

-- name: RemoveAll :execrows
DELETE FROM invitations;

-- name: PassRecruitsOn :exec
UPDATE invitations i SET sponsor_invitation_id = leaver.awaited_sponsor_id,
  sponsor_id = CASE WHEN leaver.awaited_sponsor_id IS NULL THEN leaver.sponsor_id END
FROM profiles leaver WHERE leaver.id = @leaver_id AND i.sponsor_id = leaver.id;

-- name: FindByEmailOf :one
SELECT i.* FROM profiles p JOIN accounts a ON a.id = p.auth_uid JOIN invitations i ON i.email = a.email WHERE p.id = @profile_id;
