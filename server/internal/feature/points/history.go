package points

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"ttc/internal/feature/points/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// Earning sums a day's awards for one reason.
type Earning struct {
	Reason Reason `json:"reason"`
	Count  int32  `json:"count"`
	Points int32  `json:"points"`
}

// PointDay is a day of the team's on which a member earned points that still count.
type PointDay struct {
	Day      string    `json:"day" format:"date"`
	Earnings []Earning `json:"earnings"`
}

func (s *Service) listDays(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[PointDay], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[PointDay]{}, err
	}
	rows, err := s.queries.ListDays(ctx, store.ListDaysParams{
		ProfileID: caller.ProfileID, BeforeDay: pgtype.Date{Time: before.Time().UTC(), Valid: true}, RowLimit: in.Fetch(),
	})
	days := page.Of(*in, rows, func(row store.ListDaysRow) (PointDay, page.Key) {
		day := PointDay{Day: row.Day.Time.Format(time.DateOnly)}
		err = errors.Join(err, json.Unmarshal(row.Earnings, &day.Earnings))
		return day, page.At(row.Day.Time, uuid.Nil)
	})
	return days, err
}
