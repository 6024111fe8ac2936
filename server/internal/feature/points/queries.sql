-- name: GetTimeZone :one
SELECT time_zone FROM team;

-- name: Award :exec
INSERT INTO point_events (cause_id, actor_id, profile_id, amount, day, reason)
VALUES (@cause_id, @profile_id, @profile_id, @amount, @day, @reason) ON CONFLICT DO NOTHING;

-- name: AwardPost :exec
WITH slot AS (
  INSERT INTO point_slots AS s (profile_id, day, used) VALUES (@profile_id, @day, 1)
  ON CONFLICT (profile_id, day) DO UPDATE SET used = s.used + 1 RETURNING s.used
)
INSERT INTO point_events (cause_id, actor_id, profile_id, amount, day, live, reason)
SELECT @post_id, @profile_id, @profile_id, @amount, @day, @live, 'post' FROM slot WHERE slot.used <= @slots::int;

-- name: SetPostsLive :exec
UPDATE point_events SET live = @live WHERE cause_id = ANY(@post_ids::uuid[]) AND reason IN ('post', 'like') AND live <> @live;

-- name: RevokePost :exec
DELETE FROM point_events WHERE cause_id = @post_id AND reason IN ('post', 'like');

-- name: ListLeaders :many
SELECT top.profile_id, top.points, coalesce(p.display_name, '') AS display_name, coalesce(p.avatar_key, '') AS avatar_key
FROM (
  SELECT s.profile_id, s.points FROM point_scores s
  WHERE s.period = period_of(@day::date) AND s.points > 0 AND s.profile_id <> ALL(ARRAY(SELECT u.id FROM unranked_profiles u))
  ORDER BY s.points DESC, s.profile_id LIMIT @row_limit
) top
LEFT JOIN LATERAL (SELECT v.display_name, v.avatar_key FROM visible_profiles(@viewer_id) v WHERE v.id = top.profile_id LIMIT 1) p ON true
ORDER BY top.points DESC, top.profile_id;

-- Counting everyone ahead and taking away the few unranked needs no look at each one's profile.
-- name: GetRank :one
SELECT mine.points, (1
  + (SELECT count(*) FROM point_scores s WHERE s.period = period_of(@day::date) AND s.points > mine.points)
  - (SELECT count(*) FROM unnest(ARRAY(SELECT u.id FROM unranked_profiles u)) unranked
     WHERE (SELECT s.points FROM point_scores s WHERE s.profile_id = unranked AND s.period = period_of(@day::date)) > mine.points)
)::int AS rank
FROM (
  SELECT coalesce(max(s.points), 0)::int AS points FROM point_scores s WHERE s.profile_id = @profile_id AND s.period = period_of(@day::date)
) mine;

-- name: ListDays :many
SELECT d.day, (
  SELECT jsonb_agg(to_jsonb(earned) ORDER BY earned.points DESC, earned.reason) FROM (
    SELECT e.reason, count(*) AS count, sum(e.amount) AS points FROM point_events e
    WHERE e.profile_id = @profile_id AND e.day = d.day AND e.live GROUP BY e.reason
  ) earned
)::jsonb AS earnings
FROM (
  SELECT DISTINCT e.day FROM point_events e WHERE e.profile_id = @profile_id AND e.day < @before_day AND e.live
  ORDER BY e.day DESC LIMIT @row_limit
) d
ORDER BY d.day DESC;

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

-- name: EraseEvents :exec
DELETE FROM point_events WHERE profile_id = @profile_id;
