-- name: HasReported :one
SELECT EXISTS (SELECT FROM cases c JOIN reports r ON r.case_id = c.id WHERE c.kind = @kind::text AND c.item_id = @item_id::uuid AND r.reporter_id = @reporter_id::uuid);

-- name: OpenCase :one
INSERT INTO cases AS c (id, kind, item_id, author_id, opened_at) VALUES (@id, @kind, @item_id, @author_id, @now)
ON CONFLICT (kind, item_id) WHERE status = 'open' DO UPDATE SET status = c.status
RETURNING id;

-- name: AddReport :exec
INSERT INTO reports (id, case_id, reporter_id, reason, details, snapshot_text, snapshot_picture, created_at)
VALUES (@id, @case_id, @reporter_id, @reason, @details, @snapshot_text, @snapshot_picture, @now);

-- name: DropWordMatch :exec
DELETE FROM reports WHERE case_id = @case_id AND reason = 'word_list';

-- name: CountReporters :one
SELECT count(*) FROM reports WHERE case_id = @case_id AND reason <> 'word_list';

-- name: DropUnreportedCase :many
DELETE FROM cases c WHERE c.kind = @kind::text AND c.item_id = @item_id::uuid AND c.status = 'open'
  AND NOT EXISTS (SELECT FROM reports r WHERE r.case_id = c.id AND r.reason <> 'word_list')
RETURNING id;

-- name: ListOtherStaff :many
SELECT id FROM profiles WHERE role = 'staff' AND status = 'approved' AND id <> @author_id;

-- name: CountOpenCases :one
SELECT count(*) FROM cases_for(@staff_id) c WHERE c.status = 'open';

-- name: ListOpenCases :many
SELECT c.id, c.kind, c.author_id, c.opened_at, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role,
  coalesce(r.reasons, '{}')::text[] AS reasons, r.total::bigint AS total, coalesce(r.excerpt, '')::text AS excerpt
FROM cases_for(@staff_id) c JOIN profiles p ON p.id = c.author_id,
LATERAL (
  SELECT array_agg(DISTINCT x.reason) AS reasons, count(*) FILTER (WHERE x.reason <> 'word_list') AS total,
    (array_agg(left(x.snapshot_text, 160) ORDER BY x.created_at))[1] AS excerpt
  FROM reports x WHERE x.case_id = c.id
) r
WHERE c.status = 'open' AND (c.opened_at, c.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY c.opened_at, c.id LIMIT @row_limit;

-- name: GetCase :one
SELECT c.id, c.kind, c.item_id, c.author_id, c.status, p.display_name, coalesce(p.avatar_key, '')::text AS avatar_key, p.role,
  p.status AS author_status,
  (SELECT count(*) FROM decisions d WHERE d.member_id = c.author_id AND d.action IN ('hide', 'warn', 'suspend', 'hide_all')) AS sanctions
FROM cases_for(@staff_id) c JOIN profiles p ON p.id = c.author_id WHERE c.id = @id::uuid;

-- name: ListReports :many
SELECT r.id, r.reason, r.details, r.snapshot_text, r.snapshot_picture, r.created_at, coalesce(p.display_name, '')::text AS reporter_name
FROM reports r LEFT JOIN profiles p ON p.id = r.reporter_id WHERE r.case_id = @case_id ORDER BY r.created_at, r.id LIMIT 20;

-- name: FindLatestCase :one
SELECT c.author_id, r.snapshot_text FROM cases_for(@staff_id) c JOIN reports r ON r.case_id = c.id
WHERE c.kind = @kind::text AND c.item_id = @item_id::uuid ORDER BY c.opened_at DESC, r.created_at LIMIT 1;

-- name: CloseCase :many
UPDATE cases SET status = @status WHERE kind = @kind AND item_id = @item_id AND status = 'open' RETURNING id;

-- name: CloseCasesOf :many
UPDATE cases SET status = 'actioned' WHERE author_id = @author_id AND status = 'open' RETURNING id;
