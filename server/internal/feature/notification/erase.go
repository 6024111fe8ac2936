package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/notification/store"
)

// Forget deletes the notifications of every type about items that are being erased.
func (s *Service) Forget(ctx context.Context, tx pgx.Tx, itemIDs []uuid.UUID) error {
	readers, err := store.New(tx).Forget(ctx, itemIDs)
	s.hint(tx, "notification.read", readers)
	return err
}
