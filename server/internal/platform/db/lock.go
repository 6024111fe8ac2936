package db

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const lockPollInterval = 200 * time.Millisecond

// Alone runs long work that all instances take turns at. Its lock has a connection of its own, and ends with it.
func Alone(ctx context.Context, pool *pgxpool.Pool, name string, work func(context.Context) error) error {
	conn, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(context.WithoutCancel(ctx))
	// By default, Postgres takes two hours to notice that the holder's machine has gone.
	if _, err := conn.Exec(ctx, "SET tcp_keepalives_idle = 60; SET tcp_keepalives_interval = 10; SET idle_session_timeout = 0"); err != nil {
		return err
	}
	for {
		// A statement that waited for the lock would hold a snapshot, which a migration may in turn wait for.
		var isMine bool
		if err := conn.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isMine); err != nil {
			return err
		} else if isMine {
			return whileConnected(ctx, conn, work)
		}
		time.Sleep(lockPollInterval)
	}
}

// whileConnected stops work when a restart of Postgres has freed the lock for someone else.
func whileConnected(ctx context.Context, conn *pgx.Conn, work func(context.Context) error) error {
	ctx, stop := context.WithCancel(ctx)
	var watching sync.WaitGroup
	watching.Go(func() {
		_, _ = conn.WaitForNotification(ctx) // none comes
		stop()
	})
	defer watching.Wait()
	defer stop()
	return work(ctx)
}
