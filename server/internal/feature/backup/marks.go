package backup

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"ttc/internal/platform/vault"
)

// markPatience keeps a deletion's answer within the app's time-out.
const markPatience = 5 * time.Second

// NoteDeletion puts a mark beside the backups before the member is answered, so that it outlives a disk that dies next.
// A place that is out of reach doesn't keep anyone from leaving: it gets the mark later.
func (s *Service) NoteDeletion(ctx context.Context, mark []byte) {
	ctx, cancel := context.WithTimeout(ctx, markPatience)
	defer cancel()
	for _, v := range s.vaults() {
		if err := v.AddMark(ctx, mark); err != nil {
			s.deps.Log.Warn("a deletion is not yet noted beside the backups", "error", err)
		}
	}
}

// markCatcher adds the marks that a crash or an outage kept from their places. It looks there only after a new deletion.
func (s *Service) markCatcher() func(context.Context) error {
	var settled atomic.Int64
	return func(ctx context.Context) error {
		marks, err := s.deps.Accounts.Marks(ctx)
		if err != nil || int64(len(marks)) == settled.Load() {
			return err
		}
		for _, v := range s.vaults() {
			err = errors.Join(err, addMissingMarks(ctx, v, marks))
		}
		if err == nil {
			settled.Store(int64(len(marks)))
		}
		return err
	}
}

func addMissingMarks(ctx context.Context, v *vault.Vault, marks [][]byte) error {
	noted, err := v.Marks(ctx)
	if err != nil {
		return err
	}
	isNoted := make(map[string]bool, len(noted))
	for _, mark := range noted {
		isNoted[string(mark)] = true
	}
	for _, mark := range marks {
		if !isNoted[string(mark)] {
			if err := v.AddMark(ctx, mark); err != nil {
				return err
			}
		}
	}
	return nil
}
