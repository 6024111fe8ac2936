package dashboard

import (
	"context"

	"ttc/internal/feature/dashboard/store"
	"ttc/internal/platform/api"
)

const (
	week  = 7
	month = 30
)

// ActiveDay counts the different members who opened the app.
type ActiveDay struct {
	Date  api.Date `json:"date" doc:"In the team's time zone."`
	Day   int32    `json:"day" doc:"On that day."`
	Week  int32    `json:"week" doc:"In the 7 days up to it."`
	Month int32    `json:"month" doc:"In the 30 days up to it."`
}

// Activity is a run of days that ends today.
type Activity struct {
	Items []ActiveDay `json:"items"`
}

type activityRequest struct {
	Days int32 `query:"days" default:"30" minimum:"1" maximum:"366"`
}

func (s *Service) getActivity(ctx context.Context, _ api.Caller, in *activityRequest) (Activity, error) {
	today, err := s.queries.GetToday(ctx, s.clock.Now())
	if err != nil {
		return Activity{}, err
	}
	days := make([]ActiveDay, in.Days)
	for i := range days {
		days[i].Date = api.DateAt(today.Time.AddDate(0, 0, i+1-len(days)))
	}
	visits, err := s.queries.ListVisits(ctx, store.ListVisitsParams{FirstDay: days[0].Date.Column(), LeadIn: month})
	for _, v := range visits {
		// A visit counts in the spans that the same person's visit before it no longer reaches.
		var awayAtLeast [month + 2]int32
		for gap := month; gap > 0; gap-- {
			awayAtLeast[gap] = awayAtLeast[gap+1] + v.MembersByGap[gap-1]
		}
		for i := max(v.Day, 0); i < min(v.Day+month, in.Days); i++ {
			since := i - v.Day
			if since == 0 {
				days[i].Day += awayAtLeast[1]
			}
			if since < week {
				days[i].Week += awayAtLeast[week-since]
			}
			days[i].Month += awayAtLeast[month-since]
		}
	}
	return Activity{days}, err
}
