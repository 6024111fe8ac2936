-- +goose Up
-- An account has one live code for each purpose. Only a keyed hash of it is kept.
CREATE TABLE account_codes (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('reset', 'new_email')),
  code_hash bytea NOT NULL,
  -- Where it was sent, which for new_email is the address that it confirms.
  email text NOT NULL,
  wrong_tries int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, purpose)
);

-- Mail that waits to be sent. Its code is made as it leaves, so none is ever stored.
CREATE TABLE letters (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- Null for an address that has no account, which costs the same write and is never sent.
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('reset', 'new_email', 'email_changed')),
  recipient text NOT NULL,
  attempts int NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON letters (account_id);

-- The record of the reset codes that the owner issued.
CREATE TABLE issued_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  issuer_id uuid REFERENCES profiles ON DELETE SET NULL,
  issued_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX ON issued_codes (profile_id, id);
CREATE INDEX ON issued_codes (issuer_id);

-- A mark is a keyed hash of a deleted profile's id. It names nobody, yet finds that profile in a restored backup.
CREATE TABLE deletions (
  mark bytea PRIMARY KEY,
  deleted_on date NOT NULL
);

-- A folder of uploads is named after its owner, so it goes once a deleted member's files have.
CREATE TABLE vacated_folders (folder text PRIMARY KEY);
