-- +goose Up
CREATE TABLE contacts (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  name text NOT NULL,
  phone text NOT NULL,
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('new', 'in_touch', 'follow_up')),
  next_contact_at date,
  -- The digits of each number in the phone and the note.
  numbers text NOT NULL,
  -- Digests of the name and number, as they are and as they first were. An import skips both.
  identity bigint NOT NULL,
  first_identity bigint NOT NULL,
  -- Cut for the few letters that fold into many, so that it fits a page's cursor.
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (left(fold(name), 80)) STORED,
  search_note text NOT NULL GENERATED ALWAYS AS (fold(note)) STORED
);
CREATE INDEX ON contacts (owner_id, sort_name, id);
CREATE INDEX ON contacts (owner_id, next_contact_at, id) WHERE next_contact_at IS NOT NULL;
