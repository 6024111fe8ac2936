package auth

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth/store"
	"ttc/internal/feature/member"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

var (
	errBadSetUpLink = fault.Define(http.StatusForbidden, "bad_setup_link")
	unknownSponsor  = fault.DefineField("unknown_sponsor")
)

// Why an email is refused.
var (
	EmailTaken = fault.DefineField("email_taken")
	BadEmail   = fault.DefineField("bad_email")
)

// NewAccount is what sign-up and set-up both ask for.
type NewAccount struct {
	Email       string       `json:"email" minLength:"1" maxLength:"254"`
	Password    string       `json:"password" minLength:"10" maxLength:"128"`
	DisplayName string       `json:"displayName" minLength:"2" maxLength:"60"`
	Language    api.Language `json:"language"`
	UseCookie   bool         `json:"useCookie,omitzero" doc:"Keep the refresh token in a cookie, as a browser should."`
}

// SignUpInput asks to join the team.
type SignUpInput struct {
	NewAccount
	AcceptRules bool   `json:"acceptRules" doc:"Must be true."`
	SponsorCode string `json:"sponsorCode,omitzero" maxLength:"40"`
}

// SetUpInput creates the team and its owner.
type SetUpInput struct {
	NewAccount
	Token    string `json:"token" minLength:"1" maxLength:"100" doc:"The fragment of the set-up link."`
	TeamName string `json:"teamName" minLength:"2" maxLength:"60"`
	TimeZone string `json:"timeZone" minLength:"1" maxLength:"64" doc:"An IANA name, such as Europe/Paris."`
}

// SignUp makes a pending member and signs them in. A repeat with the same email and password only signs in.
func (s *Service) SignUp(ctx context.Context, address string, in SignUpInput) (Tokens, error) {
	if !in.AcceptRules {
		return Tokens{}, fault.Required.On("acceptRules")
	}
	if err := s.throttle.Take(ctx, signUpsPerAddress, address); err != nil {
		return Tokens{}, err
	}
	var sponsorID *uuid.UUID
	if in.SponsorCode != "" {
		id, _, err := s.members.FindSponsor(ctx, in.SponsorCode)
		if errors.Is(err, pgx.ErrNoRows) {
			return Tokens{}, unknownSponsor.On("sponsorCode")
		} else if err != nil {
			return Tokens{}, err
		}
		sponsorID = &id
	}
	who, err := s.enrol(ctx, address, in.NewAccount, member.Newcomer{SponsorID: sponsorID}, func(pgx.Tx, identity) error { return nil })
	if err != nil {
		return Tokens{}, err
	}
	return s.startSession(ctx, who)
}

// SetUpToken lets its holder create the team, for as long as there is none.
func (s *Service) SetUpToken() string { return base64.RawURLEncoding.EncodeToString(s.setUpKey) }

// SetUp creates the team and its owner. An owner who signed up before finding the link keeps that account.
func (s *Service) SetUp(ctx context.Context, address string, in SetUpInput) (Tokens, error) {
	if !hmac.Equal([]byte(in.Token), []byte(s.SetUpToken())) {
		return Tokens{}, errBadSetUpLink
	}
	if team, err := s.settings.Team(ctx); err != nil {
		return Tokens{}, err
	} else if team.Ready {
		return Tokens{}, settings.ErrAlreadySetUp
	}
	who, err := s.enrol(ctx, address, in.NewAccount, member.Newcomer{}, func(tx pgx.Tx, who identity) error {
		if err := s.settings.Create(ctx, tx, in.TeamName, in.TimeZone); err != nil {
			return err
		}
		return s.members.MakeOwner(ctx, tx, who.profileID, in.DisplayName, in.Language)
	})
	if err != nil {
		return Tokens{}, err
	}
	return s.startSession(ctx, who)
}

// Admit signs in someone who holds an invitation, with a new account or the one that their password opens.
// place gives that profile its place, and can refuse.
func (s *Service) Admit(ctx context.Context, in NewAccount, place func(tx pgx.Tx, profileID uuid.UUID, isNew bool) error) (Tokens, error) {
	return s.deliver(ctx, in.UseCookie, func() (Tokens, error) {
		who, err := s.enrol(ctx, api.Address(ctx), in, member.Newcomer{IsInvited: true}, func(tx pgx.Tx, who identity) error {
			return place(tx, who.profileID, who.isNew)
		})
		if err != nil {
			return Tokens{}, err
		}
		return s.startSession(ctx, who)
	})
}

// Readmit answers the repeat of an Admit whose reply was lost, by signing in. It answers refusal to anyone else.
func (s *Service) Readmit(ctx context.Context, in NewAccount, refusal error) (Tokens, error) {
	tokens, err := s.deliver(ctx, in.UseCookie, func() (Tokens, error) {
		return s.SignIn(ctx, api.Address(ctx), SignInInput{Email: in.Email, Password: in.Password})
	})
	if errors.Is(err, errWrongCredentials) {
		err = refusal
	}
	return tokens, err
}

// enrol creates an account, or recognises its holder by the password. A new account commits together with then.
func (s *Service) enrol(ctx context.Context, address string, in NewAccount, newcomer member.Newcomer, then func(pgx.Tx, identity) error) (identity, error) {
	email := text.CanonicalEmail(in.Email)
	if !text.IsEmail(email) {
		return identity{}, BadEmail.On("email")
	}
	hash, err := hashNewPassword(ctx, in.Password, email, in.DisplayName)
	if err != nil {
		return identity{}, err
	}
	who := identity{accountID: uuid.New(), passwordHash: hash, isNew: true}
	err = db.Transact(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if err := store.New(tx).CreateAccount(ctx, store.CreateAccountParams{ID: who.accountID, Email: email, PasswordHash: hash}); err != nil {
			return err
		}
		newcomer.AccountID, newcomer.DisplayName, newcomer.Language = who.accountID, in.DisplayName, in.Language
		if who.profileID, err = s.members.Create(ctx, tx, newcomer); err != nil {
			return err
		}
		return then(tx, who)
	})
	if !db.Violates(err, "accounts_email_unique") {
		return who, err
	}
	if who, err = s.identify(ctx, address, email, in.Password); errors.Is(err, errWrongCredentials) {
		return identity{}, EmailTaken.On("email")
	} else if err != nil {
		return identity{}, err
	}
	return who, db.Transact(ctx, s.pool, func(tx pgx.Tx) error { return then(tx, who) })
}
