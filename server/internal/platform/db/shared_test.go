package db_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/platform/db"
)

func TestMain(m *testing.M) { apptest.Main(m) }

const countDown = `-- name: CountDown :many
SELECT 100 / ($1 % 7), nullif(repeat('é', n - 1), 'é'), md5(n::text)::uuid, to_timestamp(n), ARRAY[n, $1]
FROM generate_series(1, $1::int) n`

func read(t *testing.T, conn db.Conn, from int) (lines []string) {
	rows, err := conn.Query(t.Context(), countDown, from)
	if err != nil {
		return []string{err.Error()}
	}
	defer rows.Close()
	for rows.Next() {
		var (
			share int
			text  *string
			id    uuid.UUID
			at    time.Time
			pair  []int32
		)
		assert.NoError(t, rows.Scan(&share, &text, &id, &at, &pair))
		if text == nil {
			text = new("null")
		}
		lines = append(lines, fmt.Sprint(share, *text, id, at, pair))
	}
	if rows.Err() != nil {
		return []string{rows.Err().Error()}
	}
	return lines
}

func TestSharedReadsGiveEachCallerTheirOwnRowsAndFaults(t *testing.T) {
	t.Parallel()
	pool := apptest.New(t).Pool
	shared := db.Shared(pool)
	together := apptest.Parallel(200, func(i int) []string { return read(t, shared, i%40) })
	for i, lines := range together {
		require.Equal(t, read(t, pool, i%40), lines, i)
	}
	assert.Len(t, together[6], 6)
	assert.Contains(t, together[7][0], "division by zero")
	assert.ErrorIs(t, shared.QueryRow(t.Context(), "-- name: None :one\nSELECT 1 WHERE false").Scan(new(int)), pgx.ErrNoRows)
}
