package invitation

import (
	"context"
	"crypto/hmac"
	"encoding/base32"
	"encoding/binary"
	"errors"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth"
	"ttc/internal/feature/invitation/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
	"ttc/internal/platform/webapp"
)

const idBytes, signatureBytes = 16, 16

// Letters and digits alone, since chat apps cut a link at a final dash and read underscores as italics.
var tokenEncoding = base32.StdEncoding.WithPadding(base32.NoPadding)

var (
	errBadLink     = fault.Define(http.StatusForbidden, "bad_invitation")
	errExpiredLink = fault.Define(http.StatusForbidden, "invitation_expired")
)

// InvitationToken is the fragment of a link.
type InvitationToken struct {
	Token string `json:"token" minLength:"1" maxLength:"100" doc:"The fragment of the link."`
}

// InvitedPerson is what the holder of a link finds filled in.
type InvitedPerson struct {
	DisplayName string       `json:"displayName"`
	Email       string       `json:"email"`
	Language    api.Language `json:"language"`
	SponsorName string       `json:"sponsorName,omitzero"`
}

// ClaimInput takes a place. The link is the permission, so the name and the email may be corrected.
type ClaimInput struct {
	auth.NewAccount
	InvitationToken
	AcceptRules bool `json:"acceptRules" doc:"Must be true."`
}

func (s *Service) tokenOf(invited store.Invitation) string {
	signature := s.linkKey.Sign(binary.BigEndian.AppendUint32(invited.ID[:], uint32(invited.LinkSerial)))
	return tokenEncoding.EncodeToString(slices.Concat(invited.ID[:], signature[:signatureBytes]))
}

func (s *Service) linkTo(invited store.Invitation) string {
	return s.deps.PublicURL + webapp.Prefix + "claim#" + s.tokenOf(invited)
}

func (s *Service) holderOf(ctx context.Context, q *store.Queries, token string) (store.Invitation, error) {
	raw, err := tokenEncoding.DecodeString(token)
	if err != nil || len(raw) < idBytes {
		return store.Invitation{}, errBadLink
	}
	invited, err := q.Get(ctx, uuid.UUID(raw[:idBytes]))
	switch {
	case errors.Is(err, pgx.ErrNoRows), err == nil && !hmac.Equal([]byte(token), []byte(s.tokenOf(invited))):
		err = errBadLink
	case err == nil && !s.deps.Clock.Now().Before(invited.ExpiresAt):
		err = errExpiredLink
	}
	return invited, err
}

func (s *Service) open(ctx context.Context, _ api.Caller, in *api.Body[InvitationToken]) (InvitedPerson, error) {
	invited, err := s.holderOf(ctx, s.queries, in.Body.Token)
	if err != nil {
		return InvitedPerson{}, err
	}
	sponsorName, err := s.queries.GetSponsorName(ctx, invited.ID)
	return InvitedPerson{invited.DisplayName, invited.Email, api.Language(invited.Language), sponsorName}, err
}

func (s *Service) claim(ctx context.Context, _ api.Caller, request *api.Body[ClaimInput]) (auth.Tokens, error) {
	in := request.Body
	if !in.AcceptRules {
		return auth.Tokens{}, fault.Required.On("acceptRules")
	}
	if _, err := s.holderOf(ctx, s.queries, in.Token); errors.Is(err, errBadLink) {
		return s.deps.Auth.Readmit(ctx, in.NewAccount, errBadLink)
	} else if err != nil {
		return auth.Tokens{}, err
	}
	return s.deps.Auth.Admit(ctx, in.NewAccount, func(tx pgx.Tx, profileID uuid.UUID, isNew bool) error {
		q := store.New(tx)
		if err := q.LockTree(ctx); err != nil {
			return err
		}
		invited, err := s.holderOf(ctx, q, in.Token)
		if err != nil {
			return err
		}
		// A member who was passing the link on must not take its place by mistake.
		if !isNew && text.CanonicalEmail(in.Email) != invited.Email {
			return auth.EmailTaken.On("email")
		}
		return s.tree.replace(ctx, tx, invited, profileID)
	})
}
