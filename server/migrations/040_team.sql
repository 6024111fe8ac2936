-- +goose Up
-- The one definition of "in my downline": a row for each leader within ten levels above a member who has been let in.
CREATE TABLE uplines (
  leader_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  depth int NOT NULL CHECK (depth BETWEEN 1 AND 10),
  PRIMARY KEY (leader_id, member_id) INCLUDE (depth)
);
CREATE INDEX ON uplines (member_id);

CREATE TABLE downline_sizes (
  leader_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  size int NOT NULL
);

-- Those of the downline whom a leader can follow and coach.
CREATE FUNCTION coached_by(leader uuid) RETURNS SETOF uplines LANGUAGE sql STABLE AS $$
  SELECT u.* FROM uplines u, sight(leader) s
  WHERE u.leader_id = leader AND u.member_id <> ALL(s.blocked)
    AND NOT EXISTS (SELECT FROM profiles p WHERE p.id = u.member_id AND p.status <> 'approved' AND p.status = 'suspended')
$$;

-- Why a member may need their leaders, between two moments. Kept ahead of time, so that a huge downline costs no more than a small one.
CREATE TABLE signals (
  member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reason text NOT NULL,
  -- The lesson or the course, or else the member.
  subject_id uuid NOT NULL,
  urgency int NOT NULL GENERATED ALWAYS AS (
    CASE reason WHEN 'stuck' THEN 6 WHEN 'new' THEN 4 WHEN 'certificate' THEN 3 WHEN 'not_started' THEN 2 WHEN 'away' THEN 1 END
  ) STORED,
  since timestamptz NOT NULL,
  until timestamptz NOT NULL DEFAULT 'infinity',
  PRIMARY KEY (member_id, reason, subject_id)
);
CREATE INDEX ON signals (urgency, since, member_id);
CREATE INDEX ON signals (until) WHERE until < 'infinity';
CREATE INDEX overdue_tasks ON tasks (assigned_by, due_at) WHERE assigned_by IS NOT NULL AND done_at IS NULL;

CREATE VIEW live_lessons AS
SELECT l.id, l.course_id, l.title, l.has_quiz, l.position FROM lessons l JOIN courses c ON c.id = l.course_id
WHERE l.state = 'published' AND c.state = 'published';

-- The signals that hold at a moment, with the tasks from this leader that are overdue on their day.
CREATE FUNCTION signals_for(leader uuid, moment timestamptz, today date) RETURNS SETOF signals LANGUAGE sql STABLE AS $$
  SELECT * FROM (
    SELECT s.* FROM signals s
    UNION ALL
    SELECT t.owner_id, 'overdue', t.id, 5, least(moment, t.due_at::timestamp AT TIME ZONE 'UTC'), 'infinity'
    FROM tasks t WHERE t.assigned_by = leader AND t.done_at IS NULL AND t.due_at < today
  ) s
  WHERE s.since <= moment AND s.until > moment AND CASE s.reason
    WHEN 'stuck' THEN EXISTS (SELECT FROM live_lessons l WHERE l.id = s.subject_id AND l.has_quiz)
    WHEN 'not_started' THEN EXISTS (SELECT FROM courses c WHERE c.state = 'published')
    ELSE true END
$$;

-- +goose StatementBegin
-- Changes to the tree take turns, so that two moves at once cannot make a loop.
CREATE FUNCTION lock_tree() RETURNS void RETURN pg_advisory_xact_lock(hashtext('team tree'));

CREATE FUNCTION place_in_tree() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_tree();
  IF OLD.approved_at IS NOT NULL THEN
    IF EXISTS (
      WITH RECURSIVE above(id) AS (SELECT NEW.sponsor_id UNION SELECT p.sponsor_id FROM profiles p JOIN above ON p.id = above.id)
      SELECT FROM above WHERE id = NEW.id
    ) THEN
      RAISE check_violation USING CONSTRAINT = 'sponsors_make_no_loop';
    END IF;
    DELETE FROM uplines
    WHERE member_id = ANY(NEW.id || ARRAY(SELECT member_id FROM uplines WHERE leader_id = NEW.id))
      -- Not by the index of leaders, where the top one has the whole team.
      AND (leader_id = ANY(ARRAY(SELECT leader_id FROM uplines WHERE member_id = NEW.id))) IS TRUE;
  END IF;
  INSERT INTO uplines (leader_id, member_id, depth)
  SELECT above.id, below.id, above.depth + 1 + below.depth
  FROM (SELECT NEW.sponsor_id, 0 UNION ALL SELECT leader_id, depth FROM uplines WHERE member_id = NEW.sponsor_id) above(id, depth),
    (SELECT NEW.id, 0 UNION ALL SELECT member_id, depth FROM uplines WHERE leader_id = NEW.id AND OLD.approved_at IS NOT NULL) below(id, depth)
  WHERE above.id IS NOT NULL AND above.depth + 1 + below.depth <= 10;
  RETURN NULL;
END $$;

CREATE FUNCTION size_downlines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_tree();
  IF TG_OP = 'INSERT' THEN
    INSERT INTO downline_sizes AS d SELECT leader_id, count(*) FROM changed GROUP BY 1
    ON CONFLICT (leader_id) DO UPDATE SET size = d.size + excluded.size;
  ELSE
    UPDATE downline_sizes d SET size = d.size - gone.size
    FROM (SELECT leader_id, count(*) AS size FROM changed GROUP BY 1) gone WHERE d.leader_id = gone.leader_id;
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION signal_presence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.approved_at IS NULL THEN
    INSERT INTO signals (member_id, reason, subject_id, since, until) VALUES
      (NEW.id, 'new', NEW.id, NEW.approved_at, NEW.approved_at + interval '72 hours'),
      (NEW.id, 'not_started', NEW.id, NEW.approved_at + interval '72 hours', 'infinity');
  END IF;
  INSERT INTO signals (member_id, reason, subject_id, since)
  VALUES (NEW.id, 'away', NEW.id, greatest(NEW.approved_at, NEW.active_at) + interval '168 hours')
  ON CONFLICT (member_id, reason, subject_id) DO UPDATE SET since = excluded.since;
  RETURN NULL;
END $$;

CREATE FUNCTION signal_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM signals WHERE member_id = NEW.profile_id AND reason = 'not_started';
  RETURN NULL;
END $$;

CREATE FUNCTION signal_quiz() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.passed THEN
    DELETE FROM signals WHERE member_id = NEW.profile_id AND reason = 'stuck' AND subject_id = NEW.lesson_id;
  ELSIF NOT EXISTS (SELECT FROM lesson_progress WHERE profile_id = NEW.profile_id AND lesson_id = NEW.lesson_id) AND (
    SELECT count(*) >= 3 AND NOT bool_or(passed) FROM quiz_attempts WHERE profile_id = NEW.profile_id AND lesson_id = NEW.lesson_id
  ) THEN
    INSERT INTO signals (member_id, reason, subject_id, since) VALUES (NEW.profile_id, 'stuck', NEW.lesson_id, NEW.at) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION signal_certificate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO signals (member_id, reason, subject_id, since, until)
  VALUES (NEW.profile_id, 'certificate', NEW.course_id, NEW.issued_at, NEW.issued_at + interval '168 hours');
  RETURN NULL;
END $$;
-- +goose StatementEnd

-- Triggers keep these tables, so that the features below need not know of the team.
CREATE TRIGGER place_newcomer AFTER INSERT ON profiles FOR EACH ROW WHEN (NEW.approved_at IS NOT NULL) EXECUTE FUNCTION place_in_tree();
CREATE TRIGGER place_member AFTER UPDATE OF sponsor_id, approved_at ON profiles FOR EACH ROW
WHEN (NEW.approved_at IS NOT NULL AND (OLD.approved_at IS NULL OR OLD.sponsor_id IS DISTINCT FROM NEW.sponsor_id)) EXECUTE FUNCTION place_in_tree();
CREATE TRIGGER grow AFTER INSERT ON uplines REFERENCING NEW TABLE AS changed EXECUTE FUNCTION size_downlines();
CREATE TRIGGER shrink AFTER DELETE ON uplines REFERENCING OLD TABLE AS changed EXECUTE FUNCTION size_downlines();
CREATE TRIGGER signal_presence AFTER INSERT OR UPDATE OF approved_at, active_at ON profiles FOR EACH ROW
WHEN (NEW.approved_at IS NOT NULL) EXECUTE FUNCTION signal_presence();
CREATE TRIGGER signal_start AFTER INSERT ON enrollments FOR EACH ROW EXECUTE FUNCTION signal_start();
CREATE TRIGGER signal_quiz AFTER INSERT ON quiz_attempts FOR EACH ROW EXECUTE FUNCTION signal_quiz();
CREATE TRIGGER signal_certificate AFTER INSERT ON certificates FOR EACH ROW EXECUTE FUNCTION signal_certificate();

CREATE TABLE follow_notes (
  id uuid PRIMARY KEY,
  leader_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON follow_notes (leader_id, member_id, created_at, id);
CREATE INDEX ON follow_notes (member_id);

CREATE TABLE recommendations (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  leader_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, course_id, leader_id)
);
CREATE INDEX ON recommendations (leader_id);
CREATE INDEX ON recommendations (course_id);
