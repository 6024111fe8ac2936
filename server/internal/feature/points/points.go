// Package points keeps the ledger of points and the levels that they reach.
package points

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/points/store"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
)

// Reason is why points are given, and how many.
type Reason struct {
	name   string
	amount int32
}

// The reasons for points.
var (
	Lesson      = Reason{"lesson", 10}
	Certificate = Reason{"certificate", 50}
)

// Standing is a person's total and where it places them.
type Standing struct {
	Points    int32  `json:"points"`
	Level     Level  `json:"level"`
	NextLevel *Level `json:"nextLevel,omitzero"`
}

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Settings *settings.Service
	Access   *access.Service
}

// Service awards points and manages levels.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service.
func New(deps Deps) *Service {
	return &Service{deps, store.New(deps.Pool)}
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listLevels", Route: "GET /levels", Access: api.Member, Summary: "List the levels, lowest first"},
		s.listLevels)
	api.Handle(r, api.Op{ID: "saveLevels", Route: "PUT /staff/levels", Access: api.Staff, Summary: "Replace the list of levels"},
		s.saveLevels)
}

// Award gives points in their cause's transaction, once for each person, reason and cause.
func (s *Service) Award(ctx context.Context, tx pgx.Tx, profileID uuid.UUID, reason Reason, causeID uuid.UUID) error {
	return store.New(tx).Award(ctx, store.AwardParams{
		ProfileID: profileID, Reason: reason.name, CauseID: causeID, Amount: reason.amount, CreatedAt: s.deps.Clock.Now(),
	})
}

// StandingOf gives the caller's standing, with levels named in their language.
func (s *Service) StandingOf(ctx context.Context, caller api.Caller) (Standing, error) {
	rows, err := s.queries.ListLevelsWithTotal(ctx, caller.ProfileID)
	var standing Standing
	for _, row := range rows {
		level := levelIn(caller.Language, row.Level)
		if level.MinPoints > row.Total {
			standing.NextLevel = &level
			break
		}
		standing.Points, standing.Level = row.Total, level
	}
	return standing, err
}
