package backup

import (
	"context"
	"errors"
	"runtime/debug"
	"time"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/backup/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/vault"
)

const (
	nightHour  = 3
	retryAfter = time.Hour
	turnName   = "backup"
)

// Take makes a backup now, or once the one under way has ended.
func (s *Service) Take(ctx context.Context, order Order) (result Result, err error) {
	err = db.Alone(ctx, s.deps.Pool, turnName, func(ctx context.Context) error {
		if order.Occasion == vault.Manual {
			result, err = s.takeAndRecord(ctx, order)
		} else {
			// The schema may be another version's, and the snapshot to restore must not expire just now.
			result, err = s.take(ctx, order)
		}
		return err
	})
	return result, err
}

func (s *Service) request(ctx context.Context, _ api.Caller, _ *api.None) error {
	defer s.daily.Wake()
	return s.queries.Request(ctx, store.RequestParams{Place: s.deps.Place().Name, Now: s.deps.Clock.Now()})
}

func (s *Service) takeIfDue(ctx context.Context) error {
	if occasion, err := s.due(ctx); occasion == "" {
		return err
	}
	defer debug.FreeOSMemory() // the list of files is the largest thing that the server ever holds
	return db.Alone(ctx, s.deps.Pool, turnName, func(ctx context.Context) error {
		occasion, err := s.due(ctx) // another instance may have just taken it
		if occasion != "" {
			_, err = s.takeAndRecord(ctx, Order{Occasion: occasion})
		}
		return err
	})
}

// due gives the occasion for a backup, or none.
func (s *Service) due(ctx context.Context) (vault.Occasion, error) {
	past, err := s.history(ctx)
	now := s.deps.Clock.Now()
	switch {
	case err != nil || s.deps.Place().Store == nil:
		return "", err
	case past.RequestedAt != nil:
		return vault.Manual, nil
	case !s.deps.IsDaily, past.FailedAt != nil && now.Sub(*past.FailedAt) < retryAfter:
		return "", nil
	}
	team, err := s.deps.Settings.Team(ctx)
	if err != nil || !team.Ready {
		return "", err
	}
	zone, err := time.LoadLocation(team.TimeZone)
	if err != nil {
		return "", err
	}
	// A success in the future comes from a clock that was wrong.
	if past.FailedAt != nil || past.SucceededAt == nil || past.SucceededAt.Before(lastNight(now.In(zone))) || past.SucceededAt.After(now.Add(time.Hour)) {
		return vault.Daily, nil
	}
	return "", nil
}

func lastNight(now time.Time) time.Time {
	night := time.Date(now.Year(), now.Month(), now.Day(), nightHour, 0, 0, 0, now.Location())
	if night.After(now) {
		return night.AddDate(0, 0, -1)
	}
	return night
}

func (s *Service) history(ctx context.Context) (store.BackupPlace, error) {
	past, err := s.queries.GetPlace(ctx, s.deps.Place().Name)
	if errors.Is(err, pgx.ErrNoRows) {
		err = nil
	}
	return past, err
}

func (s *Service) takeAndRecord(ctx context.Context, order Order) (Result, error) {
	place := s.deps.Place().Name
	result, err := s.take(ctx, order)
	if ctx.Err() != nil {
		return result, errors.Join(err, ctx.Err())
	}
	if err := s.expire(ctx, err); err != nil {
		s.deps.Log.Error("old backups could not be deleted", "error", err)
	}
	if err != nil {
		return result, errors.Join(err, s.queries.RecordFailure(ctx, store.RecordFailureParams{Place: place, Now: s.deps.Clock.Now(), Failure: string(causeOf(err))}))
	}
	if len(result.Lost) > 0 {
		s.deps.Log.Warn("files are gone from the server, and so from the backup", "count", len(result.Lost), "first", result.Lost[0])
	}
	return result, s.queries.RecordSuccess(ctx, store.RecordSuccessParams{Place: place, TakenAt: result.TakenAt, LostFiles: int32(len(result.Lost))})
}
