-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The form in which text is searched: without case, accents, Arabic vowel marks or the variants of Arabic letters.
CREATE FUNCTION fold(raw text) RETURNS text IMMUTABLE STRICT PARALLEL SAFE
RETURN translate(
  replace(replace(replace(
    regexp_replace(
      regexp_replace(lower(normalize(raw, NFKD)), '[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u200b-\u200f\u202a-\u202e\u2066-\u2069]', '', 'g'),
      '[\s\u2010-\u2015-]+', ' ', 'g'),
    'ß', 'ss'), 'œ', 'oe'), 'æ', 'ae'),
  'ٱىةیکøłđı’٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹', 'ايهيكoldi''01234567890123456789');

-- The LIKE pattern that finds what was typed anywhere in folded text.
CREATE FUNCTION containing(typed text) RETURNS text IMMUTABLE STRICT PARALLEL SAFE
RETURN '%' || regexp_replace(trim(fold(typed)), '([\\%_])', '\\\1', 'g') || '%';

-- What moderation has made of something that a member wrote.
CREATE DOMAIN visibility AS text CHECK (VALUE IN ('shown', 'review', 'hidden'));

CREATE UNLOGGED TABLE throttles (
  key bytea PRIMARY KEY,
  hits int NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL CONSTRAINT accounts_email_unique UNIQUE,
  password_hash text NOT NULL
);

CREATE TABLE profiles (
  id uuid PRIMARY KEY,
  auth_uid uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  display_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold(display_name)) STORED,
  visibility visibility NOT NULL DEFAULT 'shown',
  avatar_key text,
  bio text NOT NULL DEFAULT '',
  language text NOT NULL CHECK (language IN ('fr', 'en', 'de', 'it', 'ar')),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'suspended')),
  status_reason text NOT NULL DEFAULT '',
  role text NOT NULL CHECK (role IN ('member', 'staff')),
  is_owner boolean NOT NULL DEFAULT false CHECK (role = 'staff' OR NOT is_owner),
  sponsor_id uuid REFERENCES profiles CONSTRAINT sponsors_make_no_loop CHECK (sponsor_id <> id),
  sponsor_code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  approved_at timestamptz,
  active_at timestamptz
);
CREATE INDEX ON profiles (sponsor_id, approved_at, id);
CREATE INDEX ON profiles (left(search_name, 40), id) WHERE status = 'approved';
CREATE INDEX ON profiles USING gin (search_name gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX ON profiles (status, created_at, id) WHERE status <> 'approved';
CREATE INDEX ON profiles (id) WHERE role = 'staff';

-- One row for each signed-in device. Only hashes of its refresh tokens are kept.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  family_hash bytea NOT NULL UNIQUE,
  current_hash bytea NOT NULL,
  previous_hash bytea,
  -- What the device said it was. The browser is empty for the phone app.
  system text NOT NULL DEFAULT '',
  browser text NOT NULL DEFAULT '',
  signed_in_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- The sessions that a suspension ended, so that their devices can be told why. They open nothing.
CREATE TABLE suspended_sessions (
  family_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON suspended_sessions (account_id);

CREATE TABLE team (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  name text NOT NULL,
  time_zone text NOT NULL,
  accent text NOT NULL DEFAULT '',
  logo_key text NOT NULL DEFAULT '',
  contact text NOT NULL DEFAULT ''
);

-- A language without a row has the texts that ship with the server.
CREATE TABLE team_texts (
  language text PRIMARY KEY,
  rules text NOT NULL,
  privacy text NOT NULL,
  contact text NOT NULL,
  revision int NOT NULL
);
