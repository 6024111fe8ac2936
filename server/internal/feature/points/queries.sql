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
WITH viewer AS MATERIALIZED (SELECT asked.id, s.blocked::uuid[] AS blocked, s.shunned::uuid[] AS shunned FROM unnest(@viewer_ids::uuid[]) asked(id), sight(asked.id) s)
SELECT p.id, top.points, p.display_name, coalesce(p.avatar_key, '') AS avatar_key,
  ARRAY(SELECT v.id FROM viewer v WHERE NOT can_see(v.id, v.blocked, v.shunned, p.id, p.id, p.visibility))::uuid[] AS unseen_by
FROM (
  SELECT s.profile_id, s.points FROM point_scores s
  WHERE s.period = period_of(@day::date) AND s.points > 0 AND s.profile_id <> ALL(ARRAY(SELECT u.id FROM unranked_profiles u))
  ORDER BY s.points DESC, s.profile_id LIMIT @row_limit
) top
JOIN LATERAL (SELECT v.id, v.display_name, v.avatar_key, v.visibility FROM profiles v WHERE v.id = top.profile_id LIMIT 1) p ON true
ORDER BY top.points DESC, top.profile_id;

-- Each counts only those between them and the next better of the people asked for, so all share one walk of the index.
-- Counting everyone and taking away the few unranked needs no look at each one's profile.
-- name: ListRanks :many
WITH asked AS MATERIALIZED (
  SELECT a.place, coalesce((SELECT s.points FROM point_scores s WHERE s.profile_id = a.id AND s.period = period_of(@day::date)), 0) AS points
  FROM unnest(@profile_ids::uuid[]) WITH ORDINALITY AS a(id, place)
), unranked AS MATERIALIZED (
  SELECT (SELECT s.points FROM point_scores s WHERE s.profile_id = u.id AND s.period = period_of(@day::date)) AS points FROM unranked_profiles u
)
SELECT mine.points::int AS points, (1 - (SELECT count(*) FROM unranked u WHERE u.points > mine.points) + sum((
  SELECT count(*) FROM point_scores s WHERE s.period = period_of(@day::date) AND s.points > mine.points AND s.points <= mine.next_better
)) OVER (ORDER BY mine.points DESC))::int AS rank
FROM (SELECT a.place, a.points, lag(a.points, 1, 2147483647) OVER (ORDER BY a.points DESC) AS next_better FROM asked a) mine
ORDER BY mine.place;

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

-- name: DeleteLevels :exec
DELETE FROM levels;

-- name: CreateLevel :exec
INSERT INTO levels (id, name, preset, min_points) VALUES (@id, @name, @preset, @min_points);

-- name: EraseEvents :exec
DELETE FROM point_events WHERE profile_id = @profile_id;
