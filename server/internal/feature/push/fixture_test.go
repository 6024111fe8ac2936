package push_test

import (
	"crypto/rand"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/db"
	"ttc/internal/platform/expo"
	"ttc/internal/platform/expo/expotest"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

// world is a server that pushes to a stand-in of its own.
type world struct {
	*apptest.Env
	t    *testing.T
	expo *expotest.Service
}

func newWorld(t *testing.T) world {
	t.Parallel()
	service := expotest.New()
	service.With(func(s *expotest.State) { s.AccessToken = "secret" })
	server := httptest.NewServer(service)
	t.Cleanup(server.Close)
	return world{apptest.New(t, func(c *app.Config) { c.Phone.PushURL, c.Phone.PushAccessToken = expo.Address(server.URL), "secret" }), t, service}
}

func register(person *apptest.Client) (token string) {
	token = "ExponentPushToken[" + rand.Text() + "]"
	person.Put("/push/phone", JSON{"token": token}).OK()
	return token
}

// reader is a member with a phone.
func (w world) reader(changes ...JSON) (*apptest.Client, string) {
	person := w.Member(changes...)
	return person, register(person)
}

func (w world) after(wait time.Duration) error {
	w.Clock.Advance(wait)
	return w.Chores.RunOnce(w.t.Context())
}

func (w world) take() (delivered []expotest.Message) {
	w.expo.With(func(s *expotest.State) { delivered, s.Delivered = s.Delivered, nil })
	return delivered
}

// pushed does what is due in the next seconds, and gives what reached the phones.
func (w world) pushed() []expotest.Message {
	w.t.Helper()
	require.NoError(w.t, w.after(3*time.Second))
	return w.take()
}

func (w world) requests() (requests []expotest.Request) {
	w.expo.With(func(s *expotest.State) { requests, s.Requests = s.Requests, nil })
	return requests
}

func (w world) count(table string) int {
	return apptest.Scalar[int](w.Env, "SELECT count(*) FROM "+table)
}

func (w world) tell(event notification.Event, readers ...*apptest.Client) {
	w.t.Helper()
	event.TargetID = uuid.New()
	require.NoError(w.t, db.Transact(w.t.Context(), w.Pool, func(tx pgx.Tx) error {
		return w.Notifications.Send(w.t.Context(), tx, event, db.Convert(readers, func(c *apptest.Client) uuid.UUID { return c.ID })...)
	}))
}

var announcement = notification.Event{Type: notification.Announcement}

var plain = strings.NewReplacer("\u2068", "", "\u2069", "")

func bodies(messages []expotest.Message) []string {
	return db.Convert(messages, func(m expotest.Message) string { return plain.Replace(m.Body) })
}

func tokens(messages []expotest.Message) []string {
	return db.Convert(messages, func(m expotest.Message) string { return m.To })
}
