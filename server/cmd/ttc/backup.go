package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"ttc/internal/app"
	"ttc/internal/feature/backup"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/vault"
)

type backupCommand struct {
	Verify  bool         `env:"-" help:"Also read the copies that earlier backups made, and replace the damaged ones."`
	Storage storageFlags `embed:""`
}

func (c *backupCommand) Run() error {
	return c.Storage.withTeam(func(ctx context.Context, server *app.App) error {
		result, err := server.Backup.Take(ctx, backup.Order{Occasion: vault.Manual, Verifies: c.Verify})
		if err != nil {
			return fmt.Errorf("the backup failed: %w", err)
		}
		fmt.Printf("Backed up to %s: %s\n", server.Backups.Place().Name, result.Name())
		fmt.Printf("Files: %d, of which %d were copied now.\n", result.Files, result.Copied)
		if c.Verify {
			fmt.Printf("Damaged copies replaced: %d.\n", result.Damaged)
		}
		if !server.Backups.IsElsewhere() {
			fmt.Println("This is the disk that the team is on. Choose another, or a bucket, with --backup-to.")
		}
		fmt.Println("Another machine needs the recovery key to open it. `ttc recovery-key` prints that.")
		for _, key := range result.Lost {
			fmt.Println("Not found:", key)
		}
		if len(result.Lost) > 0 {
			return fmt.Errorf("the backup lacks %d files that are gone from the server", len(result.Lost))
		}
		return nil
	})
}

type recoveryKeyCommand struct {
	Storage storageFlags `embed:""`
}

func (c *recoveryKeyCommand) Run() error {
	return c.Storage.withTeam(func(_ context.Context, server *app.App) error {
		fmt.Println(vault.KeyOf(server.Secret))
		return nil
	})
}

// withTeam runs a command on the team's data, beside its server or without one.
func (f storageFlags) withTeam(work func(context.Context, *app.App) error) error {
	ctx, stop := untilInterrupted()
	defer stop()
	config := commandConfig()
	closeAll, err := f.visit(ctx, &config)
	defer closeAll()
	if err != nil {
		return err
	}
	return work(ctx, app.New(config))
}

func untilInterrupted() (context.Context, context.CancelFunc) {
	return signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
}

func commandConfig() app.Config {
	return app.Config{Clock: clock.System{}, Log: slog.New(slog.NewTextHandler(os.Stderr, nil))}
}
