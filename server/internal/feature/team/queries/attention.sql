-- Each of these gives people by their most urgent signal. The first starts from the downline, and the second from the signals.

-- name: AttentionSmall :many
SELECT top.member_id, top.urgency, top.since FROM (
  SELECT DISTINCT ON (s.member_id) s.member_id, s.urgency, s.since
  FROM signals_for(@leader_id, @now, @today) s
  WHERE s.member_id = ANY(ARRAY(SELECT c.member_id FROM coached_by(@leader_id) c))
  ORDER BY s.member_id, s.urgency DESC, s.since DESC
) top
WHERE (top.urgency, top.since, top.member_id) < (@before_urgency::int, @before_time::timestamptz, @before_id::uuid)
ORDER BY top.urgency DESC, top.since DESC, top.member_id DESC LIMIT @row_limit;

-- name: AttentionLarge :many
SELECT s.member_id, s.urgency, s.since FROM signals_for(@leader_id, @now, @today) s
WHERE (s.urgency, s.since, s.member_id) < (@before_urgency::int, @before_time::timestamptz, @before_id::uuid)
  AND (
    SELECT o.reason = s.reason AND o.subject_id = s.subject_id
    FROM coached_by(@leader_id) c, signals_for(@leader_id, @now, @today) o WHERE c.member_id = s.member_id AND o.member_id = s.member_id
    ORDER BY o.urgency DESC, o.since DESC, o.subject_id LIMIT 1
  )
ORDER BY s.urgency DESC, s.since DESC, s.member_id DESC LIMIT @row_limit;

-- name: ListSignals :many
SELECT s.member_id, s.reason, coalesce(CASE s.reason
    WHEN 'stuck' THEN (SELECT l.title FROM lessons l WHERE l.id = s.subject_id)
    WHEN 'certificate' THEN (SELECT c.title FROM courses c WHERE c.id = s.subject_id)
    WHEN 'overdue' THEN (SELECT t.title FROM tasks t WHERE t.id = s.subject_id)
  END, '')::text AS subject
FROM signals_for(@leader_id, @now, @today) s WHERE s.member_id = ANY(@ids::uuid[])
ORDER BY s.member_id, s.urgency DESC, s.since DESC;

-- name: ListPeople :many
SELECT p.id, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role FROM visible_profiles(@leader_id) p WHERE p.id = ANY(@ids::uuid[]);

-- name: DeleteEndedSignals :exec
DELETE FROM signals WHERE until < 'infinity' AND until <= @now;
