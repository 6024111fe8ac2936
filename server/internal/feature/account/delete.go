package account

import (
	"context"
	"errors"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"ttc/internal/feature/account/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
)

const (
	deletionTimeout = 2 * time.Minute
	// lockPatience is well under the second after which Postgres looks for a deadlock,
	// so that a deletion steps back and starts again before someone else's write is failed.
	lockPatience = 200 * time.Millisecond

	lockNotAvailable = "55P03"
	deadlockDetected = "40P01"
)

// Contested is a feature whose writers lock a row of theirs and then need a profile. A deletion keeps to that order.
type Contested interface {
	LockTouchedBy(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error
}

// Forgetter is a feature that knows items by their id alone, where no cascade reaches.
type Forgetter interface {
	Forget(ctx context.Context, tx pgx.Tx, itemIDs []uuid.UUID) error
}

// Eraser is a feature with more to do than its ON DELETE rules.
type Eraser interface {
	Erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error
}

// DeletionInput confirms a deletion.
type DeletionInput struct {
	Password string `json:"password" minLength:"1" maxLength:"128"`
}

func (s *Service) deleteAccount(ctx context.Context, caller api.Caller, in *api.Body[DeletionInput]) error {
	if err := s.deps.Auth.CheckPassword(ctx, caller, in.Body.Password); err != nil {
		return err
	}
	// Someone who has confirmed may close the app.
	ctx = context.WithoutCancel(ctx)
	if err := s.delete(ctx, caller.ProfileID); err != nil {
		return err
	}
	s.deps.NoteDeletion(ctx, s.markOf(caller.ProfileID))
	return nil
}

func (s *Service) markOf(profileID uuid.UUID) []byte { return s.markKey.Sign(profileID[:]) }

func (s *Service) delete(ctx context.Context, profileID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, deletionTimeout)
	defer cancel()
	for {
		err := db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error { return s.erase(ctx, tx, profileID) })
		if failure, ok := errors.AsType[*pgconn.PgError](err); !ok || (failure.Code != lockNotAvailable && failure.Code != deadlockDetected) {
			return err
		}
	}
}

func (s *Service) erase(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	if err := s.lock(ctx, tx, profileID); err != nil {
		return err
	}
	q := store.New(tx)
	itemIDs, err := q.ListItemsOf(ctx, profileID)
	if err != nil {
		return err
	}
	for _, feature := range s.deps.Forgetters {
		if err := feature.Forget(ctx, tx, itemIDs); err != nil {
			return err
		}
	}
	for _, feature := range s.deps.Erasers {
		if err := feature.Erase(ctx, tx, profileID); err != nil {
			return err
		}
	}
	return q.RecordDeletion(ctx, store.RecordDeletionParams{Mark: s.markOf(profileID), Now: s.deps.Clock.Now()})
}

func (s *Service) lock(ctx context.Context, tx pgx.Tx, profileID uuid.UUID) error {
	q := store.New(tx)
	if err := q.AwaitTurn(ctx); err != nil {
		return err
	}
	if err := q.LimitLockWaits(ctx, strconv.FormatInt(lockPatience.Milliseconds(), 10)); err != nil {
		return err
	}
	for _, feature := range s.deps.Contested {
		if err := feature.LockTouchedBy(ctx, tx, profileID); err != nil {
			return err
		}
	}
	return s.deps.Members.Leave(ctx, tx, profileID)
}

// Marks lists the deletions so far, to be kept beside the backups.
func (s *Service) Marks(ctx context.Context) ([][]byte, error) { return s.queries.ListMarks(ctx) }

// Repeat deletes again whoever a restore has brought back. It needs the secret under which the marks were made.
// Someone who was still the owner in the backup is left, and reported in the error.
func (s *Service) Repeat(ctx context.Context, marks [][]byte) error {
	isMarked := make(map[string]bool, len(marks))
	for _, mark := range marks {
		isMarked[string(mark)] = true
	}
	profileIDs, failures := s.queries.ListProfileIDs(ctx)
	for _, id := range profileIDs {
		if isMarked[string(s.markOf(id))] {
			failures = errors.Join(failures, s.delete(ctx, id))
		}
	}
	return failures
}
