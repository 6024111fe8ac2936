-- name: GetPlace :one
SELECT * FROM backup_places WHERE place = @place;

-- A request made after the snapshot still stands.
-- name: RecordSuccess :exec
INSERT INTO backup_places AS b (place, succeeded_at, lost_files) VALUES (@place, @taken_at::timestamptz, @lost_files)
ON CONFLICT (place) DO UPDATE SET succeeded_at = excluded.succeeded_at, lost_files = excluded.lost_files, failed_at = NULL, failure = '',
  requested_at = CASE WHEN b.requested_at > excluded.succeeded_at THEN b.requested_at END;

-- name: RecordFailure :exec
INSERT INTO backup_places (place, failed_at, failure) VALUES (@place, @now::timestamptz, @failure)
ON CONFLICT (place) DO UPDATE SET failed_at = excluded.failed_at, failure = excluded.failure, requested_at = NULL;

-- name: Request :exec
INSERT INTO backup_places (place, requested_at) VALUES (@place, @now::timestamptz)
ON CONFLICT (place) DO UPDATE SET requested_at = excluded.requested_at;

-- name: KeepReceipt :exec
INSERT INTO recovery_key_receipt (receipt) VALUES (@receipt) ON CONFLICT (only_row) DO UPDATE SET receipt = excluded.receipt;

-- name: HasReceipt :one
SELECT EXISTS (SELECT FROM recovery_key_receipt WHERE receipt = @receipt);
