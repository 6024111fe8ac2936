package main

import (
	"context"
	"crypto/tls"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"path/filepath"
	"time"

	"golang.org/x/sync/errgroup"

	"ttc/internal/app"
)

const shutdownGrace = 10 * time.Second

type metricsFlags struct {
	MetricsPort uint16 `placeholder:"PORT" help:"Serve Prometheus metrics and Go's profiles on this port. Default: neither."`
	MetricsHost string `default:"127.0.0.1" help:"The address for --metrics-port. Keep it private: it asks for no password."`
}

// ports are the server's listeners. Only public is always there.
type ports struct{ public, plain, metrics net.Listener }

func (c *serveCommand) openPorts() (open ports, err error) {
	open.public, err = c.Address.listen()
	if err == nil && c.Address.HTTPS.Domain != "" {
		open.plain, err = listen(c.Address.Host, c.Address.HTTPS.HTTPPort, "--host", "--http-port")
	}
	if err == nil && c.Metrics.MetricsPort != 0 {
		open.metrics, err = listen(c.Metrics.MetricsHost, c.Metrics.MetricsPort, "--metrics-host", "--metrics-port")
	}
	return open, err
}

// serve answers on the ports, and does the background work, until ctx ends or a port fails.
func (c *serveCommand) serve(ctx context.Context, server *app.App, open ports, dataPath string) error {
	running, ctx := errgroup.WithContext(ctx)
	answer := func(listener net.Listener, handler http.Handler) {
		running.Go(func() error { return answerOn(ctx, listener, handler, server.Log) })
	}
	if open.plain != nil {
		certificates := c.Address.HTTPS.certificates(filepath.Join(dataPath, "certificates"))
		open.public = tls.NewListener(open.public, certificates.TLSConfig())
		answer(open.plain, certificates.HTTPHandler(redirectTo(server.PublicURL)))
		go c.Address.HTTPS.fetchCertificate(ctx, certificates, server.Log)
	}
	if open.metrics != nil {
		answer(open.metrics, server.Metrics.Handler())
	}
	answer(open.public, server.Handler)
	server.Run(ctx)
	return running.Wait()
}

func answerOn(ctx context.Context, listener net.Listener, handler http.Handler, log *slog.Logger) error {
	// Uploads and downloads move these deadlines for themselves.
	web := &http.Server{
		Handler: handler, ReadHeaderTimeout: 10 * time.Second, ReadTimeout: 30 * time.Second, WriteTimeout: 30 * time.Second,
		IdleTimeout: 2 * time.Minute, MaxHeaderBytes: 32 << 10,
		// On the open internet, these are mostly the failed handshakes of scanners.
		ErrorLog: slog.NewLogLogger(log.Handler(), slog.LevelDebug),
	}
	ended := make(chan error, 1)
	go func() { ended <- web.Serve(listener) }()
	select {
	case err := <-ended:
		return err
	case <-ctx.Done():
	}
	grace, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownGrace)
	defer cancel()
	return errors.Join(web.Shutdown(grace), web.Close())
}
