// Package app wires the features into one HTTP handler.
package app

import (
	"cmp"
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/audit"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/backup"
	"ttc/internal/feature/board"
	"ttc/internal/feature/calendar"
	"ttc/internal/feature/chat"
	"ttc/internal/feature/contact"
	"ttc/internal/feature/course"
	"ttc/internal/feature/directory"
	"ttc/internal/feature/feed"
	"ttc/internal/feature/goal"
	"ttc/internal/feature/home"
	"ttc/internal/feature/media"
	"ttc/internal/feature/member"
	"ttc/internal/feature/moderation"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/feature/settings"
	"ttc/internal/feature/task"
	"ttc/internal/feature/team"
	"ttc/internal/feature/video"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/live"
	"ttc/internal/platform/metrics"
	"ttc/internal/platform/throttle"
	"ttc/internal/platform/webapp"
)

const (
	sweepInterval       = time.Minute
	socketCheckInterval = 3 * time.Second
)

// Config is what the app needs from outside.
type Config struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Files  blob.Store
	Secret keys.Key
	// PublicURL is the origin that people use, without a final slash.
	PublicURL string
	Proxies   []api.Network
	// Web is the browser build, or nil to serve the API alone.
	Web     fs.FS
	Log     *slog.Logger
	Backups BackupConfig
	Options
}

// Options are the settings that go from the command line straight to a feature.
type Options struct {
	Mail  MailOptions  `embed:""`
	Phone PhoneOptions `embed:""`
	Video VideoOptions `embed:""`
}

// App is the whole server but its listener.
type App struct {
	Config
	Handler http.Handler
	OpenAPI *huma.OpenAPI
	Chores  *chore.List
	Live    *live.Hub
	Metrics *metrics.Set

	Settings      *settings.Service
	Media         *media.Service
	Notifications *notification.Service
	Points        *points.Service
	Members       *member.Service
	Auth          *auth.Service
	Access        *access.Service
	Courses       *course.Service
	Videos        *video.Service
	Feed          *feed.Service
	Chat          *chat.Service
	Tasks         *task.Service
	Goals         *goal.Service
	Contacts      *contact.Service
	Calendar      *calendar.Service
	Board         *board.Service
	Backup        *backup.Service
	Team          *team.Service
	Moderation    *moderation.Service
	Audit         *audit.Service
}

// New wires the app. It touches neither database nor disk, so an empty Config is enough for the OpenAPI document.
func New(c Config) *App {
	a := &App{Config: c, Chores: &chore.List{}, Live: live.New(c.Pool, c.Log)}
	a.Metrics = metrics.New(c.Pool, a.Live.CountSockets)
	a.Log = a.Metrics.Watch(cmp.Or(c.Log, slog.Default()))
	a.Settings = settings.New(c.Pool)
	a.Media = media.New(c.Pool, c.Clock, c.Files, c.Secret, c.PublicURL)
	a.Notifications = notification.New(c.Pool, c.Clock, a.Live)
	a.Access = access.New(c.Pool, c.Clock, a.Media)
	a.Points = points.New(points.Deps{Pool: c.Pool, Clock: c.Clock, Access: a.Access})
	a.Members = member.New(c.Pool, c.Clock, a.Media, a.Notifications)
	a.Auth = auth.New(c.Pool, c.Clock, c.Secret, c.PublicURL, a.Settings, a.Members)
	a.Courses = course.New(course.Deps{
		Pool: c.Pool, Clock: c.Clock, PublicURL: c.PublicURL,
		Settings: a.Settings, Media: a.Media, Points: a.Points, Notifications: a.Notifications, Access: a.Access,
	})
	a.Feed = feed.New(feed.Deps{
		Pool: c.Pool, Clock: c.Clock, Chores: a.Chores, Media: a.Media, Points: a.Points, Notifications: a.Notifications, Access: a.Access,
	})
	a.Chat = chat.New(chat.Deps{
		Pool: c.Pool, Clock: c.Clock, Live: a.Live, Notifications: a.Notifications, Access: a.Access,
	})
	a.Tasks = task.New(task.Deps{
		Pool: c.Pool, Clock: c.Clock, Notifications: a.Notifications, Access: a.Access,
	})
	a.Goals = goal.New(goal.Deps{
		Pool: c.Pool, Clock: c.Clock,
	})
	a.Contacts = contact.New(contact.Deps{
		Pool: c.Pool, Clock: c.Clock,
	})
	a.Calendar = calendar.New(calendar.Deps{
		Pool: c.Pool, Clock: c.Clock, Chores: a.Chores, Settings: a.Settings, Notifications: a.Notifications, Access: a.Access,
	})
	a.Board = board.New(board.Deps{
		Pool: c.Pool, Clock: c.Clock, Media: a.Media,
	})
	a.Team = team.New(team.Deps{
		Pool: c.Pool, Clock: c.Clock, Chores: a.Chores, PublicURL: c.PublicURL,
		Settings: a.Settings, Notifications: a.Notifications, Access: a.Access, Tasks: a.Tasks,
	})
	a.Moderation = moderation.New(moderation.Deps{
		Pool: c.Pool, Clock: c.Clock, Media: a.Media, Notifications: a.Notifications, Access: a.Access, Members: a.Members, Auth: a.Auth,
		Content: map[access.Kind]access.Content{
			access.Post: a.Feed.Posts(), access.Comment: a.Feed.Comments(),
			access.Review: a.Courses.Reviews(), access.Message: a.Chat.Messages(), access.Profile: a.Members.Profiles(),
		},
	})
	a.Chores.Add("expired data", sweepInterval, func(ctx context.Context) error {
		return errors.Join(a.Media.Sweep(ctx), a.Auth.Sweep(ctx), throttle.New(c.Pool, c.Clock).Sweep(ctx))
	})
	a.Chores.Add("ended sockets", socketCheckInterval, func(ctx context.Context) error { return a.Live.CloseEnded(ctx, a.Auth.FindEnded) })

	mux := api.NewMux(api.Front{Log: a.Log, Metrics: a.Metrics, IsHTTPS: strings.HasPrefix(c.PublicURL, "https:"), Proxies: c.Proxies})
	mux.Use(api.RequireVersion(c.Phone.MinAppVersion))
	router := api.NewRouter(mux, a.Auth.Authenticate)
	for _, feature := range []interface{ Register(*api.Router) }{
		a.Settings, a.Media, a.Notifications, a.Access, a.Points, a.Members, a.Auth, a.Courses,
		a.Feed, a.Chat, a.Tasks, a.Goals, a.Contacts, a.Calendar, a.Board, a.Team, a.Moderation,
		directory.New(directory.Deps{Pool: c.Pool, Points: a.Points, Access: a.Access}),
	} {
		feature.Register(router)
	}
	home.New(home.Deps{
		Courses: a.Courses, Members: a.Members, Points: a.Points, Notifications: a.Notifications, Chat: a.Chat, Moderation: a.Moderation,
		Tasks: a.Tasks, Contacts: a.Contacts, Calendar: a.Calendar, Team: a.Team,
	}).Register(router)
	mux.Get("/ws", a.Live.Handler(live.Gate{Authenticate: a.Auth.Authenticate, MayJoin: a.Chat.MayJoin}))
	a.addAccounts(router)
	a.addPhones(router, mux)
	a.addVideo(router)
	a.addAdministration(router)
	a.addBackups(router)
	a.addPages(mux)
	a.addHealth(mux)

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
}

// Run does the background work until ctx ends. Several instances may run it at once.
func (a *App) Run(ctx context.Context) {
	var running sync.WaitGroup
	running.Go(func() { a.Chores.Run(ctx, a.Log) })
	running.Go(func() { a.Live.Run(ctx) })
	running.Wait()
}
