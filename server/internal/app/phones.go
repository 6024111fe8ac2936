package app

import "ttc/internal/platform/api"

// PhoneOptions are settings.
type PhoneOptions struct{}

func (a *App) addPhones(*api.Router) {}
