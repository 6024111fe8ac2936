package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// Message is one message of a thread.
type Message struct {
	ID         uuid.UUID         `json:"id" format:"uuid"`
	Position   int64             `json:"position" doc:"Its place in the conversation, from 1."`
	SenderID   uuid.UUID         `json:"senderId" format:"uuid"`
	Text       string            `json:"text"`
	Visibility access.Visibility `json:"visibility"`
	CreatedAt  time.Time         `json:"createdAt"`
	ReadAt     *time.Time        `json:"readAt,omitzero"`
}

// ReadInput says how far the thread was shown, so that a message still on its way stays unread.
type ReadInput struct {
	UpTo int64 `json:"upTo" minimum:"1" doc:"The position of the newest message seen."`
}

type messagesRequest struct {
	api.ByID
	page.Request
}

func messageOf(row store.ListMessagesRow) Message {
	return Message{row.ID, row.Position, row.SenderID, row.Text, access.Visibility(row.Visibility), row.CreatedAt, row.ReadAt}
}

func (s *Service) requireMember(ctx context.Context, viewerID, conversationID uuid.UUID) error {
	isMember, err := s.queries.IsMember(ctx, store.IsMemberParams{ViewerID: viewerID, ID: conversationID})
	if err == nil && !isMember {
		return fault.NotFound
	}
	return err
}

func (s *Service) listMessages(ctx context.Context, caller api.Caller, in *messagesRequest) (page.Page[Message], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Message]{}, err
	}
	rows, err := s.queries.ListMessages(ctx, store.ListMessagesParams{
		ViewerID: caller.ProfileID, ID: in.ID, BeforePosition: before.Number, RowLimit: in.Fetch(),
	})
	if err == nil && len(rows) == 0 {
		err = s.requireMember(ctx, caller.ProfileID, in.ID)
	}
	return page.Of(in.Request, rows, func(row store.ListMessagesRow) (Message, page.Key) {
		return messageOf(row), page.Key{Number: row.Position}
	}), err
}

func (s *Service) readMessages(ctx context.Context, caller api.Caller, in *api.BodyByID[ReadInput]) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		// A message being sent holds this lock, so its notification is never settled unseen.
		if _, err := q.LockConversation(ctx, store.LockConversationParams{ID: in.ID, ViewerID: caller.ProfileID}); err != nil {
			return err
		}
		senders, err := q.MarkRead(ctx, store.MarkReadParams{ViewerID: caller.ProfileID, ConversationID: in.ID, UpTo: in.Body.UpTo, Now: s.deps.Clock.Now()})
		if err != nil {
			return err
		}
		if len(senders) > 0 {
			s.hint(tx, "message.read", in.ID, caller.ProfileID, senders[0])
		}
		return s.settleIfRead(ctx, tx, in.ID, caller.ProfileID)
	})
}
