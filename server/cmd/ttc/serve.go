package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"runtime/debug"
	"sync"
	"syscall"
	"time"

	"ttc/internal/app"
	"ttc/internal/demo"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/db"
	"ttc/internal/platform/localpg"
	"ttc/internal/platform/webapp"
	"ttc/migrations"
)

const (
	// diskReserve is what uploads leave free for Postgres.
	diskReserve   = 1 << 30
	shutdownGrace = 10 * time.Second
)

type serveCommand struct {
	Port        uint16     `default:"8080" help:"The port to listen on; 0 takes any free one."`
	Host        string     `default:"127.0.0.1" help:"The address to listen on."`
	Data        string     `placeholder:"DIR" help:"The folder for the database, files and secret. Default: the system's usual place for this user."`
	DatabaseURL string     `placeholder:"URL" help:"A Postgres to use instead of the private one in the data folder."`
	PublicURL   string     `placeholder:"URL" help:"The address that people use. Default: http://localhost:PORT."`
	Web         string     `placeholder:"DIR" help:"The browser build, to serve at /app/."`
	Demo        bool       `help:"Open a fictional team, in a data folder of its own."`
	LogLevel    slog.Level `default:"info" help:"debug (each request), info, warn or error."`

	Options app.Options `embed:""`
}

func (c *serveCommand) Run() error {
	if os.Getenv("GOGC") == "" {
		// The live heap is a few megabytes, so at Go's default the collector would run many times a second.
		debug.SetGCPercent(300)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()
	if err := c.run(ctx); ctx.Err() == nil {
		return err
	}
	return nil // whatever was under way failed because it was asked to stop
}

func (c *serveCommand) run(ctx context.Context) error {
	if err := c.checkAddress(); err != nil {
		return err
	}
	if c.Demo && c.DatabaseURL != "" {
		return errors.New("the demo keeps its own database. Start it without --database-url or TTC_DATABASE_URL")
	}
	// The port and the build come first: they fail fastest, and root may be needed to open them.
	listener, err := c.listen()
	if err != nil {
		return err
	}
	defer listener.Close()
	config := app.Config{
		Clock: clock.System{}, PublicURL: c.origin(listener), Options: c.Options,
		Log: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: c.LogLevel})),
	}
	if config.Web, err = c.openWeb(); err != nil {
		return err
	}
	dir, err := c.openData()
	if err != nil {
		return err
	}
	defer dir.Close()
	config.Secret, config.Files = dir.Secret, blob.Disk{Dir: dir.Files(), Reserve: diskReserve}

	databaseURL := c.DatabaseURL
	if databaseURL == "" {
		cluster, err := localpg.Start(ctx, dir.Postgres(), config.Log)
		if err != nil {
			return err
		}
		defer cluster.Stop()
		databaseURL = cluster.URL("postgres")
	}
	if config.Pool, err = db.Open(ctx, databaseURL); err != nil {
		return err
	}
	defer config.Pool.Close()
	if err := db.Migrate(ctx, config.Pool, migrations.Files); err != nil {
		return err
	}
	if c.Demo {
		if err := demo.Seed(ctx, config); err != nil {
			return err
		}
		fmt.Printf("Demo accounts: %s. Password: %s\n", demo.Accounts, demo.Password)
	}
	server := app.New(config)
	if err := announce(ctx, server, dir); err != nil {
		return err
	}
	return serve(ctx, server, listener)
}

func (c *serveCommand) openWeb() (fs.FS, error) {
	if c.Web == "" {
		return nil, nil
	}
	root, err := os.OpenRoot(c.Web)
	if err == nil {
		_, err = root.Stat("index.html")
	}
	if err != nil {
		return nil, fmt.Errorf("%s holds no browser build. Check --web", c.Web)
	}
	return root.FS(), nil
}

func (c *serveCommand) openData() (dir *datadir.Dir, err error) {
	path, name := c.Data, "ttc"
	if c.Demo {
		name = "ttc-demo"
	}
	if path == "" {
		if path, err = datadir.Default(name); err != nil {
			return nil, fmt.Errorf("cannot find a place for the data: %w. Choose one with --data", err)
		}
	}
	return datadir.Open(path, c.Demo)
}

// announce ends with the line that scripts wait for.
func announce(ctx context.Context, server *app.App, dir *datadir.Dir) error {
	team, err := server.Settings.Team(ctx)
	if err != nil {
		return err
	}
	home := server.PublicURL + webapp.Prefix
	fmt.Println("Data:", dir.Path)
	if !team.Ready {
		fmt.Printf("Create your team with this one-time link: %ssetup#%s\n", home, server.Auth.SetUpToken())
	}
	fmt.Println("Ready:", home)
	return nil
}

func serve(ctx context.Context, server *app.App, listener net.Listener) error {
	ctx, stop := context.WithCancel(ctx)
	// Uploads and downloads move these deadlines for themselves.
	web := &http.Server{
		Handler: server.Handler, ErrorLog: slog.NewLogLogger(server.Log.Handler(), slog.LevelWarn),
		ReadHeaderTimeout: 10 * time.Second, ReadTimeout: 30 * time.Second, WriteTimeout: 30 * time.Second,
		IdleTimeout: 2 * time.Minute, MaxHeaderBytes: 32 << 10,
	}
	var background sync.WaitGroup
	background.Go(func() { server.Run(ctx) })
	background.Go(func() {
		<-ctx.Done()
		grace, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownGrace)
		defer cancel()
		if web.Shutdown(grace) != nil {
			_ = web.Close()
		}
	})
	err := web.Serve(listener)
	stop()
	background.Wait()
	return err
}
