package points

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"ttc/internal/feature/access"
	"ttc/internal/feature/points/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
)

const leadersShown = 20

var allTime = pgtype.Date{InfinityModifier: pgtype.Infinity, Valid: true}

// Score is a place in the ranking. Ties share a rank.
type Score struct {
	Rank   int32 `json:"rank"`
	Points int32 `json:"points"`
}

// Leader is a row of the leaderboard.
type Leader struct {
	Score
	Member access.Person `json:"member,omitzero" doc:"Absent for someone whom I cannot see."`
}

// Leaderboard ranks the approved members who are not staff.
type Leaderboard struct {
	Items []Leader `json:"items" doc:"The first 20 who have points."`
	Mine  Score    `json:"mine,omitzero" doc:"Absent for staff."`
}

type leaderboardRequest struct {
	Period string `query:"period" enum:"all,month" default:"all" doc:"The month is the current one in the team's time zone."`
}

func (s *Service) getLeaderboard(ctx context.Context, caller api.Caller, in *leaderboardRequest) (Leaderboard, error) {
	return s.boards.Do(ctx, in.Period, caller)
}

// readBoards ranks once for all who look at the same period together.
func (s *Service) readBoards(ctx context.Context, period string, viewers []api.Caller) (boards []Leaderboard, err error) {
	day := allTime
	if period == "month" {
		if day, err = s.Today(ctx, s.deps.Pool); err != nil {
			return nil, err
		}
	}
	viewerIDs := db.Convert(viewers, func(viewer api.Caller) uuid.UUID { return viewer.ProfileID })
	rows, err := s.queries.ListLeaders(ctx, store.ListLeadersParams{ViewerIds: viewerIDs, Day: day, RowLimit: leadersShown})
	if err != nil {
		return nil, err
	}
	leaders := s.rank(rows)
	ranks, err := s.queries.ListRanks(ctx, store.ListRanksParams{ProfileIds: viewerIDs, Day: day})
	for i, mine := range ranks {
		board := Leaderboard{Items: slices.Clone(leaders)}
		for place, row := range rows {
			if slices.Contains(row.UnseenBy, viewerIDs[i]) {
				board.Items[place].Member = access.Person{}
			}
		}
		if !viewers[i].IsStaff {
			board.Mine = Score{mine.Rank, mine.Points}
		}
		boards = append(boards, board)
	}
	return boards, err
}

func (s *Service) rank(rows []store.ListLeadersRow) []Leader {
	leaders := make([]Leader, len(rows))
	var score Score
	for i, row := range rows {
		if row.Points != score.Points {
			score = Score{int32(i + 1), row.Points}
		}
		leaders[i] = Leader{score, s.deps.Access.PersonOf(row.ID, row.DisplayName, row.AvatarKey, "")}
	}
	return leaders
}
