-- name: LockConversationsOf :exec
SELECT FROM conversations c WHERE c.member_a = @profile_id::uuid OR c.member_b = @profile_id::uuid ORDER BY c.id FOR NO KEY UPDATE;

-- name: EraseOneSidedConversations :exec
DELETE FROM conversations c WHERE (c.member_a = @profile_id::uuid OR c.member_b = @profile_id::uuid)
  AND NOT EXISTS (SELECT FROM messages m WHERE m.conversation_id = c.id AND m.sender_id <> @profile_id::uuid);
