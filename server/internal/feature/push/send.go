package push

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/push/store"
	"ttc/internal/platform/db"
	"ttc/internal/platform/expo"
)

const (
	// pace is waited for each message before its batch leaves: any second then holds one batch and 500 more at most.
	pace         = 2 * time.Millisecond
	receiptDelay = 15 * time.Minute
	firstPause   = 2 * time.Second
	longestPause = 5 * time.Minute
)

// round is what came of one batch. Its trouble is the service's, and is logged without undoing the transaction.
type round struct {
	mayBeMore bool
	trouble   error
}

func (s *Service) sendDue(ctx context.Context) (trouble error) {
	for {
		done, err := db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (round, error) { return s.sendBatch(ctx, store.New(tx)) })
		if errors.Is(err, pgx.ErrNoRows) {
			return trouble // nothing is due, or it is not this instance's turn
		}
		if trouble = cmp.Or(err, done.trouble, trouble); err != nil || !done.mayBeMore {
			return trouble
		}
	}
}

func (s *Service) sendBatch(ctx context.Context, q *store.Queries) (round, error) {
	failures, err := q.TakeTurn(ctx, s.deps.Clock.Now())
	if err != nil {
		return round{}, err
	}
	claimed, err := q.ClaimUnsent(ctx, store.ClaimUnsentParams{Now: s.deps.Clock.Now(), RowLimit: expo.MaxMessages})
	if err != nil {
		return round{}, err
	}
	time.Sleep(time.Duration(len(claimed)) * pace)
	now := s.deps.Clock.Now()
	rows, err := q.ListDeliverable(ctx, store.ListDeliverableParams{Ids: claimed, Now: now})
	if err != nil {
		return round{}, err
	}
	var ids []int64
	var batch []expo.Message
	for _, row := range rows {
		if message, isWanted := compose(row, now); isWanted {
			ids, batch = append(ids, row.ID), append(batch, message)
		}
	}
	done := round{mayBeMore: len(claimed) == expo.MaxMessages}
	if err := q.Finish(ctx, slices.DeleteFunc(claimed, func(id int64) bool { return slices.Contains(ids, id) })); err != nil || len(batch) == 0 {
		return done, err
	}

	tickets, err := s.deps.Expo.Send(ctx, batch)
	if err != nil {
		pause := min(firstPause<<min(failures, 16), longestPause)
		return round{trouble: err}, q.Pause(ctx, store.PauseParams{Failures: failures + 1, PausedUntil: s.deps.Clock.Now().Add(pause)})
	}
	if failures > 0 {
		if err := q.Pause(ctx, store.PauseParams{}); err != nil {
			return round{}, err
		}
	}
	accepted := store.AwaitReceiptsParams{Now: now, DueAt: now.Add(receiptDelay)}
	others := map[int64]expo.Result{}
	for i, ticket := range tickets {
		if ticket.Status == "ok" {
			accepted.Ids, accepted.Tickets = append(accepted.Ids, ids[i]), append(accepted.Tickets, ticket.ID)
		} else {
			others[ids[i]] = ticket
		}
	}
	if err := q.AwaitReceipts(ctx, accepted); err != nil {
		return round{}, err
	}
	done.trouble = troubleIn(others)
	return done, settle(ctx, q, others, now)
}

func (s *Service) checkReceipts(ctx context.Context) (trouble error) {
	for {
		now := s.deps.Clock.Now()
		rows, err := s.queries.ClaimReceipts(ctx, store.ClaimReceiptsParams{Now: now, AgainAt: now.Add(receiptDelay), RowLimit: expo.MaxReceipts})
		if err != nil || len(rows) == 0 {
			return cmp.Or(err, trouble)
		}
		receipts, err := s.deps.Expo.Receipts(ctx, db.Convert(rows, func(row store.ClaimReceiptsRow) string { return row.Ticket }))
		if err != nil {
			return err
		}
		results := map[int64]expo.Result{}
		for _, row := range rows {
			if receipt, isReady := receipts[row.Ticket]; isReady {
				results[row.ID] = receipt
			}
		}
		if err := settle(ctx, s.queries, results, now); err != nil {
			return err
		}
		trouble = cmp.Or(troubleIn(results), trouble)
	}
}

// settle acts on the service's last word on each push.
func settle(ctx context.Context, q *store.Queries, results map[int64]expo.Result, now time.Time) error {
	var again, unregistered, finished []int64
	for id, result := range results {
		switch {
		case result.Refused != nil, result.Details.Error == expo.MessageRateExceeded:
			again = append(again, id)
		case result.Details.Error == expo.DeviceNotRegistered:
			unregistered = append(unregistered, id)
			fallthrough
		default:
			finished = append(finished, id)
		}
	}
	if err := q.DropDevices(ctx, store.DropDevicesParams{Ids: unregistered, Now: now}); err != nil {
		return err
	}
	return errors.Join(q.SendAgainLater(ctx, store.SendAgainLaterParams{Ids: again, Now: now}), q.Finish(ctx, finished))
}

// troubleIn names what the team has to mend, such as InvalidCredentials.
func troubleIn(results map[int64]expo.Result) error {
	causes := map[string]bool{}
	for _, result := range results {
		switch code := result.Details.Error; {
		case result.Refused != nil:
			causes[result.Refused.Error()] = true
		case result.Status != "ok" && code != expo.DeviceNotRegistered && code != expo.MessageRateExceeded:
			causes[cmp.Or(code, "no reason given")] = true
		}
	}
	if len(causes) == 0 {
		return nil
	}
	return fmt.Errorf("pushes were not delivered: %v", slices.Sorted(maps.Keys(causes)))
}
