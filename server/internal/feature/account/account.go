// Package account lets people take their data and leave: export, deletion, and the owner's hand-over.
package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/account/store"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/throttle"
)

// Deps is what the Service needs.
type Deps struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Secret    keys.Key
	PublicURL string
	Auth      *auth.Service
	Members   *member.Service
	Media     *media.Service

	// A deletion calls these in this order.
	Contested  []Contested
	Forgetters []Forgetter
	Erasers    []Eraser
	// NoteDeletion keeps the mark of a committed deletion outside the database.
	NoteDeletion func(ctx context.Context, mark []byte)
}

// Service exports and deletes accounts.
type Service struct {
	deps             Deps
	queries          *store.Queries
	throttle         *throttle.Throttle
	linkKey, markKey keys.Key
}

// New makes the Service.
func New(deps Deps) *Service {
	return &Service{
		deps: deps, queries: store.New(deps.Pool), throttle: throttle.New(deps.Pool, deps.Clock),
		linkKey: deps.Secret.For("export links"), markKey: deps.Secret.For("deleted profiles"),
	}
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "prepareExport", Route: "POST /account/export", Access: api.SignedIn, Summary: "Get a link to a ZIP of my data and files"},
		s.prepareExport)
	api.HandleStream(r, api.Op{ID: "downloadExport", Route: "GET /account/export/{token}", Access: api.Public, Summary: "Download an export by its signed link"},
		s.downloadExport)
	api.HandleEmpty(r, api.Op{ID: "deleteAccount", Route: "POST /account/delete", Access: api.SignedIn, Summary: "Delete my account and my data for good"},
		s.deleteAccount)
	api.HandleEmpty(r, api.Op{ID: "handOver", Route: "POST /staff/owner", Access: api.Owner, Summary: "Make another member the owner, and stay as staff"},
		s.handOver)
}

// HandOverInput names the next owner.
type HandOverInput struct {
	MemberID uuid.UUID `json:"memberId" format:"uuid"`
	Password string    `json:"password" minLength:"1" maxLength:"128" doc:"The present owner's."`
}

func (s *Service) handOver(ctx context.Context, caller api.Caller, in *api.Body[HandOverInput]) error {
	if err := s.deps.Auth.CheckPassword(ctx, caller, in.Body.Password); err != nil {
		return err
	}
	return s.deps.Members.HandOver(ctx, caller.ProfileID, in.Body.MemberID)
}
