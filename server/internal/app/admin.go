package app

import (
	"context"
	"time"

	"ttc/internal/feature/audit"
	"ttc/internal/feature/dashboard"
	"ttc/internal/feature/invitation"
	"ttc/internal/feature/roster"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
)

// zoneInterval is how long another instance may go on awarding points in the team's former time zone.
const zoneInterval = 5 * time.Second

func (a *App) addAdministration(router *api.Router) {
	a.Audit = audit.New(a.Pool, a.Clock, a.Log)
	a.Audit.Register(router)
	dashboard.New(a.Pool, a.Clock).Register(router)
	roster.New(roster.Deps{
		Pool: a.Pool, Clock: a.Clock, Settings: a.Settings, Media: a.Media, Members: a.Members, Auth: a.Auth,
	}).Register(router)
	invitation.New(invitation.Deps{
		Pool: a.Pool, Clock: a.Clock, Secret: a.Secret, PublicURL: a.PublicURL, Chores: a.Chores, Mail: a.Mail.server(),
		Settings: a.Settings, Members: a.Members, Auth: a.Auth,
	}).Register(router)
	settings.Identity{Service: a.Settings, Pool: a.Pool, Media: a.Media, ZoneChanged: a.Points.ForgetZone}.Register(router)
	a.Chores.Add("time zone", zoneInterval, func(context.Context) error {
		a.Points.ForgetZone()
		return nil
	})
}
