package db

import (
	"errors"
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestAConnectionCutBetweenTwoStatementsIsWorthARetry(t *testing.T) {
	assert.True(t, IsUnavailable(fmt.Errorf("commit: %w", pgconn.ErrConnClosed)))
	assert.False(t, IsUnavailable(errors.New("a bug")))
}
