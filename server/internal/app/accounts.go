package app

import "ttc/internal/platform/api"

// MailOptions are settings.
type MailOptions struct{}

func (a *App) addAccounts(*api.Router) {}
