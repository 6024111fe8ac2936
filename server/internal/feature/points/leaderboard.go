package points

import (
	"context"

	"github.com/jackc/pgx/v5/pgtype"

	"ttc/internal/feature/access"
	"ttc/internal/feature/points/store"
	"ttc/internal/platform/api"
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

func (s *Service) getLeaderboard(ctx context.Context, caller api.Caller, in *leaderboardRequest) (board Leaderboard, err error) {
	day := allTime
	if in.Period == "month" {
		if day, err = s.Today(ctx, s.deps.Pool); err != nil {
			return board, err
		}
	}
	rows, err := s.queries.ListLeaders(ctx, store.ListLeadersParams{ViewerID: caller.ProfileID, Day: day, RowLimit: leadersShown})
	if err != nil {
		return board, err
	}
	board.Items = make([]Leader, len(rows))
	var score Score
	for i, row := range rows {
		if row.Points != score.Points {
			score = Score{int32(i + 1), row.Points}
		}
		board.Items[i].Score = score
		if row.DisplayName != "" {
			board.Items[i].Member = s.deps.Access.PersonOf(row.ProfileID, row.DisplayName, row.AvatarKey, "")
		}
		if row.ProfileID == caller.ProfileID {
			board.Mine = score
		}
	}
	if caller.IsStaff || board.Mine.Rank > 0 {
		return board, nil
	}
	mine, err := s.queries.GetRank(ctx, store.GetRankParams{ProfileID: caller.ProfileID, Day: day})
	board.Mine = Score{mine.Rank, mine.Points}
	return board, err
}
