package app

import (
	"github.com/go-chi/chi/v5"

	"ttc/internal/feature/push"
	"ttc/internal/platform/api"
	"ttc/internal/platform/applink"
	"ttc/internal/platform/expo"
	"ttc/internal/platform/webapp"
)

// PhoneOptions are the settings that concern the team's phone app.
type PhoneOptions struct {
	PushURL         expo.Address   `placeholder:"URL" help:"Expo's push service, https://exp.host. Default: no push."`
	PushAccessToken string         `placeholder:"TOKEN" help:"The Expo access token, where enhanced push security is on."`
	MinAppVersion   api.AppVersion `placeholder:"VERSION" help:"Ask phone apps older than this, such as 1.4.0, to update."`
	Links           applink.App    `embed:""`
}

func (a *App) addPhones(router *api.Router, mux chi.Router) {
	push.New(push.Deps{
		Pool: a.Pool, Clock: a.Clock, Chores: a.Chores, Expo: expo.Client{URL: a.Phone.PushURL, AccessToken: a.Phone.PushAccessToken},
	}).Register(router)
	a.Phone.Links.Serve(mux, webapp.Prefix+"sign-up")
}
