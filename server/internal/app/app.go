// Package app wires the features into one HTTP handler.
package app

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/auth"
	"ttc/internal/feature/course"
	"ttc/internal/feature/home"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/throttle"
	"ttc/internal/platform/webapp"
)

const (
	sweepInterval = time.Minute
	healthTimeout = 3 * time.Second
)

// Config is what the app needs from outside.
type Config struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Files  blob.Store
	Secret keys.Key
	// PublicURL is the origin that people use, without a final slash.
	PublicURL string
	// Web is the browser build, or nil to serve the API alone.
	Web fs.FS
	Log *slog.Logger
}

// App is the whole server but its listener.
type App struct {
	Config
	Handler http.Handler
	OpenAPI *huma.OpenAPI

	Settings      *settings.Service
	Media         *media.Service
	Notifications *notification.Service
	Points        *points.Service
	Members       *member.Service
	Auth          *auth.Service
	Courses       *course.Service
}

// New wires the app. It touches neither database nor disk, so an empty Config is enough for the OpenAPI document.
func New(c Config) *App {
	a := &App{Config: c}
	a.Settings = settings.New(c.Pool)
	a.Media = media.New(c.Pool, c.Clock, c.Files, c.Secret, c.PublicURL)
	a.Notifications = notification.New(c.Pool, c.Clock)
	a.Points = points.New(c.Pool, c.Clock)
	a.Members = member.New(c.Pool, c.Clock, a.Media, a.Notifications)
	a.Auth = auth.New(c.Pool, c.Clock, c.Secret, c.PublicURL, a.Settings, a.Members)
	a.Courses = course.New(course.Deps{
		Pool: c.Pool, Clock: c.Clock, PublicURL: c.PublicURL,
		Settings: a.Settings, Media: a.Media, Points: a.Points, Notifications: a.Notifications,
	})

	mux := api.NewMux(c.Log, strings.HasPrefix(c.PublicURL, "https:"))
	router := api.NewRouter(mux, a.Auth.Authenticate)
	a.Settings.Register(router)
	a.Media.Register(router)
	a.Notifications.Register(router)
	a.Points.Register(router)
	a.Members.Register(router)
	a.Auth.Register(router)
	a.Courses.Register(router)
	home.New(home.Deps{Courses: a.Courses, Members: a.Members, Points: a.Points, Notifications: a.Notifications}).Register(router)
	a.addPages(mux)

	a.Handler, a.OpenAPI = mux, router.OpenAPI()
	return a
}

func (a *App) addPages(mux chi.Router) {
	toApp := http.RedirectHandler(webapp.Prefix, http.StatusFound)
	mux.Method(http.MethodGet, "/", toApp)
	mux.Method(http.MethodGet, strings.TrimSuffix(webapp.Prefix, "/"), toApp)
	if a.Web != nil {
		mux.Method(http.MethodGet, webapp.Prefix+"*", webapp.Handler(a.Web, a.PublicURL))
	}
	mux.Get("/healthz", func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), healthTimeout)
		defer cancel()
		if a.Pool.Ping(ctx) != nil {
			api.WriteError(w, r, fault.Unavailable)
			return
		}
		w.Header().Set("Cache-Control", "no-store")
		_, _ = w.Write([]byte("ok\n"))
	})
}

// Sweep removes what has expired: files, sessions and counts of attempts. Several instances may run it at once.
func (a *App) Sweep(ctx context.Context) error {
	return errors.Join(a.Media.Sweep(ctx), a.Auth.Sweep(ctx), throttle.New(a.Pool, a.Clock).Sweep(ctx))
}

// SweepUntilDone sweeps now and then until ctx ends.
func (a *App) SweepUntilDone(ctx context.Context) {
	for ticks := time.Tick(sweepInterval); ; {
		if err := a.Sweep(ctx); err != nil && ctx.Err() == nil {
			a.Log.Error("cannot clear expired data", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}
