package apptest

import (
	"context"
	"net/http/httptest"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/platform/live"
)

// patience bounds a wait for something that must happen.
const patience = 30 * time.Second

// GoLive starts carrying live events, until the test ends.
func (e *Env) GoLive() *Env {
	ended := make(chan struct{})
	go func() {
		defer close(ended)
		e.Live.Run(e.t.Context())
	}()
	e.t.Cleanup(func() { <-ended })
	require.Eventually(e.t, e.Live.IsListening, patience, 5*time.Millisecond)
	return e
}

// AnotherInstance is a second server on the same database.
func (e *Env) AnotherInstance() *Env {
	other := *e
	other.App = app.New(e.Config)
	other.server = httptest.NewServer(other.Handler)
	other.URL = other.server.URL
	e.t.Cleanup(other.server.Close)
	return &other
}

// Socket is one person's connection to /ws.
type Socket struct {
	env     *Env
	conn    *websocket.Conn
	channel string
}

// Dial attempts the handshake, and gives its status.
func (e *Env) Dial(accessToken string) (*websocket.Conn, int) {
	e.t.Helper()
	conn, response, err := websocket.Dial(e.t.Context(), e.URL+"/ws", &websocket.DialOptions{Subprotocols: []string{"ttc", "bearer." + accessToken}}) //nolint:bodyclose // Dial closes it
	require.NotNil(e.t, response, "%v", err)
	if conn != nil {
		e.t.Cleanup(func() { _ = conn.CloseNow() })
	}
	return conn, response.StatusCode
}

// Connect opens a socket, which hears the person's own channel.
func (e *Env) Connect(person *Client) *Socket {
	e.t.Helper()
	conn, status := e.Dial(person.Tokens().AccessToken)
	require.NotNil(e.t, conn, "the handshake answered %d", status)
	socket := &Socket{e, conn, live.UserChannel(person.ID)}
	require.Equal(e.t, live.Event{Channel: socket.channel, Name: "subscribed"}, socket.Next())
	return socket
}

func (s *Socket) read() (event live.Event, err error) {
	ctx, cancel := context.WithTimeout(s.env.t.Context(), patience)
	defer cancel()
	for err == nil && (event.Name == "" || event.Name == "ping") {
		err = wsjson.Read(ctx, s.conn, &event)
	}
	require.NoError(s.env.t, ctx.Err(), "the socket stayed silent")
	return event, err
}

// Next waits for an event.
func (s *Socket) Next() live.Event {
	s.env.t.Helper()
	event, err := s.read()
	require.NoError(s.env.t, err)
	return event
}

// Drain gives the events of everything done so far through this instance, by sending a marker after them.
func (s *Socket) Drain(through *Env) []live.Event {
	s.env.t.Helper()
	marker := live.Event{Channel: s.channel, Name: "marker", ID: uuid.New()}
	through.Live.Publish(marker)
	var events []live.Event
	for event := s.Next(); event != marker; event = s.Next() {
		events = append(events, event)
	}
	return events
}

// Subscribe asks for a channel, and tells whether it was granted.
func (s *Socket) Subscribe(channel string) bool {
	s.env.t.Helper()
	require.NoError(s.env.t, wsjson.Write(s.env.t.Context(), s.conn, JSON{"subscribe": channel}))
	for {
		if event := s.Next(); event.Channel == channel && (event.Name == "subscribed" || event.Name == "refused") {
			return event.Name == "subscribed"
		}
	}
}

// AwaitEnd requires the server to close the socket.
func (s *Socket) AwaitEnd() {
	s.env.t.Helper()
	for {
		if _, err := s.read(); err != nil {
			return
		}
	}
}
