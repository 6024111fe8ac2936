package backup

import (
	"context"
	"errors"
	"io/fs"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"ttc/internal/feature/backup/store"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/vault"
)

// filesAtOnce hides the wait for a disk's flush or a bucket's answer.
const filesAtOnce = 16

// copier gives each file one copy in a vault. A key's bytes never change, so a copy stays good.
type copier struct {
	source   blob.Store
	vault    *vault.Vault
	verifies bool
	wasHeld  func(key string) bool

	mutex           sync.Mutex
	isDone          map[string]bool
	copied, damaged int
}

func newCopier(ctx context.Context, source blob.Store, v *vault.Vault, verifies bool) (*copier, error) {
	if err := v.Prepare(ctx); err != nil {
		return nil, err
	}
	wasHeld, err := v.Holdings(ctx)
	return &copier{source: source, vault: v, verifies: verifies, wasHeld: wasHeld, isDone: map[string]bool{}}, err
}

// copyListed sorts the files that q sees into those that now have a copy and those that were not found.
func (c *copier) copyListed(ctx context.Context, q *store.Queries) (held, missing []string, err error) {
	listed, err := q.ListFiles(ctx)
	if err != nil {
		return nil, nil, err
	}
	var wanted []string
	held = slices.DeleteFunc(listed, func(key string) bool {
		isWanted := !c.isDone[key] && (c.verifies || !c.wasHeld(key))
		if isWanted {
			wanted = append(wanted, key)
		}
		return isWanted
	})
	if err := forEach(ctx, wanted, c.copy); err != nil {
		return nil, nil, err
	}
	for _, key := range wanted {
		if c.isDone[key] {
			held = append(held, key)
		} else {
			missing = append(missing, key)
		}
	}
	return held, missing, nil
}

func (c *copier) copy(ctx context.Context, key string) error {
	wasHeld := c.wasHeld(key)
	isSound := wasHeld && c.vault.ReadFile(ctx, key, vault.Verify) == nil
	if !isSound {
		file, err := c.source.Open(ctx, key)
		if errors.Is(err, fs.ErrNotExist) {
			return nil
		} else if err != nil {
			return err
		}
		defer file.Close()
		if err := c.vault.PutFile(ctx, key, file); err != nil {
			return err
		}
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isDone[key] = true
	if !isSound {
		c.copied++
		if wasHeld {
			c.damaged++
		}
	}
	return nil
}

// forEach stops at the first failure.
func forEach(ctx context.Context, keys []string, work func(ctx context.Context, key string) error) error {
	group, running := errgroup.WithContext(ctx)
	group.SetLimit(filesAtOnce)
	for _, key := range keys {
		if running.Err() == nil {
			group.Go(func() error { return work(running, key) })
		}
	}
	if err := group.Wait(); err != nil {
		return err
	}
	return ctx.Err()
}
