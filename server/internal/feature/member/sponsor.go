package member

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/member/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

var errSponsorLoop = fault.Define(http.StatusConflict, "sponsor_loop")

// SponsorInput names a member's new sponsor.
type SponsorInput struct {
	SponsorID *uuid.UUID `json:"sponsorId,omitzero" format:"uuid" doc:"Absent for none."`
}

func (s *Service) changeSponsor(ctx context.Context, _ api.Caller, in *api.BodyByID[SponsorInput]) error {
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		// The tree before the profile, as a claim takes them.
		if err := q.LockTree(ctx); err != nil {
			return err
		}
		_, err := q.ChangeSponsor(ctx, store.ChangeSponsorParams{ID: in.ID, SponsorID: in.Body.SponsorID})
		return explainLoop(err)
	})
}

func explainLoop(err error) error {
	if db.Violates(err, "sponsors_make_no_loop") {
		return errSponsorLoop
	}
	return err
}
