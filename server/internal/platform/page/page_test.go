package page_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"ttc/internal/platform/page"
)

func FuzzAnAcceptedCursorIsStorableAndComesBack(f *testing.F) {
	for _, cursor := range []string{"AAAAAAAAAAEAAAAAAAAAAAAAAAAAAAAB", "________________________________Wm_DqQ", "AAAAAAAAAAEAAAAAAAAAAAAAAAAAAAABAP8", "=="} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		key, err := page.Request{Cursor: cursor}.After()
		if err != nil {
			return
		}
		require.True(t, utf8.ValidString(key.Text))
		require.NotContains(t, key.Text, "\x00")
		require.InDelta(t, 6000, key.Time().UTC().Year(), 4030)

		written := page.Of(page.Request{Limit: 1}, []page.Key{key, {}}, func(row page.Key) (bool, page.Key) { return true, row })
		again, err := page.Request{Cursor: written.NextCursor}.After()
		require.NoError(t, err)
		require.Equal(t, key, again)
	})
}
