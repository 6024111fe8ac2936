// Package live tells connected apps that something changed, through Postgres so that every instance hears.
// An event is a hint that holds ids alone: the app reads what changed over HTTP, where the access rules are.
package live

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/platform/db"
)

// Everyone is the channel that stands for each person's own.
const Everyone = "user:*"

// UserChannel is the channel of one person.
func UserChannel(profileID uuid.UUID) string { return "user:" + profileID.String() }

// Event is one frame to the app.
type Event struct {
	Channel string    `json:"channel,omitzero"`
	Name    string    `json:"event"`
	ID      uuid.UUID `json:"id,omitzero"`
}

// Hub carries events from the features to the sockets.
type Hub struct {
	pool *pgxpool.Pool
	log  *slog.Logger

	outboxLock  sync.Mutex
	outbox      []Event
	hasOutgoing chan struct{}

	lock        sync.RWMutex
	isListening bool
	sockets     map[*socket]struct{}
	channels    map[string]map[*socket]struct{}
}

// New makes a Hub. It carries nothing until Run is called.
func New(pool *pgxpool.Pool, log *slog.Logger) *Hub {
	return &Hub{
		pool: pool, log: log, hasOutgoing: make(chan struct{}, 1),
		sockets: map[*socket]struct{}{}, channels: map[string]map[*socket]struct{}{},
	}
}

// Run carries events until ctx ends, and then closes the sockets.
func (h *Hub) Run(ctx context.Context) {
	var running sync.WaitGroup
	running.Go(func() { h.keepTrying(ctx, "cannot send live events", h.relay) })
	running.Go(func() { h.keepTrying(ctx, "cannot hear live events", h.listen) })
	running.Wait()
}

// PublishAfter publishes once tx has committed.
func (h *Hub) PublishAfter(tx pgx.Tx, events ...Event) {
	db.AfterCommit(tx, func() { h.Publish(events...) })
}

// add admits a socket to its person's channel, unless events could not reach it or the person has too many.
func (h *Hub) add(s *socket) bool {
	h.lock.Lock()
	defer h.lock.Unlock()
	own := UserChannel(s.caller.ProfileID)
	if !h.isListening || len(h.channels[own]) >= maxSocketsPerPerson {
		return false
	}
	h.sockets[s] = struct{}{}
	h.join(s, own)
	return true
}

func (h *Hub) remove(s *socket) {
	h.lock.Lock()
	defer h.lock.Unlock()
	delete(h.sockets, s)
	for channel := range s.channels {
		h.leave(s, channel)
	}
}

func (h *Hub) subscribe(s *socket, channel string) bool {
	h.lock.Lock()
	defer h.lock.Unlock()
	_, isOpen := h.sockets[s]
	if !isOpen || len(s.channels) >= maxChannelsPerSocket {
		return false
	}
	h.join(s, channel)
	return true
}

func (h *Hub) unsubscribe(s *socket, channel string) {
	h.lock.Lock()
	defer h.lock.Unlock()
	if channel != UserChannel(s.caller.ProfileID) {
		h.leave(s, channel)
	}
}

func (h *Hub) join(s *socket, channel string) {
	if h.channels[channel] == nil {
		h.channels[channel] = map[*socket]struct{}{}
	}
	h.channels[channel][s], s.channels[channel] = struct{}{}, struct{}{}
	s.send(Event{Channel: channel, Name: "subscribed"})
}

func (h *Hub) leave(s *socket, channel string) {
	delete(s.channels, channel)
	delete(h.channels[channel], s)
	if len(h.channels[channel]) == 0 {
		delete(h.channels, channel)
	}
}

func (h *Hub) deliver(event Event) {
	h.lock.RLock()
	defer h.lock.RUnlock()
	if event.Channel == Everyone {
		for s := range h.sockets {
			s.send(Event{UserChannel(s.caller.ProfileID), event.Name, event.ID})
		}
		return
	}
	for s := range h.channels[event.Channel] {
		s.send(event)
	}
}

// setListening closes the sockets when listening stops, so that their apps catch up on what is missed.
func (h *Hub) setListening(isListening bool) {
	h.lock.Lock()
	defer h.lock.Unlock()
	h.isListening = isListening
	if !isListening {
		for s := range h.sockets {
			s.end()
		}
	}
}

// IsListening tells whether sockets are being accepted.
func (h *Hub) IsListening() bool {
	h.lock.RLock()
	defer h.lock.RUnlock()
	return h.isListening
}

// CountSockets tells how many sockets are open.
func (h *Hub) CountSockets() int {
	h.lock.RLock()
	defer h.lock.RUnlock()
	return len(h.sockets)
}
