package app

import "ttc/internal/platform/api"

// PhoneOptions are the settings that concern the team's phone app.
type PhoneOptions struct {
	MinAppVersion api.AppVersion `placeholder:"VERSION" help:"Ask phone apps older than this, such as 1.4.0, to update."`
}

func (a *App) addPhones(*api.Router) {}
