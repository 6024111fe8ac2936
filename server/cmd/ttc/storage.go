package main

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"ttc/internal/app"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/db"
	"ttc/internal/platform/localpg"
	"ttc/migrations"
)

// diskReserve is what uploads leave free for Postgres.
const diskReserve = 1 << 30

type storageFlags struct {
	Data        string `placeholder:"DIR" help:"The folder for the database, files and secret. Default: the system's usual place for this user."`
	DatabaseURL string `placeholder:"URL" help:"A Postgres to use instead of the private one in the data folder."`
	Demo        bool   `help:"Open a fictional team, in a data folder of its own."`
}

// open gives config its secret, files and database. Call closeAll also after a failure.
func (f storageFlags) open(ctx context.Context, config *app.Config) (dir *datadir.Dir, closeAll func(), err error) {
	var closers []func()
	closeAll = func() {
		for _, closeOne := range slices.Backward(closers) {
			closeOne()
		}
	}
	if f.Demo && f.DatabaseURL != "" {
		return nil, closeAll, errors.New("the demo keeps its own database. Start it without --database-url or TTC_DATABASE_URL")
	}
	opened, err := f.openData()
	if err != nil {
		return nil, closeAll, err
	}
	closers = append(closers, func() { opened.Close() })
	config.Secret, config.Files = opened.Secret, blob.Disk{Dir: opened.Files(), Reserve: diskReserve}

	databaseURL := f.DatabaseURL
	if databaseURL == "" {
		cluster, err := localpg.Start(ctx, opened.Postgres(), config.Log)
		if err != nil {
			return nil, closeAll, err
		}
		closers = append(closers, func() { cluster.Stop() })
		databaseURL = cluster.URL("postgres")
	}
	if config.Pool, err = db.Open(ctx, databaseURL); err != nil {
		return nil, closeAll, err
	}
	closers = append(closers, config.Pool.Close)
	return opened, closeAll, db.Migrate(ctx, config.Pool, migrations.Files)
}

func (f storageFlags) openData() (dir *datadir.Dir, err error) {
	path, name := f.Data, "ttc"
	if f.Demo {
		name = "ttc-demo"
	}
	if path == "" {
		if path, err = datadir.Default(name); err != nil {
			return nil, fmt.Errorf("cannot find a place for the data: %w. Choose one with --data", err)
		}
	}
	return datadir.Open(path, f.Demo)
}
