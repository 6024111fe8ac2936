package member

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/member/store"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

var (
	errOwnerStays = fault.Define(http.StatusConflict, "hand_over_first")
	errBadHeir    = fault.Define(http.StatusConflict, "cannot_own_team")
)

// Leave locks a profile that is about to be deleted, so that nothing new can refer to it, and moves its recruits
// to its sponsor. It refuses the owner.
func (s *Service) Leave(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	q := store.New(tx)
	leaver, err := q.LockLeaver(ctx, id)
	if err != nil {
		return err
	} else if leaver.IsOwner {
		return errOwnerStays
	}
	return q.PassRecruitsOn(ctx, store.PassRecruitsOnParams{LeaverID: id, HeirID: leaver.SponsorID, AwaitedHeirID: leaver.AwaitedSponsorID})
}

// HandOver makes another approved member the owner. The former one stays staff.
func (s *Service) HandOver(ctx context.Context, ownerID, heirID uuid.UUID) error {
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		if given, err := q.GiveUpOwnership(ctx, ownerID); err != nil {
			return err
		} else if given == 0 {
			return fault.Forbidden
		}
		taken, err := q.TakeOwnership(ctx, heirID)
		if err == nil && (taken == 0 || heirID == ownerID) {
			return errBadHeir
		}
		return err
	})
}

// OwnerID tells who owns the team.
func (s *Service) OwnerID(ctx context.Context) (uuid.UUID, error) { return s.queries.GetOwnerID(ctx) }

// NameOwner hands the team over without its owner, for whoever runs the server. An empty email changes nothing.
func (s *Service) NameOwner(ctx context.Context, email string) error {
	if email == "" {
		return nil
	}
	heirID, err := s.queries.FindApproved(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("no approved member has the email %s", email)
	} else if err != nil {
		return err
	}
	ownerID, err := s.OwnerID(ctx)
	if err != nil || ownerID == heirID {
		return err
	}
	return s.HandOver(ctx, ownerID, heirID)
}
