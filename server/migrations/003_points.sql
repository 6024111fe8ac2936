-- +goose Up
-- The ledger. The actor did the deed: the member themselves, or whoever liked their post. The day is the team's.
CREATE TABLE point_events (
  cause_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  amount int NOT NULL,
  day date NOT NULL,
  -- False while the cause is hidden.
  live boolean NOT NULL DEFAULT true,
  reason text NOT NULL,
  PRIMARY KEY (cause_id, actor_id, reason)
);
CREATE INDEX ON point_events (profile_id, day);

-- The sums of the live events. A period is the first day of a month, or infinity for all time.
CREATE TABLE point_scores (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  period date NOT NULL,
  points int NOT NULL CHECK (points >= 0),
  PRIMARY KEY (profile_id, period)
);
CREATE INDEX ON point_scores (period, points DESC);

CREATE VIEW point_totals AS SELECT profile_id, points FROM point_scores WHERE period = 'infinity';

CREATE FUNCTION period_of(day date) RETURNS date IMMUTABLE PARALLEL SAFE RETURN date_trunc('month', day::timestamp)::date;

-- Triggers keep the sums, so that they also follow events that go with a deleted account.
-- Both take a member's all-time row first, which then guards that member's months against a deadlock.
-- +goose StatementBegin
CREATE FUNCTION add_scores() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO point_scores AS s (profile_id, period, points)
  SELECT e.profile_id, p.period, sum(e.amount) FROM events e, LATERAL (VALUES ('infinity'), (period_of(e.day))) p (period)
  WHERE e.live GROUP BY 1, 2 ORDER BY 1, 2 DESC
  ON CONFLICT (profile_id, period) DO UPDATE SET points = s.points + excluded.points;
  RETURN NULL;
END $$;

CREATE FUNCTION subtract_scores() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE lost record;
BEGIN
  FOR lost IN
    SELECT e.profile_id, p.period, sum(e.amount) AS points FROM events e, LATERAL (VALUES ('infinity'), (period_of(e.day))) p (period)
    WHERE e.live GROUP BY 1, 2 ORDER BY 1, 2 DESC
  LOOP
    UPDATE point_scores SET points = points - lost.points WHERE profile_id = lost.profile_id AND period = lost.period;
  END LOOP;
  RETURN NULL;
END $$;

-- A like is one statement, so the feed's triggers reach the ledger through these two.
CREATE FUNCTION award_likes(posts uuid[], authors uuid[], likers uuid[], days date[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  INSERT INTO point_events (cause_id, actor_id, profile_id, amount, day, reason)
  SELECT l.post, l.liker, l.author, 1, l.day, 'like' FROM unnest(posts, authors, likers, days) l(post, author, liker, day) WHERE l.liker <> l.author;
END $$;

CREATE FUNCTION revoke_likes(posts uuid[], likers uuid[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  DELETE FROM point_events USING unnest(posts, likers) l(post, liker) WHERE cause_id = l.post AND actor_id = l.liker AND reason = 'like';
END $$;
-- +goose StatementEnd
CREATE TRIGGER add_inserted AFTER INSERT ON point_events REFERENCING NEW TABLE AS events EXECUTE FUNCTION add_scores();
CREATE TRIGGER add_updated AFTER UPDATE ON point_events REFERENCING NEW TABLE AS events EXECUTE FUNCTION add_scores();
CREATE TRIGGER subtract_updated AFTER UPDATE ON point_events REFERENCING OLD TABLE AS events EXECUTE FUNCTION subtract_scores();
CREATE TRIGGER subtract_deleted AFTER DELETE ON point_events REFERENCING OLD TABLE AS events EXECUTE FUNCTION subtract_scores();

-- How many posts a member made on a day. It never goes down, so deleting a post frees no slot.
CREATE TABLE point_slots (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  day date NOT NULL,
  used int NOT NULL,
  PRIMARY KEY (profile_id, day)
);

-- The few who may have points and are left out of the leaderboard.
CREATE VIEW unranked_profiles AS SELECT id FROM profiles WHERE role = 'staff' OR (status <> 'approved' AND approved_at IS NOT NULL);
CREATE INDEX ON profiles (id) WHERE role = 'staff' OR (status <> 'approved' AND approved_at IS NOT NULL);

-- A level has a name of the team's own, or a preset that each reader sees in their language.
CREATE TABLE levels (
  id uuid PRIMARY KEY,
  name text NOT NULL DEFAULT '',
  preset text NOT NULL DEFAULT '' CHECK ((name = '') <> (preset = '')),
  min_points int NOT NULL UNIQUE CHECK (min_points >= 0)
);
INSERT INTO levels (id, preset, min_points) VALUES
  (gen_random_uuid(), 'start', 0),
  (gen_random_uuid(), 'bronze', 50),
  (gen_random_uuid(), 'silver', 150),
  (gen_random_uuid(), 'gold', 400),
  (gen_random_uuid(), 'platinum', 1000);
