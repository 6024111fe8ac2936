// Package roster shows staff everyone who has an account, and lets them manage each.
package roster

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/auth"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/roster/store"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Settings *settings.Service
	Media    *media.Service
	Members  *member.Service
	Auth     *auth.Service
}

// Service is the roster feature.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps, store.New(db.Shared(deps.Pool))} }

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "searchAccounts", Route: "GET /staff/members", Access: api.Staff, Summary: "List people of any status, or find them by name or email"},
		s.search)
	api.HandleDownload(r, api.Op{ID: "exportMembers", Route: "GET /staff/members/export", Access: api.Staff, Summary: "Download the members and their progress as CSV"},
		s.export)
	api.Handle(r, api.Op{ID: "getAccount", Route: "GET /staff/members/{id}", Access: api.Staff, Summary: "Get what staff may know of a person"}, s.get)
	api.HandleEmpty(r, api.Op{ID: "endSignIns", Route: "DELETE /staff/members/{id}/sign-ins", Access: api.Staff, Summary: "Sign someone out on every device"},
		s.endSignIns)
	api.HandleEmpty(r, api.Op{ID: "setRole", Route: "PUT /staff/members/{id}/role", Access: api.Owner, Summary: "Make a member staff, or a member again"},
		s.setRole)
}

// percent is the integer floor, as everywhere that progress shows.
func percent(completed, lessons int) int { return completed * 100 / max(lessons, 1) }
