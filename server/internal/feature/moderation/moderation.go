// Package moderation takes members' reports and carries out what staff decide.
package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/moderation/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/throttle"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Media         *media.Service
	Notifications *notification.Service
	Access        *access.Service
	Members       *member.Service
	Auth          *auth.Service
	Content       map[access.Kind]access.Content
}

// Service is the moderation feature.
type Service struct {
	deps     Deps
	queries  *store.Queries
	throttle *throttle.Throttle
}

// New makes the Service, which becomes the access.Moderator.
func New(deps Deps) *Service {
	s := &Service{deps, store.New(db.Shared(deps.Pool)), throttle.New(deps.Pool, deps.Clock)}
	deps.Access.Moderator = s
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.HandleEmpty(r, api.Op{ID: "report", Route: "POST /reports", Access: api.Member, Summary: "Report an item, which hides it from me"}, s.report)
	api.Handle(r, api.Op{ID: "getDecision", Route: "GET /decisions/{id}", Access: api.Member, Summary: "Read what staff decided about me, and why"},
		s.getDecision)
	api.Handle(r, api.Op{ID: "listCases", Route: "GET /staff/reports", Access: api.Staff, Summary: "List the reported items that wait, oldest first"},
		s.listCases)
	api.Handle(r, api.Op{ID: "getCase", Route: "GET /staff/reports/{id}", Access: api.Staff, Summary: "Get a reported item with its reports"}, s.getCase)
	api.Handle(r, api.Op{ID: "listDecisions", Route: "GET /staff/decisions", Access: api.Staff, Summary: "List what staff decided, newest first"},
		s.listDecisions)
	api.HandleEmpty(r, api.Op{ID: "decide", Route: "POST /staff/decisions", Access: api.Staff, Summary: "Act on an item or its author, with or without a report"},
		s.decide)
}

// OpenCases is the length of the queue, as one member of staff sees it.
func (s *Service) OpenCases(ctx context.Context, staffID uuid.UUID) (int, error) {
	count, err := s.queries.CountOpenCases(ctx, staffID)
	return int(count), err
}
