// Package calendar is not written yet.
package calendar

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"ttc/internal/feature/access"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Chores        *chore.List
	Settings      *settings.Service
	Notifications *notification.Service
	Access        *access.Service
}

// Service is the feature.
type Service struct{ deps Deps }

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps} }

// Register adds the operations.
func (s *Service) Register(*api.Router) {}
