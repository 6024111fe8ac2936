-- These commits don't wait for the disk. Postgres writes in order, so the action's own commit takes its entry along.
-- name: Open :exec
INSERT INTO audit_entries (id, at, actor_id, operation, kind, choice, title, is_about_member, member_id, invitation_id, sponsor_id)
SELECT @id, @now, @actor_id::uuid, @operation, @kind, @choice, coalesce(s.title, ''), s.member_id IS NOT NULL, s.member_id, s.invitation_id,
  (SELECT p.id FROM profiles p WHERE p.id = sqlc.narg(sponsor_id)::uuid)
FROM (SELECT set_config('synchronous_commit', 'off', true)) unhurried
LEFT JOIN audit_subjects s ON s.id = @subject_id::uuid LIMIT 1;

-- What the action created has a title only now, and what it deleted keeps the one that it had.
-- name: Confirm :exec
UPDATE audit_entries e SET is_confirmed = true, count = sqlc.narg(count), title = coalesce(found.title, e.title),
  is_about_member = e.is_about_member OR found.member_id IS NOT NULL, member_id = coalesce(found.member_id, e.member_id)
FROM (
  SELECT s.title, s.member_id FROM (SELECT set_config('synchronous_commit', 'off', true)) unhurried
  LEFT JOIN audit_subjects s ON s.id = @subject_id::uuid LIMIT 1
) found
WHERE e.id = @id;

-- name: ConfirmForEach :exec
WITH batch AS (DELETE FROM audit_entries e WHERE e.id = @id RETURNING e.at, e.actor_id, e.operation, e.kind, e.choice)
INSERT INTO audit_entries (id, at, actor_id, operation, kind, choice, title, is_about_member, member_id, is_confirmed)
SELECT gen_random_uuid(), b.at, b.actor_id, b.operation, b.kind, b.choice, '', true, unnest(@member_ids::uuid[]), true
FROM batch b, (SELECT set_config('synchronous_commit', 'off', true)) unhurried;

-- name: Discard :exec
DELETE FROM audit_entries WHERE id = @id;

-- name: FollowClaim :exec
UPDATE audit_entries SET is_about_member = true, member_id = @member_id::uuid WHERE invitation_id = @invitation_id::uuid;

-- name: List :many
SELECT sqlc.embed(e),
  coalesce((SELECT p.display_name FROM profiles p WHERE p.id = e.actor_id), '')::text AS actor_name,
  coalesce((SELECT p.display_name FROM profiles p WHERE p.id = e.member_id), '')::text AS member_name,
  coalesce((SELECT p.display_name FROM profiles p WHERE p.id = e.sponsor_id), '')::text AS sponsor_name,
  coalesce((SELECT i.display_name FROM invitations i WHERE i.id = e.invitation_id), e.title)::text AS shown_title
FROM audit_entries e WHERE e.id = ANY(ARRAY(
  (SELECT a.id FROM audit_entries a WHERE @is_whole::boolean AND (a.at, a.id) < (@before_time::timestamptz, @before_id::uuid)
   ORDER BY a.at DESC, a.id DESC LIMIT @row_limit)
  UNION ALL
  (SELECT a.id FROM audit_entries a WHERE a.actor_id = @person_id::uuid AND NOT @is_whole::boolean AND (a.at, a.id) < (@before_time::timestamptz, @before_id::uuid)
   ORDER BY a.at DESC, a.id DESC LIMIT @row_limit)
  UNION ALL
  (SELECT a.id FROM audit_entries a WHERE a.member_id = @person_id::uuid AND (a.at, a.id) < (@before_time::timestamptz, @before_id::uuid)
   ORDER BY a.at DESC, a.id DESC LIMIT @row_limit)
))
ORDER BY e.at DESC, e.id DESC LIMIT @row_limit;
