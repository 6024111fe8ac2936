package calendar_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/calendar"
	"ttc/internal/platform/page"
)

func TestMain(m *testing.M) { apptest.Main(m) }

type (
	JSON   = apptest.JSON
	event  = calendar.CalendarEvent
	fields = calendar.EventFields
)

// tuesday starts at 19:00Z, five days before Paris moves its clocks.
var tuesday = fields{Title: "Team call", Kind: calendar.Meeting, VideoLink: "https://meet.example/team", Date: "2027-03-23", Time: "20:00", Minutes: 60}

type team struct {
	*apptest.Env
	t             *testing.T
	staff, member *apptest.Client
}

func newTeam(t *testing.T) team {
	t.Parallel()
	env := apptest.New(t)
	env.Clock.Set(instant("2027-03-15T12:00Z"))
	return team{env, t, env.Owner(), env.Member()}
}

const minutes = "2006-01-02T15:04Z"

func instant(text string) time.Time {
	parsed, _ := time.Parse(minutes, text)
	return parsed
}

func (c team) create(first fields, weeks int32) []event {
	c.staff.Post("/staff/events", calendar.NewEvent{ID: uuid.New(), EventFields: first, Weeks: weeks}).OK()
	return slices.DeleteFunc(c.all(), func(e event) bool { return e.Title != first.Title })
}

func (c team) list(query string) page.Page[event] {
	return apptest.As[page.Page[event]](c.member.Get("/events?" + query))
}

func (c team) all() []event { return c.list("from=2001-01-01T00:00:00Z&limit=100").Items }

func (c team) get(e event) event { return apptest.As[event](c.member.Get("/events/" + e.ID.String())) }

func staffPath(e event) string { return "/staff/events/" + e.ID.String() }

func bookingPath(e event) string { return "/events/" + e.ID.String() + "/booking" }

func (c team) book(who *apptest.Client, events ...event) {
	for _, e := range events {
		who.Put(bookingPath(e), nil).OK()
	}
}

// draft opens the editor, and gives what saving it would send.
func (c team) draft(e event, following bool, change func(*fields)) calendar.EventEdit {
	loaded := apptest.As[calendar.StaffEvent](c.staff.Get(staffPath(e))).Fields
	edit := calendar.EventEdit{Loaded: loaded, Edited: loaded, Following: following}
	change(&edit.Edited)
	return edit
}

func (c team) edit(e event, following bool, change func(*fields)) {
	c.staff.Patch(staffPath(e), c.draft(e, following, change)).OK()
}

func (c team) setState(e event, state calendar.State, following bool) {
	c.staff.Put(staffPath(e)+"/state", calendar.EventStateChange{State: state, Following: following}).OK()
}

func each(events []event, describe func(event) string) (texts []string) {
	for _, e := range events {
		texts = append(texts, describe(e))
	}
	return texts
}

func starts(events []event) []string {
	return each(events, func(e event) string { return e.StartsAt.Format(minutes) })
}

func titles(events []event) []string { return each(events, func(e event) string { return e.Title }) }

// told lists the outcomes of a person's event notifications, oldest first.
func (c team) told(who *apptest.Client) (outcomes []string) {
	for _, n := range c.notifications(who) {
		outcomes = append(outcomes, fmt.Sprint(n["outcome"]))
	}
	return outcomes
}

func (c team) notifications(who *apptest.Client) []JSON {
	items := apptest.As[page.Page[JSON]](who.Get("/notifications")).Items
	slices.Reverse(items)
	return slices.DeleteFunc(items, func(n JSON) bool { return n["type"] != "event" })
}

func (c team) runChoresAt(text string) {
	c.setClock(text)
	require.NoError(c.t, c.Chores.RunOnce(c.t.Context()))
}

// setClock moves just past a minute, since the clock rounds down.
func (c team) setClock(text string) { c.Clock.Set(instant(text).Add(time.Millisecond)) }
