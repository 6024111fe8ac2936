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

// open gives config its secret, files and an up-to-date database. Call closeAll also after a failure.
func (f storageFlags) open(ctx context.Context, config *app.Config) (dir *datadir.Dir, closeAll func(), err error) {
	s := &storage{storageFlags: f, config: config}
	if err := s.connect(ctx, datadir.Open); err != nil {
		return nil, s.close, err
	}
	return s.dir, s.close, db.Migrate(ctx, config.Pool, migrations.Files)
}

// visit is open for a command that works whether or not a server is running. It creates no team and migrates nothing.
func (f storageFlags) visit(ctx context.Context, config *app.Config) (closeAll func(), err error) {
	s := &storage{storageFlags: f, config: config}
	return s.close, s.connect(ctx, func(path string, demo bool) (*datadir.Dir, error) {
		if f.DatabaseURL == "" && !localpg.Exists((&datadir.Dir{Path: path}).Postgres()) {
			return nil, fmt.Errorf("%s holds no team. Give the server's --data or --database-url", path)
		}
		return datadir.Visit(path, demo)
	})
}

type storage struct {
	storageFlags
	config  *app.Config
	dir     *datadir.Dir
	closers []func()
}

func (s *storage) close() {
	for _, closeOne := range slices.Backward(s.closers) {
		closeOne()
	}
}

func (s *storage) connect(ctx context.Context, enter func(path string, demo bool) (*datadir.Dir, error)) error {
	if s.Demo && s.DatabaseURL != "" {
		return errors.New("the demo keeps its own database. Start it without --database-url or TTC_DATABASE_URL")
	}
	path, err := s.dataPath()
	if err != nil {
		return err
	}
	if s.dir, err = enter(path, s.Demo); err != nil {
		return err
	}
	s.closers = append(s.closers, s.dir.Close)
	s.config.Secret, s.config.Files = s.dir.Secret, blob.Disk{Dir: s.dir.Files(), Reserve: diskReserve}
	url, err := s.startDatabase(ctx)
	if err != nil {
		return err
	}
	if s.config.Pool, err = db.Open(ctx, url); err != nil {
		return err
	}
	s.closers = append(s.closers, s.config.Pool.Close)
	return nil
}

func (s *storage) startDatabase(ctx context.Context) (url string, err error) {
	switch {
	case s.DatabaseURL != "":
		return s.DatabaseURL, nil
	case s.dir.IsServed:
		return localpg.RunningURL(s.dir.Postgres(), "postgres")
	}
	cluster, err := localpg.Start(ctx, s.dir.Postgres(), s.config.Log)
	if err != nil {
		return "", err
	}
	s.closers = append(s.closers, cluster.Stop)
	return cluster.URL("postgres"), nil
}

func (f storageFlags) dataPath() (string, error) {
	if f.Data != "" {
		return f.Data, nil
	}
	name := "ttc"
	if f.Demo {
		name = "ttc-demo"
	}
	path, err := datadir.Default(name)
	if err != nil {
		return "", fmt.Errorf("cannot find a place for the data: %w. Choose one with --data", err)
	}
	return path, nil
}
