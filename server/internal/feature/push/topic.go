package push

import (
	"github.com/danielgtaylor/huma/v2"

	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
)

// Topic is what one switch covers, and a channel on Android.
type Topic string

const (
	messages      Topic = "messages"
	replies       Topic = "replies"
	mentions      Topic = "mentions"
	announcements Topic = "announcements"
	tasks         Topic = "tasks"
	grades        Topic = "grades"
	reminders     Topic = "reminders"
	recruits      Topic = "recruits"
	account       Topic = "account"
	staffWork     Topic = "staff"
)

var topics = []Topic{messages, replies, mentions, announcements, tasks, grades, reminders, recruits, account, staffWork}

var topicOf = map[notification.Type]Topic{
	notification.Message:        messages,
	notification.Reply:          replies,
	notification.Mention:        mentions,
	notification.Announcement:   announcements,
	notification.Task:           tasks,
	notification.Recommendation: tasks,
	notification.Grade:          grades,
	notification.Certificate:    grades,
	notification.Meeting:        reminders,
	notification.Recruit:        recruits,
	notification.Approval:       account,
	notification.Warning:        account,
	notification.SignUp:         staffWork,
	notification.Submission:     staffWork,
	notification.Report:         staffWork,
}

// Schema implements huma.SchemaProvider.
func (Topic) Schema(huma.Registry) *huma.Schema { return api.Enum(topics...) }
