package main

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"
	"slices"

	"ttc/internal/app"
	"ttc/internal/feature/backup"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/db"
	"ttc/internal/platform/localpg"
	"ttc/internal/platform/pairing"
	"ttc/internal/platform/vault"
	"ttc/migrations"
)

// open gives config its secret, files and an up-to-date database. Call closeAll also after a failure.
func (f storageFlags) open(ctx context.Context, config *app.Config) (dir *datadir.Dir, closeAll func(), err error) {
	s := &storage{storageFlags: f, config: config}
	if err := s.connect(ctx, datadir.Options{}); err != nil {
		return nil, s.close, err
	}
	if err := backup.CheckFinished(ctx, config.Pool); err != nil {
		return nil, s.close, err
	}
	if err := db.Upgrade(ctx, config.Pool, migrations.Files, func() error { return s.prepareUpgrade(ctx) }); err != nil {
		return nil, s.close, err
	}
	// An ordinary start writes nothing, since the disk may be full.
	if err := s.checkPairing(ctx); err == nil || (!errors.Is(err, pairing.ErrUnpaired) && !f.Adopt) {
		return s.dir, s.close, err
	}
	if err := pairing.Pair(ctx, config.Pool, config.Secret, config.Files, f.Adopt); err != nil {
		return nil, s.close, s.explainPairing(err)
	}
	return s.dir, s.close, s.checkPairing(ctx)
}

// visit is open for a command that works whether or not a server is running. It creates no team and migrates nothing.
func (f storageFlags) visit(ctx context.Context, config *app.Config) (closeAll func(), err error) {
	s := &storage{storageFlags: f, config: config}
	if err := s.connect(ctx, datadir.Options{IsVisit: true}); err != nil {
		return s.close, err
	}
	if err := backup.CheckFinished(ctx, config.Pool); err != nil {
		return s.close, err
	}
	if version, err := db.SchemaVersion(ctx, config.Pool); err != nil {
		return s.close, err
	} else if version > db.LatestVersion(migrations.Files) {
		return s.close, db.ErrNewerData
	}
	return s.close, s.checkPairing(ctx)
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

// connect fills in config, and asks nothing of the data.
func (s *storage) connect(ctx context.Context, options datadir.Options) error {
	places, err := s.places()
	if err != nil {
		return err
	}
	if options.IsVisit && s.DatabaseURL == "" && !localpg.Exists(places.dir.Postgres()) {
		return fmt.Errorf("%s holds no team. Give the server's --data or --database-url", places.dir.Path)
	}
	options.Demo, options.Secret, options.Annex = s.Demo, s.secret(), places.annex()
	if s.dir, err = datadir.Open(places.dir.Path, options); err != nil {
		return err
	}
	s.closers = append(s.closers, s.dir.Close)
	s.config.Secret, s.config.Files, s.config.Backups = s.dir.Secret, places.files, places.backups
	s.config.Video.Scratch = blob.Disk{Dir: filepath.Join(s.dir.Path, "video-scratch"), Reserve: diskReserve}
	url, err := s.startDatabase(ctx)
	if err != nil {
		return err
	}
	if s.config.Pool, err = db.Open(ctx, url); err != nil {
		if s.DatabaseURL != "" {
			return fmt.Errorf("%w. Check --database-url", err)
		}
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

func (s *storage) prepareUpgrade(ctx context.Context) error {
	switch err := s.checkPairing(ctx); {
	case errors.Is(err, pairing.ErrUnpaired): // the very first start was interrupted
		return nil
	case err != nil && !s.Adopt:
		return err
	case s.NoBackups:
		return nil
	}
	s.config.Log.Info("backing up before the upgrade")
	if _, err := app.New(*s.config).Backup.Take(ctx, backup.Order{Occasion: vault.BeforeUpgrade}); err != nil {
		return fmt.Errorf("the backup before the upgrade failed, so nothing was changed: %w. Mend that, or go without it with --no-backups", err)
	}
	return nil
}

func (s *storage) checkPairing(ctx context.Context) error {
	return s.explainPairing(pairing.Check(ctx, s.config.Pool, s.config.Secret, s.config.Files))
}

func (s *storage) explainPairing(err error) error {
	switch {
	case errors.Is(err, pairing.ErrOtherSecret):
		return fmt.Errorf("%w. Set TTC_SECRET to what the file named secret holds in the first server's data folder. "+
			"If it is lost, start once with --adopt: the team then gets a new recovery key", err)
	case errors.Is(err, pairing.ErrOtherFiles):
		return fmt.Errorf("%w. Check --files-bucket and --data. If the files are lost, restore a backup, or start once with --adopt to go on without them", err)
	case err != nil && !errors.Is(err, pairing.ErrUnpaired) && s.FilesBucket != "":
		return fmt.Errorf("cannot use the bucket. Check --files-bucket and its two keys: %w", err)
	}
	return err
}
