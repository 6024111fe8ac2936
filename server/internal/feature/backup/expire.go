package backup

import (
	"context"
	"errors"
	"io/fs"
	"time"

	"ttc/internal/platform/blob"
	"ttc/internal/platform/vault"
)

// lifetime is a little under the 30 days of the privacy text, so that the 30th night finds a backup expired.
const lifetime = 30*24*time.Hour - 6*time.Hour

// expire follows a try, which ended with failure or nil.
func (s *Service) expire(ctx context.Context, failure error) (err error) {
	before := s.deps.Clock.Now().Add(-lifetime)
	switch {
	case failure == nil:
		for _, v := range s.vaults() {
			err = errors.Join(err, expireIn(ctx, v, before))
		}
	case errors.Is(failure, blob.ErrNoRoom):
		// The room goes back to uploads, or to the next try. After any other failure, that one goes on from the copies made.
		v := vault.New(s.deps.Place().Store, s.key)
		snapshots, err := v.Snapshots(ctx)
		if err != nil {
			return err
		}
		if len(snapshots) > 0 && snapshots[0].TakenAt.Before(before) {
			before = snapshots[0].TakenAt // the last one stays, however old
		}
		return expireIn(ctx, v, before)
	}
	return err
}

func expireIn(ctx context.Context, v *vault.Vault, before time.Time) error {
	if err := v.Unlock(ctx); errors.Is(err, fs.ErrNotExist) {
		return nil
	} else if err != nil {
		return err
	}
	return v.Expire(ctx, before)
}
