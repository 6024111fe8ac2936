package push_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/push"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

func TestApplicantsHearTheDecisionInTheirLanguage(t *testing.T) {
	w := newWorld(t)
	owner, welcome, rejected := w.Owner(), w.Pending(JSON{"language": "ar"}), w.Pending()
	phones := []string{register(welcome), register(rejected)}
	owner.Post("/staff/members/"+welcome.ID.String()+"/approve", nil).OK()
	owner.Post("/staff/members/"+rejected.ID.String()+"/reject", JSON{"reason": "Unknown"}).OK()

	pushed := w.pushed()
	require.Equal(t, phones, tokens(pushed))
	assert.Equal(t, []string{"أهلًا بك! قُبل طلب انضمامك.", "Your request was rejected."}, bodies(pushed))
	listed := apptest.Items[notification.Notification](welcome, "/notifications")[0]
	assert.Equal(t, map[string]string{"id": listed.ID.String(), "type": "approval", "targetId": welcome.ID.String()}, pushed[0].Data)
	assert.Empty(t, w.pushed())
}

func TestEveryTypeHasASwitchAndWordsInEveryLanguage(t *testing.T) {
	w := newWorld(t)
	outcomes := map[notification.Type][]notification.Outcome{
		notification.Approval: {notification.Approved, notification.Rejected},
		notification.Grade:    {notification.Graded, notification.Redo},
		notification.Warning:  {notification.Warned, notification.Hidden, notification.Restored, notification.Reinstated},
		notification.Meeting:  {notification.Changed, notification.Cancelled, notification.DayAhead, notification.Soon},
	}
	var readers []*apptest.Client
	for _, language := range api.Languages {
		reader, _ := w.reader(JSON{"language": language})
		readers = append(readers, reader)
	}
	var switches []string
	for _, each := range apptest.As[push.PushSettings](w.Owner().Get("/push/settings")).Topics {
		switches = append(switches, string(each.Topic))
	}
	conversations := db.Convert(readers, w.Owner().ConversationWith)
	for _, name := range notification.Type("").Schema(nil).Enum {
		kind := notification.Type(name.(string))
		if outcomes[kind] == nil {
			outcomes[kind] = []notification.Outcome{""}
		}
		for _, outcome := range outcomes[kind] {
			cause := func() {
				if kind != notification.Message {
					w.tell(notification.Event{Type: kind, Outcome: outcome, ActorID: w.Owner().ID, Subject: "Title"}, readers...)
					return
				}
				for _, conversation := range conversations {
					w.Owner().Say(conversation, "Hello")
				}
			}
			cause()
			pushed, wordings := w.pushed(), map[string]bool{}
			require.Len(t, pushed, len(readers), kind)
			for _, message := range pushed {
				assert.Regexp(t, `^[^{}]+$`, message.Body, "%s %s", kind, outcome)
				wordings[message.Body] = true
			}
			assert.Len(t, wordings, len(readers), "%s %s", kind, outcome)

			require.Contains(t, switches, pushed[0].ChannelID, kind)
			readers[0].Put("/push/topics/"+pushed[0].ChannelID, JSON{"on": false}).OK()
			cause()
			assert.Len(t, w.pushed(), len(readers)-1, kind)
			readers[0].Put("/push/topics/"+pushed[0].ChannelID, JSON{"on": true}).OK()
		}
	}
}

func TestSwitchesSetAtOnceAllHold(t *testing.T) {
	w := newWorld(t)
	member := w.Member()
	before := apptest.As[push.PushSettings](member.Get("/push/settings"))
	assert.Equal(t, []any{true, false, 9}, []any{before.Available, before.Preview, len(before.Topics)})
	apptest.Parallel(len(before.Topics), func(i int) any {
		assert.True(t, before.Topics[i].On)
		return member.Put("/push/topics/"+string(before.Topics[i].Topic), JSON{"on": i == 0}).OK()
	})
	for i, each := range apptest.As[push.PushSettings](member.Get("/push/settings")).Topics {
		assert.Equal(t, i == 0, each.On, each.Topic)
	}
	member.Put("/push/topics/gossip", JSON{"on": false}).Invalid("topic", fault.BadValue)
	for _, token := range []string{"abc", "ExponentPushToken[]", "ExponentPushToken[a b]", "ExponentPushToken[a]b]"} {
		member.Put("/push/phone", JSON{"token": token}).Invalid("token", fault.BadValue)
	}
}

func TestEachMessagePushesInPlaceOfTheLastAndShowsItsTextOnlyIfAsked(t *testing.T) {
	w := newWorld(t)
	reader, _ := w.reader()
	sender, _ := w.reader(JSON{"displayName": "Zoé {subject}"})
	conversation := sender.ConversationWith(reader)
	first := sender.Say(conversation, "private")
	sender.Post(conversation+"/messages", JSON{"id": first.ID, "text": "private"}).OK()
	assert.Equal(t, 1, w.count("pushes"), "a repeat queues nothing")
	one := w.pushed()
	assert.Equal(t, []string{"Zoé {subject} sent you a message."}, bodies(one))
	assert.NotContains(t, fmt.Sprint(one), "private")

	reader.Put("/push/preview", JSON{"on": true}).OK()
	sender.Say(conversation, "second")
	sender.Say(conversation, "third")
	two := w.pushed()
	require.Equal(t, []string{"third"}, bodies(two))
	assert.Equal(t, "Zoé {subject}", two[0].Title)
	assert.Equal(t, "/conversations/"+two[0].Data["targetId"], conversation)
	assert.Equal(t, []string{one[0].Data["targetId"], one[0].Data["targetId"]}, []string{two[0].Tag, two[0].CollapseID})

	for _, heavy := range []string{"😀", "<", "ع"} {
		sender.Say(conversation, strings.Repeat(heavy, 2000))
		assert.Equal(t, []string{strings.Repeat(heavy, 399) + "…"}, bodies(w.pushed()))
	}
}

func TestWhatChangesBeforeSendingStopsThePush(t *testing.T) {
	type scene struct {
		world
		reader, author *apptest.Client
		conversation   string
		message, post  uuid.UUID
	}
	for name, c := range map[string]struct {
		change func(scene)
		left   []string
	}{
		"nothing":            {func(scene) {}, []string{"message", "mention"}},
		"I block":            {func(s scene) { s.reader.Block(s.author) }, nil},
		"I am blocked":       {func(s scene) { s.author.Block(s.reader) }, nil},
		"I report a message": {func(s scene) { s.reader.Report(access.Message, s.message).OK() }, []string{"mention"}},
		"I report a post":    {func(s scene) { s.reader.Report(access.Post, s.post).OK() }, []string{"message"}},
		"staff hide all":     {func(s scene) { s.Owner().Decide("hide_all", access.Profile, s.author.ID).OK() }, nil},
		"a post is deleted":  {func(s scene) { s.author.Delete("/posts/" + s.post.String()).OK() }, []string{"message"}},
		"I read the thread":  {func(s scene) { s.reader.Post(s.conversation+"/read", JSON{"upTo": 1}).OK() }, []string{"mention"}},
		"I read all":         {func(s scene) { s.reader.Post("/notifications/read", nil).OK() }, nil},
		"I am suspended":     {func(s scene) { s.Suspend(s.reader) }, nil},
		"I turn push off":    {func(s scene) { s.reader.Delete("/push/phone").OK() }, nil},
		"my sign-in expires": {func(s scene) { s.Exec("UPDATE sessions SET expires_at = $1", s.Clock.Now().Add(-time.Second)) }, nil},
		"I sign out": {func(s scene) {
			s.Anonymous().Post("/auth/signout", JSON{"refreshToken": s.reader.Tokens().RefreshToken}).OK()
			assert.Zero(s.t, s.count("push_devices"))
		}, nil},
		"the author is deleted": {func(s scene) { s.Exec("DELETE FROM accounts WHERE email = $1", s.author.Email) }, nil},
	} {
		t.Run(name, func(t *testing.T) {
			w := newWorld(t)
			s := scene{world: w, author: w.Member(), post: uuid.New()}
			s.reader, _ = w.reader()
			s.reader.Put("/push/preview", JSON{"on": true}).OK()
			s.conversation = s.author.ConversationWith(s.reader)
			s.message = s.author.Say(s.conversation, "Hello").ID
			s.author.Post("/posts", JSON{"id": s.post, "text": "@" + s.reader.Name, "mentionIds": []uuid.UUID{s.reader.ID}}).OK()
			c.change(s)
			var types []string
			for _, message := range w.pushed() {
				types = append(types, message.Data["type"])
			}
			assert.Equal(t, c.left, types)
			assert.Equal(t, len(c.left), w.count("pushes"))
		})
	}
}

func TestAReportedMessageIsNotPreviewedThroughItsConversation(t *testing.T) {
	w := newWorld(t)
	reader, _ := w.reader()
	reader.Put("/push/preview", JSON{"on": true}).OK()
	sender := w.Member()
	conversation := sender.ConversationWith(reader)
	sender.Say(conversation, "kind")
	reader.Report(access.Message, sender.Say(conversation, "rude").ID).OK()
	assert.Equal(t, []string{"kind"}, bodies(w.pushed()))

	reader.Report(access.Profile, sender.ID).OK()
	sender.Say(conversation, "again")
	pushed := w.pushed()
	require.Len(t, pushed, 1)
	assert.Equal(t, "Hidden member", pushed[0].Title)
}

func TestARolledBackCauseQueuesNothing(t *testing.T) {
	w := newWorld(t)
	reader, _ := w.reader()
	failure := errors.New("late failure")
	require.ErrorIs(t, db.Transact(t.Context(), w.Pool, func(tx pgx.Tx) error {
		require.NoError(t, w.Notifications.Send(t.Context(), tx, announcement, reader.ID))
		assert.Empty(t, w.pushed())
		return failure
	}), failure)
	assert.Empty(t, w.pushed())
}

func TestATokenFollowsWhoeverIsSignedInOnThePhone(t *testing.T) {
	w := newWorld(t)
	first, phone := w.reader()
	signIn := w.Anonymous().Post("/auth/signin", JSON{"email": first.Email, "password": apptest.Password})
	onTablet := w.WithToken(apptest.As[auth.Tokens](signIn).AccessToken)
	apptest.Parallel(4, func(int) string { return register(onTablet) })
	tablet := register(onTablet)
	w.tell(announcement, first)
	assert.ElementsMatch(t, []string{phone, tablet}, tokens(w.pushed()))

	next := w.Member()
	w.tell(announcement, first)
	next.Put("/push/phone", JSON{"token": phone}).OK()
	assert.Equal(t, []string{tablet}, tokens(w.pushed()))
	w.tell(announcement, next)
	assert.Equal(t, []string{phone}, tokens(w.pushed()))
}

func TestWithoutAServiceAllElseWorksAndTheOutboxEmpties(t *testing.T) {
	t.Parallel()
	w := world{Env: apptest.New(t), t: t}
	reader, _ := w.reader()
	assert.False(t, apptest.As[push.PushSettings](reader.Get("/push/settings")).Available)
	w.Owner().Say(w.Owner().ConversationWith(reader), "Hello")
	require.NoError(t, w.after(time.Hour))
	assert.Equal(t, 1, w.count("pushes"))
	require.NoError(t, w.after(24*time.Hour))
	assert.Zero(t, w.count("pushes"))
}
