-- name: MatchWords :many
SELECT phrase FROM watched_words WHERE (SELECT fold(@text::text)) LIKE pattern ORDER BY phrase;
