-- +goose Up
-- A phone is reached for as long as its sign-in lasts.
CREATE TABLE push_devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON push_devices (profile_id);

CREATE TABLE push_preferences (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  muted text[] NOT NULL DEFAULT '{}',
  preview boolean NOT NULL DEFAULT false
);

-- The outbox: a row waits to be sent, then, with a ticket, for its receipt. It has no foreign keys, so that a sign-out
-- or a deletion never waits for the push service or fails a message. What is gone by sending time is dropped then.
CREATE TABLE pushes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  session_id uuid NOT NULL,
  notification_id uuid,
  message_id uuid CHECK ((message_id IS NULL) <> (notification_id IS NULL)),
  created_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  refusals int NOT NULL DEFAULT 0,
  ticket text,
  sent_at timestamptz
);
CREATE INDEX ON pushes ((message_id IS NULL), due_at) WHERE ticket IS NULL;
CREATE INDEX ON pushes (due_at) WHERE ticket IS NOT NULL;

-- Whichever instance locks this row sends, so the service's rate limit and a back-off hold for all of them.
CREATE TABLE push_sender (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  failures int NOT NULL DEFAULT 0,
  paused_until timestamptz NOT NULL DEFAULT '-infinity'
);
INSERT INTO push_sender DEFAULT VALUES;

-- Triggers queue a push in the statement of its cause, which costs that no round trip.
-- +goose StatementBegin
CREATE FUNCTION push_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pushes (session_id, notification_id, created_at, due_at)
  SELECT session_id, NEW.id, NEW.created_at, NEW.created_at FROM push_devices WHERE profile_id = NEW.profile_id;
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER push AFTER INSERT ON notifications FOR EACH ROW WHEN (NEW.type <> 'message') EXECUTE FUNCTION push_notification();

-- A conversation has one unread notification, but each message pushes. The delay lets an open thread read it first.
-- +goose StatementBegin
CREATE FUNCTION push_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pushes (session_id, message_id, created_at, due_at)
  SELECT session_id, NEW.id, NEW.created_at, NEW.created_at + interval '2 seconds' FROM push_devices WHERE profile_id = NEW.unread_by;
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER push AFTER INSERT ON messages FOR EACH ROW WHEN (NEW.unread_by IS NOT NULL) EXECUTE FUNCTION push_message();
