package live

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// NOTIFY takes less than 8,000 bytes, and an event about 120.
	eventsPerNotice = 50
	maxOutbox       = 100_000
	retryDelay      = time.Second
	// Notifying transactions commit one at a time, so a busy server gathers events for this long.
	gatherTime = 5 * time.Millisecond
	quietTime  = 15 * time.Second
)

// Publish queues events for every instance, without waiting. Past maxOutbox they are lost, and apps find out by polling.
func (h *Hub) Publish(events ...Event) {
	h.outboxLock.Lock()
	if len(h.outbox) < maxOutbox {
		h.outbox = append(h.outbox, events...)
	}
	h.outboxLock.Unlock()
	select {
	case h.hasOutgoing <- struct{}{}:
	default:
	}
}

func (h *Hub) keepTrying(ctx context.Context, complaint string, work func(context.Context) error) {
	for {
		err := work(ctx)
		if ctx.Err() != nil {
			return
		}
		h.log.Warn(complaint, "error", err)
		select {
		case <-ctx.Done():
		case <-time.After(retryDelay):
		}
	}
}

func (h *Hub) relay(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-h.hasOutgoing:
		}
		h.outboxLock.Lock()
		events := h.outbox
		h.outbox = nil
		h.outboxLock.Unlock()
		if err := h.notify(ctx, events); err != nil {
			h.Publish(events...)
			return err
		}
		time.Sleep(gatherTime)
	}
}

func (h *Hub) notify(ctx context.Context, events []Event) error {
	var notices []string
	for chunk := range slices.Chunk(events, eventsPerNotice) {
		notice, err := json.Marshal(chunk)
		if err != nil {
			return err
		}
		notices = append(notices, string(notice))
	}
	// A hint need not wait for the disk.
	_, err := h.pool.Exec(ctx, "SELECT set_config('synchronous_commit', 'off', true), pg_notify('live', notice) FROM unnest($1::text[]) notice", notices)
	return err
}

func (h *Hub) listen(ctx context.Context) error {
	conn, err := pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(context.WithoutCancel(ctx))
	if _, err := conn.Exec(ctx, "LISTEN live"); err != nil {
		return err
	}
	h.setListening(true)
	defer h.setListening(false)
	for {
		if err := h.hear(ctx, conn); err != nil {
			return err
		}
	}
}

// hear delivers the next notice. After a silence it checks that the connection still lives.
func (h *Hub) hear(ctx context.Context, conn *pgx.Conn) error {
	waiting, stopWaiting := context.WithTimeout(ctx, quietTime)
	defer stopWaiting()
	notice, err := conn.WaitForNotification(waiting)
	if errors.Is(err, context.DeadlineExceeded) {
		pinging, stopPinging := context.WithTimeout(ctx, quietTime)
		defer stopPinging()
		return conn.Ping(pinging)
	}
	if err != nil {
		return err
	}
	var events []Event
	err = json.Unmarshal([]byte(notice.Payload), &events)
	for _, event := range events {
		h.deliver(event)
	}
	return err
}
