package access

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access/store"
)

// Forget drops items that are being erased from what their reporters are kept from.
func (s *Service) Forget(ctx context.Context, tx pgx.Tx, itemIDs []uuid.UUID) error {
	return store.New(tx).ForgetShunned(ctx, itemIDs)
}
