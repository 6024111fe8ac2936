-- name: GetPlayback :one
SELECT v.id, v.large_key, v.small_key, v.poster_key, v.seconds, v.width, v.height, coalesce(p.seconds, 0)::int AS position,
  ARRAY(SELECT c.language FROM captions c WHERE c.lesson_id = v.lesson_id ORDER BY c.language)::text[] AS languages
FROM videos v LEFT JOIN watch_positions p ON p.video_id = v.id AND p.profile_id = @profile_id
WHERE v.lesson_id = @lesson_id AND v.state = 'ready';

-- name: SavePosition :execrows
INSERT INTO watch_positions (profile_id, video_id, seconds, watched_at)
SELECT @profile_id, v.id, @seconds, @now FROM videos v WHERE v.id = @video_id AND v.state = 'ready'
ON CONFLICT (profile_id, video_id) DO UPDATE SET seconds = excluded.seconds, watched_at = excluded.watched_at;

-- name: GetCaptions :one
SELECT starts, ends, texts FROM captions WHERE lesson_id = @lesson_id AND language = @language;

-- A lesson without captions gives one row of nulls, and an unknown lesson none.
-- name: ListCaptions :many
SELECT c.language, c.cue_count FROM lessons l LEFT JOIN captions c ON c.lesson_id = l.id WHERE l.id = @lesson_id ORDER BY c.language;

-- name: SaveCaptions :exec
INSERT INTO captions (lesson_id, language, starts, ends, texts) VALUES (@lesson_id, @language, @starts, @ends, @texts)
ON CONFLICT (lesson_id, language) DO UPDATE SET starts = excluded.starts, ends = excluded.ends, texts = excluded.texts;

-- name: DeleteCaptions :exec
DELETE FROM captions WHERE lesson_id = @lesson_id AND language = @language;

-- name: DeleteAllCaptions :exec
DELETE FROM captions WHERE lesson_id = @lesson_id;
