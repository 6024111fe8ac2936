package feed

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
)

// LockTouchedBy locks every post that erasing a member will change.
func (s *Service) LockTouchedBy(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).LockPostsTouchedBy(ctx, profileID)
}

// Erase deletes a member's posts, and takes the comments under them out of the review queue.
func (s *Service) Erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	q := store.New(tx)
	held, err := q.ListHeldCommentsUnder(ctx, profileID)
	if err != nil {
		return err
	}
	for _, id := range held {
		if err := s.deps.Access.Removed(ctx, tx, access.Comment, id); err != nil {
			return err
		}
	}
	return q.ErasePosts(ctx, profileID)
}
