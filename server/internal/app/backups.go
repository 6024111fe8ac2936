package app

import "ttc/internal/platform/api"

// BackupConfig is what daily backups need.
type BackupConfig struct{}

func (a *App) addBackups(*api.Router) {}
