-- +goose Up
CREATE TABLE point_events (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reason text NOT NULL,
  cause_id uuid NOT NULL,
  amount int NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (profile_id, reason, cause_id)
);

CREATE TABLE point_totals (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  points int NOT NULL CHECK (points >= 0)
);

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
