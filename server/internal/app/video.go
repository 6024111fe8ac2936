package app

import "ttc/internal/platform/api"

// VideoOptions are settings.
type VideoOptions struct{}

func (a *App) addVideo(*api.Router) {}
