package chat_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/chat"
	"ttc/internal/feature/home"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func pair(t *testing.T) (env *apptest.Env, ana, ben *apptest.Client, conversation string) {
	env = apptest.New(t)
	ana, ben = env.Member(), env.Member()
	ana.Post("/notifications/read", nil).OK()
	ben.Post("/notifications/read", nil).OK()
	return env, ana, ben, ana.ConversationWith(ben)
}

func TestAPairHasOneConversationWhoeverOpensIt(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	people := []*apptest.Client{env.Member(), env.Member()}
	opened := apptest.Parallel(10, func(i int) string { return people[i%2].ConversationWith(people[1-i%2]) })
	for _, path := range opened {
		assert.Equal(t, opened[0], path)
	}
	assert.Empty(t, apptest.Items[JSON](people[0], "/conversations"), "it is listed from its first message")
	for _, unreachable := range []*apptest.Client{people[0], env.Pending(), env.Suspended()} {
		people[0].Post("/conversations", JSON{"memberId": unreachable.ID}).Fails(http.StatusNotFound, "not_found")
	}
}

func TestOnlyTheRecipientMarksReadAndOnlyWhatWasShown(t *testing.T) {
	t.Parallel()
	_, ana, ben, conversation := pair(t)
	for i := range 3 {
		ana.Say(conversation, fmt.Sprint("Hello ", i+1))
	}
	assert.Equal(t, home.Badges{Messages: 3, Notifications: 1}, ben.Badges(), "one notification for the conversation")
	apptest.Items[JSON](ben, conversation+"/messages")
	ana.Post(conversation+"/read", JSON{"upTo": 3}).OK()
	assert.Equal(t, 3, ben.Badges().Messages, "neither fetching nor the sender reads them")

	ben.Post(conversation+"/read", JSON{"upTo": 2}).OK()
	assert.Equal(t, home.Badges{Messages: 1, Notifications: 1}, ben.Badges())
	assert.EqualValues(t, 2, apptest.As[chat.Conversation](ana.Get(conversation)).PeerReadUpTo)
	messages := apptest.Items[chat.Message](ana, conversation+"/messages")
	assert.Equal(t, []bool{false, true, true}, []bool{messages[0].ReadAt != nil, messages[1].ReadAt != nil, messages[2].ReadAt != nil})
	row := apptest.Items[chat.ConversationSummary](ben, "/conversations")[0]
	assert.Equal(t, []any{ana.Name, int64(1), "Hello 3", false}, []any{row.Peer.DisplayName, row.Unread, row.Preview, row.IsMine})

	ben.Post(conversation+"/read", JSON{"upTo": 3}).OK()
	assert.Zero(t, ben.Badges())
	ana.Say(conversation, "Again")
	assert.Equal(t, home.Badges{Messages: 1, Notifications: 1}, ben.Badges())
}

func TestARepeatGivesTheFirstMessage(t *testing.T) {
	t.Parallel()
	_, ana, ben, conversation := pair(t)
	body := JSON{"id": uuid.New(), "text": "Once"}
	send := func(int) chat.Message { return apptest.As[chat.Message](ana.Post(conversation+"/messages", body)) }
	for _, message := range apptest.Parallel(10, send) {
		assert.EqualValues(t, 1, message.Position)
	}
	assert.Equal(t, home.Badges{Messages: 1, Notifications: 1}, ben.Badges())
	ben.Post(conversation+"/messages", body).Fails(http.StatusConflict, "conflict")
	ben.Block(ana)
	assert.Equal(t, "Once", send(0).Text, "also once the conversation has closed")
}

func TestMessagesSentAtOnceGetOneOrderThatPagesKeep(t *testing.T) {
	t.Parallel()
	_, ana, ben, conversation := pair(t)
	apptest.Parallel(40, func(i int) chat.Message { return []*apptest.Client{ana, ben}[i%2].Say(conversation, "Hi") })
	expected := int64(40)
	for cursor := ""; ; {
		found := apptest.As[page.Page[chat.Message]](ana.Get(conversation + "/messages?limit=7&cursor=" + cursor))
		for _, message := range found.Items {
			require.Equal(t, expected, message.Position)
			expected--
		}
		ben.Say(conversation, "Meanwhile")
		if cursor = found.NextCursor; cursor == "" {
			break
		}
	}
	assert.Zero(t, expected)
}

func TestLimits(t *testing.T) {
	t.Parallel()
	env, ana, _, conversation := pair(t)
	send := func(text string) *apptest.Response {
		return ana.Post(conversation+"/messages", JSON{"id": uuid.New(), "text": text})
	}
	send(strings.Repeat("😀", 2001)).Invalid("text", fault.TooLong)
	send(" \n ").Invalid("text", fault.Required)
	send(strings.Repeat("😀", 2000)).OK()
	env.Exec("UPDATE throttles SET hits = 300")
	assert.InDelta(t, 300, send("One too many").Fails(http.StatusTooManyRequests, "rate_limited").RetryAfter, 60)
	env.Clock.Set(env.Clock.Now().Add(5 * time.Minute))
	send("Later").OK()
}

func TestABlockLeavesOldChatReadOnlyAndNoBadgeLit(t *testing.T) {
	t.Parallel()
	_, ana, ben, conversation := pair(t)
	ana.Say(conversation, "Before")
	ben.Block(ana)
	assert.Zero(t, ben.Badges())
	for _, person := range []*apptest.Client{ana, ben} {
		person.Post(conversation+"/messages", JSON{"id": uuid.New(), "text": "After"}).Fails(http.StatusConflict, "conversation_closed")
		assert.Len(t, apptest.Items[JSON](person, conversation+"/messages"), 1)
		found := apptest.As[chat.Conversation](person.Get(conversation))
		assert.Equal(t, []any{false, person == ben, ""}, []any{found.IsOpen, found.IsBlocked, found.Peer.DisplayName})
	}
	ben.Post(conversation+"/read", JSON{"upTo": 1}).OK()
	assert.Zero(t, apptest.As[chat.Conversation](ana.Get(conversation)).PeerReadUpTo, "no read mark crosses a block")

	ana.Delete("/blocks/" + ben.ID.String()).OK()
	assert.False(t, apptest.As[chat.Conversation](ana.Get(conversation)).IsOpen, "only the blocker lifts it")
	ben.Delete("/blocks/" + ana.ID.String()).OK()
	ana.Say(conversation, "After")
}

func TestADeletedAccountLeavesTheOtherTheirOwnMessages(t *testing.T) {
	t.Parallel()
	env, ana, ben, conversation := pair(t)
	ana.Say(conversation, "Mine")
	ben.Say(conversation, "Theirs")
	env.Exec("DELETE FROM accounts WHERE email = $1", ben.Email)
	row := apptest.Items[chat.ConversationSummary](ana, "/conversations")[0]
	assert.Equal(t, "Mine", row.Preview)
	assert.Nil(t, row.Peer)
	assert.False(t, apptest.As[chat.Conversation](ana.Get(conversation)).IsOpen)
	assert.Zero(t, ana.Badges())
}
