package calendar

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/calendar/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// Kind says whether members take part or watch.
type Kind string

// The kinds of event.
const (
	Meeting Kind = "meeting"
	Live    Kind = "live"
)

// Schema implements huma.SchemaProvider.
func (Kind) Schema(huma.Registry) *huma.Schema { return api.Enum(Meeting, Live) }

// State is where a date stands.
type State string

// The states. A removed date is a cancelled one that is no longer listed, and that its notifications still lead to.
const (
	Scheduled State = "scheduled"
	Cancelled State = "cancelled"
	Removed   State = "removed"
)

// Schema implements huma.SchemaProvider.
func (State) Schema(huma.Registry) *huma.Schema { return api.Enum(Scheduled, Cancelled, Removed) }

// CalendarEvent is one date in the calendar.
type CalendarEvent struct {
	ID          uuid.UUID `json:"id" format:"uuid"`
	Title       string    `json:"title"`
	Description string    `json:"description"`
	Kind        Kind      `json:"kind"`
	StartsAt    time.Time `json:"startsAt"`
	EndsAt      time.Time `json:"endsAt"`
	VideoLink   string    `json:"videoLink"`
	State       State     `json:"state"`
	Weekly      bool      `json:"weekly" doc:"The date belongs to a series."`
	Revision    int32     `json:"revision" doc:"Rises with each change."`
	Booked      bool      `json:"booked"`
}

func eventOf(row store.Event, booked bool) CalendarEvent {
	return CalendarEvent{
		ID: row.ID, Title: row.Title, Description: row.Description, Kind: Kind(row.Kind), StartsAt: row.StartsAt, EndsAt: row.EndsAt,
		VideoLink: row.VideoLink, State: State(row.State), Weekly: row.Weeks > 1, Revision: row.Revision, Booked: booked,
	}
}

type periodRequest struct {
	From time.Time `query:"from" doc:"The first instant of the period. By default, now."`
	To   time.Time `query:"to" doc:"The instant after the period. By default it has no end."`
	page.Request
}

func (s *Service) listEvents(ctx context.Context, caller api.Caller, in *periodRequest) (page.Page[CalendarEvent], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[CalendarEvent]{}, err
	}
	rows, err := s.queries.ListEvents(ctx, store.ListEventsParams{
		Viewer: caller.ProfileID, FromTime: cmp.Or(in.From, s.deps.Clock.Now()), ToTime: cmp.Or(in.To, endOfCalendar),
		AfterTime: after.Time(), AfterID: after.ID, FetchRows: in.Fetch(),
	})
	return page.Of(in.Request, rows, func(row store.ListEventsRow) (CalendarEvent, page.Key) {
		return eventOf(row.Event, row.Booked), page.At(row.Event.StartsAt, row.Event.ID)
	}), err
}

func (s *Service) getEvent(ctx context.Context, caller api.Caller, in *api.ByID) (CalendarEvent, error) {
	row, err := s.queries.GetEvent(ctx, store.GetEventParams{ID: in.ID, Viewer: caller.ProfileID})
	return eventOf(row.Event, row.Booked), err
}

// Next is the event that is under way or starts next, or nil.
func (s *Service) Next(ctx context.Context, profileID uuid.UUID) (*CalendarEvent, error) {
	row, err := s.queries.GetNextEvent(ctx, store.GetNextEventParams{Viewer: profileID, Now: s.deps.Clock.Now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return new(eventOf(row.Event, row.Booked)), err
}
