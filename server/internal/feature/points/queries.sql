-- name: Award :exec
WITH awarded AS (
  INSERT INTO point_events (profile_id, reason, cause_id, amount, created_at)
  VALUES (@profile_id, @reason, @cause_id, @amount, @created_at)
  ON CONFLICT DO NOTHING RETURNING profile_id, amount
)
INSERT INTO point_totals AS t (profile_id, points) SELECT awarded.profile_id, awarded.amount FROM awarded
ON CONFLICT (profile_id) DO UPDATE SET points = t.points + excluded.points;

-- name: ListLevelsWithTotal :many
SELECT sqlc.embed(levels), coalesce((SELECT t.points FROM point_totals t WHERE t.profile_id = @profile_id), 0)::int AS total
FROM levels ORDER BY levels.min_points;

-- name: ListLevels :many
SELECT * FROM levels ORDER BY min_points;

-- name: LockLevels :exec
LOCK TABLE levels IN EXCLUSIVE MODE;

-- name: DeleteLevels :many
DELETE FROM levels RETURNING id, preset;

-- name: CreateLevel :exec
INSERT INTO levels (id, name, preset, min_points) VALUES (@id, @name, @preset, @min_points);
