-- What an export holds. $1 is the member's profile. A picture's key is its path in the archive.
-- Other people appear by the name that the member can see, and never with what they wrote in private.

-- file: profile.json
SELECT p.id, p.display_name AS name, a.email, p.bio, p.avatar_key AS photo, p.language, p.status, p.status_reason AS "statusReason",
  p.role, p.is_owner AS "isOwner", p.sponsor_code AS "sponsorCode", sponsor.display_name AS sponsor,
  p.created_at AS "signedUpAt", p.approved_at AS "approvedAt", p.active_at AS "lastActiveAt"
FROM profiles p JOIN accounts a ON a.id = p.auth_uid LEFT JOIN visible_profiles($1) sponsor ON sponsor.id = p.sponsor_id WHERE p.id = $1;

-- file: devices.json
SELECT s.system, s.browser, s.signed_in_at AS "signedInAt", s.last_used_at AS "lastUsedAt"
FROM sessions s JOIN profiles p ON p.auth_uid = s.account_id WHERE p.id = $1 ORDER BY s.signed_in_at;

-- file: push-settings.json
SELECT muted, preview FROM push_preferences WHERE profile_id = $1;

-- file: reset-codes.json
SELECT p.display_name AS "issuedBy", i.issued_at AS "issuedAt", i.used_at AS "usedAt"
FROM issued_codes i LEFT JOIN profiles p ON p.id = i.issuer_id WHERE i.profile_id = $1 ORDER BY i.id;

-- file: courses.json
SELECT c.title AS course, e.started_at AS "startedAt", e.active_at AS "lastActiveAt"
FROM enrollments e JOIN courses c ON c.id = e.course_id WHERE e.profile_id = $1 ORDER BY e.started_at;

-- file: lessons.json
SELECT c.title AS course, l.title AS lesson, p.completed_at AS "completedAt"
FROM lesson_progress p JOIN lessons l ON l.id = p.lesson_id JOIN courses c ON c.id = l.course_id WHERE p.profile_id = $1 ORDER BY p.completed_at;

-- file: videos.json
SELECT l.title AS lesson, p.seconds AS "stoppedAtSecond", p.watched_at AS "watchedAt"
FROM watch_positions p JOIN videos v ON v.id = p.video_id JOIN lessons l ON l.id = v.lesson_id WHERE p.profile_id = $1 ORDER BY p.watched_at;

-- file: quiz-attempts.json
SELECT l.title AS lesson, q.score, q.passed, q.at FROM quiz_attempts q JOIN lessons l ON l.id = q.lesson_id WHERE q.profile_id = $1 ORDER BY q.at;

-- file: assignments.json
SELECT l.title AS lesson, a.text, a.image_keys AS photos, a.status, a.grade, a.comment, a.submitted_at AS "submittedAt"
FROM assignments a JOIN lessons l ON l.id = a.lesson_id WHERE a.profile_id = $1 ORDER BY a.submitted_at;

-- file: certificates.json
SELECT course_title AS course, member_name AS name, serial, issued_at AS "issuedAt" FROM certificates WHERE profile_id = $1 ORDER BY issued_at;

-- file: reviews.json
SELECT c.title AS course, r.stars, r.text, r.visibility, r.created_at AS "createdAt"
FROM reviews r JOIN courses c ON c.id = r.course_id WHERE r.profile_id = $1 ORDER BY r.created_at;

-- file: points.json
SELECT day, reason, amount, live AS counts FROM point_events WHERE profile_id = $1 ORDER BY day;

-- file: posts.json
SELECT id, text, nullif(image_key, '') AS photo, like_count AS likes, visibility, created_at AS "createdAt"
FROM posts WHERE author_id = $1 ORDER BY created_at;

-- file: comments.json
SELECT post_id AS "postId", text, visibility, created_at AS "createdAt" FROM comments WHERE author_id = $1 ORDER BY created_at;

-- file: likes.json
SELECT post_id AS "postId", day FROM likes WHERE profile_id = $1 ORDER BY day;

-- file: messages.json
SELECT peer.display_name AS "to", m.text, m.created_at AS "sentAt"
FROM conversation_sides c JOIN messages m ON m.conversation_id = c.id LEFT JOIN visible_profiles($1) peer ON peer.id = c.peer_id
WHERE c.viewer_id = $1 AND m.sender_id = $1 ORDER BY m.created_at, m.position;

-- file: notifications.json
SELECT n.type, n.subject, n.outcome, n.read, n.created_at AS "createdAt" FROM visible_notifications($1) n ORDER BY n.created_at;

-- file: tasks.json
SELECT t.title, t.due_at AS "dueAt", t.done_at AS "doneAt", p.display_name AS "assignedBy", t.created_at AS "createdAt"
FROM tasks t LEFT JOIN visible_profiles($1) p ON p.id = t.assigned_by WHERE t.owner_id = $1 ORDER BY t.serial;

-- file: tasks-assigned.json
SELECT t.title, t.due_at AS "dueAt", p.display_name AS "assignedTo", t.created_at AS "createdAt"
FROM tasks t LEFT JOIN visible_profiles($1) p ON p.id = t.owner_id WHERE t.assigned_by = $1 ORDER BY t.serial;

-- file: notes.json
SELECT p.display_name AS about, n.text, n.created_at AS "createdAt"
FROM follow_notes n JOIN coached_by($1) c ON c.member_id = n.member_id LEFT JOIN visible_profiles($1) p ON p.id = n.member_id
WHERE n.leader_id = $1 ORDER BY n.created_at;

-- file: recommendations.json
SELECT c.title AS course, leader.display_name AS "from", member.display_name AS "to", r.created_at AS "createdAt"
FROM recommendations r JOIN courses c ON c.id = r.course_id
LEFT JOIN visible_profiles($1) leader ON leader.id = r.leader_id LEFT JOIN visible_profiles($1) member ON member.id = r.member_id
WHERE r.leader_id = $1 OR r.member_id = $1 ORDER BY r.created_at;

-- file: goals.json
SELECT title, target, current, deadline FROM goals WHERE owner_id = $1 ORDER BY serial;

-- file: contacts.json
SELECT name, phone, note, status, next_contact_at AS "nextContactAt" FROM contacts WHERE owner_id = $1 ORDER BY sort_name, id;

-- file: bookings.json
SELECT e.title AS event, e.starts_at AS "startsAt", b.created_at AS "bookedAt"
FROM bookings b JOIN events e ON e.id = b.event_id WHERE b.profile_id = $1 ORDER BY e.starts_at;

-- file: blocks.json
SELECT p.display_name AS name, b.created_at AS "blockedAt" FROM blocks b JOIN profiles p ON p.id = b.blocked_id WHERE b.blocker_id = $1 ORDER BY b.created_at;

-- file: reports.json
SELECT c.kind, r.reason, r.details, r.created_at AS "createdAt" FROM reports r JOIN cases c ON c.id = r.case_id WHERE r.reporter_id = $1 ORDER BY r.created_at;

-- file: moderation.json
SELECT action, kind, item_text AS text, reason, created_at AS "createdAt" FROM decisions WHERE member_id = $1 AND action <> 'dismiss' ORDER BY created_at;
