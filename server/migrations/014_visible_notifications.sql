-- +goose Up
CREATE FUNCTION visible_notifications(viewer uuid) RETURNS SETOF notifications LANGUAGE sql STABLE AS $$
  SELECT n.* FROM notifications n, sight(viewer) s
  WHERE n.profile_id = viewer AND NOT ARRAY[n.target_id, n.source_id] && s.shunned
    AND (n.official OR n.actor_id IS NULL OR n.actor_id <> ALL(s.blocked))
    -- Someone else's comment goes with the post of a blocked author. What is hidden has been withdrawn.
    AND (s.blocked = '{}' OR n.type NOT IN ('reply', 'mention') OR EXISTS (SELECT FROM visible_posts(viewer) p WHERE p.id = n.target_id OFFSET 0))
$$;
