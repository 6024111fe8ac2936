-- +goose Up
CREATE INDEX ON accounts USING gin (email gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX ON profiles (left(search_name, 40), id) WHERE status <> 'approved';
CREATE INDEX ON profiles (left(search_name, 40), id) WHERE status = 'approved' AND sponsor_id IS NULL;
