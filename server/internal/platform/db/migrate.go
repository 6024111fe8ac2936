package db

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
)

// ErrNewerData means that a later version of the server has migrated the database.
var ErrNewerData = errors.New("the data was written by a newer version of ttc, and nothing was changed. " +
	"Install that version, or go back to the backup from before the upgrade with `ttc restore`")

// SchemaVersion is the number of the last migration applied, or 0 for an empty database.
func SchemaVersion(ctx context.Context, conn Conn) (version int64, err error) {
	if exists, err := HasTable(ctx, conn, goose.DefaultTablename); !exists {
		return 0, err
	}
	err = conn.QueryRow(ctx, "SELECT coalesce(max(version_id), 0) FROM "+goose.DefaultTablename).Scan(&version)
	return version, err
}

// HasTable tells whether the database has a table of this name.
func HasTable(ctx context.Context, conn Conn, name string) (exists bool, err error) {
	err = conn.QueryRow(ctx, "SELECT to_regclass($1) IS NOT NULL", name).Scan(&exists)
	return exists, err
}

// LatestVersion is the number of the last of the migrations.
func LatestVersion(migrations fs.FS) (latest int64) {
	names, _ := fs.Glob(migrations, "*.sql")
	for _, name := range names {
		version, _ := goose.NumericComponent(name)
		latest = max(latest, version)
	}
	return latest
}

// Migrate applies the missing migrations.
func Migrate(ctx context.Context, pool *pgxpool.Pool, migrations fs.FS) error {
	return Upgrade(ctx, pool, migrations, func() error { return nil })
}

// Upgrade is Migrate with a step that comes before any change to existing data. Instances can start together.
func Upgrade(ctx context.Context, pool *pgxpool.Pool, migrations fs.FS, before func() error) error {
	return Alone(ctx, pool, "migration", func(ctx context.Context) error {
		version, err := SchemaVersion(ctx, pool)
		switch latest := LatestVersion(migrations); {
		case err != nil:
			return err
		case version > latest:
			return ErrNewerData
		case version > 0 && version < latest:
			if err := before(); err != nil {
				return err
			}
		}
		provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations)
		if err != nil {
			return err
		}
		defer provider.Close()
		if _, err := provider.Up(ctx); err != nil {
			return fmt.Errorf("cannot update the database: %w", err)
		}
		return nil
	})
}
