// Package chat carries private messages, in one conversation for each pair of members.
package chat

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/batch"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/live"
	"ttc/internal/platform/throttle"
)

const channelPrefix = "conv:"

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Live          *live.Hub
	Notifications *notification.Service
	Access        *access.Service
}

// Service is the chat feature.
type Service struct {
	deps     Deps
	queries  *store.Queries
	throttle *throttle.Throttle
	outbox   *batch.Batcher[batch.All, outgoing, *Message]
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps: deps, queries: store.New(db.Shared(deps.Pool)), throttle: throttle.New(deps.Pool, deps.Clock)}
	s.outbox = batch.New(s.storeMessages)
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listConversations", Route: "GET /conversations", Access: api.Member, Summary: "List my conversations, latest first"},
		s.listConversations)
	api.Handle(r, api.Op{ID: "openConversation", Route: "POST /conversations", Access: api.Member, Summary: "Find or start my conversation with a member"},
		s.openConversation)
	api.Handle(r, api.Op{ID: "getConversation", Route: "GET /conversations/{id}", Access: api.Member, Summary: "Get one of my conversations"},
		func(ctx context.Context, caller api.Caller, in *api.ByID) (Conversation, error) {
			return s.conversation(ctx, caller.ProfileID, in.ID)
		})
	api.Handle(r, api.Op{ID: "listMessages", Route: "GET /conversations/{id}/messages", Access: api.Member, Summary: "List a conversation's messages, newest first"},
		s.listMessages)
	api.Handle(r, api.Op{ID: "sendMessage", Route: "POST /conversations/{id}/messages", Access: api.Member, Summary: "Send a message"},
		s.sendMessage)
	api.HandleEmpty(r, api.Op{ID: "readMessages", Route: "POST /conversations/{id}/read", Access: api.Member, Summary: "Mark the messages that I have seen as read"},
		s.readMessages)
}

// MayJoin tells whether a socket channel is that of one of the caller's conversations.
func (s *Service) MayJoin(ctx context.Context, caller api.Caller, channel string) (bool, error) {
	written, _ := strings.CutPrefix(channel, channelPrefix)
	if id, _ := uuid.Parse(written); channel == channelPrefix+id.String() {
		return s.queries.IsMember(ctx, store.IsMemberParams{ViewerID: caller.ProfileID, ID: id})
	}
	return false, nil
}

// UnreadCount is the number on the Messages tab.
func (s *Service) UnreadCount(ctx context.Context, profileID uuid.UUID) (int, error) {
	count, err := s.queries.CountUnread(ctx, profileID)
	return int(count), err
}

// hint tells an open thread, and the members' lists and badges.
func (s *Service) hint(tx pgx.Tx, name string, conversationID uuid.UUID, memberIDs ...uuid.UUID) {
	events := []live.Event{{Channel: channelPrefix + conversationID.String(), Name: name, ID: conversationID}}
	for _, id := range memberIDs {
		events = append(events, live.Event{Channel: live.UserChannel(id), Name: name, ID: conversationID})
	}
	s.deps.Live.PublishAfter(tx, events...)
}

// settleIfRead puts out a conversation's notification once nothing in it is left to read.
func (s *Service) settleIfRead(ctx context.Context, tx pgx.Tx, conversationID, readerID uuid.UUID) error {
	hasUnread, err := store.New(tx).HasUnread(ctx, store.HasUnreadParams{ViewerID: readerID, ConversationID: conversationID})
	if err != nil || hasUnread {
		return err
	}
	return s.deps.Notifications.SettleFor(ctx, tx, readerID, notification.Message, conversationID)
}
