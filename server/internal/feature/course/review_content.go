package course

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/course/store"
)

// Reviews offers reviews to moderation.
func (s *Service) Reviews() access.Content { return reviews{} }

type reviews struct{}

func (reviews) Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (access.Item, error) {
	row, err := store.New(tx).LockReview(ctx, id)
	return access.Item{
		Kind: access.Review, ID: id, AuthorID: row.ProfileID, ParentID: row.CourseID, Visibility: access.Visibility(row.Visibility),
		Text: strings.TrimSpace(strings.Repeat("★", int(row.Stars)) + "\n" + row.Text),
	}, err
}

func (reviews) IsVisibleTo(ctx context.Context, tx pgx.Tx, id, viewerID uuid.UUID) (bool, error) {
	return store.New(tx).IsReviewVisible(ctx, store.IsReviewVisibleParams{ID: id, ViewerID: viewerID})
}

func (reviews) SetVisibility(ctx context.Context, tx pgx.Tx, item access.Item, to access.Visibility) error {
	return store.New(tx).SetReviewVisibility(ctx, store.SetReviewVisibilityParams{ID: item.ID, Visibility: string(to)})
}

func (reviews) HideAllBy(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) ([]uuid.UUID, error) {
	return store.New(tx).HideReviewsBy(ctx, authorID)
}
