// Package member holds profiles: who people are, who brought them in, and whether the team has approved them.
package member

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/media"
	"ttc/internal/feature/member/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

const (
	sponsorCodeLength = 8
	activityGrain     = 10 * time.Minute
)

// Service manages profiles.
type Service struct {
	pool          *pgxpool.Pool
	queries       *store.Queries
	clock         clock.Clock
	media         *media.Service
	notifications *notification.Service
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock, media *media.Service, notifications *notification.Service) *Service {
	return &Service{pool, store.New(db.Shared(pool)), clock, media, notifications}
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "getMe", Route: "GET /me", Access: api.SignedIn, Summary: "Get my profile and status"},
		func(ctx context.Context, caller api.Caller, _ *api.None) (Me, error) {
			// The app asks this whenever it comes to the front, so it marks the last active day.
			now := s.clock.Now()
			if err := s.queries.NoteActivity(ctx, store.NoteActivityParams{ID: caller.ProfileID, Now: now, NotedBefore: now.Add(-activityGrain)}); err != nil {
				return Me{}, err
			}
			return s.Me(ctx, caller.ProfileID)
		})
	api.Handle(r, api.Op{ID: "updateMe", Route: "PATCH /me", Access: api.Applicant, Summary: "Change my profile"},
		func(ctx context.Context, caller api.Caller, in *api.Body[ProfileInput]) (Me, error) {
			return s.Update(ctx, caller.ProfileID, in.Body)
		})
	api.Handle(r, api.Op{ID: "listApplicants", Route: "GET /staff/applicants", Access: api.Staff, Summary: "List who waits or was rejected, oldest first"},
		s.listApplicants)
	api.HandleEmpty(r, api.Op{ID: "approveMember", Route: "POST /staff/members/{id}/approve", Access: api.Staff, Summary: "Approve one applicant"},
		s.approveOne)
	api.HandleEmpty(r, api.Op{ID: "approveMembers", Route: "POST /staff/members/approve", Access: api.Staff, Summary: "Approve those of a list who are still applicants"},
		func(ctx context.Context, caller api.Caller, in *api.Body[ApprovalInput]) error {
			return s.Approve(ctx, caller.ProfileID, in.Body.IDs...)
		})
	api.HandleEmpty(r, api.Op{ID: "rejectMember", Route: "POST /staff/members/{id}/reject", Access: api.Staff, Summary: "Reject an applicant, with a reason"},
		func(ctx context.Context, caller api.Caller, in *api.BodyByID[RejectionInput]) error {
			return s.Reject(ctx, caller.ProfileID, in.ID, in.Body.Reason)
		})
	api.HandleEmpty(r, api.Op{ID: "changeSponsor", Route: "PUT /staff/members/{id}/sponsor", Access: api.Staff, Summary: "Move a member, with their branch, under another sponsor"},
		s.changeSponsor)
}

// Newcomer is what a new profile is made from.
type Newcomer struct {
	AccountID   uuid.UUID
	DisplayName string
	Language    api.Language
	SponsorID   *uuid.UUID
	// IsInvited spares staff the news, since there is nothing to approve.
	IsInvited bool
}

// Create makes a pending profile and tells staff.
func (s *Service) Create(ctx context.Context, tx pgx.Tx, newcomer Newcomer) (uuid.UUID, error) {
	id := uuid.New()
	for created := int64(0); created == 0; { // until the code is one that nobody has
		var err error
		if created, err = store.New(tx).Create(ctx, store.CreateParams{
			ID: id, AuthUid: newcomer.AccountID, DisplayName: newcomer.DisplayName, Language: string(newcomer.Language),
			SponsorID: newcomer.SponsorID, SponsorCode: text.NewCode(sponsorCodeLength), CreatedAt: s.clock.Now(),
		}); err != nil {
			return uuid.Nil, err
		}
	}
	if newcomer.IsInvited {
		return id, nil
	}
	return id, s.notifications.SendToStaff(ctx, tx, notification.Event{Type: notification.SignUp, TargetID: id, ActorID: id})
}

// MakeOwner turns a profile into the team's owner, under the name and language given at set-up.
func (s *Service) MakeOwner(ctx context.Context, tx pgx.Tx, id uuid.UUID, displayName string, language api.Language) error {
	return store.New(tx).MakeOwner(ctx, store.MakeOwnerParams{ID: id, DisplayName: displayName, Language: string(language), Now: s.clock.Now()})
}

// SetRole makes an approved member staff, or a member again. Anyone else, and the owner, is a conflict.
func (s *Service) SetRole(ctx context.Context, id uuid.UUID, role string) error {
	changed, err := s.queries.SetRole(ctx, store.SetRoleParams{ID: id, Role: role})
	if err == nil && changed == 0 {
		return fault.Conflict
	}
	return err
}

// FindSponsor gives the approved member who holds a code as typed, or pgx.ErrNoRows.
func (s *Service) FindSponsor(ctx context.Context, typedCode string) (id uuid.UUID, displayName string, err error) {
	row, err := s.queries.FindSponsor(ctx, text.CanonicalCode(typedCode))
	return row.ID, row.DisplayName, err
}
