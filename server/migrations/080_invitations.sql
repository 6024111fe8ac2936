-- +goose Up
-- An imported person who has not claimed their place yet. Claiming or withdrawing deletes the row.
CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  email text NOT NULL CONSTRAINT invitations_email_unique UNIQUE,
  display_name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (fold(display_name)) STORED,
  language text NOT NULL,
  -- The sponsor is a member, someone else who is invited, or nobody.
  sponsor_id uuid REFERENCES profiles,
  sponsor_invitation_id uuid REFERENCES invitations DEFERRABLE INITIALLY DEFERRED CHECK (sponsor_id IS NULL OR sponsor_invitation_id IS NULL),
  -- A link is a signature over the id and this number, so none is stored, and raising it ends the old one.
  link_serial int NOT NULL DEFAULT 1,
  expires_at timestamptz NOT NULL,
  mail text NOT NULL CHECK (mail IN ('none', 'queued', 'sent', 'failed')),
  mail_attempts int NOT NULL DEFAULT 0,
  mail_due_at timestamptz NOT NULL
);
CREATE INDEX ON invitations (left(search_name, 40), id);
CREATE INDEX ON invitations (sponsor_id) WHERE sponsor_id IS NOT NULL;
CREATE INDEX ON invitations (sponsor_invitation_id);
CREATE INDEX ON invitations (mail_due_at) WHERE mail = 'queued';

CREATE FUNCTION sponsor_name(invited invitations) RETURNS text STABLE RETURN coalesce(
  (SELECT display_name FROM invitations WHERE id = invited.sponsor_invitation_id), (SELECT display_name FROM profiles WHERE id = invited.sponsor_id), ''
);

-- The sponsor of someone who claimed first. Meanwhile sponsor_id is the nearest member above that invitation.
ALTER TABLE profiles ADD COLUMN awaited_sponsor_id uuid REFERENCES invitations ON DELETE SET NULL;
CREATE INDEX ON profiles (awaited_sponsor_id) WHERE awaited_sponsor_id IS NOT NULL;
