// Package goal is not written yet.
package goal

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// Service is the feature.
type Service struct{ deps Deps }

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps} }

// Register adds the operations.
func (s *Service) Register(*api.Router) {}
