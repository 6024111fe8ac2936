-- name: Pair :execrows
INSERT INTO pairing (secret_fingerprint, files_marker) VALUES (@secret_fingerprint, @files_marker)
ON CONFLICT (only_row) DO UPDATE SET secret_fingerprint = excluded.secret_fingerprint, files_marker = excluded.files_marker
WHERE @is_forced::boolean;

-- name: GetPairing :one
SELECT secret_fingerprint, files_marker FROM pairing;
