package calendar_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/calendar"
	"ttc/internal/platform/fault"
)

func TestAMonthIsTheReadersOwnAndComesInPages(t *testing.T) {
	c := newTeam(t)
	late := tuesday
	late.Date, late.Time = "2027-03-18", "00:30"
	c.create(late, 4)

	paris := "from=2027-03-01T00:00:00%2B01:00&to=2027-04-01T00:00:00%2B02:00"
	assert.Equal(t, []string{"2027-03-17T23:30Z", "2027-03-24T23:30Z"}, starts(c.list(paris).Items))
	martinique := "from=2027-03-01T00:00:00-04:00&to=2027-04-01T00:00:00-04:00&limit=2"
	first := c.list(martinique)
	early := tuesday
	early.Date = "2027-03-02"
	c.create(early, 1)
	second := c.list(martinique + "&cursor=" + first.NextCursor)
	assert.Equal(t, []string{"2027-03-31T22:30Z"}, starts(second.Items))
	assert.Empty(t, second.NextCursor)
	assert.Len(t, c.list("").Items, 4, "by default, from now on")
}

func TestCreatingAgainGivesTheFirstResult(t *testing.T) {
	c := newTeam(t)
	series := calendar.NewEvent{ID: uuid.New(), EventFields: tuesday, Weeks: 3}
	for _, answer := range apptest.Parallel(8, func(int) *apptest.Response { return c.staff.Post("/staff/events", series) }) {
		assert.Equal(t, series.ID, apptest.As[event](answer).ID)
	}
	series.Title, series.Weeks = "Other", 9
	assert.Equal(t, "Team call", apptest.As[event](c.staff.Post("/staff/events", series)).Title)
	c.Staff().Post("/staff/events", series).Fails(409, "conflict")
	assert.Len(t, c.all(), 3)
}

func TestBadFieldsAreNamed(t *testing.T) {
	c := newTeam(t)
	for _, bad := range []struct {
		field string
		value any
		code  fault.FieldCode
	}{
		{"title", " ", "required"}, {"title", strings.Repeat("😀", 121), "too_long"},
		{"videoLink", "", "required"}, {"videoLink", "http://meet.example", "bad_link"}, {"videoLink", "https://a:b@meet.example", "bad_link"},
		{"date", "2027-02-29", "bad_value"}, {"date", "0027-03-23", "out_of_range"}, {"time", "24:00", "bad_value"}, {"time", "8:00", "bad_value"},
		{"timeZone", "Local", "bad_value"}, {"timeZone", "Mars/Olympus", "bad_value"},
		{"minutes", 0, "out_of_range"}, {"minutes", 1441, "out_of_range"}, {"weeks", 105, "out_of_range"},
	} {
		body := JSON{"id": uuid.New(), "title": "Call", "kind": "live", "videoLink": "https://a.example", "date": "2027-03-23", "time": "20:00", "minutes": 60}
		body[bad.field] = bad.value
		c.staff.Post("/staff/events", body).Invalid(bad.field, bad.code)
	}
	assert.Empty(t, c.all())
	e := c.create(tuesday, 1)[0]
	c.staff.Patch(staffPath(e), c.draft(e, false, func(f *fields) { f.VideoLink = "javascript:void(0)" })).Invalid("videoLink", "bad_link")
}

func TestNextIsUnderWayOrStillToCome(t *testing.T) {
	c := newTeam(t)
	next := func(at string) *event {
		c.setClock(at)
		found, err := c.Calendar.Next(t.Context(), c.member.ID)
		require.NoError(t, err)
		return found
	}
	dates := c.create(tuesday, 3)
	c.book(c.member, dates[0])
	c.setState(dates[1], calendar.Cancelled, false)
	assert.Equal(t, dates[0].ID, next("2027-03-23T19:59Z").ID)
	assert.True(t, next("2027-03-23T19:59Z").Booked)
	assert.Equal(t, dates[2].ID, next("2027-03-23T20:00Z").ID)
	assert.Nil(t, next("2027-04-06T19:00Z"))
}

func TestEventsOutliveTheirAuthorAndBookingsDoNot(t *testing.T) {
	c := newTeam(t)
	c.staff = c.Staff()
	e := c.create(tuesday, 1)[0]
	c.book(c.staff, e)
	c.Exec("DELETE FROM profiles WHERE id = $1", c.staff.ID)
	assert.Zero(t, apptest.As[calendar.StaffEvent](c.Owner().Get(staffPath(e))).BookingCount)
}
