// Package auth creates accounts, signs people in, and lets them change or recover their credentials.
package auth

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/auth/store"
	"ttc/internal/feature/member"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/batch"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/text"
	"ttc/internal/platform/throttle"
)

// The tight limit is on one email from one address, so that a stranger elsewhere cannot lock a member out.
// The others leave room for a few hundred people on one network.
var (
	failuresPerAccount = throttle.Limit{Name: "sign-in failures by account", Max: 10, Window: 15 * time.Minute}
	failuresPerAddress = throttle.Limit{Name: "sign-in failures by address", Max: 600, Window: 15 * time.Minute}
	signUpsPerAddress  = throttle.Limit{Name: "sign-ups", Max: 1500, Window: time.Hour}
	lookUpsPerAddress  = throttle.Limit{Name: "sponsor look-ups", Max: 1000, Window: 15 * time.Minute}
)

var errWrongCredentials = fault.Define(http.StatusUnauthorized, "wrong_credentials")

// Service manages accounts and sessions.
type Service struct {
	pool                            *pgxpool.Pool
	queries                         *store.Queries
	clock                           clock.Clock
	throttle                        *throttle.Throttle
	callers                         *batch.Batcher[batch.All, *accessClaims, api.Caller]
	accessKey, refreshKey, setUpKey keys.Key
	verifier                        verifier
	codeKey                         keys.Key
	publicURL                       string
	origins                         *http.CrossOriginProtection
	settings                        *settings.Service
	members                         *member.Service
}

// New makes the Service. publicURL is an origin, such as https://team.example.
func New(pool *pgxpool.Pool, clock clock.Clock, secret keys.Key, publicURL string, settings *settings.Service, members *member.Service) *Service {
	origins := http.NewCrossOriginProtection()
	_ = origins.AddTrustedOrigin(publicURL) // without it, same-origin requests alone pass
	s := &Service{
		pool: pool, queries: store.New(pool), clock: clock, throttle: throttle.New(pool, clock),
		accessKey: secret.For("access tokens"), refreshKey: secret.For("refresh tokens"), setUpKey: secret.For("set-up link"),
		codeKey: secret.For("one-use codes"), publicURL: publicURL, origins: origins, settings: settings, members: members,
	}
	s.verifier.key = s.accessKey
	s.callers = batch.New(s.findCallers)
	return s
}

// identity is someone whose password has been checked or chosen.
type identity struct {
	accountID, profileID uuid.UUID
	passwordHash         string
	isNew                bool
}

// SignInInput holds a person's credentials.
type SignInInput struct {
	Email     string `json:"email" minLength:"1" maxLength:"254"`
	Password  string `json:"password" minLength:"1" maxLength:"128"`
	UseCookie bool   `json:"useCookie,omitzero" doc:"Keep the refresh token in a cookie, as a browser should."`
}

// SignIn starts a session. address names the caller's network.
func (s *Service) SignIn(ctx context.Context, address string, in SignInInput) (Tokens, error) {
	who, err := s.identify(ctx, address, text.CanonicalEmail(in.Email), in.Password)
	if err != nil {
		return Tokens{}, err
	}
	return s.startSession(ctx, who)
}

// identify checks a password. Every route that does so comes through here, and so shares its limits.
func (s *Service) identify(ctx context.Context, address, email, password string) (identity, error) {
	pair := address + " " + email
	if err := s.throttle.Take(ctx, failuresPerAccount, pair); err != nil {
		return identity{}, err
	}
	if err := s.throttle.Take(ctx, failuresPerAddress, address); err != nil {
		return identity{}, err
	}
	account, err := s.queries.FindAccount(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return identity{}, err
	}
	matches, err := passwordMatches(ctx, password, account.PasswordHash)
	if err != nil {
		return identity{}, err
	}
	if !matches {
		return identity{}, errWrongCredentials
	}
	return identity{accountID: account.ID, profileID: account.ProfileID, passwordHash: account.PasswordHash},
		errors.Join(s.throttle.Refund(ctx, failuresPerAccount, pair), s.throttle.Refund(ctx, failuresPerAddress, address))
}
