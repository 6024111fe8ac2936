package calendar

import (
	"cmp"
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/calendar/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

var errEditedMeanwhile = fault.Define(http.StatusConflict, "event_edited")

// NewEvent is one date, or the first of a weekly series.
type NewEvent struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	EventFields
	Weeks int32 `json:"weeks,omitzero" minimum:"1" maximum:"104" doc:"How many dates, a week apart. By default, one."`
}

// StaffEvent is a date as staff edit it.
type StaffEvent struct {
	ID           uuid.UUID   `json:"id" format:"uuid"`
	Fields       EventFields `json:"fields"`
	HasFollowing bool        `json:"hasFollowing" doc:"Later dates belong to the same series."`
	BookingCount int32       `json:"bookingCount"`
}

// EventEdit changes the fields in which edited differs from loaded, and leaves the others as a colleague may have set them.
type EventEdit struct {
	Loaded    EventFields `json:"loaded" doc:"The fields as they were read. If one that is edited has changed since, the answer is event_edited."`
	Edited    EventFields `json:"edited"`
	Following bool        `json:"following,omitzero" doc:"Also change the later dates of the series, except in what was changed on one of them alone."`
}

// EventStateChange cancels, removes or restores.
type EventStateChange struct {
	State     State `json:"state"`
	Following bool  `json:"following,omitzero" doc:"Also the later dates of the series. Those that were removed stay so."`
}

func (s *Service) getStaffEvent(ctx context.Context, caller api.Caller, in *api.ByID) (StaffEvent, error) {
	row, err := s.queries.GetEvent(ctx, store.GetEventParams{ID: in.ID, Viewer: caller.ProfileID})
	if err != nil {
		return StaffEvent{}, err
	}
	count, err := s.queries.CountBookings(ctx, in.ID)
	return StaffEvent{in.ID, fieldsOf(row.Event), row.Event.Week+1 < row.Event.Weeks, count}, err
}

func (s *Service) createEvent(ctx context.Context, caller api.Caller, in *api.Body[NewEvent]) (CalendarEvent, error) {
	team, err := s.deps.Settings.Team(ctx)
	if err != nil {
		return CalendarEvent{}, err
	}
	in.Body.TimeZone = cmp.Or(in.Body.TimeZone, team.TimeZone)
	fields, err := in.Body.checked()
	if err != nil {
		return CalendarEvent{}, err
	}
	series := store.AddEventsParams{
		SeriesID: in.Body.ID, Weeks: max(in.Body.Weeks, 1), Title: fields.Title, Description: fields.Description, Kind: string(fields.Kind),
		VideoLink: fields.VideoLink, LocalTime: fields.Time, TimeZone: fields.TimeZone, Minutes: fields.Minutes, CreatedBy: caller.ProfileID,
	}
	for week := range series.Weeks {
		date := fields.weeksLater(week)
		start, err := date.start()
		if err != nil {
			return CalendarEvent{}, err
		}
		series.Ids, series.LocalDates, series.Starts = append(series.Ids, uuid.New()), append(series.LocalDates, date.Date), append(series.Starts, start)
	}
	series.Ids[0] = in.Body.ID
	err = s.queries.AddEvents(ctx, series)
	if isRepeat := db.Violates(err, "events_pkey") || db.Violates(err, "events_series_id_week_key"); err != nil && !isRepeat {
		return CalendarEvent{}, err
	}
	row, err := s.queries.GetEvent(ctx, store.GetEventParams{ID: in.Body.ID, Viewer: caller.ProfileID})
	if err == nil && (row.Event.CreatedBy == nil || *row.Event.CreatedBy != caller.ProfileID) {
		return CalendarEvent{}, fault.Conflict
	}
	return eventOf(row.Event, row.Booked), err
}

func (s *Service) editEvent(ctx context.Context, caller api.Caller, in *api.BodyByID[EventEdit]) (StaffEvent, error) {
	loaded := in.Body.Loaded
	in.Body.Edited.TimeZone = cmp.Or(in.Body.Edited.TimeZone, loaded.TimeZone)
	edited, err := in.Body.Edited.checked()
	if err != nil {
		return StaffEvent{}, err
	}
	changed := slices.DeleteFunc(slices.Clone(parts), func(p part) bool { return !p.differs(loaded, edited) })
	err = s.revise(ctx, caller, in.ID, in.Body.Following, func(date, chosen store.Event) (store.Event, error) {
		fields, wanted := fieldsOf(date), edited.weeksLater(date.Week-chosen.Week)
		date.Exceptions = slices.Clone(date.Exceptions)
		for _, p := range changed {
			switch isException := slices.Contains(date.Exceptions, p.exception); {
			case date.ID != chosen.ID && isException:
				continue
			case date.ID != chosen.ID:
			case p.differs(fields, loaded) && p.differs(fields, edited):
				return date, errEditedMeanwhile
			case in.Body.Following:
				date.Exceptions = slices.DeleteFunc(date.Exceptions, func(name string) bool { return name == p.exception })
			case !isException:
				date.Exceptions = append(date.Exceptions, p.exception)
			}
			p.copy(&fields, wanted)
		}
		return withFields(date, fields)
	})
	if err != nil {
		return StaffEvent{}, err
	}
	return s.getStaffEvent(ctx, caller, &api.ByID{ID: in.ID})
}

func withFields(date store.Event, f EventFields) (_ store.Event, err error) {
	if f.Date != date.LocalDate || f.Time != date.LocalTime || f.TimeZone != date.TimeZone {
		date.StartsAt, err = f.start()
	}
	date.Title, date.Description, date.Kind, date.VideoLink = f.Title, f.Description, string(f.Kind), f.VideoLink
	date.LocalDate, date.LocalTime, date.TimeZone = f.Date, f.Time, f.TimeZone
	date.EndsAt = date.StartsAt.Add(time.Duration(f.Minutes) * time.Minute)
	return date, err
}

func (s *Service) setState(ctx context.Context, caller api.Caller, in *api.BodyByID[EventStateChange]) error {
	return s.revise(ctx, caller, in.ID, in.Body.Following, func(date, chosen store.Event) (store.Event, error) {
		if date.ID == chosen.ID || State(date.State) != Removed {
			date.State = string(in.Body.State)
		}
		return date, nil
	})
}

// revise passes the chosen date, and perhaps the following ones, through change. It saves those that come out different,
// plans their reminders again and tells whoever booked them.
func (s *Service) revise(ctx context.Context, editor api.Caller, id uuid.UUID, following bool, change func(date, chosen store.Event) (store.Event, error)) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		dates, err := store.New(tx).LockDates(ctx, store.LockDatesParams{ID: id, Following: following})
		if err != nil {
			return err
		}
		if len(dates) == 0 {
			return fault.NotFound
		}
		now, news := s.deps.Clock.Now(), map[uuid.UUID]notification.Event{}
		for _, was := range dates {
			date, err := change(was, dates[0])
			if err != nil {
				return err
			}
			if fieldsOf(date) == fieldsOf(was) && date.State == was.State {
				continue
			}
			if err := save(ctx, store.New(tx), was, date, now); err != nil {
				return err
			}
			switch {
			case isOpen(date, now), isOpen(was, now) && State(date.State) == Scheduled:
				news[date.ID] = noticeOf(date, notification.Changed)
			case isOpen(was, now):
				news[date.ID] = noticeOf(date, notification.Cancelled)
			}
		}
		return s.tellBookers(ctx, tx, news, editor.ProfileID)
	})
}

func save(ctx context.Context, q *store.Queries, was, date store.Event, now time.Time) error {
	err := q.SaveEvent(ctx, store.SaveEventParams{
		ID: date.ID, Title: date.Title, Description: date.Description, Kind: date.Kind, VideoLink: date.VideoLink,
		LocalDate: date.LocalDate, LocalTime: date.LocalTime, TimeZone: date.TimeZone, StartsAt: date.StartsAt, EndsAt: date.EndsAt,
		Exceptions: date.Exceptions, State: date.State,
	})
	if err != nil || (date.StartsAt.Equal(was.StartsAt) && date.State == was.State) {
		return err
	}
	return q.PlanReminders(ctx, store.PlanRemindersParams{EventID: date.ID, RemindAt: nextReminder(date, now)})
}
