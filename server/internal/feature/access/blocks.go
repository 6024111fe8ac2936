package access

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

func (s *Service) block(ctx context.Context, caller api.Caller, in *api.ByID) error {
	_, err := s.queries.Block(ctx, store.BlockParams{BlockerID: caller.ProfileID, BlockedID: in.ID, Now: s.clock.Now()})
	return err
}

func (s *Service) unblock(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return s.queries.Unblock(ctx, store.UnblockParams{BlockerID: caller.ProfileID, BlockedID: in.ID})
}

func (s *Service) listBlocks(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[Person], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Person]{}, err
	}
	rows, err := s.queries.ListBlocks(ctx, store.ListBlocksParams{
		BlockerID: caller.ProfileID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListBlocksRow) (Person, page.Key) {
		return Person{ID: row.BlockedID, DisplayName: row.DisplayName}, page.At(row.CreatedAt, row.BlockedID)
	}), err
}

// Shun hides an item from the member who reports it, for good.
func (s *Service) Shun(ctx context.Context, tx pgx.Tx, viewerID, itemID uuid.UUID) error {
	return store.New(tx).Shun(ctx, store.ShunParams{ViewerID: viewerID, ItemID: itemID})
}
