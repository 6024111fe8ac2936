package feed

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/feed/store"
	"ttc/internal/platform/db"
)

type (
	posts    struct{ *Service }
	comments struct{ *Service }
)

// Posts offers the posts to moderation.
func (s *Service) Posts() access.Content { return posts{s} }

// Comments offers the comments to moderation.
func (s *Service) Comments() access.Content { return comments{s} }

func (posts) Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (access.Item, error) {
	row, err := store.New(tx).LockPost(ctx, id)
	return access.Item{
		Kind: access.Post, ID: row.ID, AuthorID: row.AuthorID, Text: row.Text, ImageKey: row.ImageKey, Visibility: access.Visibility(row.Visibility),
	}, err
}

func (posts) IsVisibleTo(ctx context.Context, tx pgx.Tx, id, viewerID uuid.UUID) (bool, error) {
	return store.New(tx).SeesPost(ctx, store.SeesPostParams{ViewerID: viewerID, ID: id})
}

func (p posts) SetVisibility(ctx context.Context, tx pgx.Tx, item access.Item, to access.Visibility) error {
	if err := p.set(ctx, tx, to, item.ID); err != nil {
		return err
	}
	if item.Visibility = to; to == access.Shown {
		db.AfterCommit(tx, p.announcing.Wake)
	}
	return p.tell(ctx, tx, item)
}

func (p posts) HideAllBy(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) ([]uuid.UUID, error) {
	ids, err := store.New(tx).LockPostsBy(ctx, authorID)
	if err != nil {
		return nil, err
	}
	return ids, p.set(ctx, tx, access.Hidden, ids...)
}

func (p posts) set(ctx context.Context, tx pgx.Tx, to access.Visibility, ids ...uuid.UUID) error {
	if err := store.New(tx).SetPostsVisibility(ctx, store.SetPostsVisibilityParams{Ids: ids, Visibility: string(to)}); err != nil {
		return err
	}
	if err := p.deps.Points.SetPostsLive(ctx, tx, to == access.Shown, ids...); err != nil || to == access.Shown {
		return err
	}
	return p.withdraw(ctx, tx, ids...)
}

func (comments) Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (access.Item, error) {
	q := store.New(tx)
	if _, err := q.LockPostOfComment(ctx, id); err != nil {
		return access.Item{}, err
	}
	row, err := q.LockComment(ctx, id)
	return access.Item{
		Kind: access.Comment, ID: row.ID, AuthorID: row.AuthorID, ParentID: row.PostID, Text: row.Text, Visibility: access.Visibility(row.Visibility),
	}, err
}

func (comments) IsVisibleTo(ctx context.Context, tx pgx.Tx, id, viewerID uuid.UUID) (bool, error) {
	return store.New(tx).SeesComment(ctx, store.SeesCommentParams{ViewerID: viewerID, ID: id})
}

func (c comments) SetVisibility(ctx context.Context, tx pgx.Tx, item access.Item, to access.Visibility) error {
	if err := c.set(ctx, tx, to, item.ID); err != nil {
		return err
	}
	item.Visibility = to
	return c.tell(ctx, tx, item)
}

func (c comments) HideAllBy(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) ([]uuid.UUID, error) {
	ids, err := store.New(tx).LockCommentsBy(ctx, authorID)
	if err != nil {
		return nil, err
	}
	return ids, c.set(ctx, tx, access.Hidden, ids...)
}

func (c comments) set(ctx context.Context, tx pgx.Tx, to access.Visibility, ids ...uuid.UUID) error {
	if err := store.New(tx).SetCommentsVisibility(ctx, store.SetCommentsVisibilityParams{Ids: ids, Visibility: string(to)}); err != nil || to == access.Shown {
		return err
	}
	return c.withdraw(ctx, tx, ids...)
}

// removed clears up after items that are being deleted.
func (s *Service) removed(ctx context.Context, tx pgx.Tx, kind access.Kind, ids ...uuid.UUID) error {
	for _, id := range ids {
		if err := s.deps.Access.Removed(ctx, tx, kind, id); err != nil {
			return err
		}
	}
	return s.withdraw(ctx, tx, ids...)
}
