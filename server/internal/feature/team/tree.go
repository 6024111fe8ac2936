package team

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"ttc/internal/feature/access"
	"ttc/internal/feature/course"
	"ttc/internal/feature/team/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
	"ttc/internal/platform/text"
	"ttc/internal/platform/webapp"
)

// MyTeam is a member's place in the team.
type MyTeam struct {
	Sponsor     *access.Person `json:"sponsor,omitzero"`
	SponsorCode string         `json:"sponsorCode"`
	InviteURL   string         `json:"inviteUrl" doc:"Opens sign-up with my code filled in."`
	Size        int32          `json:"size" doc:"Of my downline, ten levels deep."`
}

// Recruit is a row of the tree.
type Recruit struct {
	access.Person
	Depth       int32 `json:"depth" doc:"1 for my own recruits."`
	HasRecruits bool  `json:"hasRecruits" doc:"Within my ten levels."`
	Progress    *int  `json:"progress,omitzero" doc:"Over all published courses. Absent for someone who is blocked or suspended, and so cannot be followed."`
}

type downlineRequest struct {
	page.Request
	SponsorID uuid.UUID `query:"sponsorId" format:"uuid" doc:"Someone in my downline. By default, me."`
	Query     string    `query:"q" maxLength:"100" doc:"Search all levels by name instead."`
}

func (s *Service) getMyTeam(ctx context.Context, caller api.Caller, _ *api.None) (MyTeam, error) {
	row, err := s.queries.GetOverview(ctx, caller.ProfileID)
	mine := MyTeam{SponsorCode: row.SponsorCode, InviteURL: s.deps.PublicURL + webapp.Prefix + "sign-up?sponsor=" + row.SponsorCode, Size: row.Size}
	if row.SponsorID != nil {
		mine.Sponsor = new(s.deps.Access.PersonOf(*row.SponsorID, row.DisplayName, row.AvatarKey, row.Role))
	}
	return mine, err
}

func (s *Service) isLarge(ctx context.Context, leaderID uuid.UUID) (bool, error) {
	size, err := s.queries.GetSize(ctx, leaderID)
	return size >= largeDownline, err
}

func (s *Service) find(ctx context.Context, leaderID uuid.UUID, in *downlineRequest, after page.Key) ([]store.ListRecruitsRow, error) {
	words := strings.Fields(in.Query)
	if len(words) == 0 {
		if in.SponsorID == uuid.Nil {
			in.SponsorID = leaderID
		}
		return s.queries.ListRecruits(ctx, store.ListRecruitsParams{
			LeaderID: leaderID, SponsorID: in.SponsorID, AfterTime: after.Time(), AfterID: after.ID, RowLimit: in.Fetch(),
		})
	}
	isLarge, err := s.isLarge(ctx, leaderID)
	if err != nil {
		return nil, err
	}
	longest, _ := text.BestForIndex(words)
	if isLarge {
		rows, err := s.queries.SearchLarge(ctx, store.SearchLargeParams{
			LeaderID: leaderID, LongestWord: longest, Words: words, AfterTime: after.Time(), AfterID: after.ID, RowLimit: in.Fetch(),
		})
		return db.Convert(rows, func(row store.SearchLargeRow) store.ListRecruitsRow { return store.ListRecruitsRow(row) }), err
	}
	rows, err := s.queries.SearchSmall(ctx, store.SearchSmallParams{
		LeaderID: leaderID, Words: words, AfterTime: after.Time(), AfterID: after.ID, RowLimit: in.Fetch(),
	})
	return db.Convert(rows, func(row store.SearchSmallRow) store.ListRecruitsRow { return store.ListRecruitsRow(row) }), err
}

func (s *Service) listDownline(ctx context.Context, caller api.Caller, in *downlineRequest) (page.Page[Recruit], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Recruit]{}, err
	}
	found, err := s.find(ctx, caller.ProfileID, in, after)
	if err != nil {
		return page.Page[Recruit]{}, err
	}
	ids := page.Of(in.Request, found, func(row store.ListRecruitsRow) (uuid.UUID, page.Key) { return row.ID, page.At(row.ApprovedAt, row.ID) })
	rows, err := s.queries.Describe(ctx, store.DescribeParams{LeaderID: caller.ProfileID, Ids: ids.Items})
	return page.Page[Recruit]{Items: db.Convert(rows, s.recruitOf), NextCursor: ids.NextCursor}, err
}

func (s *Service) recruitOf(row store.DescribeRow) Recruit {
	recruit := Recruit{Person: s.deps.Access.PersonOf(row.ID, row.DisplayName, row.AvatarKey, row.Role), Depth: row.Depth, HasRecruits: row.HasRecruits}
	if row.IsCoached {
		recruit.Progress = new(course.Percent(int(row.Completed), int(row.Lessons)))
	}
	return recruit
}
