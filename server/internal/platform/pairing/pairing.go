// Package pairing ties a database to its secret and its files. With another secret or another place for files,
// a server would seem to work while it signed people out and scattered their uploads.
package pairing

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"io/fs"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/platform/blob"
	"ttc/internal/platform/db"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/pairing/store"
)

// What Check finds.
var (
	ErrUnpaired    = errors.New("the database holds no team")
	ErrOtherSecret = errors.New("the team in this database has another secret")
	ErrOtherFiles  = errors.New("the team in this database keeps its files elsewhere")
)

const (
	fingerprintUse = "fingerprint"
	markerFolder   = "pairing"
	markerText     = "This file tells ttc that its team's files are here. Keep it with them.\n"
)

// Pair makes this secret and these files the database's own. Unless isForced, an earlier pairing stands.
func Pair(ctx context.Context, pool *pgxpool.Pool, secret keys.Key, files blob.Store, isForced bool) error {
	return db.Transact(ctx, pool, func(tx pgx.Tx) error {
		marker := markerFolder + "/" + rand.Text()
		written, err := store.New(tx).Pair(ctx, store.PairParams{SecretFingerprint: secret.For(fingerprintUse), FilesMarker: marker, IsForced: isForced})
		if err != nil || written == 0 {
			return err
		}
		return blob.Urgently(files).Put(ctx, marker, strings.NewReader(markerText))
	})
}

// IsTaken tells whether any database has been paired with these files.
func IsTaken(ctx context.Context, files blob.Place) (bool, error) {
	markers, err := files.List(ctx, markerFolder)
	return len(markers) > 0, err
}

// Check tells whether this secret and these files are the database's own.
func Check(ctx context.Context, pool *pgxpool.Pool, secret keys.Key, files blob.Store) error {
	if exists, err := db.HasTable(ctx, pool, "pairing"); err != nil {
		return err
	} else if !exists {
		return ErrUnpaired
	}
	paired, err := store.New(pool).GetPairing(ctx)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return ErrUnpaired
	case err != nil:
		return err
	case !bytes.Equal(paired.SecretFingerprint, secret.For(fingerprintUse)):
		return ErrOtherSecret
	}
	marker, err := files.Open(ctx, paired.FilesMarker)
	if errors.Is(err, fs.ErrNotExist) {
		return ErrOtherFiles
	} else if err != nil {
		return err
	}
	return marker.Close()
}
