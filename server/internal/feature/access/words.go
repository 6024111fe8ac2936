package access

import (
	"context"
	"net/http"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Every post and comment is compared with the whole list.
const (
	maxWords        = 1000
	maxPhraseLength = 100
)

var errWordListFull = fault.Define(http.StatusConflict, "word_list_full")

// WatchedWord is an entry of the word list.
type WatchedWord struct {
	ID     uuid.UUID `json:"id" format:"uuid"`
	Phrase string    `json:"phrase"`
}

// WordList is the whole list, in alphabetical order.
type WordList struct {
	Items []WatchedWord `json:"items"`
}

// WordsInput holds phrases to add. Those already on the list are skipped.
type WordsInput struct {
	Phrases []string `json:"phrases" minItems:"1" maxItems:"1000" doc:"2 to 100 characters each. A final * allows any ending."`
}

// WatchedPhrasesIn gives the entries of the word list that a text contains.
func (s *Service) WatchedPhrasesIn(ctx context.Context, conn db.Conn, text string) ([]string, error) {
	return store.New(conn).MatchWords(ctx, text)
}

func wordList(ctx context.Context, queries *store.Queries) (WordList, error) {
	rows, err := queries.ListWords(ctx)
	list := WordList{make([]WatchedWord, len(rows))}
	for i, row := range rows {
		list.Items[i] = WatchedWord(row)
	}
	return list, err
}

func (s *Service) listWords(ctx context.Context, _ api.Caller, _ *api.None) (WordList, error) {
	return wordList(ctx, s.queries)
}

func (s *Service) addWords(ctx context.Context, _ api.Caller, in *api.Body[WordsInput]) (WordList, error) {
	if slices.ContainsFunc(in.Body.Phrases, func(phrase string) bool { return utf8.RuneCountInString(phrase) > maxPhraseLength }) {
		return WordList{}, fault.BadValue.On("phrases")
	}
	return db.InTx(ctx, s.pool, func(tx pgx.Tx) (WordList, error) {
		queries := store.New(tx)
		if err := queries.AddWords(ctx, in.Body.Phrases); db.Violates(err, "watched_words_hold_words") {
			return WordList{}, fault.BadValue.On("phrases")
		} else if err != nil {
			return WordList{}, err
		}
		list, err := wordList(ctx, queries)
		if len(list.Items) > maxWords {
			return WordList{}, errWordListFull
		}
		return list, err
	})
}
