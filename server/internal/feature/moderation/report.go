package moderation

import (
	"context"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/moderation/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/throttle"
)

const reportersToHide = 3

var reportsPerMember = throttle.Limit{Name: "reports", Max: 60, Window: time.Hour}

// Reason is why an item waits for staff.
type Reason string

const wordList Reason = "word_list"

// Schema implements huma.SchemaProvider.
func (Reason) Schema(huma.Registry) *huma.Schema {
	return api.Enum("income_claim", "health_claim", "spam", "harassment", "inappropriate", "other", wordList)
}

// ReportInput is a member's report. A second one on the same item changes nothing.
type ReportInput struct {
	TargetType access.Kind `json:"targetType"`
	TargetID   uuid.UUID   `json:"targetId" format:"uuid"`
	Reason     Reason      `json:"reason" doc:"Any but word_list."`
	Details    string      `json:"details,omitzero" maxLength:"1000"`
}

func (s *Service) report(ctx context.Context, caller api.Caller, in *api.Body[ReportInput]) error {
	if in.Body.Reason == wordList {
		return fault.BadValue.On("reason")
	}
	if err := s.throttle.Take(ctx, reportsPerMember, caller.ProfileID.String()); err != nil {
		return err
	}
	content := s.deps.Content[in.Body.TargetType]
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		item, err := content.Lock(ctx, tx, in.Body.TargetID)
		if err != nil {
			return err
		}
		isRepeat, err := q.HasReported(ctx, store.HasReportedParams{Kind: string(item.Kind), ItemID: item.ID, ReporterID: caller.ProfileID})
		if err != nil || isRepeat {
			return err
		}
		isVisible, err := content.IsVisibleTo(ctx, tx, item.ID, caller.ProfileID)
		if err != nil {
			return err
		}
		if !isVisible || item.AuthorID == caller.ProfileID {
			return fault.NotFound
		}
		if err := s.deps.Access.Shun(ctx, tx, caller.ProfileID, item.ID); err != nil {
			return err
		}
		caseID, err := s.file(ctx, tx, item, &caller.ProfileID, in.Body.Reason, in.Body.Details)
		if err != nil {
			return err
		}
		reporters, err := q.CountReporters(ctx, caseID)
		if err != nil {
			return err
		}
		to := item.Visibility
		if reporters >= reportersToHide {
			to = access.UnderReview
		}
		// Also when it stays the same: the reporter may have a notification of it.
		return content.SetVisibility(ctx, tx, item, to)
	})
}

// Hold implements access.Moderator.
func (s *Service) Hold(ctx context.Context, tx pgx.Tx, item access.Item, phrases []string) error {
	_, err := s.file(ctx, tx, item, nil, wordList, strings.Join(phrases, ", "))
	return err
}

// Removed implements access.Moderator. What members reported stays in the queue, as its snapshots.
func (s *Service) Removed(ctx context.Context, tx pgx.Tx, kind access.Kind, id uuid.UUID) error {
	dropped, err := store.New(tx).DropUnreportedCase(ctx, store.DropUnreportedCaseParams{Kind: string(kind), ItemID: id})
	if err != nil || len(dropped) == 0 {
		return err
	}
	return s.deps.Notifications.Withdraw(ctx, tx, []notification.Type{notification.Report}, dropped...)
}

// file adds a report to the item's open case, and tells staff when that is new.
func (s *Service) file(ctx context.Context, tx pgx.Tx, item access.Item, reporterID *uuid.UUID, reason Reason, details string) (uuid.UUID, error) {
	q, newID, now := store.New(tx), uuid.New(), s.deps.Clock.Now()
	caseID, err := q.OpenCase(ctx, store.OpenCaseParams{ID: newID, Kind: string(item.Kind), ItemID: item.ID, AuthorID: item.AuthorID, Now: now})
	if err != nil {
		return caseID, err
	}
	if reason == wordList { // an edit replaces the match before it
		if err := q.DropWordMatch(ctx, caseID); err != nil {
			return caseID, err
		}
	}
	picture, err := s.deps.Media.ReadThumbnail(ctx, item.ImageKey)
	if err != nil {
		return caseID, err
	}
	if err := q.AddReport(ctx, store.AddReportParams{
		ID: uuid.New(), CaseID: caseID, ReporterID: reporterID, Reason: string(reason), Details: details,
		SnapshotText: item.Text, SnapshotPicture: picture, Now: now,
	}); err != nil || caseID != newID {
		return caseID, err
	}
	staff, err := q.ListOtherStaff(ctx, item.AuthorID)
	if err != nil {
		return caseID, err
	}
	return caseID, s.deps.Notifications.Send(ctx, tx, notification.Event{Type: notification.Report, TargetID: caseID}, staff...)
}
