package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/chat/store"
)

// LockTouchedBy locks every conversation that erasing a member will change.
func (s *Service) LockTouchedBy(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).LockConversationsOf(ctx, profileID)
}

// Erase deletes the conversations in which nothing would be left without this member.
func (s *Service) Erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).EraseOneSidedConversations(ctx, profileID)
}
