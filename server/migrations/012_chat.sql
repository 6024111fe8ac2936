-- +goose Up
-- A member is null once their account is deleted. The other keeps their own messages.
CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  member_a uuid REFERENCES profiles ON DELETE SET NULL,
  member_b uuid REFERENCES profiles ON DELETE SET NULL CHECK (member_a < member_b),
  -- No index holds these two, so that a message rewrites none of this table's.
  last_position bigint NOT NULL DEFAULT 0,
  last_message_at timestamptz NOT NULL,
  UNIQUE (member_a, member_b)
) WITH (fillfactor = 80);
CREATE INDEX ON conversations (member_b);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  position bigint NOT NULL,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text text NOT NULL,
  visibility visibility NOT NULL DEFAULT 'shown',
  created_at timestamptz NOT NULL,
  unread_by uuid REFERENCES profiles ON DELETE SET NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, position)
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (unread_by, conversation_id, position) WHERE unread_by IS NOT NULL;

-- Each conversation as each of its members sees it.
CREATE VIEW conversation_sides AS
SELECT id, member_a AS viewer_id, member_b AS peer_id, last_position, last_message_at FROM conversations
UNION ALL
SELECT id, member_b, member_a, last_position, last_message_at FROM conversations;

-- Within a conversation of the viewer's. A block leaves what was said readable.
CREATE FUNCTION visible_messages(viewer uuid) RETURNS SETOF messages LANGUAGE sql STABLE AS $$
  SELECT m.* FROM messages m, sight(viewer) s WHERE can_see(viewer, '{}', s.shunned, m.id, m.sender_id, m.visibility)
$$;

CREATE FUNCTION unread_messages(viewer uuid) RETURNS SETOF messages LANGUAGE sql STABLE AS $$
  SELECT m.* FROM messages m, sight(viewer) s
  WHERE m.unread_by = viewer AND can_see(viewer, s.blocked, s.shunned, m.id, m.sender_id, m.visibility)
$$;

-- Those whom the viewer can write to.
CREATE FUNCTION reachable_by(viewer uuid) RETURNS SETOF profiles LANGUAGE sql STABLE AS $$
  SELECT p.* FROM profiles p, sight(viewer) s WHERE p.status = 'approved' AND p.id <> ALL(s.blocked)
$$;
