package auth

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

// issueShownFor outlasts the longest absence of a device that was signed in.
const issueShownFor = idleLifetime

// ErrNoMail refuses what needs a mail server.
var ErrNoMail = fault.Define(http.StatusConflict, "no_mail_server")

var errHasMail = fault.Define(http.StatusConflict, "reset_by_mail")

// Recovery says how a forgotten password is reset.
type Recovery struct {
	ByMail bool `json:"byMail" doc:"False when the code comes from the team's owner."`
}

// ForgotInput asks for a reset code.
type ForgotInput struct {
	Email string `json:"email" minLength:"1" maxLength:"254"`
}

// ResetInput sets a new password.
type ResetInput struct {
	Email     string `json:"email" minLength:"1" maxLength:"254"`
	Code      string `json:"code" minLength:"1" maxLength:"40"`
	Password  string `json:"password" minLength:"10" maxLength:"128"`
	UseCookie bool   `json:"useCookie,omitzero" doc:"Keep the refresh token in a cookie, as a browser should."`
}

// ResetCodeInput names who forgot their password.
type ResetCodeInput struct {
	MemberID uuid.UUID `json:"memberId" format:"uuid"`
	Password string    `json:"password" minLength:"1" maxLength:"128" doc:"The owner's own."`
}

// ResetCode is for the owner to pass on.
type ResetCode struct {
	Code      string    `json:"code"`
	ExpiresAt time.Time `json:"expiresAt"`
}

// IssuedCode is a reset code as its member learns of it.
type IssuedCode struct {
	IssuerName string     `json:"issuerName" doc:"Empty once that account is deleted."`
	IssuedAt   time.Time  `json:"issuedAt"`
	UsedAt     *time.Time `json:"usedAt,omitzero"`
}

// IssuedCodes are up to ten of the last 180 days, the used ones first.
type IssuedCodes struct {
	Items []IssuedCode `json:"items"`
}

// requestResetCode does the same work for any address, and leaves the sending to a chore, so that its speed tells nothing.
func (c *Credentials) requestResetCode(ctx context.Context, _ api.Caller, in *api.Body[ForgotInput]) error {
	email := text.CanonicalEmail(in.Body.Email)
	switch {
	case c.mail == nil:
		return ErrNoMail
	case !text.IsEmail(email):
		return BadEmail.On("email")
	}
	if err := c.spareMailbox(ctx, email); err != nil {
		return err
	}
	defer c.posting.Wake()
	return c.queries.QueueReset(ctx, store.QueueResetParams{Email: email, Now: c.clock.Now()})
}

func (c *Credentials) resetPassword(ctx context.Context, in ResetInput) (Tokens, error) {
	email := text.CanonicalEmail(in.Email)
	code, err := c.tryCode(ctx, email, resetLetter, in.Code)
	if err != nil {
		return Tokens{}, err
	}
	hash, err := hashNewPassword(ctx, in.Password, email, code.DisplayName)
	if err != nil {
		return Tokens{}, err
	}
	if err := code.spend(ctx, c.Service, func(tx pgx.Tx, sentTo string) error {
		if err := setPassword(ctx, tx, code.AccountID, hash); err != nil {
			return err
		}
		if err := c.EndSessions(ctx, tx, code.ProfileID); err != nil || sentTo != "" {
			return err
		}
		return store.New(tx).RecordUse(ctx, store.RecordUseParams{ProfileID: code.ProfileID, Now: c.clock.Now()})
	}); err != nil {
		return Tokens{}, err
	}
	return c.startSession(ctx, identity{accountID: code.AccountID, profileID: code.ProfileID, passwordHash: hash})
}

// issueResetCode is closed where mail works, since a code would open a member's private messages to the owner.
func (c *Credentials) issueResetCode(ctx context.Context, caller api.Caller, in *api.Body[ResetCodeInput]) (ResetCode, error) {
	if c.mail != nil {
		return ResetCode{}, errHasMail
	}
	if err := c.CheckPassword(ctx, caller, in.Body.Password); err != nil {
		return ResetCode{}, err
	}
	code, _, err := c.IssueResetCode(ctx, in.Body.MemberID, caller.ProfileID)
	return code, err
}

// IssueResetCode gives a code and the email to use it with. Its member is told of it.
func (s *Service) IssueResetCode(ctx context.Context, memberID, issuerID uuid.UUID) (code ResetCode, email string, err error) {
	err = db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		q, now := store.New(tx), s.clock.Now()
		account, err := q.GetAccount(ctx, memberID)
		if err != nil {
			return err
		}
		if code.Code, err = s.newCode(ctx, tx, account.ID, resetLetter, ""); err != nil {
			return err
		}
		email, code.ExpiresAt = account.Email, now.Add(codeLifetime)
		return q.RecordIssue(ctx, store.RecordIssueParams{ProfileID: memberID, IssuerID: issuerID, Now: now})
	})
	return code, email, err
}

func (c *Credentials) listIssuedCodes(ctx context.Context, caller api.Caller, _ *api.None) (IssuedCodes, error) {
	rows, err := c.queries.ListIssuedCodes(ctx, store.ListIssuedCodesParams{ProfileID: caller.ProfileID, Since: c.clock.Now().Add(-issueShownFor)})
	var issued IssuedCodes
	for _, row := range rows {
		issued.Items = append(issued.Items, IssuedCode{row.IssuerName, row.IssuedAt, row.UsedAt})
	}
	return issued, err
}
