package feed

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/throttle"
)

var errWatchedWords = fault.Define(http.StatusConflict, "watched_words")

var (
	postLimit    = throttle.Limit{Name: "posts", Max: 60, Window: time.Hour}
	commentLimit = throttle.Limit{Name: "comments", Max: 300, Window: time.Hour}
	editLimit    = throttle.Limit{Name: "edits", Max: 120, Window: time.Hour}
)

// Sending goes with the text of a post or a comment.
type Sending struct {
	MentionIDs []uuid.UUID `json:"mentionIds,omitzero" maxItems:"10" doc:"A member counts when the text holds @ and their name."`
	SendAnyway bool        `json:"sendAnyway,omitzero" doc:"Send a text that matches the word list. It then waits for review."`
}

// write runs fn in a transaction, within one of the caller's rate limits.
func write[T any](ctx context.Context, s *Service, caller api.Caller, limit throttle.Limit, fn func(pgx.Tx) (T, error)) (none T, err error) {
	if err := s.throttle.Take(ctx, limit, caller.ProfileID.String()); err != nil {
		return none, err
	}
	return db.InTx(ctx, s.deps.Pool, fn)
}

// lockOwn locks an item that the caller wrote. Anyone else's is not found.
func lockOwn(ctx context.Context, tx pgx.Tx, content access.Content, caller api.Caller, id uuid.UUID) (access.Item, error) {
	item, err := content.Lock(ctx, tx, id)
	if err == nil && item.AuthorID != caller.ProfileID {
		err = fault.NotFound
	}
	return item, err
}

// checkRepeat allows a create whose id is taken only when the first one was the same person's, in the same place.
func checkRepeat(ctx context.Context, tx pgx.Tx, content access.Content, again access.Item) error {
	first, err := content.Lock(ctx, tx, again.ID)
	if errors.Is(err, pgx.ErrNoRows) || (err == nil && (first.AuthorID != again.AuthorID || first.ParentID != again.ParentID)) {
		return fault.Conflict
	}
	return err
}

// screen checks a locked item's new text against the word list. A match refuses it, or holds it for review if its author insists.
func (s *Service) screen(ctx context.Context, tx pgx.Tx, content access.Content, caller api.Caller, item *access.Item, sendAnyway bool) error {
	if caller.IsStaff {
		return nil
	}
	phrases, err := s.deps.Access.WatchedPhrasesIn(ctx, tx, item.Text)
	switch {
	case err != nil || len(phrases) == 0:
		return err
	case !sendAnyway:
		return errWatchedWords
	case item.Visibility == access.Hidden:
		return nil
	}
	if err := content.SetVisibility(ctx, tx, *item, access.UnderReview); err != nil {
		return err
	}
	item.Visibility = access.UnderReview
	return s.deps.Access.Hold(ctx, tx, *item, phrases)
}
