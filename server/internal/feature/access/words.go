package access

import (
	"context"

	"ttc/internal/feature/access/store"
	"ttc/internal/platform/db"
)

// WatchedPhrasesIn gives the entries of the word list that a text contains.
func (s *Service) WatchedPhrasesIn(ctx context.Context, conn db.Conn, text string) ([]string, error) {
	return store.New(conn).MatchWords(ctx, text)
}
