-- +goose Up
CREATE TABLE goals (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  title text NOT NULL,
  target int NOT NULL CHECK (target > 0),
  current int NOT NULL CHECK (current >= 0),
  deadline date NOT NULL,
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  -- Goals that are reached come last.
  place bigint NOT NULL GENERATED ALWAYS AS (place_by_date(CASE WHEN current < target THEN deadline END, serial)) STORED
);
CREATE INDEX ON goals (owner_id, place);

-- The steps that have been counted, so that a retry counts nothing.
CREATE TABLE goal_steps (
  goal_id uuid NOT NULL REFERENCES goals ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (goal_id, id)
);
