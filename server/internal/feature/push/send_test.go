package push_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/expo/expotest"
)

func TestALargeTeamIsReachedOnceInBatchesWithinTheRateByThreeInstances(t *testing.T) {
	w := newWorld(t)
	const phones = 1250
	w.Owner()
	w.Exec(`WITH a AS (INSERT INTO accounts (id, email, password_hash) SELECT gen_random_uuid(), i, '' FROM generate_series(1, $1) i RETURNING id),
		p AS (INSERT INTO profiles (id, auth_uid, display_name, language, status, role, sponsor_code, created_at)
			SELECT id, id, 'N', 'fr', 'approved', 'member', id, now() FROM a),
		s AS (INSERT INTO sessions (id, account_id, family_hash, current_hash, expires_at) SELECT id, id, uuid_send(id), '', now() + '9 days' FROM a)
		INSERT INTO push_devices SELECT id, id, 'ExponentPushToken[' || id || ']', now() FROM a`, phones)
	w.Exec(`INSERT INTO notifications (profile_id, type, target_id, source_id, subject, outcome, created_at)
		SELECT profile_id, 'announcement', profile_id, profile_id, '', '', now() FROM push_devices`)
	reader, phone := w.reader()
	w.Owner().Say(w.Owner().ConversationWith(reader), "Hello")
	w.Clock.Advance(3 * time.Second)

	for _, err := range apptest.Parallel(3, func(int) error { return app.New(w.Config).Chores.RunOnce(t.Context()) }) {
		require.NoError(t, err)
	}
	reached := tokens(w.take())
	assert.Less(t, slices.Index(reached, phone), 100, "a message does not wait for the announcement")
	assert.Len(t, reached, phones+1)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(reached))), phones+1)
	full := expotest.Request{Operation: "send", Items: 100, Status: 200}
	assert.Equal(t, append(slices.Repeat([]expotest.Request{full}, 12), expotest.Request{Operation: "send", Items: 51, Status: 200}), w.requests())

	require.NoError(t, w.after(14*time.Minute))
	assert.Empty(t, w.requests())
	require.NoError(t, w.after(time.Minute))
	assert.Equal(t, []expotest.Request{{Operation: "getReceipts", Items: 1000, Status: 200}, {Operation: "getReceipts", Items: 251, Status: 200}}, w.requests())
	assert.Zero(t, w.count("pushes"))
}

func TestABusyOrBrokenServiceIsLeftAloneForLongerEachTime(t *testing.T) {
	for _, status := range []int{http.StatusTooManyRequests, http.StatusBadGateway} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			w := newWorld(t)
			reader, phone := w.reader()
			w.expo.With(func(s *expotest.State) { s.Outage = status })
			w.tell(announcement, reader)
			pause := func() float64 {
				return apptest.Scalar[time.Time](w.Env, "SELECT paused_until FROM push_sender").Sub(w.Clock.Now()).Seconds()
			}
			for _, seconds := range []float64{2, 4, 8, 16, 32, 64, 128, 256, 300, 300} {
				require.Error(t, w.after(6*time.Minute))
				assert.InDelta(t, seconds*0.75, pause(), seconds*0.25+1)
			}
			assert.Len(t, w.requests(), 10)
			w.expo.With(func(s *expotest.State) { s.Outage = 0 })
			w.tell(announcement, reader)
			require.NoError(t, w.after(4*time.Minute))
			assert.Empty(t, w.requests(), "a new push waits too")
			require.NoError(t, w.after(time.Minute))
			assert.Equal(t, []string{phone, phone}, tokens(w.take()))
			assert.Zero(t, apptest.Scalar[int](w.Env, "SELECT failures FROM push_sender"))
		})
	}
}

func TestALateReminderIsDropped(t *testing.T) {
	w := newWorld(t)
	reader, _ := w.reader()
	for _, outcome := range []notification.Outcome{notification.Soon, notification.DayAhead} {
		w.tell(notification.Event{Type: notification.Meeting, Outcome: outcome, Subject: "Call"}, reader)
	}
	w.Clock.Advance(20 * time.Minute)
	pushed := w.pushed()
	require.Equal(t, []string{"Reminder: “Call” starts in 24 hours"}, bodies(pushed))
	assert.InDelta(t, 40*60, pushed[0].TTL, 60)
}

func TestAnUnregisteredPhoneIsForgottenUnlessItCameBack(t *testing.T) {
	w := newWorld(t)
	a, byTicket := w.reader()
	b, byReceipt := w.reader()
	c, back := w.reader()
	w.expo.With(func(s *expotest.State) {
		s.TicketErrors[byTicket] = "DeviceNotRegistered"
		s.ReceiptErrors[byReceipt], s.ReceiptErrors[back], s.HoldReceipts = "DeviceNotRegistered", "DeviceNotRegistered", true
	})
	kept := func() []string { return apptest.Scalar[[]string](w.Env, "SELECT array_agg(token) FROM push_devices") }
	w.tell(announcement, a, b, c)
	w.pushed()
	assert.ElementsMatch(t, []string{byReceipt, back}, kept())
	c.Put("/push/phone", JSON{"token": back}).OK()

	require.NoError(t, w.after(15*time.Minute))
	w.expo.With(func(s *expotest.State) { s.HoldReceipts, s.Outage = false, http.StatusServiceUnavailable })
	require.Error(t, w.after(15*time.Minute))
	assert.Len(t, kept(), 2)
	w.expo.With(func(s *expotest.State) { s.Outage = 0 })
	require.NoError(t, w.after(15*time.Minute))
	assert.Equal(t, []string{back}, kept())
	assert.Zero(t, w.count("pushes"))
}

func TestReceiptsRetryAFloodedPhoneAndLogBadCredentials(t *testing.T) {
	w := newWorld(t)
	a, flooded := w.reader()
	b, broken := w.reader()
	w.expo.With(func(s *expotest.State) {
		s.ReceiptErrors[flooded], s.ReceiptErrors[broken] = "MessageRateExceeded", "InvalidCredentials"
	})
	w.tell(announcement, a, b)
	assert.Empty(t, w.pushed())
	w.expo.With(func(s *expotest.State) { clear(s.ReceiptErrors) })
	require.EqualError(t, w.after(15*time.Minute), "pushes were not delivered: [InvalidCredentials]")
	assert.Empty(t, w.pushed())
	w.Clock.Advance(30 * time.Second)
	assert.Equal(t, []string{flooded}, tokens(w.pushed()))
	assert.Equal(t, 2, w.count("push_devices"))
}

func TestAWrongAccessTokenIsLoggedAndLosesNothing(t *testing.T) {
	w := newWorld(t)
	reader, phone := w.reader()
	w.expo.With(func(s *expotest.State) { s.AccessToken = "renewed" })
	w.tell(announcement, reader)
	require.ErrorContains(t, w.after(time.Second), "401 UNAUTHORIZED")
	w.expo.With(func(s *expotest.State) { s.AccessToken = "secret" })
	w.Clock.Advance(30 * time.Second)
	assert.Equal(t, []string{phone}, tokens(w.pushed()))
}

func TestATokenOfAnotherProjectCostsNobodyTheirPush(t *testing.T) {
	w := newWorld(t)
	a, first := w.reader()
	b, foreign := w.reader()
	c, last := w.reader()
	w.expo.With(func(s *expotest.State) { s.Foreign, s.TicketErrors[foreign] = []string{foreign}, "DeviceNotRegistered" })
	w.tell(announcement, a, b, c)
	assert.ElementsMatch(t, []string{first, last}, tokens(w.pushed()))
	assert.ElementsMatch(t, []string{first, last}, apptest.Scalar[[]string](w.Env, "SELECT array_agg(token) FROM push_devices"))
}
