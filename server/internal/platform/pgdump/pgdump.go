// Package pgdump copies a database out and back in, as zstd-compressed SQL, with Postgres's own programs.
package pgdump

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/zstd"

	"ttc/internal/platform/localpg"
)

// ErrNotInstalled means that the machine lacks Postgres's client programs, or has only older ones than the database.
var ErrNotInstalled = errors.New("PostgreSQL's client programs are not installed")

// Client runs the programs that suit one database.
type Client struct {
	// Major is the version of the programs. What they dump loads into that version of Postgres or a later one.
	Major int
	// ServerMajor is the version of the database.
	ServerMajor       int
	programs          string
	address, password string
}

// For picks the oldest programs that can read the pool's database.
func For(ctx context.Context, pool *pgxpool.Pool) (*Client, error) {
	c := &Client{}
	if err := pool.QueryRow(ctx, "SELECT current_setting('server_version_num')::int / 10000").Scan(&c.ServerMajor); err != nil {
		return nil, err
	}
	folders := localpg.Installed("pg_dump")
	maps.DeleteFunc(folders, func(major int, _ string) bool { return major < c.ServerMajor })
	if len(folders) == 0 {
		return nil, fmt.Errorf("%w. Install pg_dump and psql %d (on Debian, postgresql-client-%[2]d)", ErrNotInstalled, c.ServerMajor)
	}
	c.Major = slices.Min(slices.Collect(maps.Keys(folders)))
	c.programs = folders[c.Major]
	return c, c.setAddress(pool.Config())
}

// setAddress leaves out the password, since any user can list a program's arguments, and what only pgx understands.
func (c *Client) setAddress(config *pgxpool.Config) error {
	address, err := url.Parse(config.ConnString())
	if err != nil || address.Scheme == "" {
		return errors.New("the database address is not a postgres:// URL")
	}
	address.User = url.User(config.ConnConfig.User)
	address.RawQuery = strings.Join(slices.DeleteFunc(strings.Split(address.RawQuery, "&"), func(parameter string) bool {
		name, _, _ := strings.Cut(parameter, "=")
		return !strings.HasPrefix(name, "ssl") && !slices.Contains([]string{"host", "port", "dbname", "options", "target_session_attrs", "channel_binding"}, name)
	}), "&")
	c.address, c.password = address.String(), config.ConnConfig.Password
	return nil
}

// Dump hands keep the database as an exported snapshot sees it. A dump that fails midway ends with a read error.
func (c *Client) Dump(ctx context.Context, snapshot string, keep func(io.Reader) error) error {
	ctx, stop := context.WithCancel(ctx)
	dump, output := io.Pipe()
	ended := make(chan struct{})
	go func() {
		defer close(ended)
		output.CloseWithError(c.dump(ctx, snapshot, output))
	}()
	err := keep(dump)
	stop()
	_ = dump.Close()
	<-ended
	return err
}

func (c *Client) dump(ctx context.Context, snapshot string, output io.Writer) error {
	// pg_dump's own gzip would take longer than the dump.
	packed, err := zstd.NewWriter(output, zstd.WithEncoderLevel(zstd.SpeedFastest), zstd.WithWindowSize(1<<20))
	if err != nil {
		return err
	}
	err = c.run(ctx, nil, packed, "pg_dump", "--snapshot="+snapshot, "--no-unlogged-table-data",
		// What remains loads under any user name, and needs no superuser.
		"--schema=public", "--extension=pg_trgm", "--no-owner", "--no-privileges", "--no-comments", "--no-tablespaces")
	return errors.Join(err, packed.Close())
}

// Load replaces all tables with a dump and then runs the SQL in after, all in one transaction.
func (c *Client) Load(ctx context.Context, dump io.Reader, after string) error {
	script, err := zstd.NewReader(dump, zstd.WithDecoderConcurrency(1))
	if err != nil {
		return err
	}
	defer script.Close()
	// With psql's own --single-transaction, a dump that ends early would be committed.
	input := io.MultiReader(strings.NewReader("BEGIN;\nSET client_min_messages = error;\nDROP SCHEMA IF EXISTS public CASCADE;\n"),
		script, strings.NewReader("\n"+after+";\nCOMMIT;\n"))
	return c.run(ctx, input, nil, "psql", "--no-psqlrc", "--quiet", "--set=ON_ERROR_STOP=1", "--set=VERBOSITY=terse")
}

func (c *Client) run(ctx context.Context, input io.Reader, output io.Writer, program string, args ...string) error {
	cmd := exec.CommandContext(ctx, filepath.Join(c.programs, program), append(args, "--no-password", "--dbname="+c.address)...)
	cmd.Env = append(os.Environ(), "PGPASSWORD="+c.password, "PGCONNECT_TIMEOUT=10")
	var complaints bytes.Buffer
	cmd.Stdin, cmd.Stdout, cmd.Stderr = input, output, &complaints
	if err := cmd.Run(); err != nil {
		return fmt.Errorf("%s failed: %w: %.1000s", program, err, bytes.TrimSpace(complaints.Bytes()))
	}
	return nil
}
