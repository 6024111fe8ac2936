package moderation

import (
	"context"
	"encoding/base64"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/moderation/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

// CaseSummary is a row of the queue.
type CaseSummary struct {
	ID         uuid.UUID     `json:"id" format:"uuid"`
	TargetType access.Kind   `json:"targetType"`
	Author     access.Person `json:"author"`
	Excerpt    string        `json:"excerpt"`
	Reasons    []Reason      `json:"reasons"`
	Reporters  int64         `json:"reporters"`
	OpenedAt   time.Time     `json:"openedAt"`
}

// Case is an item with the reports on it.
type Case struct {
	ID           uuid.UUID     `json:"id" format:"uuid"`
	TargetType   access.Kind   `json:"targetType"`
	TargetID     uuid.UUID     `json:"targetId" format:"uuid"`
	Status       string        `json:"status" enum:"open,actioned,dismissed"`
	Author       access.Person `json:"author"`
	AuthorStatus api.Status    `json:"authorStatus"`
	Sanctions    int64         `json:"sanctions" doc:"How often staff have acted against the author."`
	Current      *CurrentItem  `json:"current,omitzero" doc:"Absent once its author has deleted it."`
	Reports      []Report      `json:"reports" doc:"The first 20."`
}

// CurrentItem is a reported item as it is now.
type CurrentItem struct {
	Text       string            `json:"text"`
	ImageURL   string            `json:"imageUrl,omitzero"`
	Visibility access.Visibility `json:"visibility"`
}

// Report is one report, with the item as it was then.
type Report struct {
	ID           uuid.UUID `json:"id" format:"uuid"`
	Reason       Reason    `json:"reason"`
	Details      string    `json:"details,omitzero" doc:"For word_list, the phrases found."`
	ReporterName string    `json:"reporterName,omitzero"`
	Text         string    `json:"text"`
	ImageURL     string    `json:"imageUrl,omitzero" doc:"A data URL."`
	CreatedAt    time.Time `json:"createdAt"`
}

func (s *Service) listCases(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[CaseSummary], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[CaseSummary]{}, err
	}
	rows, err := s.queries.ListOpenCases(ctx, store.ListOpenCasesParams{
		StaffID: caller.ProfileID, AfterTime: after.Time(), AfterID: after.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListOpenCasesRow) (CaseSummary, page.Key) {
		summary := CaseSummary{
			ID: row.ID, TargetType: access.Kind(row.Kind), Author: s.deps.Access.PersonOf(row.AuthorID, row.DisplayName, row.AvatarKey, row.Role),
			Excerpt: row.Excerpt, Reporters: row.Total, OpenedAt: row.OpenedAt,
		}
		for _, reason := range row.Reasons {
			summary.Reasons = append(summary.Reasons, Reason(reason))
		}
		return summary, page.At(row.OpenedAt, row.ID)
	}), err
}

func (s *Service) getCase(ctx context.Context, caller api.Caller, in *api.ByID) (Case, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (Case, error) {
		q := store.New(tx)
		row, err := q.GetCase(ctx, store.GetCaseParams{StaffID: caller.ProfileID, ID: in.ID})
		if err != nil {
			return Case{}, err
		}
		found := Case{
			ID: row.ID, TargetType: access.Kind(row.Kind), TargetID: row.ItemID, Status: row.Status,
			Author:       s.deps.Access.PersonOf(row.AuthorID, row.DisplayName, row.AvatarKey, row.Role),
			AuthorStatus: api.Status(row.AuthorStatus), Sanctions: row.Sanctions,
		}
		item, err := s.deps.Content[found.TargetType].Lock(ctx, tx, row.ItemID)
		if err == nil && item.AuthorID == row.AuthorID {
			found.Current = &CurrentItem{item.Text, s.deps.Media.URL(item.ImageKey), item.Visibility}
		} else if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return Case{}, err
		}
		reports, err := q.ListReports(ctx, row.ID)
		for _, report := range reports {
			found.Reports = append(found.Reports, reportOf(report, row.AuthorID == caller.ProfileID))
		}
		return found, err
	})
}

// reportOf keeps from an author who is staff whatever could tell who reported.
func reportOf(row store.ListReportsRow, isForAuthor bool) Report {
	report := Report{ID: row.ID, Reason: Reason(row.Reason), Text: row.SnapshotText, CreatedAt: row.CreatedAt}
	if !isForAuthor {
		report.Details, report.ReporterName = row.Details, row.ReporterName
	}
	if row.SnapshotPicture != nil {
		report.ImageURL = "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(row.SnapshotPicture)
	}
	return report
}
