-- +goose Up
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  type text NOT NULL,
  target_id uuid NOT NULL,
  source_id uuid NOT NULL,
  actor_id uuid REFERENCES profiles ON DELETE CASCADE,
  -- The team's own word, which a block doesn't stop.
  official boolean NOT NULL DEFAULT false,
  subject text NOT NULL,
  outcome text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
-- Announcements share their target, which would make the planner read the whole table to find any other.
ALTER TABLE notifications ALTER target_id SET (n_distinct = -0.5), ALTER source_id SET (n_distinct = -0.5);
CREATE INDEX ON notifications (profile_id, created_at, id);
CREATE INDEX ON notifications (profile_id) WHERE NOT read;
CREATE INDEX ON notifications (target_id);
CREATE INDEX ON notifications (source_id) WHERE source_id <> target_id;
CREATE INDEX ON notifications (actor_id);
CREATE UNIQUE INDEX one_unread_for_each_conversation ON notifications (profile_id, target_id) WHERE type = 'message' AND NOT read;
