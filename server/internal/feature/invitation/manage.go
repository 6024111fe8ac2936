package invitation

import (
	"context"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/audit"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/invitation/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/text"
)

// InvitationLink is for staff to pass on.
type InvitationLink struct {
	URL string `json:"url"`
}

// RenewalInput can correct an address.
type RenewalInput struct {
	Email string `json:"email,omitzero" maxLength:"254" doc:"Absent keeps the present one."`
}

func (s *Service) showLink(ctx context.Context, _ api.Caller, in *api.ByID) (InvitationLink, error) {
	invited, err := s.queries.Get(ctx, in.ID)
	return InvitationLink{s.linkTo(invited)}, err
}

func (s *Service) renew(ctx context.Context, _ api.Caller, in *api.BodyByID[RenewalInput]) error {
	email := text.CanonicalEmail(in.Body.Email)
	if email != "" && !text.IsEmail(email) {
		return auth.BadEmail.On("email")
	}
	defer s.posting.Wake()
	return s.changeTree(ctx, func(tx pgx.Tx) error {
		now := s.deps.Clock.Now()
		_, err := store.New(tx).Renew(ctx, store.RenewParams{ID: in.ID, Email: email, Now: now, ExpiresAt: now.Add(linkLifetime), Mail: s.firstMailState(true)})
		if db.Violates(err, "invitations_email_unique") {
			return auth.EmailTaken.On("email")
		}
		return err
	})
}

// changeAll is a change to many invitations, whose number goes in the audit log.
func (s *Service) changeAll(ctx context.Context, change func(*store.Queries) (int64, error)) error {
	defer s.posting.Wake()
	return s.changeTree(ctx, func(tx pgx.Tx) error {
		changed, err := change(store.New(tx))
		audit.NoteCount(ctx, changed)
		return err
	})
}

func (s *Service) renewExpired(ctx context.Context, _ api.Caller, _ *api.None) error {
	now := s.deps.Clock.Now()
	return s.changeAll(ctx, func(q *store.Queries) (int64, error) {
		return q.RenewExpired(ctx, store.RenewExpiredParams{Now: now, ExpiresAt: now.Add(linkLifetime), Mail: s.firstMailState(true)})
	})
}

func (s *Service) mailUnsent(ctx context.Context, _ api.Caller, _ *api.None) error {
	if s.deps.Mail == nil {
		return auth.ErrNoMail
	}
	return s.changeAll(ctx, func(q *store.Queries) (int64, error) { return q.QueueUnsent(ctx, s.deps.Clock.Now()) })
}

func (s *Service) revokeAll(ctx context.Context, _ api.Caller, _ *api.None) error {
	return s.changeAll(ctx, func(q *store.Queries) (int64, error) { return q.RemoveAll(ctx) })
}

func (s *Service) revoke(ctx context.Context, _ api.Caller, in *api.ByID) error {
	return s.changeTree(ctx, func(tx pgx.Tx) error {
		invited, err := store.New(tx).Get(ctx, in.ID)
		if err != nil {
			return err
		}
		return s.tree.withdraw(ctx, tx, invited)
	})
}
