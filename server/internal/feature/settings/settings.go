// Package settings holds what describes the team itself: its name, look, time zone and public texts.
package settings

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/settings/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

// ErrAlreadySetUp answers a second attempt to create the team.
var ErrAlreadySetUp = fault.Define(http.StatusConflict, "already_set_up")

// Team is what anyone may know about the team.
type Team struct {
	Ready    bool   `json:"ready" doc:"False until the owner has used the set-up link."`
	Name     string `json:"name"`
	TimeZone string `json:"timeZone"`
	Accent   string `json:"accent,omitzero" doc:"The colour that the owner picked. The app shades it until text is legible."`
	Contact  string `json:"contact,omitzero" doc:"An email, a number or a link."`
	LogoURL  string `json:"logoUrl,omitzero"`

	logoKey string
}

// Service reads and creates the team.
type Service struct {
	queries *store.Queries
}

// New makes the Service.
func New(pool *pgxpool.Pool) *Service { return &Service{store.New(db.Shared(pool))} }

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "getTeamTexts", Route: "GET /team/texts/{language}", Access: api.Public, Summary: "Get the rules, the privacy text and the contact"},
		s.getTexts)
	api.Handle(r, api.Op{ID: "saveTeamTexts", Route: "PUT /staff/texts/{language}", Access: api.Staff, Summary: "Replace the rules, the privacy text and the contact in one language"},
		s.saveTexts)
}

// Team describes the team, also before it exists.
func (s *Service) Team(ctx context.Context) (Team, error) {
	row, err := s.queries.GetTeam(ctx)
	if errors.Is(err, pgx.ErrNoRows) {
		return Team{TimeZone: "UTC"}, nil
	}
	return Team{Ready: true, Name: row.Name, TimeZone: row.TimeZone, Accent: row.Accent, Contact: row.Contact, logoKey: row.LogoKey}, err
}

// Zone is the team's time zone.
func (s *Service) Zone(ctx context.Context) (*time.Location, error) {
	team, err := s.Team(ctx)
	if err != nil {
		return nil, err
	}
	return time.LoadLocation(team.TimeZone)
}

// Create makes the team, once.
func (s *Service) Create(ctx context.Context, tx pgx.Tx, name, timeZone string) error {
	if _, err := text.Zone(timeZone, "timeZone"); err != nil {
		return err
	}
	created, err := store.New(tx).CreateTeam(ctx, store.CreateTeamParams{Name: name, TimeZone: timeZone})
	if err == nil && created == 0 {
		return ErrAlreadySetUp
	}
	return err
}
