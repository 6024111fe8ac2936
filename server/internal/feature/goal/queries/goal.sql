-- name: Create :one
INSERT INTO goals AS g (id, owner_id, title, target, current, deadline) VALUES (@id, @owner_id, @title, @target, @current_count, @deadline)
ON CONFLICT (id) DO UPDATE SET title = g.title WHERE g.owner_id = @owner_id
RETURNING *;

-- name: List :many
SELECT * FROM goals WHERE owner_id = @owner_id AND place > @after_place ORDER BY place LIMIT @row_limit;

-- name: Update :one
UPDATE goals SET title = @title, target = @target, deadline = @deadline, current = coalesce(sqlc.narg(current_count), current)
WHERE id = @id AND owner_id = @owner_id RETURNING *;

-- name: Step :one
WITH counted AS (
  INSERT INTO goal_steps (goal_id, id)
  SELECT own.id, @step_id FROM goals own WHERE own.id = @id AND own.owner_id = @owner_id FOR NO KEY UPDATE
  ON CONFLICT DO NOTHING RETURNING goal_id
)
UPDATE goals g SET current = least(g.current + (SELECT count(*) FROM counted), @highest::int)
WHERE g.id = @id AND g.owner_id = @owner_id RETURNING g.*;

-- name: Delete :one
DELETE FROM goals WHERE id = @id AND owner_id = @owner_id RETURNING *;
