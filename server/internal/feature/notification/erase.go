package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Forget deletes the notifications of every type about items that are being erased.
func (s *Service) Forget(ctx context.Context, tx pgx.Tx, itemIDs []uuid.UUID) error {
	return s.Withdraw(ctx, tx, slices.Concat(official, personal), itemIDs...)
}
