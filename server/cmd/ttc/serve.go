package main

import (
	"context"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"ttc/internal/app"
	"ttc/internal/demo"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/webapp"
)

type serveCommand struct {
	Address  addressFlags `embed:""`
	Storage  storageFlags `embed:""`
	Metrics  metricsFlags `embed:""`
	Web      string       `placeholder:"DIR" help:"A browser build to serve at /app/, instead of the one inside this program."`
	LogLevel slog.Level   `default:"info" help:"debug (each request), info, warn or error."`
	Options  app.Options  `embed:""`
}

func (c *serveCommand) Run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()
	if err := c.run(ctx); ctx.Err() == nil {
		return err
	}
	return nil // whatever was under way failed because it was asked to stop
}

func (c *serveCommand) run(ctx context.Context) error {
	if err := c.Address.check(); err != nil {
		return err
	}
	// The ports and the build come first: they fail fastest, and root may be needed to open them.
	ports, err := c.openPorts()
	if err != nil {
		return err
	}
	config := app.Config{
		Clock: clock.System{}, PublicURL: c.Address.origin(ports.public), Proxies: c.Address.Proxy, Options: c.Options,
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
	return c.serve(ctx, server, ports, dir.Path)
}

func (c *serveCommand) openWeb() (fs.FS, error) {
	if c.Web == "" {
		return webapp.Packaged()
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
