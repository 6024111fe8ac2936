package calendar

import (
	"context"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/calendar/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

var errEventClosed = fault.Define(http.StatusConflict, "event_closed")

// isOpen tells whether a date is still to be held, or is under way.
func isOpen(date store.Event, now time.Time) bool {
	return State(date.State) == Scheduled && date.EndsAt.After(now)
}

func (s *Service) book(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		// Held, so that a move at the same moment cannot leave this booking with the old reminder.
		date, err := q.ShareEvent(ctx, in.ID)
		if err != nil {
			return err
		}
		now := s.deps.Clock.Now()
		if !isOpen(date, now) {
			return errEventClosed
		}
		return q.Book(ctx, store.BookParams{EventID: in.ID, ProfileID: caller.ProfileID, Now: now, RemindAt: nextReminder(date, now)})
	})
}

func (s *Service) unbook(ctx context.Context, caller api.Caller, in *api.ByID) error {
	return s.queries.Unbook(ctx, store.UnbookParams{EventID: in.ID, ProfileID: caller.ProfileID})
}

type bookingsRequest struct {
	api.ByID
	page.Request
}

func (s *Service) listBookings(ctx context.Context, _ api.Caller, in *bookingsRequest) (page.Page[access.Person], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[access.Person]{}, err
	}
	rows, err := s.queries.ListBookings(ctx, store.ListBookingsParams{EventID: in.ID, AfterTime: after.Time(), AfterID: after.ID, FetchRows: in.Fetch()})
	if err == nil && len(rows) == 0 {
		_, err = s.queries.GetEvent(ctx, store.GetEventParams{ID: in.ID})
	}
	return page.Of(in.Request, rows, func(row store.ListBookingsRow) (access.Person, page.Key) {
		return s.deps.Access.PersonOf(row.ProfileID, row.DisplayName, row.AvatarKey, row.Role), page.At(row.CreatedAt, row.ProfileID)
	}), err
}

func noticeOf(date store.Event, outcome notification.Outcome) notification.Event {
	return notification.Event{Type: notification.Meeting, TargetID: date.ID, Subject: date.Title, Outcome: outcome}
}

// tellBookers sends each person the news of the earliest date that they booked, however many dates changed.
// Earlier notifications of those dates are outdated by it.
func (s *Service) tellBookers(ctx context.Context, tx pgx.Tx, news map[uuid.UUID]notification.Event, editorID uuid.UUID) error {
	ids := slices.Collect(maps.Keys(news))
	bookings, err := store.New(tx).ListEarliestBookings(ctx, store.ListEarliestBookingsParams{EventIds: ids, ExceptID: editorID})
	if err != nil {
		return err
	}
	if err := s.deps.Notifications.Settle(ctx, tx, notification.Meeting, ids...); err != nil {
		return err
	}
	bookers := map[uuid.UUID][]uuid.UUID{}
	for _, booking := range bookings {
		bookers[booking.EventID] = append(bookers[booking.EventID], booking.ProfileID)
	}
	for id, people := range bookers {
		if err := s.deps.Notifications.Send(ctx, tx, news[id], people...); err != nil {
			return err
		}
	}
	return nil
}
