package auth

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/auth/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/mail"
	"ttc/internal/platform/throttle"
)

// letterKind is also the purpose of the code that a letter carries.
type letterKind string

const (
	resetLetter        letterKind = "reset"
	newEmailLetter     letterKind = "new_email"
	emailChangedLetter letterKind = "email_changed"
)

const postingInterval = 15 * time.Second

// A code is of no use to someone who has stopped waiting, while a warning is worth trying for a day and more.
var maxAttempts = map[letterKind]int32{resetLetter: 4, newEmailLetter: 4, emailChangedLetter: 12}

var (
	lettersPerAddress = throttle.Limit{Name: "letters by address", Max: 300, Window: time.Hour}
	lettersInARow     = throttle.Limit{Name: "letters in a row", Max: 3, Window: 15 * time.Minute}
	lettersPerDay     = throttle.Limit{Name: "letters by day", Max: 10, Window: 24 * time.Hour}
)

// spareMailbox counts an address the same with or without an account.
func (c *Credentials) spareMailbox(ctx context.Context, email string) error {
	if err := c.throttle.Take(ctx, lettersPerAddress, api.Address(ctx)); err != nil {
		return err
	}
	// Most providers deliver name+anything to the same mailbox.
	name, domain, _ := strings.Cut(email, "@")
	name, _, _ = strings.Cut(name, "+")
	if err := c.throttle.Take(ctx, lettersInARow, name+"@"+domain); err != nil {
		return err
	}
	return c.throttle.Take(ctx, lettersPerDay, name+"@"+domain)
}

func (c *Credentials) queue(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, kind letterKind, recipient string) error {
	db.AfterCommit(tx, c.posting.Wake)
	return store.New(tx).QueueLetter(ctx, store.QueueLetterParams{AccountID: accountID, Kind: string(kind), Recipient: recipient, Now: c.clock.Now()})
}

// post sends the letters that are due. One that fails is tried again after 1, 2, 4… minutes.
func (c *Credentials) post(ctx context.Context) error {
	var failures error
	for c.mail != nil {
		letter, err := c.queries.ClaimLetter(ctx, c.clock.Now())
		if errors.Is(err, pgx.ErrNoRows) {
			break
		} else if err != nil {
			return errors.Join(failures, err)
		}
		if letter.AccountID != nil {
			err = c.send(ctx, letter)
		}
		if err == nil || letter.Attempts >= maxAttempts[letterKind(letter.Kind)] {
			err = errors.Join(err, c.queries.DeleteLetter(ctx, letter.ID))
		}
		failures = errors.Join(failures, err)
	}
	return failures
}

func (c *Credentials) send(ctx context.Context, letter store.ClaimLetterRow) error {
	team, err := c.settings.Team(ctx)
	if err != nil {
		return err
	}
	code, err := c.codeFor(ctx, letter)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	} else if err != nil {
		return err
	}
	words := letterWords[api.Language(letter.Language)][letterKind(letter.Kind)]
	fill := strings.NewReplacer("{team}", team.Name, "{code}", code)
	return c.mail.Send(ctx, mail.Message{
		SenderName: team.Name, To: letter.Recipient, Language: letter.Language, Subject: fill.Replace(words.subject), Text: fill.Replace(words.text),
	})
}

// codeFor answers pgx.ErrNoRows for a letter that a new password or email has cancelled since it was claimed.
func (c *Credentials) codeFor(ctx context.Context, letter store.ClaimLetterRow) (string, error) {
	if letterKind(letter.Kind) == emailChangedLetter {
		return "", nil
	}
	return db.InTx(ctx, c.pool, func(tx pgx.Tx) (string, error) {
		q := store.New(tx)
		if _, err := q.LockAccount(ctx, *letter.AccountID); err != nil {
			return "", err
		}
		if _, err := q.FindLetter(ctx, letter.ID); err != nil {
			return "", err
		}
		return c.newCode(ctx, tx, *letter.AccountID, letterKind(letter.Kind), letter.Recipient)
	})
}
