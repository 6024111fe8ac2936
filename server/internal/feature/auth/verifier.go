package auth

import (
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"ttc/internal/platform/keys"
)

const rememberedTokens = 2048

// verifier checks access tokens. It remembers the genuine ones, since decoding one is a tenth of a feed request's work.
type verifier struct {
	key     keys.Key
	lock    sync.Mutex
	genuine map[string]*accessClaims
}

// claimsOf is nil for a token that is forged or has expired.
func (v *verifier) claimsOf(token string, now time.Time) *accessClaims {
	v.lock.Lock()
	claims := v.genuine[token]
	v.lock.Unlock()
	if claims != nil && now.Before(claims.ExpiresAt.Time) {
		return claims
	}

	claims = new(accessClaims)
	if _, err := jwt.ParseWithClaims(token, claims, func(*jwt.Token) (any, error) { return []byte(v.key), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(func() time.Time { return now }),
	); err != nil {
		return nil
	}
	v.lock.Lock()
	defer v.lock.Unlock()
	if v.genuine == nil || len(v.genuine) == rememberedTokens {
		v.genuine = map[string]*accessClaims{}
	}
	v.genuine[token] = claims
	return claims
}
