package notification

import (
	"slices"

	"github.com/danielgtaylor/huma/v2"

	"ttc/internal/platform/api"
)

// Type says what happened, and so what the target is.
type Type string

// The types of notification, each with its target.
const (
	Approval     Type = "approval"     // the profile
	Grade        Type = "grade"        // the lesson
	Certificate  Type = "certificate"  // the course
	Announcement Type = "announcement" // the post
	Warning      Type = "warning"      // the decision
	Meeting      Type = "event"        // the event
	SignUp       Type = "signup"       // the profile, for staff
	Submission   Type = "submission"   // the assignment, for staff
	Report       Type = "report"       // the case, for staff

	Reply          Type = "reply"          // the post
	Mention        Type = "mention"        // the post
	Message        Type = "message"        // the conversation
	Task           Type = "task"           // the task
	Recommendation Type = "recommendation" // the course
	Recruit        Type = "recruit"        // the profile
)

var (
	// official types are the team's own word, and arrive despite a block.
	official = []Type{Approval, Grade, Certificate, Announcement, Warning, Meeting, SignUp, Submission, Report}
	personal = []Type{Reply, Mention, Message, Task, Recommendation, Recruit}
)

// Schema implements huma.SchemaProvider.
func (Type) Schema(huma.Registry) *huma.Schema { return api.Enum(slices.Concat(official, personal)...) }

// Outcome tells apart the notifications of one type.
type Outcome string

// The outcomes of an approval, a grade, a moderator's decision and an event.
const (
	Approved Outcome = "approved"
	Rejected Outcome = "rejected"

	Graded Outcome = "graded"
	Redo   Outcome = "redo"

	Warned     Outcome = "warned"
	Hidden     Outcome = "hidden"
	Restored   Outcome = "restored"
	Reinstated Outcome = "reinstated"

	Changed   Outcome = "changed"
	Cancelled Outcome = "cancelled"
	DayAhead  Outcome = "day_ahead"
	Soon      Outcome = "soon"
)

// Schema implements huma.SchemaProvider.
func (Outcome) Schema(huma.Registry) *huma.Schema {
	return api.Enum(Approved, Rejected, Graded, Redo, Warned, Hidden, Restored, Reinstated, Changed, Cancelled, DayAhead, Soon)
}
