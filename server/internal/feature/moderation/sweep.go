package moderation

import (
	"context"
	"errors"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/moderation/store"
	"ttc/internal/feature/notification"
)

// hideEverything hides all that one member wrote, and closes the cases about it.
func (s *Service) hideEverything(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	q := store.New(tx)
	for _, kind := range slices.Sorted(maps.Keys(s.deps.Content)) {
		hidden, err := s.deps.Content[kind].HideAllBy(ctx, tx, memberID)
		if err != nil {
			return err
		}
		if err := q.RememberSwept(ctx, store.RememberSweptParams{MemberID: memberID, Kind: string(kind), ItemIds: hidden}); err != nil {
			return err
		}
	}
	closed, err := q.CloseCasesOf(ctx, memberID)
	if err != nil {
		return err
	}
	return s.deps.Notifications.Settle(ctx, tx, notification.Report, closed...)
}

// restoreEverything undoes hideEverything.
func (s *Service) restoreEverything(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	swept, err := store.New(tx).TakeSwept(ctx, memberID)
	if err != nil {
		return err
	}
	for _, row := range swept {
		content := s.deps.Content[access.Kind(row.Kind)]
		item, err := content.Lock(ctx, tx, row.ItemID)
		if err == nil && item.AuthorID == memberID && item.Visibility == access.Hidden {
			err = content.SetVisibility(ctx, tx, item, access.Shown)
		}
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
	}
	return nil
}
