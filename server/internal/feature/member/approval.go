package member

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/audit"
	"ttc/internal/feature/member/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// Applicant is a row of the approval queue.
type Applicant struct {
	ID           uuid.UUID    `json:"id" format:"uuid"`
	DisplayName  string       `json:"displayName"`
	Email        string       `json:"email"`
	AvatarURL    string       `json:"avatarUrl,omitzero"`
	Bio          string       `json:"bio"`
	Language     api.Language `json:"language"`
	Status       api.Status   `json:"status"`
	RejectReason string       `json:"rejectReason,omitzero"`
	SponsorName  string       `json:"sponsorName,omitzero"`
	CreatedAt    time.Time    `json:"createdAt"`
}

// ApprovalInput names the people to approve.
type ApprovalInput struct {
	IDs []uuid.UUID `json:"ids" format:"uuid" minItems:"1" maxItems:"100"`
}

// RejectionInput holds the reason that the applicant will read.
type RejectionInput struct {
	Reason string `json:"reason" minLength:"1" maxLength:"500"`
}

type applicantsRequest struct {
	page.Request
	Status string `query:"status" enum:"pending,rejected" default:"pending"`
}

func (s *Service) listApplicants(ctx context.Context, _ api.Caller, in *applicantsRequest) (page.Page[Applicant], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Applicant]{}, err
	}
	rows, err := s.queries.ListApplicants(ctx, store.ListApplicantsParams{
		Status: in.Status, AfterTime: after.Time(), AfterID: after.ID, RowLimit: in.Fetch(),
	})
	return page.Of(in.Request, rows, func(row store.ListApplicantsRow) (Applicant, page.Key) {
		return Applicant{
			ID: row.ID, DisplayName: row.DisplayName, Email: row.Email, AvatarURL: s.media.ThumbnailURL(orEmpty(row.AvatarKey)),
			Bio: row.Bio, Language: api.Language(row.Language), Status: api.Status(row.Status), RejectReason: row.StatusReason,
			SponsorName: row.SponsorName, CreatedAt: row.CreatedAt,
		}, page.At(row.CreatedAt, row.ID)
	}), err
}

// Approve lets in those of ids who are pending or rejected, and leaves the others as they are.
func (s *Service) Approve(ctx context.Context, staffID uuid.UUID, ids ...uuid.UUID) error {
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error { return s.approve(ctx, tx, staffID, ids...) })
}

func (s *Service) approveOne(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		status, err := store.New(tx).LockStatus(ctx, in.ID)
		if err != nil {
			return err
		}
		if api.Status(status) == api.Suspended {
			return fault.Conflict
		}
		return s.approve(ctx, tx, caller.ProfileID, in.ID)
	})
}

func (s *Service) approve(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, ids ...uuid.UUID) error {
	approved, err := store.New(tx).Approve(ctx, store.ApproveParams{Ids: ids, Now: s.clock.Now()})
	if err != nil {
		return err
	}
	for _, row := range approved {
		if row.SponsorID == nil {
			continue
		}
		if err := s.notifications.Send(ctx, tx, notification.Event{Type: notification.Recruit, TargetID: row.ID, ActorID: row.ID}, *row.SponsorID); err != nil {
			return err
		}
	}
	approvedIDs := db.Convert(approved, func(row store.ApproveRow) uuid.UUID { return row.ID })
	audit.NoteEach(ctx, approvedIDs)
	return s.announce(ctx, tx, staffID, notification.Approved, approvedIDs...)
}

// Reject turns an applicant down, or changes the reason. Someone who was approved meanwhile is a conflict.
func (s *Service) Reject(ctx context.Context, staffID, id uuid.UUID, reason string) error {
	return db.Transact(ctx, s.pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		locked, err := queries.LockStatus(ctx, id)
		if err != nil {
			return err
		}
		status := api.Status(locked)
		if status != api.Pending && status != api.Rejected {
			return fault.Conflict
		}
		if err := queries.Reject(ctx, store.RejectParams{ID: id, Reason: reason}); err != nil || status == api.Rejected {
			return err
		}
		return s.announce(ctx, tx, staffID, notification.Rejected, id)
	})
}

// announce tells applicants the decision, and takes their sign-ups and earlier decisions off everyone's badge.
func (s *Service) announce(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, outcome notification.Outcome, ids ...uuid.UUID) error {
	for _, outdated := range []notification.Type{notification.SignUp, notification.Approval} {
		if err := s.notifications.Settle(ctx, tx, outdated, ids...); err != nil {
			return err
		}
	}
	for _, id := range ids {
		event := notification.Event{Type: notification.Approval, TargetID: id, ActorID: staffID, Outcome: outcome}
		if err := s.notifications.Send(ctx, tx, event, id); err != nil {
			return err
		}
	}
	return nil
}

// CountPending is the length of the approval queue.
func (s *Service) CountPending(ctx context.Context) (int, error) {
	count, err := s.queries.CountPending(ctx)
	return int(count), err
}
