// Package notification tells people what happened. It stores facts; the app words them in the reader's language.
package notification

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/notification/store"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/live"
)

// Event is something to tell. All but Type and TargetID may be zero.
type Event struct {
	Type     Type
	TargetID uuid.UUID
	// SourceID is the cause where that isn't the target, such as the comment behind a reply.
	SourceID uuid.UUID
	ActorID  uuid.UUID
	// Subject is a title. It never holds what a member wrote in a post, comment or message.
	Subject string
	Outcome Outcome
}

// Recipient is someone to tell, with a target and an actor of their own.
type Recipient struct{ ID, TargetID, ActorID uuid.UUID }

func (e Event) to(ids []uuid.UUID) []Recipient {
	return db.Convert(ids, func(id uuid.UUID) Recipient { return Recipient{id, e.TargetID, e.ActorID} })
}

// Service sends and lists notifications.
type Service struct {
	queries *store.Queries
	clock   clock.Clock
	live    *live.Hub
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock, live *live.Hub) *Service {
	return &Service{store.New(db.Shared(pool)), clock, live}
}

// Send tells each recipient once, except those who are kept from the actor or have reported the target.
func (s *Service) Send(ctx context.Context, tx pgx.Tx, event Event, recipientIDs ...uuid.UUID) error {
	told, err := s.insert(ctx, tx, event, event.to(recipientIDs))
	s.hint(tx, "notification.new", told)
	return err
}

// SendEach is Send for several events of one type.
func (s *Service) SendEach(ctx context.Context, tx pgx.Tx, kind Type, recipients []Recipient) error {
	told, err := s.insert(ctx, tx, Event{Type: kind}, recipients)
	s.hint(tx, "notification.new", told)
	return err
}

// SendToStaff tells all staff but the actor.
func (s *Service) SendToStaff(ctx context.Context, tx pgx.Tx, event Event) error {
	staff, err := store.New(tx).ListStaff(ctx, event.ActorID)
	if err != nil {
		return err
	}
	return s.Send(ctx, tx, event, staff...)
}

// SendToEveryone tells all approved members but the actor. It takes as long as the team is large, so call it from a chore.
func (s *Service) SendToEveryone(ctx context.Context, tx pgx.Tx, event Event) error {
	members, err := store.New(tx).ListMembers(ctx, event.ActorID)
	if err != nil {
		return err
	}
	s.live.PublishAfter(tx, live.Event{Channel: live.Everyone, Name: "notification.new"})
	_, err = s.insert(ctx, tx, event, event.to(members))
	return err
}

func (s *Service) insert(ctx context.Context, tx pgx.Tx, event Event, recipients []Recipient) (told []uuid.UUID, err error) {
	if len(recipients) == 0 {
		return nil, nil
	}
	return store.New(tx).Send(ctx, store.SendParams{
		RecipientIds: db.Convert(recipients, func(r Recipient) uuid.UUID { return r.ID }),
		TargetIds:    db.Convert(recipients, func(r Recipient) uuid.UUID { return r.TargetID }),
		SourceIds:    db.Convert(recipients, func(r Recipient) uuid.UUID { return cmp.Or(event.SourceID, r.TargetID) }),
		ActorIds:     db.Convert(recipients, func(r Recipient) uuid.UUID { return r.ActorID }),
		Type:         string(event.Type), Official: slices.Contains(official, event.Type),
		Subject: event.Subject, Outcome: string(event.Outcome), CreatedAt: s.clock.Now(),
	})
}

// Settle marks as read, for everyone, what was sent about targets that have been dealt with.
func (s *Service) Settle(ctx context.Context, tx pgx.Tx, kind Type, targetIDs ...uuid.UUID) error {
	readers, err := store.New(tx).Settle(ctx, store.SettleParams{Type: string(kind), TargetIds: targetIDs})
	s.hint(tx, "notification.read", readers)
	return err
}

// SettleFor marks as read what one person was sent about a target that they have now seen.
func (s *Service) SettleFor(ctx context.Context, tx pgx.Tx, profileID uuid.UUID, kind Type, targetID uuid.UUID) error {
	readers, err := store.New(tx).SettleFor(ctx, store.SettleForParams{ProfileID: profileID, Type: string(kind), TargetID: targetID})
	s.hint(tx, "notification.read", readers)
	return err
}

// Withdraw deletes the notifications of some types whose target or source is gone or hidden.
func (s *Service) Withdraw(ctx context.Context, tx pgx.Tx, kinds []Type, ids ...uuid.UUID) error {
	params := store.WithdrawParams{Ids: ids}
	for _, kind := range kinds {
		params.Types = append(params.Types, string(kind))
	}
	readers, err := store.New(tx).Withdraw(ctx, params)
	s.hint(tx, "notification.read", readers)
	return err
}

func (s *Service) hint(tx pgx.Tx, name string, profileIDs []uuid.UUID) {
	events := make([]live.Event, len(profileIDs))
	for i, id := range profileIDs {
		events[i] = live.Event{Channel: live.UserChannel(id), Name: name}
	}
	if len(events) > 0 {
		s.live.PublishAfter(tx, events...)
	}
}

// UnreadCount is the number on the badge.
func (s *Service) UnreadCount(ctx context.Context, profileID uuid.UUID) (int, error) {
	count, err := s.queries.CountUnread(ctx, profileID)
	return int(count), err
}
