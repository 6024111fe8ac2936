package backup

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/backup/store"
	"ttc/internal/platform/db"
	"ttc/internal/platform/pgdump"
	"ttc/internal/platform/vault"
)

// Files are erased once a minute and a try takes moments, so a second one is rare.
const maxTries = 20

var errPlace = errors.New("cannot use the place for backups")

// Order asks for a backup.
type Order struct {
	Occasion vault.Occasion
	// Verifies reads the copies that are already there, and replaces the damaged ones.
	Verifies bool
}

// Result describes a finished backup.
type Result struct {
	vault.Snapshot
	// Of all Files, Copied had no copy yet, or a Damaged one.
	Files, Copied, Damaged int
	// Lost files are named by the database, and are neither on the server nor in an earlier backup.
	Lost []string
}

func (s *Service) take(ctx context.Context, order Order) (Result, error) {
	client, err := pgdump.For(ctx, s.deps.Pool)
	if err != nil {
		return Result{}, err
	}
	marks, err := s.deps.Accounts.Marks(ctx)
	if err != nil {
		return Result{}, err
	}
	place := s.deps.Place()
	files, err := newCopier(ctx, s.deps.Files, vault.New(place.Store, s.key), order.Verifies)
	if err == nil {
		err = addMissingMarks(ctx, files.vault, marks)
	}
	if err != nil {
		return Result{}, fmt.Errorf("%w, %s (--backup-to): %w", errPlace, place.Name, err)
	}
	// The bulk is copied first, since a transaction that stayed open for hours would slow the database.
	if _, _, err := files.copyListed(ctx, s.queries); err != nil {
		return Result{}, err
	}
	for range maxTries {
		if result, err := s.trySnapshot(ctx, client, files, order.Occasion); !errors.Is(err, errOvertaken) {
			return result, err
		}
	}
	return Result{}, errOvertaken
}

var errOvertaken = errors.New("a file was erased before it could be copied")

// trySnapshot keeps the rows of one moment, provided that it can still get each file they name.
func (s *Service) trySnapshot(ctx context.Context, client *pgdump.Client, files *copier, occasion vault.Occasion) (Result, error) {
	snapshot := vault.Snapshot{TakenAt: s.deps.Clock.Now(), Occasion: occasion}
	manifest := vault.Manifest{PostgresMajor: client.Major, IsDemo: s.deps.IsDemo, Secret: string(s.deps.Secret)}
	var lost []string
	err := pgx.BeginTxFunc(ctx, s.deps.Pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "SET LOCAL idle_in_transaction_session_timeout = 0; SET LOCAL statement_timeout = 0"); err != nil {
			return err
		}
		q := store.New(tx)
		exported, err := q.ExportSnapshot(ctx)
		if err != nil {
			return err
		}
		if manifest.SchemaVersion, err = db.SchemaVersion(ctx, tx); err != nil {
			return err
		}
		if manifest.Files, lost, err = files.copyListed(ctx, q); err != nil {
			return err
		}
		for _, key := range lost {
			if isKept, err := s.queries.IsFileKept(ctx, key); err != nil {
				return err
			} else if !isKept {
				return errOvertaken
			}
		}
		return client.Dump(ctx, exported, func(dump io.Reader) error { return files.vault.PutDatabase(ctx, snapshot, dump) })
	})
	if err == nil {
		err = files.vault.ReadDatabase(ctx, snapshot, vault.Verify)
	}
	if err != nil {
		return Result{}, err
	}
	result := Result{Snapshot: snapshot, Files: len(manifest.Files), Copied: files.copied, Damaged: files.damaged, Lost: lost}
	return result, files.vault.Complete(ctx, snapshot, manifest)
}
