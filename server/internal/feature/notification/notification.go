// Package notification tells people what happened. It stores facts; the app words them in the reader's language.
package notification

import (
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/notification/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
)

// Type says what happened, and so what the target is.
type Type string

// The types of notification.
const (
	Approval    Type = "approval"
	Grade       Type = "grade"
	Certificate Type = "certificate"
	SignUp      Type = "signup"
	Submission  Type = "submission"
)

// Outcome is how a decision went.
type Outcome string

// The outcomes of an approval and of a grade.
const (
	Approved Outcome = "approved"
	Rejected Outcome = "rejected"
	Graded   Outcome = "graded"
	Redo     Outcome = "redo"
)

// Schema implements huma.SchemaProvider.
func (Type) Schema(huma.Registry) *huma.Schema {
	return api.Enum(Approval, Grade, Certificate, SignUp, Submission)
}

// Schema implements huma.SchemaProvider.
func (Outcome) Schema(huma.Registry) *huma.Schema { return api.Enum(Approved, Rejected, Graded, Redo) }

// Event is something to tell. ActorID, Subject and Outcome may be zero.
type Event struct {
	Type     Type
	TargetID uuid.UUID
	ActorID  uuid.UUID
	Subject  string
	Outcome  Outcome
}

// Service sends and lists notifications.
type Service struct {
	queries *store.Queries
	clock   clock.Clock
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock) *Service { return &Service{store.New(pool), clock} }

// Send tells each recipient once.
func (s *Service) Send(ctx context.Context, tx pgx.Tx, event Event, recipientIDs ...uuid.UUID) error {
	params := store.SendParams{
		RecipientIds: recipientIDs, Type: string(event.Type), TargetID: event.TargetID,
		Subject: event.Subject, Outcome: string(event.Outcome), CreatedAt: s.clock.Now(),
	}
	if event.ActorID != uuid.Nil {
		params.ActorID = &event.ActorID
	}
	return store.New(tx).Send(ctx, params)
}

// SendToStaff tells all staff but the actor.
func (s *Service) SendToStaff(ctx context.Context, tx pgx.Tx, event Event) error {
	staff, err := store.New(tx).ListStaff(ctx, event.ActorID)
	if err != nil {
		return err
	}
	return s.Send(ctx, tx, event, staff...)
}

// Settle marks as read, for everyone, what was sent about targets that have been dealt with.
func (s *Service) Settle(ctx context.Context, tx pgx.Tx, kind Type, targetIDs ...uuid.UUID) error {
	return store.New(tx).Settle(ctx, store.SettleParams{Type: string(kind), TargetIds: targetIDs})
}

// UnreadCount is the number on the badge.
func (s *Service) UnreadCount(ctx context.Context, profileID uuid.UUID) (int, error) {
	count, err := s.queries.CountUnread(ctx, profileID)
	return int(count), err
}
