package db

import (
	"context"
	"math/rand/v2"
	"runtime"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/platform/batch"
)

// SharedPool is made by Shared.
type SharedPool struct {
	*pgxpool.Pool
	trips *batch.Batcher[lane, []any, *heldRows]
}

// lane lets one statement keep several of the database's cores busy.
type lane struct {
	sql    string
	number int
}

// Shared is the pool for a feature's generated queries. Callers of one SELECT who arrive together
// share a round trip, which costs more than most queries do. Each still runs with its own arguments.
func Shared(pool *pgxpool.Pool) *SharedPool {
	s := &SharedPool{Pool: pool}
	s.trips = batch.New(s.send)
	return s
}

func (s *SharedPool) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	if !isSelect(sql) {
		return s.Pool.Query(ctx, sql, args...)
	}
	return s.trips.Do(ctx, lane{sql, rand.N(runtime.GOMAXPROCS(0))}, args)
}

func (s *SharedPool) QueryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	rows, err := s.Query(ctx, sql, args...)
	return firstRow{rows, err}
}

// isSelect looks past the line on which sqlc names a query.
func isSelect(sql string) bool {
	_, statement, _ := strings.Cut(sql, "\n")
	return strings.HasPrefix(statement, "SELECT")
}

func (s *SharedPool) send(ctx context.Context, lane lane, arguments [][]any) ([]*heldRows, error) {
	var queries pgx.Batch
	answers := make([]*heldRows, len(arguments))
	for i, args := range arguments {
		queries.Queue(lane.sql, args...).Query(func(rows pgx.Rows) error {
			answers[i] = hold(rows)
			return rows.Err()
		})
	}
	return answers, s.SendBatch(ctx, &queries).Close()
}

type firstRow struct {
	rows pgx.Rows
	err  error
}

func (r firstRow) Scan(into ...any) error {
	if r.err != nil {
		return r.err
	}
	_, err := pgx.CollectOneRow(r.rows, func(row pgx.CollectableRow) (any, error) { return nil, row.Scan(into...) })
	return err
}
