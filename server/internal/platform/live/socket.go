package live

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

const (
	protocol = "ttc"
	// A browser can set no header on a socket, so the token comes as a second subprotocol.
	tokenPrefix = "bearer."

	maxSocketsPerPerson  = 20
	maxChannelsPerSocket = 20
	maxRequestBytes      = 256
	maxQueuedEvents      = 64
	writeTimeout         = 10 * time.Second
	// Browsers hide protocol pings, and the app needs a sign of life.
	heartbeat = 25 * time.Second
)

// Gate decides who may connect, and to what.
type Gate struct {
	Authenticate api.Authenticator
	// MayJoin is asked for each subscription but the caller's own channel.
	MayJoin func(ctx context.Context, caller api.Caller, channel string) (bool, error)
}

type socket struct {
	caller   api.Caller
	queue    chan *Event // pointers, since most of each queue stays empty
	end      context.CancelFunc
	channels map[string]struct{} // under the hub's lock
}

// send drops a socket that cannot keep up. Its app connects again and catches up.
func (s *socket) send(event Event) {
	select {
	case s.queue <- &event:
	default:
		s.end()
	}
}

// Handler serves the socket to approved members.
func (h *Hub) Handler(gate Gate) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		caller, err := gate.Authenticate(r.Context(), tokenOf(r))
		if err == nil && !caller.Has(api.Member) {
			err = fault.Forbidden
		}
		if err != nil {
			api.WriteError(w, r, err)
			return
		}
		ctx, end := context.WithCancel(context.Background())
		s := &socket{caller, make(chan *Event, maxQueuedEvents), end, map[string]struct{}{}}
		if !h.add(s) {
			end()
			api.WriteError(w, r, fault.Unavailable)
			return
		}
		// No cookie opens the socket, so its origin doesn't matter.
		conn, err := websocket.Accept(withSmallBuffers{w}, r, &websocket.AcceptOptions{Subprotocols: []string{protocol}, InsecureSkipVerify: true})
		if err != nil {
			end()
			h.remove(s)
			return
		}
		// Returning frees the request, and the deep stack that served it.
		go h.read(ctx, conn, s, gate)
		go h.write(ctx, conn, s)
	}
}

func tokenOf(r *http.Request) string {
	for offered := range strings.SplitSeq(strings.Join(r.Header.Values("Sec-WebSocket-Protocol"), ","), ",") {
		if token, found := strings.CutPrefix(strings.TrimSpace(offered), tokenPrefix); found {
			return token
		}
	}
	return ""
}

func (h *Hub) read(ctx context.Context, conn *websocket.Conn, s *socket, gate Gate) {
	defer s.end()
	conn.SetReadLimit(maxRequestBytes)
	for {
		var request struct{ Subscribe, Unsubscribe string }
		if wsjson.Read(ctx, conn, &request) != nil {
			return
		}
		if request.Subscribe == "" {
			h.unsubscribe(s, request.Unsubscribe)
			continue
		}
		isAllowed := request.Subscribe == UserChannel(s.caller.ProfileID)
		if !isAllowed {
			var err error
			if isAllowed, err = gate.MayJoin(ctx, s.caller, request.Subscribe); err != nil {
				return
			}
		}
		if !isAllowed || !h.subscribe(s, request.Subscribe) {
			s.send(Event{Channel: request.Subscribe, Name: "refused"})
		}
	}
}

func (h *Hub) write(ctx context.Context, conn *websocket.Conn, s *socket) {
	defer h.remove(s)
	defer s.end()
	for ticks := time.Tick(heartbeat); ; {
		event := &Event{Name: "ping"}
		select {
		case <-ctx.Done():
			_ = conn.CloseNow()
			return
		case event = <-s.queue:
		case <-ticks:
		}
		writing, stop := context.WithTimeout(ctx, writeTimeout)
		if wsjson.Write(writing, conn, event) != nil {
			s.end()
		}
		stop()
	}
}

// CloseEnded closes the sockets of the sessions that findEnded picks out.
func (h *Hub) CloseEnded(ctx context.Context, findEnded func(context.Context, []uuid.UUID) ([]uuid.UUID, error)) error {
	bySession := map[uuid.UUID][]*socket{}
	var sessions []uuid.UUID
	h.lock.RLock()
	for s := range h.sockets {
		bySession[s.caller.SessionID] = append(bySession[s.caller.SessionID], s)
		sessions = append(sessions, s.caller.SessionID)
	}
	h.lock.RUnlock()
	if len(sessions) == 0 {
		return nil
	}
	ended, err := findEnded(ctx, sessions)
	for _, session := range ended {
		for _, s := range bySession[session] {
			s.end()
		}
	}
	return err
}
