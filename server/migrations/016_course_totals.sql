-- +goose Up
-- Triggers keep the counts that every list of courses or of a downline shows.
CREATE TABLE course_totals (
  course_id uuid PRIMARY KEY REFERENCES courses ON DELETE CASCADE,
  started int NOT NULL,
  certified int NOT NULL
);

CREATE TABLE lesson_totals (
  lesson_id uuid PRIMARY KEY REFERENCES lessons ON DELETE CASCADE,
  completed int NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION count_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE change int = (NEW.state = 'published' IS TRUE)::int - (OLD.state = 'published' IS TRUE)::int;
BEGIN
  IF change <> 0 THEN
    UPDATE courses SET published_lessons = published_lessons + change WHERE id = coalesce(NEW.course_id, OLD.course_id);
    UPDATE enrollments SET completed = completed + change
    WHERE course_id = NEW.course_id AND profile_id = ANY(ARRAY(SELECT profile_id FROM lesson_progress WHERE lesson_id = NEW.id));
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION count_progress() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE enrollments SET completed = completed + 1
  WHERE profile_id = NEW.profile_id AND course_id = (SELECT course_id FROM lessons WHERE id = NEW.lesson_id AND state = 'published');
  RETURN NULL;
END $$;

CREATE FUNCTION count_learner() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE change int = CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  INSERT INTO course_totals AS t (course_id, started, certified)
  VALUES (coalesce(NEW.course_id, OLD.course_id), change * (TG_TABLE_NAME = 'enrollments')::int, change * (TG_TABLE_NAME = 'certificates')::int)
  ON CONFLICT (course_id) DO UPDATE SET started = t.started + excluded.started, certified = t.certified + excluded.certified;
  RETURN NULL;
END $$;

CREATE FUNCTION count_completion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO lesson_totals AS t VALUES (coalesce(NEW.lesson_id, OLD.lesson_id), CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END)
  ON CONFLICT (lesson_id) DO UPDATE SET completed = t.completed + excluded.completed;
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER count_lesson AFTER INSERT OR DELETE OR UPDATE OF state ON lessons FOR EACH ROW EXECUTE FUNCTION count_lesson();
CREATE TRIGGER count_progress AFTER INSERT ON lesson_progress FOR EACH ROW EXECUTE FUNCTION count_progress();
-- All learners share the rows of the totals, so those are taken last, at the commit.
CREATE CONSTRAINT TRIGGER count_completion AFTER INSERT OR DELETE ON lesson_progress INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION count_completion();
CREATE CONSTRAINT TRIGGER count_learner AFTER INSERT OR DELETE ON enrollments INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION count_learner();
CREATE CONSTRAINT TRIGGER count_learner AFTER INSERT OR DELETE ON certificates INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION count_learner();

CREATE VIEW uncertified_finishers AS
SELECT e.profile_id, e.course_id FROM enrollments e JOIN courses c ON c.id = e.course_id
WHERE e.completed = c.published_lessons AND e.completed > 0
  AND NOT EXISTS (SELECT FROM certificates t WHERE t.profile_id = e.profile_id AND t.course_id = e.course_id);
