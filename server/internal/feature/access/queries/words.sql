-- name: MatchWords :many
SELECT phrase FROM watched_words WHERE (SELECT words_of(@text::text)) LIKE pattern ORDER BY phrase;

-- name: ListWords :many
SELECT id, phrase FROM watched_words ORDER BY fold(phrase), id;

-- name: AddWords :exec
INSERT INTO watched_words (phrase) SELECT unnest(@phrases::text[]) ON CONFLICT DO NOTHING;

-- name: DeleteWord :exec
DELETE FROM watched_words WHERE id = @id;
