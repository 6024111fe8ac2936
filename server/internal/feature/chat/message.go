package chat

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
	"ttc/internal/platform/throttle"
)

var (
	messagesPerMember = throttle.Limit{Name: "messages", Max: 300, Window: 5 * time.Minute}

	errClosed = fault.Define(http.StatusConflict, "conversation_closed")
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

// MessageInput is a message as its sender writes it.
type MessageInput struct {
	ID   uuid.UUID `json:"id" format:"uuid"`
	Text string    `json:"text" minLength:"1" maxLength:"2000"`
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

func (s *Service) sendMessage(ctx context.Context, caller api.Caller, in *api.BodyByID[MessageInput]) (Message, error) {
	if err := s.throttle.Take(ctx, messagesPerMember, caller.ProfileID.String()); err != nil {
		return Message{}, err
	}
	message, err := db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (Message, error) {
		sent, err := store.New(tx).Send(ctx, store.SendParams{
			ID: in.Body.ID, ConversationID: in.ID, SenderID: caller.ProfileID, Text: in.Body.Text, Now: s.deps.Clock.Now(),
		})
		if err != nil {
			return Message{}, err
		}
		s.hint(tx, "message.new", in.ID, caller.ProfileID, sent.RecipientID)
		event := notification.Event{Type: notification.Message, TargetID: in.ID, ActorID: caller.ProfileID}
		return Message{in.Body.ID, sent.Position, caller.ProfileID, in.Body.Text, access.Shown, sent.CreatedAt, nil},
			s.deps.Notifications.Send(ctx, tx, event, sent.RecipientID)
	})
	if isTaken := db.Violates(err, "messages_pkey"); isTaken || errors.Is(err, pgx.ErrNoRows) {
		return s.explainUnsent(ctx, caller.ProfileID, in, isTaken)
	}
	return message, err
}

// explainUnsent answers a repeat with the first message, also when the conversation has closed since.
func (s *Service) explainUnsent(ctx context.Context, senderID uuid.UUID, in *api.BodyByID[MessageInput], isTaken bool) (Message, error) {
	first, err := s.queries.GetOwnMessage(ctx, store.GetOwnMessageParams{ID: in.Body.ID, SenderID: senderID, ConversationID: in.ID})
	switch {
	case !errors.Is(err, pgx.ErrNoRows):
		return messageOf(store.ListMessagesRow(first)), err
	case isTaken:
		return Message{}, fault.Conflict
	}
	if err := s.requireMember(ctx, senderID, in.ID); err != nil {
		return Message{}, err
	}
	return Message{}, errClosed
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
