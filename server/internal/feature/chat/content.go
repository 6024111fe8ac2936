package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat/store"
	"ttc/internal/platform/db"
)

// Messages offers messages to moderation.
func (s *Service) Messages() access.Content { return messages{s} }

type messages struct{ *Service }

func (messages) Lock(ctx context.Context, tx pgx.Tx, id uuid.UUID) (access.Item, error) {
	row, err := store.New(tx).LockMessage(ctx, id)
	return access.Item{
		Kind: access.Message, ID: id, AuthorID: row.SenderID, ParentID: row.ConversationID, Text: row.Text, Visibility: access.Visibility(row.Visibility),
	}, err
}

func (messages) IsVisibleTo(ctx context.Context, tx pgx.Tx, id, viewerID uuid.UUID) (bool, error) {
	return store.New(tx).IsMessageVisible(ctx, store.IsMessageVisibleParams{ID: id, ViewerID: viewerID})
}

func (m messages) SetVisibility(ctx context.Context, tx pgx.Tx, item access.Item, to access.Visibility) error {
	unreadBy, err := store.New(tx).SetVisibility(ctx, store.SetVisibilityParams{ID: item.ID, Visibility: string(to)})
	if err != nil || unreadBy == nil {
		return err
	}
	return m.settleIfRead(ctx, tx, item.ParentID, *unreadBy)
}

func (m messages) HideAllBy(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) ([]uuid.UUID, error) {
	rows, err := store.New(tx).HideAllBy(ctx, authorID)
	settled := map[uuid.UUID]bool{}
	for _, row := range rows {
		if err == nil && row.UnreadBy != nil && !settled[row.ConversationID] {
			settled[row.ConversationID], err = true, m.settleIfRead(ctx, tx, row.ConversationID, *row.UnreadBy)
		}
	}
	return db.Convert(rows, func(row store.HideAllByRow) uuid.UUID { return row.ID }), err
}
