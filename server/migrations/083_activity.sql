-- +goose Up
-- How many members came on a day, by the days since they last had. Whoever came within a span of up to 30 days has
-- exactly one visit in it whose gap reaches back beyond it, so people can be counted without keeping who they were.
CREATE TABLE visits (
  day date NOT NULL,
  -- Several rows for one day, so that a crowd doesn't queue for one.
  lane int NOT NULL,
  members_by_gap int[] NOT NULL CHECK (cardinality(members_by_gap) = 30),
  PRIMARY KEY (day, lane)
);

-- +goose StatementBegin
CREATE FUNCTION team_day(moment timestamptz) RETURNS date LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  RETURN moment AT TIME ZONE coalesce((SELECT time_zone FROM team), 'UTC');
EXCEPTION WHEN invalid_parameter_value THEN -- a zone that this Postgres lacks must not lock everyone out
  RETURN moment AT TIME ZONE 'UTC';
END $$;

CREATE FUNCTION count_visit() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  today date = team_day(NEW.active_at);
  days_away int = least(30, CASE WHEN OLD.active_at >= OLD.approved_at THEN today - team_day(OLD.active_at) END);
BEGIN
  IF days_away > 0 THEN
    INSERT INTO visits AS v VALUES (today, uuid_hash(NEW.id) & 3, array_fill(0, ARRAY[days_away - 1]) || 1 || array_fill(0, ARRAY[30 - days_away]))
    ON CONFLICT (day, lane) DO UPDATE SET members_by_gap[days_away] = v.members_by_gap[days_away] + 1;
  END IF;
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER count_visit AFTER UPDATE OF active_at ON profiles FOR EACH ROW
WHEN (NEW.active_at >= NEW.approved_at) EXECUTE FUNCTION count_visit();
