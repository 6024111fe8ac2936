package chat

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/batch"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/throttle"
)

var (
	messagesPerMember = throttle.Limit{Name: "messages", Max: 300, Window: 5 * time.Minute}

	errClosed = fault.Define(http.StatusConflict, "conversation_closed")
)

// MessageInput is a message as its sender writes it.
type MessageInput struct {
	ID   uuid.UUID `json:"id" format:"uuid"`
	Text string    `json:"text" minLength:"1" maxLength:"2000"`
}

type outgoing struct {
	MessageInput
	conversationID, senderID uuid.UUID
}

func (s *Service) sendMessage(ctx context.Context, caller api.Caller, in *api.BodyByID[MessageInput]) (Message, error) {
	if err := s.throttle.Take(ctx, messagesPerMember, caller.ProfileID.String()); err != nil {
		return Message{}, err
	}
	sent, err := s.outbox.Do(ctx, batch.All{}, outgoing{in.Body, in.ID, caller.ProfileID})
	isTaken := db.Violates(err, "messages_pkey")
	switch {
	case err != nil && !isTaken:
		return Message{}, err
	case sent == nil:
		return s.explainUnsent(ctx, caller.ProfileID, in, isTaken)
	}
	return *sent, nil
}

// storeMessages gives those that arrive together one commit. It leaves nil the ones that may not be sent.
func (s *Service) storeMessages(ctx context.Context, _ batch.All, messages []outgoing) ([]*Message, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) ([]*Message, error) {
		rows, err := store.New(tx).Send(ctx, store.SendParams{
			Ids:             db.Convert(messages, func(m outgoing) uuid.UUID { return m.ID }),
			ConversationIds: db.Convert(messages, func(m outgoing) uuid.UUID { return m.conversationID }),
			SenderIds:       db.Convert(messages, func(m outgoing) uuid.UUID { return m.senderID }),
			Texts:           db.Convert(messages, func(m outgoing) string { return m.Text }),
			Now:             s.deps.Clock.Now(),
		})
		if err != nil {
			return nil, err
		}
		sent := make([]*Message, len(messages))
		var recipients []notification.Recipient
		for _, row := range rows {
			i := slices.IndexFunc(messages, func(m outgoing) bool {
				return m.ID == row.ID && m.conversationID == row.ConversationID && m.senderID == row.SenderID
			})
			sent[i] = &Message{row.ID, row.Position, row.SenderID, messages[i].Text, access.Shown, row.CreatedAt, nil}
			s.hint(tx, "message.new", row.ConversationID, row.SenderID, row.RecipientID)
			recipients = append(recipients, notification.Recipient{ID: row.RecipientID, TargetID: row.ConversationID, ActorID: row.SenderID})
		}
		return sent, s.deps.Notifications.SendEach(ctx, tx, notification.Message, recipients)
	})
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
