-- name: ListMentionable :many
SELECT p.id, p.display_name FROM visible_profiles(@viewer_id) p WHERE p.id = ANY(@ids::uuid[]) AND p.status = 'approved';

-- name: DropMentions :exec
UPDATE mentions SET name = '' WHERE item_id = @item_id AND name <> '' AND (profile_id <> ALL(@kept_ids::uuid[]) OR strpos(@text::text, '@' || name) = 0);

-- name: SaveMentions :exec
INSERT INTO mentions (post_id, comment_id, profile_id, name)
SELECT @post_id, sqlc.narg(comment_id), unnest(@profile_ids::uuid[]), unnest(@names::text[])
ON CONFLICT (item_id, profile_id) DO UPDATE SET name = excluded.name;

-- name: ClaimMentions :many
WITH claimed AS (
  UPDATE mentions m SET told = true WHERE m.item_id = @item_id AND m.name <> '' AND NOT m.told RETURNING m.profile_id
)
SELECT claimed.profile_id FROM claimed
WHERE claimed.profile_id <> @author_id::uuid AND (SELECT true FROM visible_posts(claimed.profile_id) p WHERE p.id = @post_id::uuid);

-- name: ClaimReplies :many
WITH reply AS (
  UPDATE comments c SET told = true WHERE c.id = @id AND NOT c.told RETURNING c.post_id, c.author_id, c.created_at
), party AS (
  SELECT p.author_id FROM reply JOIN posts p ON p.id = reply.post_id
  UNION
  SELECT c.author_id FROM reply JOIN comments c ON c.post_id = reply.post_id WHERE c.created_at <= reply.created_at AND c.visibility = 'shown'
)
SELECT party.author_id FROM party, reply
WHERE party.author_id <> reply.author_id AND (SELECT true FROM visible_posts(party.author_id) p WHERE p.id = reply.post_id);
