package db

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const lockPollInterval = 200 * time.Millisecond

// Alone runs long work that all instances take turns at. Its lock has a connection of its own, and ends with it.
func Alone(ctx context.Context, pool *pgxpool.Pool, name string, work func() error) error {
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
			return work()
		}
		time.Sleep(lockPollInterval)
	}
}
