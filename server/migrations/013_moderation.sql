-- +goose Up
-- A case gathers the reports on one item until staff decide. It goes with its author's account, snapshots included.
CREATE TABLE cases (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  item_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  opened_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_open_case_for_each_item ON cases (kind, item_id) WHERE status = 'open';
CREATE INDEX ON cases (item_id);
CREATE INDEX ON cases (opened_at, id) WHERE status = 'open';
CREATE INDEX ON cases (author_id);

-- A match with the word list is a report too, without a reporter.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
  reason text NOT NULL,
  details text NOT NULL,
  snapshot_text text NOT NULL,
  snapshot_picture bytea,
  created_at timestamptz NOT NULL,
  UNIQUE (reporter_id, case_id)
);
CREATE INDEX ON reports (case_id, created_at);

CREATE TABLE decisions (
  id uuid PRIMARY KEY,
  action text NOT NULL,
  member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  staff_id uuid REFERENCES profiles ON DELETE SET NULL,
  kind text NOT NULL,
  item_id uuid NOT NULL,
  item_text text NOT NULL,
  -- Whether the item is hidden through this decision. A later restore clears it.
  hides_item boolean NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON decisions (created_at, id);
CREATE INDEX ON decisions (member_id);
CREATE INDEX ON decisions (staff_id);

-- What "hide everything" hid, so that it can be undone.
CREATE TABLE swept_items (
  member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL,
  item_id uuid NOT NULL,
  PRIMARY KEY (member_id, kind, item_id)
);

-- A case about a private message would tell its sender who reported it, so staff never see their own.
CREATE FUNCTION cases_for(staff uuid) RETURNS SETOF cases LANGUAGE sql STABLE AS $$
  SELECT * FROM cases c WHERE c.author_id <> staff OR c.kind <> 'message'
$$;
