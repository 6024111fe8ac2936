package main

import (
	"context"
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
	"ttc/internal/platform/clock"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/webapp"
)

const shutdownGrace = 10 * time.Second

type serveCommand struct {
	Port      uint16     `default:"8080" help:"The port to listen on; 0 takes any free one."`
	Host      string     `default:"127.0.0.1" help:"The address to listen on."`
	PublicURL string     `placeholder:"URL" help:"The address that people use. Default: http://localhost:PORT."`
	Web       string     `placeholder:"DIR" help:"The browser build, to serve at /app/."`
	LogLevel  slog.Level `default:"info" help:"debug (each request), info, warn or error."`

	Storage storageFlags `embed:""`
	Options app.Options  `embed:""`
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
	dir, closeStorage, err := c.Storage.open(ctx, &config)
	defer closeStorage()
	if err != nil {
		return err
	}
	if c.Storage.Demo {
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
