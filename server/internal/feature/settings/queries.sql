-- name: GetTeam :one
SELECT name, time_zone FROM team;

-- name: CreateTeam :execrows
INSERT INTO team (name, time_zone) VALUES (@name, @time_zone) ON CONFLICT DO NOTHING;
