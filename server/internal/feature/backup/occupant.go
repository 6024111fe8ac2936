package backup

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/platform/db"
)

// Occupant is the team that a restore would replace. It is zero for a database without one.
type Occupant struct {
	IsTeam bool
	files  []string
	marks  [][]byte
}

// CheckFinished refuses a database in which a restore was interrupted.
func CheckFinished(ctx context.Context, pool *pgxpool.Pool) error {
	isUnfinished, err := db.HasTable(ctx, pool, unfinishedTable)
	if isUnfinished {
		return errors.New("a restore did not finish. Run `ttc restore` again")
	}
	return err
}

// Inspect looks at the database before a restore. It refuses one that is in use, or that belongs to another program.
func (s *Service) Inspect(ctx context.Context) (found Occupant, err error) {
	pool := s.deps.Pool
	if err := awaitSolitude(ctx, pool); err != nil {
		return found, err
	}
	var isEmpty, isOurs, isUnfinished bool
	err = pool.QueryRow(ctx, `SELECT NOT EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'),
		to_regclass('team_texts') IS NOT NULL, to_regclass($1) IS NOT NULL`, unfinishedTable).Scan(&isEmpty, &isOurs, &isUnfinished)
	switch {
	case err != nil || isEmpty || isUnfinished:
		return found, err
	case !isOurs:
		return found, errors.New("the database holds another program's tables. Give ttc a database of its own")
	}
	if found.IsTeam, err = s.queries.HasTeam(ctx); err != nil {
		return found, err
	}
	if found.files, err = s.queries.ListPossibleFiles(ctx); err != nil {
		return found, err
	}
	found.marks, err = s.deps.Accounts.Marks(ctx)
	return found, err
}

// awaitSolitude gives connections that were just closed a moment to go. A running instance always has one.
func awaitSolitude(ctx context.Context, pool *pgxpool.Pool) error {
	pool.Reset()
	for range 20 {
		var isAlone bool
		if err := pool.QueryRow(ctx, `SELECT count(*) = 1 FROM pg_stat_activity
			WHERE datname = current_database() AND usename = current_user AND backend_type = 'client backend'`).Scan(&isAlone); err != nil || isAlone {
			return err
		}
		time.Sleep(100 * time.Millisecond)
	}
	return errors.New("the database is in use. Stop every server that uses it, then restore")
}
