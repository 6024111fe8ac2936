-- +goose Up
-- One row for each date. The dates of a weekly series share a series_id, which is the id of the first.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  series_id uuid NOT NULL,
  week int NOT NULL,
  weeks int NOT NULL CHECK (week >= 0 AND week < weeks),
  title text NOT NULL,
  description text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('meeting', 'live')),
  video_link text NOT NULL,
  -- What staff typed. It is kept beside the instants, because a change of the clocks can skip a wall time.
  local_date text NOT NULL,
  local_time text NOT NULL,
  time_zone text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
  -- What was changed on this date alone, and so stays when the series changes.
  exceptions text[] NOT NULL DEFAULT '{}',
  state text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'cancelled', 'removed')),
  revision int NOT NULL DEFAULT 0,
  created_by uuid REFERENCES profiles ON DELETE SET NULL,
  UNIQUE (series_id, week)
);
CREATE INDEX ON events (starts_at, id) WHERE state <> 'removed';
CREATE INDEX ON events (created_by);

CREATE TABLE bookings (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- When the next reminder is due, if one is left.
  remind_at timestamptz,
  PRIMARY KEY (profile_id, event_id)
);
CREATE INDEX ON bookings (event_id, created_at, profile_id);
CREATE INDEX ON bookings (remind_at, event_id) WHERE remind_at IS NOT NULL;
