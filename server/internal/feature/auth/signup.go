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
)

var (
	errBadSetUpLink = fault.Define(http.StatusForbidden, "bad_setup_link")

	emailTaken     = fault.DefineField("email_taken")
	badEmail       = fault.DefineField("bad_email")
	unknownSponsor = fault.DefineField("unknown_sponsor")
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
	who, err := s.enrol(ctx, address, in.NewAccount, sponsorID, func(pgx.Tx, identity) error { return nil })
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
	who, err := s.enrol(ctx, address, in.NewAccount, nil, func(tx pgx.Tx, who identity) error {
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

// enrol creates an account, or recognises its holder by the password. A new account commits together with then.
func (s *Service) enrol(ctx context.Context, address string, in NewAccount, sponsorID *uuid.UUID, then func(pgx.Tx, identity) error) (identity, error) {
	email := canonicalEmail(in.Email)
	if !isEmail(email) {
		return identity{}, badEmail.On("email")
	}
	hash, err := hashNewPassword(ctx, in.Password, email, in.DisplayName)
	if err != nil {
		return identity{}, err
	}
	who := identity{accountID: uuid.New(), passwordHash: hash}
	err = db.Transact(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if err := store.New(tx).CreateAccount(ctx, store.CreateAccountParams{ID: who.accountID, Email: email, PasswordHash: hash}); err != nil {
			return err
		}
		newcomer := member.Newcomer{AccountID: who.accountID, DisplayName: in.DisplayName, Language: in.Language, SponsorID: sponsorID}
		if who.profileID, err = s.members.Create(ctx, tx, newcomer); err != nil {
			return err
		}
		return then(tx, who)
	})
	if !db.Violates(err, "accounts_email_unique") {
		return who, err
	}
	if who, err = s.identify(ctx, address, email, in.Password); errors.Is(err, errWrongCredentials) {
		return identity{}, emailTaken.On("email")
	} else if err != nil {
		return identity{}, err
	}
	return who, db.Transact(ctx, s.pool, func(tx pgx.Tx) error { return then(tx, who) })
}
