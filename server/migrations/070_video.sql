-- +goose Up
-- A lesson has at most one video that is ready, and one that is to replace it.
CREATE TABLE videos (
  id uuid PRIMARY KEY,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'uploading' CHECK (state IN ('uploading', 'waiting', 'processing', 'ready', 'failed')),
  failure text NOT NULL DEFAULT '' CHECK ((state = 'failed') = (failure <> '')),
  -- While a video is processed, this is its server's last sign of life.
  touched_at timestamptz NOT NULL,

  name text NOT NULL,
  size bigint NOT NULL,
  received bigint NOT NULL DEFAULT 0 CHECK (received <= size),
  sha256 text NOT NULL DEFAULT '',

  claim text NOT NULL DEFAULT '',
  attempts int NOT NULL DEFAULT 0,
  percent int NOT NULL DEFAULT 0,

  large_key text NOT NULL DEFAULT '',
  small_key text NOT NULL DEFAULT '',
  poster_key text NOT NULL DEFAULT '',
  seconds float8 NOT NULL DEFAULT 0,
  width int NOT NULL DEFAULT 0,
  height int NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX ON videos (lesson_id, (state = 'ready'));

-- The uploaded file, in the pieces in which it came.
CREATE TABLE video_parts (
  video_id uuid NOT NULL REFERENCES videos ON DELETE CASCADE,
  start bigint NOT NULL,
  key text NOT NULL,
  PRIMARY KEY (video_id, start)
);

CREATE TABLE captions (
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  language text NOT NULL,
  starts float8[] NOT NULL,
  ends float8[] NOT NULL,
  texts text[] NOT NULL,
  cue_count int NOT NULL GENERATED ALWAYS AS (cardinality(texts)) STORED,
  PRIMARY KEY (lesson_id, language)
);

CREATE TABLE watch_positions (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  video_id uuid NOT NULL REFERENCES videos ON DELETE CASCADE,
  seconds int NOT NULL,
  watched_at timestamptz NOT NULL,
  PRIMARY KEY (profile_id, video_id)
);
CREATE INDEX ON watch_positions (video_id);
