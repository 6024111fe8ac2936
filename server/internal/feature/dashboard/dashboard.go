// Package dashboard tells staff how the team is doing.
package dashboard

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/dashboard/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
)

// Service is the dashboard feature.
type Service struct {
	queries *store.Queries
	clock   clock.Clock
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{store.New(pool), clock}
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	op := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Staff, Summary: summary}
	}
	api.Handle(r, op("getDashboard", "GET /staff/dashboard", "Get the team's size and the age of each queue"), s.get)
	api.Handle(r, op("getActivity", "GET /staff/dashboard/activity", "Count the active members of each day"), s.getActivity)
	api.Handle(r, op("listCompletions", "GET /staff/dashboard/courses", "Count who started and who finished each published course"), s.listCompletions)
	api.Handle(r, op("getFunnel", "GET /staff/dashboard/courses/{id}", "Count who completed each lesson of a course"), s.getFunnel)
}

// Queue is work that waits for staff.
type Queue struct {
	Waiting  int64     `json:"waiting"`
	OldestAt time.Time `json:"oldestAt,omitzero"`
}

// Dashboard is the team at a glance.
type Dashboard struct {
	Members     int64 `json:"members" doc:"The approved ones."`
	Invitations int64 `json:"invitations" doc:"The places that nobody has claimed yet."`
	Approvals   Queue `json:"approvals"`
	Submissions Queue `json:"submissions"`
	Reports     Queue `json:"reports"`
}

func (s *Service) get(ctx context.Context, caller api.Caller, _ *api.None) (Dashboard, error) {
	row, err := s.queries.GetOverview(ctx, caller.ProfileID)
	return Dashboard{
		Members: row.Members, Invitations: row.Invitations, Approvals: queueOf(row.Approvals, row.OldestApproval),
		Submissions: queueOf(row.Submissions, row.OldestSubmission), Reports: queueOf(row.Reports, row.OldestReport),
	}, err
}

func queueOf(waiting int64, oldestAt time.Time) Queue {
	if waiting == 0 {
		return Queue{}
	}
	return Queue{waiting, oldestAt}
}
