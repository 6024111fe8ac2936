-- name: ReleaseOtherToken :exec
DELETE FROM push_devices WHERE session_id = @session_id AND token <> @token;

-- name: RegisterDevice :exec
INSERT INTO push_devices (session_id, profile_id, token, registered_at) VALUES (@session_id, @profile_id, @token, @now)
ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, profile_id = excluded.profile_id, registered_at = excluded.registered_at;

-- name: LockSession :one
SELECT id FROM sessions WHERE id = @id FOR NO KEY UPDATE;

-- name: ForgetDevice :exec
DELETE FROM push_devices WHERE session_id = @session_id;

-- name: GetPreferences :one
SELECT coalesce(c.muted, '{}')::text[] AS muted, coalesce(c.preview, false)::boolean AS preview
FROM profiles p LEFT JOIN push_preferences c ON c.profile_id = p.id WHERE p.id = @profile_id;

-- name: SetTopic :exec
INSERT INTO push_preferences AS c (profile_id, muted) VALUES (@profile_id, CASE WHEN @is_on::boolean THEN '{}' ELSE ARRAY[@topic::text] END)
ON CONFLICT (profile_id) DO UPDATE SET muted = array_remove(c.muted, @topic::text) || excluded.muted;

-- name: SetPreview :exec
INSERT INTO push_preferences (profile_id, preview) VALUES (@profile_id, @preview)
ON CONFLICT (profile_id) DO UPDATE SET preview = excluded.preview;
