package push

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"slices"
	"strings"
	"time"

	"ttc/internal/feature/notification"
	"ttc/internal/feature/push/store"
	"ttc/internal/platform/expo"
)

// JSON spends at most six bytes on a character, so these keep a message within the service's 4,096.
const (
	maxTitle = 100
	maxBody  = 400
)

const longestLife = 24 * time.Hour

// shortLives are for reminders, which would be wrong if they came late.
var shortLives = map[notification.Outcome]time.Duration{notification.Soon: 15 * time.Minute, notification.DayAhead: time.Hour}

// wordsJSON is copied from the app's catalogues by `npm run generate`.
//
//go:embed words.gen.json
var wordsJSON []byte

var words = func() (byLanguage map[string]map[string]string) {
	if err := json.Unmarshal(wordsJSON, &byLanguage); err != nil {
		panic(err)
	}
	return byLanguage
}()

// compose words a push, unless its reader has turned the topic off or it is too late for it.
func compose(row store.ListDeliverableRow, now time.Time) (expo.Message, bool) {
	topic := topicOf[notification.Type(row.Type)]
	life := row.CreatedAt.Add(cmp.Or(shortLives[notification.Outcome(row.Outcome)], longestLife)).Sub(now)
	if life < time.Second || slices.Contains(row.Muted, string(topic)) {
		return expo.Message{}, false
	}
	said := words[row.Language]
	name := cmp.Or(row.ActorName, said["community.hiddenMember"])
	sentence := said[strings.TrimSuffix("notification."+row.Type+"."+row.Outcome, ".")]
	message := expo.Message{
		To: row.Token, TTL: int(life.Seconds()), Priority: "high", Sound: "default", ChannelID: string(topic), ThreadID: string(topic),
		Body: clip(strings.NewReplacer("{name}", isolate(name), "{subject}", isolate(row.Subject)).Replace(sentence), maxBody),
		Data: map[string]string{"id": row.NotificationID.String(), "type": row.Type, "targetId": row.TargetID.String()},
		// A repeat after a lost answer replaces the first.
		Tag: row.NotificationID.String(),
	}
	if topic == messages || topic == reminders {
		message.Tag = row.TargetID.String() // the latest word of a conversation or an event replaces the one before
	}
	message.CollapseID = message.Tag
	if row.Preview != "" {
		message.Title, message.Body = clip(name, maxTitle), clip(row.Preview, maxBody)
	}
	return message, true
}

// isolate keeps a name or title in its own direction inside a sentence.
func isolate(text string) string { return "\u2068" + text + "\u2069" }

func clip(text string, most int) string {
	if characters := []rune(text); len(characters) > most {
		return string(characters[:most-1]) + "…"
	}
	return text
}
