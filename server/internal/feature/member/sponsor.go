package member

import (
	"context"
	"net/http"

	"github.com/google/uuid"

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
	_, err := s.queries.ChangeSponsor(ctx, store.ChangeSponsorParams{ID: in.ID, SponsorID: in.Body.SponsorID})
	if db.Violates(err, "sponsors_make_no_loop") {
		return errSponsorLoop
	}
	return err
}
