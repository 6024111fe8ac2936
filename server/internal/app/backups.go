package app

import (
	"context"

	"ttc/internal/feature/backup"
	"ttc/internal/platform/api"
)

// BackupConfig is what daily backups need.
type BackupConfig = backup.Config

func (a *App) addBackups(router *api.Router) {
	a.Backup = backup.New(backup.Deps{
		Config: a.Backups, Pool: a.Pool, Clock: a.Clock, Files: a.Files, Secret: a.Secret, Log: a.Log, Chores: a.Chores,
		Settings: a.Settings, Auth: a.Auth, Members: a.Members, Media: a.Media, Accounts: a.Accounts(),
	})
	a.Backup.Register(router)
}

func (a *App) noteDeletion(ctx context.Context, mark []byte) { a.Backup.NoteDeletion(ctx, mark) }
