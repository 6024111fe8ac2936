// Package team is not written yet.
package team

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"ttc/internal/feature/access"
	"ttc/internal/feature/course"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/settings"
	"ttc/internal/feature/task"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Settings      *settings.Service
	Notifications *notification.Service
	Access        *access.Service
	Courses       *course.Service
	Tasks         *task.Service
}

// Service is the feature.
type Service struct{ deps Deps }

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps} }

// Register adds the operations.
func (s *Service) Register(*api.Router) {}
