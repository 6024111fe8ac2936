-- +goose Up
-- A row outlives its owner, so that its file can still be found and erased.
CREATE TABLE uploads (
  key text PRIMARY KEY,
  owner_id uuid REFERENCES profiles ON DELETE SET NULL,
  purpose text NOT NULL,
  state text NOT NULL CHECK (state IN ('awaited', 'receiving', 'stored', 'attached', 'held', 'released')),
  content_type text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (owner_id);
CREATE INDEX ON uploads (created_at) WHERE state <> 'attached';
CREATE INDEX ON uploads (split_part(key, '/', 2)) WHERE purpose = 'video';
