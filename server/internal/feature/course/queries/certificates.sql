-- name: ListFinishers :many
SELECT e.profile_id FROM uncertified_finishers e WHERE e.course_id = @course_id;

-- name: FindFinisher :many
SELECT e.profile_id FROM uncertified_finishers e WHERE e.course_id = @course_id AND e.profile_id = @profile_id;

-- name: IssueCertificates :many
INSERT INTO certificates (id, profile_id, course_id, serial, member_name, course_title, issued_at)
SELECT gen_random_uuid(), p.id, c.id, issued.serial, p.display_name, c.title, @now
FROM (SELECT unnest(@profile_ids::uuid[]) AS profile_id, unnest(@serials::text[]) AS serial) issued
JOIN profiles p ON p.id = issued.profile_id
JOIN courses c ON c.id = @course_id
ON CONFLICT (profile_id, course_id) DO NOTHING
RETURNING profile_id, course_title;

-- name: GetCertificate :one
SELECT * FROM certificates WHERE profile_id = @profile_id AND course_id = @course_id;

-- name: FindCertificate :one
SELECT * FROM certificates WHERE serial = @serial;

-- name: ListCertificates :many
SELECT * FROM certificates
WHERE profile_id = @profile_id AND (issued_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY issued_at DESC, id DESC
LIMIT @fetch_rows;
