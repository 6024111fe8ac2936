package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

const (
	accessLifetime = 15 * time.Minute
	// idleLifetime is how long a device stays signed in without being used.
	idleLifetime = 180 * 24 * time.Hour

	familyBytes = 16
	secretBytes = sha256.Size
)

var errSuspended = fault.Define(http.StatusUnauthorized, "suspended")

// Tokens are a device's sign-in.
type Tokens struct {
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken,omitzero" doc:"Absent with useCookie."`
	ProfileID    uuid.UUID `json:"profileId" format:"uuid"`
}

// refreshToken is a family, which names the session for life, followed by a secret, which changes with each use.
// The family is how an outdated token is recognised without keeping every hash.
type refreshToken []byte

func parseRefreshToken(encoded string) (token refreshToken, ok bool) {
	token, err := base64.RawURLEncoding.DecodeString(encoded)
	return token, err == nil && len(token) == familyBytes+secretBytes
}

func (t refreshToken) family() []byte { return t[:familyBytes] }

func hashOf(secret []byte) []byte {
	sum := sha256.Sum256(secret)
	return sum[:]
}

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

func (s *Service) startSession(ctx context.Context, who identity) (Tokens, error) {
	id, token := uuid.New(), make(refreshToken, familyBytes+secretBytes)
	rand.Read(token)
	system, browser := describeDevice(api.UserAgent(ctx))
	now := s.clock.Now()
	created, err := s.queries.CreateSession(ctx, store.CreateSessionParams{
		ID: id, AccountID: who.accountID, FamilyHash: hashOf(token.family()), CurrentHash: hashOf(token),
		PasswordHash: who.passwordHash, System: system, Browser: browser, Now: now, ExpiresAt: now.Add(idleLifetime),
	})
	if err != nil {
		return Tokens{}, err
	} else if created == 0 {
		return Tokens{}, errWrongCredentials
	}
	return s.issue(who, id, token)
}

// refresh trades a token for its successor. The successor is computed from the token, so a retry
// or a second tab gets the same one. Once that has been used, the token can only be a stolen copy.
func (s *Service) refresh(ctx context.Context, encoded string) (Tokens, error) {
	token, ok := parseRefreshToken(encoded)
	if !ok {
		return Tokens{}, fault.Unauthorized
	}
	successor, now := slices.Concat(token.family(), s.refreshKey.Sign(token)), s.clock.Now()
	session, err := s.queries.RotateSession(ctx, store.RotateSessionParams{
		FamilyHash: hashOf(token.family()), PresentedHash: hashOf(token), SuccessorHash: hashOf(successor),
		Now: now, ExpiresAt: now.Add(idleLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		err = s.refuse(ctx, hashOf(token.family()))
	}
	if err != nil {
		return Tokens{}, err
	}
	return s.issue(identity{accountID: session.AccountID, profileID: session.ProfileID}, session.ID, successor)
}

// refuse ends what may be left of a session, and says why its token no longer works.
func (s *Service) refuse(ctx context.Context, familyHash []byte) error {
	if err := s.queries.DeleteSession(ctx, familyHash); err != nil {
		return err
	}
	isSuspended, err := s.queries.IsSuspended(ctx, familyHash)
	if isSuspended {
		return errSuspended
	}
	return cmp.Or[error](err, fault.Unauthorized)
}

func (s *Service) signOut(ctx context.Context, encoded string) error {
	token, ok := parseRefreshToken(encoded)
	if !ok {
		return nil
	}
	return s.queries.DeleteSession(ctx, hashOf(token.family()))
}

func (s *Service) issue(who identity, sessionID uuid.UUID, token refreshToken) (Tokens, error) {
	now := s.clock.Now()
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		SessionID: sessionID,
		RegisteredClaims: jwt.RegisteredClaims{
			Subject: who.accountID.String(), IssuedAt: jwt.NewNumericDate(now), ExpiresAt: jwt.NewNumericDate(now.Add(accessLifetime)),
		},
	}).SignedString([]byte(s.accessKey))
	return Tokens{accessToken, base64.RawURLEncoding.EncodeToString(token), who.profileID}, err
}

// Sweep forgets sessions and codes that have expired.
func (s *Service) Sweep(ctx context.Context) error {
	return errors.Join(
		s.queries.DeleteExpiredSessions(ctx, s.clock.Now()), s.queries.DeleteReinstatedSessions(ctx), s.queries.DeleteExpiredCodes(ctx, s.clock.Now()),
	)
}

// FindEnded picks out the sessions that are no longer an approved member's.
func (s *Service) FindEnded(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	return s.queries.FindEnded(ctx, sessionIDs)
}

// EndSessions signs a person out on every device.
func (s *Service) EndSessions(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).DeleteSessionsOf(ctx, profileID)
}

// SuspendSessions is EndSessions, and tells each device of the suspension when it next asks.
func (s *Service) SuspendSessions(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).SuspendSessionsOf(ctx, profileID)
}
