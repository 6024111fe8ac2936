package roster

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/roster/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// AccountDetails is what staff may know of a person.
type AccountDetails struct {
	Account
	StatusReason       string       `json:"statusReason,omitzero"`
	Language           api.Language `json:"language"`
	SponsorID          *uuid.UUID   `json:"sponsorId,omitzero" format:"uuid"`
	SponsorName        string       `json:"sponsorName,omitzero"`
	AwaitedSponsorName string       `json:"awaitedSponsorName,omitzero" doc:"Who becomes the sponsor on claiming their invitation."`
	CreatedAt          time.Time    `json:"createdAt"`
	ActiveAt           *time.Time   `json:"activeAt,omitzero"`
	Points             int32        `json:"points"`
	Progress           int          `json:"progress" doc:"In percent, over all published courses."`
	DownlineSize       int32        `json:"downlineSize"`
	SignIns            int64        `json:"signIns" doc:"On how many devices."`
}

// RoleInput names a member's new role.
type RoleInput struct {
	Role string `json:"role" enum:"member,staff"`
}

func (s *Service) get(ctx context.Context, _ api.Caller, in *api.ByID) (AccountDetails, error) {
	row, err := s.queries.Get(ctx, store.GetParams{ID: in.ID, Now: s.deps.Clock.Now()})
	return AccountDetails{
		Account: Account{
			ID: in.ID, DisplayName: row.DisplayName, Email: row.Email, AvatarURL: s.deps.Media.ThumbnailURL(row.AvatarKey),
			Status: api.Status(row.Status), Role: row.Role, IsOwner: row.IsOwner,
		},
		StatusReason: row.StatusReason, Language: api.Language(row.Language),
		SponsorID: row.SponsorID, SponsorName: row.SponsorName, AwaitedSponsorName: row.AwaitedSponsorName,
		CreatedAt: row.CreatedAt, ActiveAt: row.ActiveAt, Points: row.Points, Progress: percent(int(row.Completed), int(row.Lessons)),
		DownlineSize: row.DownlineSize, SignIns: row.SignIns,
	}, err
}

// endSignIns leaves staff to the owner, or a colleague could keep the owner from ever removing them.
func (s *Service) endSignIns(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		role, err := store.New(tx).GetRole(ctx, in.ID)
		if err != nil {
			return err
		}
		if role == "staff" && !caller.IsOwner {
			return fault.Forbidden
		}
		return s.deps.Auth.EndSessions(ctx, tx, in.ID)
	})
}

func (s *Service) setRole(ctx context.Context, _ api.Caller, in *api.BodyByID[RoleInput]) error {
	if _, err := s.queries.GetRole(ctx, in.ID); err != nil {
		return err
	}
	return s.deps.Members.SetRole(ctx, in.ID, in.Body.Role)
}
