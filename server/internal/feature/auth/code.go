package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
	"ttc/internal/platform/throttle"
)

// There are 850 billion codes, and a mailbox gets 10 a day, so a year of guessing has one chance in 46 million.
const (
	codeLength   = 8
	codeLifetime = 10 * time.Minute
	codeTries    = 5
)

var codeTriesPerAddress = throttle.Limit{Name: "code tries", Max: 600, Window: 15 * time.Minute}

// badCode is the one answer for a code that is wrong, used, expired or tried too often, and for an unknown address.
var badCode = fault.DefineField("bad_code")

func (s *Service) hashCode(typed string) []byte {
	return s.codeKey.Sign([]byte(text.CanonicalCode(typed)))
}

// newCode replaces the account's code for this purpose, and gives it as people read it. sentTo is empty for the owner's.
func (s *Service) newCode(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, purpose letterKind, sentTo string) (string, error) {
	code := text.NewCode(codeLength)
	return code[:codeLength/2] + "-" + code[codeLength/2:], store.New(tx).PutCode(ctx, store.PutCodeParams{
		AccountID: accountID, Purpose: string(purpose), CodeHash: s.hashCode(code), Email: sentTo, ExpiresAt: s.clock.Now().Add(codeLifetime),
	})
}

// rightCode has been checked and not yet spent, so a refused new password costs no try.
type rightCode struct {
	store.TryCodeRow
	purpose letterKind
	hash    []byte
}

func (s *Service) tryCode(ctx context.Context, email string, purpose letterKind, typed string) (rightCode, error) {
	if err := s.throttle.Take(ctx, codeTriesPerAddress, api.Address(ctx)); err != nil {
		return rightCode{}, err
	}
	hash := s.hashCode(typed)
	row, err := s.queries.TryCode(ctx, store.TryCodeParams{Email: email, Purpose: string(purpose), CodeHash: hash, Now: s.clock.Now(), MaxTries: codeTries})
	if errors.Is(err, pgx.ErrNoRows) || (err == nil && !row.IsRight) {
		err = badCode.On("code")
	}
	return rightCode{row, purpose, hash}, err
}

// spend uses the code up, in one transaction with what it allows.
func (c rightCode) spend(ctx context.Context, s *Service, allowed func(tx pgx.Tx, sentTo string) error) error {
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		if _, err := q.LockAccount(ctx, c.AccountID); err != nil {
			return err
		}
		sentTo, err := q.SpendCode(ctx, store.SpendCodeParams{AccountID: c.AccountID, Purpose: string(c.purpose), CodeHash: c.hash})
		if errors.Is(err, pgx.ErrNoRows) {
			return badCode.On("code")
		} else if err != nil {
			return err
		}
		return allowed(tx, sentTo)
	})
}
