package points

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/points/store"
)

// Erase empties a member's ledger in one statement. Left to their posts' likes, their sums would change once for each liker.
func (s *Service) Erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).EraseEvents(ctx, profileID)
}
