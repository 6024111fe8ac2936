// Package backup copies the team to a safe place each night, brings it back, and tells staff how that is going.
package backup

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/account"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/backup/store"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/vault"
)

// Place is where backups can go.
type Place struct {
	// Name is a folder's path or a bucket's address.
	Name  string
	Store blob.Place
}

// Config says where backups go. Its zero value turns them off.
type Config struct {
	// Home is the data folder, which takes the backups until there is a Second place.
	Home, Second Place
	IsDaily      bool
	IsDemo       bool
}

// Place is where new backups go.
func (c Config) Place() Place {
	if c.Second.Store != nil {
		return c.Second
	}
	return c.Home
}

// Deps is what the Service needs.
type Deps struct {
	Config
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Files    blob.Store
	Secret   keys.Key
	Log      *slog.Logger
	Chores   *chore.List
	Settings *settings.Service
	Auth     *auth.Service
	Members  *member.Service
	Media    *media.Service
	Accounts *account.Service
}

// Service takes and restores backups.
type Service struct {
	deps    Deps
	queries *store.Queries
	key     vault.RecoveryKey
	daily   *chore.Chore
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps: deps, queries: store.New(deps.Pool), key: vault.KeyOf(deps.Secret)}
	s.daily = deps.Chores.Add("backup", time.Minute, s.takeIfDue)
	deps.Chores.Add("deletion marks", time.Minute, s.markCatcher())
	return s
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "getServerStatus", Route: "GET /staff/server", Access: api.Staff, Summary: "Get the last backup and the free disk space"},
		s.getStatus)
	api.HandleEmpty(r, api.Op{ID: "requestBackup", Route: "POST /staff/server/backup", Access: api.Owner, Summary: "Have a backup taken now"},
		s.request)
	api.Handle(r, api.Op{ID: "showRecoveryKey", Route: "POST /staff/server/recovery-key", Access: api.Owner, Summary: "Get the key that opens the backups"},
		s.showKey)
}

// vaults are all that may hold backups: those at Home stay until they expire, after a Second place is set.
func (s *Service) vaults() (all []*vault.Vault) {
	for _, place := range []Place{s.deps.Home, s.deps.Second} {
		if place.Store != nil {
			all = append(all, vault.New(place.Store, s.key))
		}
	}
	return all
}
