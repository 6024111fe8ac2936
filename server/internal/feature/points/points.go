// Package points keeps the ledger of points, the levels that they reach and the leaderboard.
package points

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/points/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/batch"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
)

// Standing is a person's total and where it places them.
type Standing struct {
	Points    int32  `json:"points"`
	Level     Level  `json:"level"`
	NextLevel *Level `json:"nextLevel,omitzero"`
}

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Access *access.Service
}

// Service awards points and manages levels.
type Service struct {
	deps    Deps
	queries *store.Queries
	boards  *batch.Batcher[string, api.Caller, Leaderboard]
	zone    atomic.Pointer[time.Location]
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps: deps, queries: store.New(db.Shared(deps.Pool))}
	s.boards = batch.New(s.readBoards)
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listLevels", Route: "GET /levels", Access: api.Member, Summary: "List the levels, lowest first"},
		s.listLevels)
	api.Handle(r, api.Op{ID: "saveLevels", Route: "PUT /staff/levels", Access: api.Staff, Summary: "Replace the list of levels"},
		s.saveLevels)
	api.Handle(r, api.Op{ID: "getLeaderboard", Route: "GET /leaderboard", Access: api.Member, Summary: "Get the top of the ranking and my own rank"},
		s.getLeaderboard)
	api.Handle(r, api.Op{ID: "getStanding", Route: "GET /points", Access: api.Member, Summary: "Get my points, my level and the next one"},
		func(ctx context.Context, caller api.Caller, _ *api.None) (Standing, error) {
			return s.StandingOf(ctx, caller)
		})
	api.Handle(r, api.Op{ID: "listPointDays", Route: "GET /points/history", Access: api.Member, Summary: "List what I earned each day, latest first"},
		s.listDays)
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
