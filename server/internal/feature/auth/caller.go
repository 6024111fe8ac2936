package auth

import (
	"context"

	"github.com/google/uuid"

	"ttc/internal/platform/api"
	"ttc/internal/platform/batch"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Authenticate is the api.Authenticator. It reads the session and profile each time, so changes apply at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (api.Caller, error) {
	claims := s.verifier.claimsOf(accessToken, s.clock.Now())
	if claims == nil {
		return api.Caller{}, fault.Unauthorized
	}
	caller, err := s.callers.Do(ctx, batch.All{}, claims)
	if err == nil && caller.ProfileID == uuid.Nil {
		err = fault.Unauthorized
	}
	return caller, err
}

// findCallers leaves zero those whose session has ended.
func (s *Service) findCallers(ctx context.Context, _ batch.All, tokens []*accessClaims) ([]api.Caller, error) {
	rows, err := s.queries.ListCallers(ctx, db.Convert(tokens, func(claims *accessClaims) uuid.UUID { return claims.SessionID }))
	callers := make([]api.Caller, len(tokens))
	for _, row := range rows {
		if claims := tokens[row.Place-1]; claims.Subject == row.AuthUid.String() {
			callers[row.Place-1] = api.Caller{
				ProfileID: row.ID, SessionID: claims.SessionID, Status: api.Status(row.Status),
				Language: api.Language(row.Language), IsStaff: row.Role == "staff", IsOwner: row.IsOwner,
			}
		}
	}
	return callers, err
}
