-- +goose Up
-- One number that orders rows by a date, those without one last, and then as they were made. It fits a page's cursor.
CREATE FUNCTION place_by_date(day date, serial bigint) RETURNS bigint IMMUTABLE PARALLEL SAFE
RETURN (coalesce(day, date '9999-12-31') - date '2000-01-01')::bigint * 1000000000000 + serial;

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  assigned_by uuid REFERENCES profiles ON DELETE SET NULL CHECK (assigned_by <> owner_id),
  -- Shared by the tasks that were assigned in one go.
  batch_id uuid,
  title text NOT NULL,
  due_at date,
  done_at timestamptz,
  created_at timestamptz NOT NULL,
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  place bigint NOT NULL GENERATED ALWAYS AS (place_by_date(due_at, serial)) STORED
);
CREATE INDEX ON tasks (owner_id, done_at, id);
CREATE INDEX ON tasks (owner_id, place) WHERE done_at IS NULL;
CREATE INDEX ON tasks (assigned_by, serial) WHERE assigned_by IS NOT NULL;
CREATE UNIQUE INDEX ON tasks (assigned_by, owner_id, batch_id) WHERE assigned_by IS NOT NULL;
