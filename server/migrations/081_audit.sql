-- +goose Up
-- People are named by reference alone, so an entry outlives them without their name.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  at timestamptz NOT NULL,
  actor_id uuid REFERENCES profiles ON DELETE SET NULL,
  operation text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('change', 'removal', 'download')),
  choice text NOT NULL,
  title text NOT NULL,
  is_about_member boolean NOT NULL,
  member_id uuid REFERENCES profiles ON DELETE SET NULL,
  sponsor_id uuid REFERENCES profiles ON DELETE SET NULL,
  invitation_id uuid REFERENCES invitations ON DELETE SET NULL,
  count int,
  -- An entry is written before its action, and confirmed after it.
  is_confirmed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON audit_entries (at, id);
CREATE INDEX ON audit_entries (actor_id, at, id);
CREATE INDEX ON audit_entries (member_id, at, id) WHERE member_id IS NOT NULL;
CREATE INDEX ON audit_entries (sponsor_id) WHERE sponsor_id IS NOT NULL;
CREATE INDEX ON audit_entries (invitation_id) WHERE invitation_id IS NOT NULL;

-- What the log may say of whatever has an id: a title that staff wrote, and whom it concerns.
CREATE VIEW audit_subjects AS
SELECT id, ''::text AS title, id AS member_id, NULL::uuid AS invitation_id FROM profiles
UNION ALL SELECT id, '', NULL, id FROM invitations
UNION ALL SELECT id, title, NULL, NULL FROM courses
UNION ALL SELECT id, title, NULL, NULL FROM lessons
UNION ALL SELECT id, title, NULL, NULL FROM events
UNION ALL SELECT id, name, NULL, NULL FROM folders
UNION ALL SELECT id, title, NULL, NULL FROM resources
UNION ALL SELECT id, phrase, NULL, NULL FROM watched_words
UNION ALL SELECT id, '', author_id, NULL FROM posts
-- Naming the sender of a private message could tell one of the staff who reported them.
UNION ALL SELECT id, '', member_id, NULL FROM decisions WHERE kind <> 'message'
UNION ALL SELECT v.id, l.title, NULL, NULL FROM videos v JOIN lessons l ON l.id = v.lesson_id
UNION ALL SELECT a.id, l.title, a.profile_id, NULL FROM assignments a JOIN lessons l ON l.id = a.lesson_id;
