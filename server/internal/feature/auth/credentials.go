package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/mail"
	"ttc/internal/platform/text"
	"ttc/internal/platform/throttle"
)

var changesPerAccount = throttle.Limit{Name: "credential changes", Max: 20, Window: time.Hour}

var wrongPassword = fault.DefineField("wrong_password")

// Credentials lets people change and recover what they sign in with, and see where they are signed in.
type Credentials struct {
	*Service
	// mail is nil for a team without a mail server.
	mail    *mail.Server
	posting *chore.Chore
}

// NewCredentials makes the Credentials. server may be nil.
func NewCredentials(service *Service, server *mail.Server, chores *chore.List) *Credentials {
	c := &Credentials{Service: service, mail: server}
	c.posting = chores.Add("mail", postingInterval, c.post)
	return c
}

// Register adds the operations.
func (c *Credentials) Register(r *api.Router) {
	api.HandleEmpty(r, api.Op{ID: "changePassword", Route: "POST /account/password", Access: api.SignedIn, Summary: "Change my password, and end my other sign-ins"},
		c.changePassword)
	api.Handle(r, api.Op{ID: "changeEmail", Route: "POST /account/email", Access: api.SignedIn, Summary: "Change my email, or have a code sent to the new one"},
		c.changeEmail)
	api.HandleEmpty(r, api.Op{ID: "confirmEmail", Route: "POST /account/email/confirm", Access: api.SignedIn, Summary: "Confirm my new email with its code"},
		c.confirmEmail)

	api.Handle(r, api.Op{ID: "getRecovery", Route: "GET /auth/recovery", Access: api.Public, Summary: "Find out how a forgotten password is reset"},
		func(context.Context, api.Caller, *api.None) (Recovery, error) {
			return Recovery{ByMail: c.mail != nil}, nil
		})
	api.HandleEmpty(r, api.Op{ID: "requestResetCode", Route: "POST /auth/forgot", Access: api.Public, Summary: "Have a reset code mailed, if the address has an account"},
		c.requestResetCode)
	api.Handle(r, api.Op{ID: "resetPassword", Route: "POST /auth/reset", Access: api.Public, Summary: "Set a new password with a code, end every sign-in and start one"},
		func(ctx context.Context, _ api.Caller, in *api.Body[ResetInput]) (Tokens, error) {
			return c.deliver(ctx, in.Body.UseCookie, func() (Tokens, error) { return c.resetPassword(ctx, in.Body) })
		})
	api.Handle(r, api.Op{ID: "issueResetCode", Route: "POST /staff/reset-codes", Access: api.Owner, Summary: "Issue a reset code, where there is no mail server"},
		c.issueResetCode)
	api.Handle(r, api.Op{ID: "listIssuedCodes", Route: "GET /account/reset-codes", Access: api.SignedIn, Summary: "See the reset codes that the owner issued for me"},
		c.listIssuedCodes)

	api.Handle(r, api.Op{ID: "listDevices", Route: "GET /account/devices", Access: api.SignedIn, Summary: "List where I am signed in, newest first"},
		c.listDevices)
	api.HandleEmpty(r, api.Op{ID: "signOutDevice", Route: "DELETE /account/devices/{id}", Access: api.SignedIn, Summary: "Sign one of my devices out"},
		c.signOutDevice)
	api.HandleEmpty(r, api.Op{ID: "signOutOtherDevices", Route: "DELETE /account/devices", Access: api.SignedIn, Summary: "Sign out everywhere but here"},
		func(ctx context.Context, caller api.Caller, _ *api.None) error {
			return signOutOthers(ctx, c.queries, caller)
		})
}

// PasswordChange replaces a password.
type PasswordChange struct {
	CurrentPassword string `json:"currentPassword" minLength:"1" maxLength:"128"`
	Password        string `json:"password" minLength:"10" maxLength:"128"`
}

// EmailChange asks for a new address.
type EmailChange struct {
	Email    string `json:"email" minLength:"1" maxLength:"254"`
	Password string `json:"password" minLength:"1" maxLength:"128"`
}

// EmailOutcome says what is left to do.
type EmailOutcome struct {
	NeedsCode bool `json:"needsCode" doc:"True when a code was sent to the new address. False when the change is made."`
}

// EmailConfirmation holds the code that the new address received.
type EmailConfirmation struct {
	Code string `json:"code" minLength:"1" maxLength:"40"`
}

// holder is a signed-in person who has just typed their password.
type holder struct {
	identity
	email, displayName string
}

// CheckPassword has a signed-in person prove who they are. A wrong password is a fault on the field "password".
func (s *Service) CheckPassword(ctx context.Context, caller api.Caller, password string) error {
	_, err := s.recognise(ctx, caller, password, "password")
	return err
}

// recognise answers with a field's fault, because a 401 would make the app refresh and try the password again.
func (s *Service) recognise(ctx context.Context, caller api.Caller, password, field string) (holder, error) {
	account, err := s.queries.GetAccount(ctx, caller.ProfileID)
	if err != nil {
		return holder{}, err
	}
	who, err := s.identify(ctx, api.Address(ctx), account.Email, password)
	if errors.Is(err, errWrongCredentials) {
		err = wrongPassword.On(field)
	}
	return holder{who, account.Email, account.DisplayName}, err
}

// asHolder runs a change under the account's lock, unless the password was replaced since it was checked.
func (s *Service) asHolder(ctx context.Context, who holder, change func(pgx.Tx) error) error {
	if err := s.throttle.Take(ctx, changesPerAccount, who.accountID.String()); err != nil {
		return err
	}
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		if account, err := store.New(tx).LockAccount(ctx, who.accountID); err != nil {
			return err
		} else if account.PasswordHash != who.passwordHash {
			return fault.Conflict
		}
		return change(tx)
	})
}

func (c *Credentials) changePassword(ctx context.Context, caller api.Caller, in *api.Body[PasswordChange]) error {
	who, err := c.recognise(ctx, caller, in.Body.CurrentPassword, "currentPassword")
	if err != nil {
		return err
	}
	hash, err := hashNewPassword(ctx, in.Body.Password, who.email, who.displayName)
	if err != nil {
		return err
	}
	return c.asHolder(ctx, who, func(tx pgx.Tx) error {
		if err := setPassword(ctx, tx, who.accountID, hash); err != nil {
			return err
		}
		return signOutOthers(ctx, store.New(tx), caller)
	})
}

func setPassword(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, hash string) error {
	q := store.New(tx)
	if err := q.SetPassword(ctx, store.SetPasswordParams{ID: accountID, PasswordHash: hash}); err != nil {
		return err
	}
	return q.CancelCodes(ctx, accountID)
}

func (c *Credentials) changeEmail(ctx context.Context, caller api.Caller, in *api.Body[EmailChange]) (EmailOutcome, error) {
	email := text.CanonicalEmail(in.Body.Email)
	if !text.IsEmail(email) {
		return EmailOutcome{}, BadEmail.On("email")
	}
	who, err := c.recognise(ctx, caller, in.Body.Password, "password")
	if err != nil || email == who.email {
		return EmailOutcome{}, err
	}
	if c.mail == nil {
		return EmailOutcome{}, c.asHolder(ctx, who, func(tx pgx.Tx) error { return setEmail(ctx, tx, who.accountID, email) })
	}
	if _, err := c.queries.FindAccount(ctx, email); err == nil {
		return EmailOutcome{}, EmailTaken.On("email")
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return EmailOutcome{}, err
	}
	if err := c.spareMailbox(ctx, email); err != nil {
		return EmailOutcome{}, err
	}
	return EmailOutcome{NeedsCode: true}, c.asHolder(ctx, who, func(tx pgx.Tx) error {
		return c.queue(ctx, tx, who.accountID, newEmailLetter, email)
	})
}

func (c *Credentials) confirmEmail(ctx context.Context, caller api.Caller, in *api.Body[EmailConfirmation]) error {
	account, err := c.queries.GetAccount(ctx, caller.ProfileID)
	if err != nil {
		return err
	}
	code, err := c.tryCode(ctx, account.Email, newEmailLetter, in.Body.Code)
	if err != nil {
		return err
	}
	return code.spend(ctx, c.Service, func(tx pgx.Tx, sentTo string) error {
		if err := setEmail(ctx, tx, account.ID, sentTo); err != nil {
			return err
		}
		return c.queue(ctx, tx, account.ID, emailChangedLetter, account.Email)
	})
}

func setEmail(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, email string) error {
	q := store.New(tx)
	if err := q.SetEmail(ctx, store.SetEmailParams{ID: accountID, Email: email}); db.Violates(err, "accounts_email_unique") {
		return EmailTaken.On("email")
	} else if err != nil {
		return err
	}
	return q.CancelCodes(ctx, accountID)
}

// Erase deletes a person's account, and with it their profile and every row that cascades from either.
func (s *Service) Erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	return store.New(tx).DeleteAccount(ctx, profileID)
}
