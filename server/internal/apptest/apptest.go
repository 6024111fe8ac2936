// Package apptest runs the real app for tests: its own database, a real HTTP server and a clock that can be moved.
package apptest

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/localpg"
	"ttc/migrations"
)

const nobody = 65534

var (
	cluster *localpg.Cluster
	admin   *pgxpool.Pool
)

// Main is a package's TestMain. It runs the tests beside a Postgres of their own.
func Main(m *testing.M) {
	code, err := run(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, "apptest:", err)
		code = 1
	}
	os.Exit(code)
}

func run(m *testing.M) (int, error) {
	ctx := context.Background()
	dir, err := os.MkdirTemp("", "ttc-test-")
	if err != nil {
		return 0, err
	}
	defer os.RemoveAll(dir)
	if os.Geteuid() == 0 {
		if err := os.Chown(dir, nobody, nobody); err != nil {
			return 0, err
		}
	}
	if cluster, err = localpg.Start(ctx, dir, slog.Default(),
		"fsync=off", "full_page_writes=off", "shared_buffers=64MB", "max_connections=400"); err != nil {
		return 0, err
	}
	defer cluster.Stop()
	// New databases are copies of template1.
	template, err := db.Open(ctx, cluster.URL("template1"))
	if err != nil {
		return 0, err
	}
	err = db.Migrate(ctx, template, migrations.Files)
	template.Close()
	if err != nil {
		return 0, err
	}
	if admin, err = db.Open(ctx, cluster.URL("postgres")); err != nil {
		return 0, err
	}
	defer admin.Close()
	return m.Run(), nil
}

// Env is one running server with no team yet. Asking for the owner, staff or a member creates the team.
type Env struct {
	*app.App
	Clock *clock.Movable
	// URL is where the server listens.
	URL      string
	FilesDir string

	t      testing.TB
	server *httptest.Server
	owner  func() *Client
}

// New starts a server that ends with the test. It is safe in parallel tests.
func New(t testing.TB, adjust ...func(*app.Config)) *Env {
	t.Helper()
	require.NotNil(t, cluster, "call apptest.Main from TestMain")
	name := "test_" + strings.ToLower(rand.Text())
	_, err := admin.Exec(t.Context(), "CREATE DATABASE "+name)
	require.NoError(t, err)
	pool, err := db.Open(t.Context(), cluster.URL(name))
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	e := &Env{Clock: &clock.Movable{}, FilesDir: t.TempDir(), t: t, server: httptest.NewUnstartedServer(nil)}
	e.URL = "http://" + e.server.Listener.Addr().String()
	config := app.Config{
		Pool: pool, Clock: e.Clock, Files: blob.Disk{Dir: e.FilesDir}, Secret: []byte(rand.Text()),
		PublicURL: e.URL, Log: slog.New(slog.NewTextHandler(t.Output(), nil)),
	}
	config.Video.Scratch.Dir = t.TempDir()
	for _, change := range adjust {
		change(&config)
	}
	e.App = app.New(config)
	e.server.Config.Handler = e.Handler
	e.server.Start()
	t.Cleanup(e.server.Close)
	e.owner = sync.OnceValue(e.setUp)
	return e
}

// Exec runs SQL, for a state that no operation leads to.
func (e *Env) Exec(sql string, args ...any) {
	e.t.Helper()
	_, err := e.Pool.Exec(e.t.Context(), sql, args...)
	require.NoError(e.t, err)
}

// Scalar reads one value with SQL.
func Scalar[T any](e *Env, sql string, args ...any) T {
	e.t.Helper()
	var value T
	require.NoError(e.t, e.Pool.QueryRow(e.t.Context(), sql, args...).Scan(&value))
	return value
}

// Parallel runs fn n times at once, and gives the results in order.
func Parallel[T any](n int, fn func(i int) T) []T {
	results := make([]T, n)
	var group sync.WaitGroup
	for i := range n {
		group.Go(func() { results[i] = fn(i) })
	}
	group.Wait()
	return results
}
