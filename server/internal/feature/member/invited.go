package member

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/member/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/fault"
)

// Place is where an invitation stands in the sponsor tree.
type Place struct {
	InvitationID uuid.UUID
	// SponsorID is the nearest member above. They stand in while the invitation AwaitedSponsorID is unclaimed.
	SponsorID, AwaitedSponsorID *uuid.UUID
	// Branch is this invitation and the unclaimed ones that hang from it.
	Branch []uuid.UUID
}

// TakePlace approves whoever claims an invitation, and moves under them the members who claimed theirs earlier.
func (s *Service) TakePlace(ctx context.Context, tx pgx.Tx, id uuid.UUID, place Place) error {
	q := store.New(tx)
	_, err := q.TakePlace(ctx, store.TakePlaceParams{ID: id, SponsorID: place.SponsorID, AwaitedSponsorID: place.AwaitedSponsorID, Now: s.clock.Now()})
	if errors.Is(err, pgx.ErrNoRows) { // suspended
		return fault.Forbidden
	}
	if err == nil {
		err = q.GatherRecruits(ctx, store.GatherRecruitsParams{SponsorID: id, InvitationID: place.InvitationID, Branch: place.Branch})
	}
	if err != nil {
		return explainLoop(err)
	}
	if err := s.notifications.Settle(ctx, tx, notification.SignUp, id); err != nil || place.SponsorID == nil || place.AwaitedSponsorID != nil {
		return err
	}
	return s.notifications.Send(ctx, tx, notification.Event{Type: notification.Recruit, TargetID: id, ActorID: id}, *place.SponsorID)
}

// AwaitInstead has those who wait for a withdrawn invitation wait for the one above it, or for none.
func (s *Service) AwaitInstead(ctx context.Context, tx pgx.Tx, withdrawnID uuid.UUID, aboveID *uuid.UUID) error {
	return store.New(tx).AwaitInstead(ctx, store.AwaitInsteadParams{WithdrawnID: withdrawnID, AboveID: aboveID})
}
