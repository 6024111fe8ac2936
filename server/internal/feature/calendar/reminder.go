package calendar

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/calendar/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/db"
)

// reminders are due some time ahead of the start. One that a stopped server has missed by more than grace would mislead, and is dropped.
var reminders = []struct {
	ahead, grace time.Duration
	outcome      notification.Outcome
}{
	{24 * time.Hour, time.Hour, notification.DayAhead},
	{15 * time.Minute, 15 * time.Minute, notification.Soon},
}

// nextReminder is when the first reminder after now is due, or nil.
func nextReminder(date store.Event, now time.Time) *time.Time {
	for _, reminder := range reminders {
		if due := date.StartsAt.Add(-reminder.ahead); due.After(now) && isOpen(date, now) {
			return &due
		}
	}
	return nil
}

func (s *Service) remind(ctx context.Context) error {
	ids, failures := s.queries.ListEventsToRemindOf(ctx, s.deps.Clock.Now())
	for _, id := range ids {
		failures = errors.Join(failures, db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error { return s.remindOf(ctx, tx, id) }))
	}
	return failures
}

func (s *Service) remindOf(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	q := store.New(tx)
	date, err := q.ShareEvent(ctx, id)
	if err != nil {
		return err
	}
	now := s.deps.Clock.Now()
	claimed, err := q.ClaimReminders(ctx, store.ClaimRemindersParams{EventID: id, Now: now, Next: nextReminder(date, now)})
	if err != nil {
		return err
	}
	var bookers []uuid.UUID
	for _, booking := range claimed {
		if booking.Approved {
			bookers = append(bookers, booking.ProfileID)
		}
	}
	for _, reminder := range reminders {
		if late := now.Sub(date.StartsAt.Add(-reminder.ahead)); late >= 0 && late < reminder.grace {
			return s.deps.Notifications.Send(ctx, tx, noticeOf(date, reminder.outcome), bookers...)
		}
	}
	return nil
}
