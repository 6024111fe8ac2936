package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/chat/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
	"ttc/internal/platform/throttle"
)

var openingsPerMember = throttle.Limit{Name: "conversations", Max: 500, Window: time.Hour}

// Conversation is a thread as one of its two members sees it.
type Conversation struct {
	ID           uuid.UUID      `json:"id" format:"uuid"`
	Peer         *access.Person `json:"peer,omitzero" doc:"Absent once their account is deleted."`
	IsOpen       bool           `json:"isOpen" doc:"False when no message can be sent."`
	IsBlocked    bool           `json:"isBlocked" doc:"Whether I have blocked the other member."`
	Unread       int64          `json:"unread"`
	PeerReadUpTo int64          `json:"peerReadUpTo" doc:"The position up to which the other member has read."`
}

// ConversationSummary is a row of the list of conversations.
type ConversationSummary struct {
	ID            uuid.UUID      `json:"id" format:"uuid"`
	Peer          *access.Person `json:"peer,omitzero" doc:"Absent once their account is deleted."`
	Unread        int64          `json:"unread"`
	LastMessageAt time.Time      `json:"lastMessageAt"`
	Preview       string         `json:"preview" doc:"The start of the last message."`
	IsMine        bool           `json:"isMine" doc:"Whether I sent the last message."`
	IsRead        bool           `json:"isRead" doc:"Whether the last message was read."`
}

// ConversationInput names the other member.
type ConversationInput struct {
	MemberID uuid.UUID `json:"memberId" format:"uuid"`
}

func (s *Service) peerOf(id *uuid.UUID, displayName, avatarKey, role string) *access.Person {
	if id == nil {
		return nil
	}
	return new(s.deps.Access.PersonOf(*id, displayName, avatarKey, role))
}

func (s *Service) conversation(ctx context.Context, viewerID, id uuid.UUID) (Conversation, error) {
	row, err := s.queries.GetConversation(ctx, store.GetConversationParams{ViewerID: viewerID, ID: id})
	return Conversation{
		ID: row.ID, Peer: s.peerOf(row.PeerID, row.DisplayName, row.AvatarKey, row.Role),
		IsOpen: row.IsOpen, IsBlocked: row.IsBlocked, Unread: row.Unread, PeerReadUpTo: row.PeerReadUpTo,
	}, err
}

func (s *Service) openConversation(ctx context.Context, caller api.Caller, in *api.Body[ConversationInput]) (Conversation, error) {
	if err := s.throttle.Take(ctx, openingsPerMember, caller.ProfileID.String()); err != nil {
		return Conversation{}, err
	}
	id, err := s.queries.Open(ctx, store.OpenParams{ID: uuid.New(), ViewerID: caller.ProfileID, PeerID: in.Body.MemberID, Now: s.deps.Clock.Now()})
	if err != nil {
		return Conversation{}, err
	}
	return s.conversation(ctx, caller.ProfileID, id)
}

func (s *Service) listConversations(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[ConversationSummary], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[ConversationSummary]{}, err
	}
	rows, err := s.queries.ListConversations(ctx, store.ListConversationsParams{
		ViewerID: caller.ProfileID, BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListConversationsRow) (ConversationSummary, page.Key) {
		return ConversationSummary{
			ID: row.ID, Peer: s.peerOf(row.PeerID, row.DisplayName, row.AvatarKey, row.Role), Unread: row.Unread,
			LastMessageAt: row.LastMessageAt, Preview: row.Preview, IsMine: row.IsMine, IsRead: row.IsRead,
		}, page.At(row.LastMessageAt, row.ID)
	}), err
}
