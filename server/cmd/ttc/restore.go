package main

import (
	"context"
	"errors"
	"fmt"

	"ttc/internal/app"
	"ttc/internal/feature/backup"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/db"
	"ttc/internal/platform/pairing"
	"ttc/internal/platform/vault"
	"ttc/migrations"
)

type restoreCommand struct {
	From        string `arg:"" optional:"" env:"-" placeholder:"PLACE" help:"The folder or bucket that holds the backups. Default: where this server's go."`
	RecoveryKey string `placeholder:"KEY" help:"The team's recovery key. It is asked for when it is needed."`
	List        bool   `env:"-" help:"List the backups, and restore nothing."`
	At          string `env:"-" placeholder:"DAY" help:"The last backup of this day in UTC, such as 2027-03-10, or one named by --list. Default: the newest."`
	Replace     bool   `env:"-" help:"Replace the team that is here. It is backed up first."`
	SkipDamaged bool   `env:"-" help:"Go on without the files whose copies are damaged."`
	Owner       string `env:"-" placeholder:"EMAIL" help:"The member who becomes the owner, if the owner in the backup has since left."`

	Storage storageFlags `embed:""`
}

func (c *restoreCommand) Run() error {
	// Before the signals are taken over, so that Ctrl-C ends the question for the key.
	source, snapshots, err := c.findBackups(context.Background())
	if err != nil {
		return err
	}
	if c.List {
		for _, snapshot := range snapshots {
			fmt.Println(snapshot.Name())
		}
		return nil
	}
	ctx, stop := untilInterrupted()
	defer stop()
	r := backup.Restoration{Vault: source, SkipsDamaged: c.SkipDamaged, OwnerEmail: c.Owner}
	if r.Snapshot, err = c.choose(snapshots); err != nil {
		return err
	}
	if r.Manifest, err = source.Manifest(ctx, r.Snapshot); err != nil {
		return fmt.Errorf("this backup cannot be read; try an earlier one with --at: %w", err)
	}
	if err := c.checkFit(r.Manifest); err != nil {
		return err
	}
	damaged, err := c.restore(ctx, r)
	for _, key := range damaged {
		fmt.Println("Damaged:", key)
	}
	switch {
	case errors.Is(err, datadir.ErrServed):
		return errors.New("a server is running on this data folder. Stop it first, or restore into another folder with --data")
	case errors.Is(err, backup.ErrDamagedFiles):
		return fmt.Errorf("%d %w, so the team was not restored. To go on without them, add --skip-damaged", len(damaged), err)
	case errors.Is(err, backup.ErrOwnerLeft):
		return fmt.Errorf("%w. Run this again with --owner and the email of the member who takes over", err)
	case err == nil:
		fmt.Println("Restored. Start the server with the same settings.")
	}
	return err
}

func (c *restoreCommand) checkFit(manifest vault.Manifest) error {
	switch {
	case manifest.SchemaVersion > db.LatestVersion(migrations.Files):
		return errors.New("this backup was made by a newer version of ttc. Install that one, or choose an earlier backup with --list and --at")
	case manifest.IsDemo && !c.Storage.Demo:
		return errors.New("this is a backup of the demo, whose passwords are public. Restore it with --demo")
	case !manifest.IsDemo && c.Storage.Demo:
		return errors.New("this is a backup of a real team. Restore it without --demo")
	case c.Storage.Secret != "" && c.Storage.secret() != manifest.Secret:
		return errors.New("the backup brings its own secret. Restore it without --secret or TTC_SECRET")
	}
	return nil
}

func (c *restoreCommand) restore(ctx context.Context, r backup.Restoration) (damaged []string, err error) {
	config := commandConfig()
	s := &storage{storageFlags: c.Storage, config: &config}
	defer s.close()
	// Backups that were carried over from another machine are often readable by root alone.
	if err := s.connect(ctx, datadir.Options{KeepsRoot: true}); err != nil {
		return nil, err
	}
	// Two databases on one bucket would erase each other's files.
	if bucket, isBucket := config.Files.(*blob.Bucket); isBucket {
		if isTaken, err := pairing.IsTaken(ctx, bucket); err != nil {
			return nil, s.explainPairing(err)
		} else if isTaken && !c.Replace {
			return nil, errors.New("--files-bucket already holds a team's files, so nothing was changed. Choose another, or add --replace if this restore takes that team's place")
		}
	}
	if r.Replaced, err = c.clearTheWay(ctx, app.New(config), r.Manifest); err != nil {
		return nil, err
	}
	fmt.Printf("Restoring %s, with %d files.\n", r.Snapshot.Name(), len(r.Manifest.Files))
	config.Secret = []byte(r.Manifest.Secret)
	r.Settle = func() error {
		return errors.Join(s.dir.SetSecret(config.Secret), s.explainPairing(pairing.Pair(ctx, config.Pool, config.Secret, config.Files, true)))
	}
	return app.New(config).Backup.Restore(ctx, r)
}

func (c *restoreCommand) clearTheWay(ctx context.Context, present *app.App, manifest vault.Manifest) (backup.Occupant, error) {
	occupant, err := present.Backup.Inspect(ctx)
	switch {
	case err != nil || !occupant.IsTeam:
		return occupant, err
	case !c.Replace:
		return occupant, errors.New("there is already a team here, so nothing was changed. Restore into an empty folder with --data, or add --replace")
	case c.Storage.NoBackups:
		return occupant, nil
	}
	result, err := present.Backup.Take(ctx, backup.Order{Occasion: vault.BeforeRestore})
	if err != nil {
		return occupant, fmt.Errorf("the team that is here could not be backed up, so nothing was changed: %w. To replace it anyway, add --no-backups", err)
	}
	fmt.Printf("The team that was here is kept in %s as %s\n", present.Backups.Place().Name, result.Name())
	if string(present.Secret) != manifest.Secret {
		fmt.Println("It is another team, whose recovery key this server will forget:", vault.KeyOf(present.Secret))
	}
	return occupant, nil
}
