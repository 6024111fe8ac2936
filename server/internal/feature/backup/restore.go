package backup

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"

	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/pgdump"
	"ttc/internal/platform/vault"
	"ttc/migrations"
)

// unfinishedTable arrives with the restored rows and goes last, so that no server starts on half a restore.
const unfinishedTable = "public.unfinished_restore"

// Why a restore stops.
var (
	ErrDamagedFiles = errors.New("files of the backup are damaged or missing")
	ErrOwnerLeft    = errors.New("the owner in this backup has since deleted their account")
)

// Restoration says what to bring back.
type Restoration struct {
	Vault    *vault.Vault
	Snapshot vault.Snapshot
	Manifest vault.Manifest
	// Replaced is what the database holds now.
	Replaced Occupant
	// SkipsDamaged goes on without the files that cannot be read.
	SkipsDamaged bool
	// OwnerEmail, if given, names the member who becomes the owner.
	OwnerEmail string
	// Settle is the caller's own last step.
	Settle func() error
}

// Restore replaces the database with a snapshot. The Service must have the snapshot's secret, and no server may be running.
// It can be repeated after any interruption. It gives the keys of the damaged files.
func (s *Service) Restore(ctx context.Context, r Restoration) (damaged []string, err error) {
	client, err := pgdump.For(ctx, s.deps.Pool)
	if err != nil {
		return nil, err
	}
	if client.ServerMajor < r.Manifest.PostgresMajor {
		return nil, fmt.Errorf("the backup needs PostgreSQL %d or later, and this database is version %d", r.Manifest.PostgresMajor, client.ServerMajor)
	}
	if err := r.Vault.ReadDatabase(ctx, r.Snapshot, vault.Verify); err != nil {
		return nil, fmt.Errorf("this backup cannot be read; try an earlier one: %w", err)
	}
	marks, err := s.gatherMarks(ctx, r)
	if err != nil {
		return nil, err
	}
	if damaged, err = s.restoreFiles(ctx, r); err != nil {
		return nil, err
	} else if len(damaged) > 0 && !r.SkipsDamaged {
		return damaged, ErrDamagedFiles
	}
	if err := r.Vault.ReadDatabase(ctx, r.Snapshot, func(dump io.Reader) error {
		return client.Load(ctx, dump, "CREATE TABLE "+unfinishedTable+" ()")
	}); err != nil {
		return nil, err
	}
	s.deps.Pool.Reset() // its prepared statements name the tables that have gone
	return damaged, s.finish(ctx, r, marks)
}

// gatherMarks reads every list of deletions at hand. That of the replaced team is first saved where a second try finds it.
func (s *Service) gatherMarks(ctx context.Context, r Restoration) (marks [][]byte, err error) {
	if err := addMissingMarks(ctx, vault.New(s.deps.Home.Store, s.key), r.Replaced.marks); err != nil {
		return nil, err
	}
	for _, v := range append(s.vaults(), r.Vault) {
		noted, err := v.Marks(ctx)
		if err != nil {
			return nil, fmt.Errorf("cannot read the list of deleted accounts: %w", err)
		}
		marks = append(marks, noted...)
	}
	return marks, nil
}

func (s *Service) restoreFiles(ctx context.Context, r Restoration) (damaged []string, err error) {
	var mutex sync.Mutex
	err = forEach(ctx, r.Manifest.Files, func(ctx context.Context, key string) error {
		err := r.Vault.ReadFile(ctx, key, func(content io.Reader) error { return s.deps.Files.Put(ctx, key, content) })
		// Reading the copy alone tells its own fault from that of its destination.
		if err == nil || r.Vault.ReadFile(ctx, key, vault.Verify) == nil {
			return err
		}
		if _, err := r.Vault.Snapshots(ctx); err != nil {
			return err // the whole place is out of reach
		}
		mutex.Lock()
		defer mutex.Unlock()
		damaged = append(damaged, key)
		return nil
	})
	slices.Sort(damaged)
	return damaged, err
}

func (s *Service) finish(ctx context.Context, r Restoration, marks [][]byte) error {
	exec := func(sql string) error {
		_, err := s.deps.Pool.Exec(ctx, sql)
		return err
	}
	for _, step := range []func() error{
		func() error { return s.eraseReplacedFiles(ctx, r) },
		func() error { return exec("ANALYZE") },
		func() error { return db.Migrate(ctx, s.deps.Pool, migrations.Files) },
		func() error { return s.deps.Members.NameOwner(ctx, r.OwnerEmail) },
		func() error { return s.repeatDeletions(ctx, marks) },
		func() error { return s.deps.Media.Sweep(ctx) },
		r.Settle,
		func() error { return exec("DROP TABLE " + unfinishedTable) },
	} {
		if err := step(); err != nil {
			return err
		}
	}
	return nil
}

// eraseReplacedFiles removes those that no row names any more, which no deletion would ever find.
func (s *Service) eraseReplacedFiles(ctx context.Context, r Restoration) error {
	restored := slices.Sorted(slices.Values(r.Manifest.Files))
	return forEach(ctx, r.Replaced.files, func(ctx context.Context, key string) error {
		if _, isRestored := slices.BinarySearch(restored, key); isRestored {
			return nil
		}
		return s.deps.Files.Delete(ctx, key)
	})
}

func (s *Service) repeatDeletions(ctx context.Context, marks [][]byte) error {
	err := s.deps.Accounts.Repeat(ctx, marks)
	if refusal, ok := errors.AsType[*fault.Error](err); ok && refusal.Code == "hand_over_first" {
		return ErrOwnerLeft
	}
	return err
}
