-- +goose Up
CREATE TABLE pairing (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  secret_fingerprint bytea NOT NULL,
  -- The key of a small file that lies with the team's own.
  files_marker text NOT NULL
);

-- How backups to each place have gone. The backups themselves are listed where they are.
CREATE TABLE backup_places (
  place text PRIMARY KEY,
  succeeded_at timestamptz,
  lost_files int NOT NULL DEFAULT 0,
  -- Both are empty unless the last try failed.
  failed_at timestamptz,
  failure text NOT NULL DEFAULT '',
  requested_at timestamptz
);

-- The last time that the recovery key was shown, as a keyed hash of who saw it. A new owner or key doesn't match it.
CREATE TABLE recovery_key_receipt (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  receipt bytea NOT NULL
);
