-- name: GetTeam :one
SELECT name, time_zone, accent, logo_key, contact FROM team;

-- name: UpdateTeam :one
UPDATE team SET name = coalesce(sqlc.narg(name), name), time_zone = coalesce(sqlc.narg(time_zone), time_zone),
  accent = coalesce(sqlc.narg(accent), accent), contact = coalesce(sqlc.narg(contact), contact)
RETURNING logo_key;

-- name: SetLogo :exec
UPDATE team SET logo_key = @logo_key;

-- name: CreateTeam :execrows
INSERT INTO team (name, time_zone) VALUES (@name, @time_zone) ON CONFLICT DO NOTHING;

-- name: GetTexts :one
SELECT rules, privacy, contact, revision FROM team_texts WHERE language = @language;

-- A save that is repeated after a lost reply finds its own texts, and is no conflict.
-- name: SaveTexts :one
INSERT INTO team_texts AS t (language, rules, privacy, contact, revision) VALUES (@language, @rules, @privacy, @contact, 1)
ON CONFLICT (language) DO UPDATE SET rules = @rules, privacy = @privacy, contact = @contact, revision = t.revision + 1
WHERE t.revision = @revision OR (t.rules = @rules AND t.privacy = @privacy AND t.contact = @contact)
RETURNING revision;
