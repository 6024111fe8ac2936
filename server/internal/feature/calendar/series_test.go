package calendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ttc/internal/apptest"
	"ttc/internal/feature/calendar"
)

func TestASeriesKeepsItsWallTimeInItsOwnZone(t *testing.T) {
	c := newTeam(t)
	assert.Equal(t, []string{"2027-03-23T19:00Z", "2027-03-30T18:00Z"}, starts(c.create(tuesday, 2)))

	montreal := tuesday
	montreal.Title, montreal.Date, montreal.TimeZone = "Montréal", "2027-03-09", "America/Toronto"
	assert.Equal(t, []string{"2027-03-10T01:00Z", "2027-03-17T00:00Z"}, starts(c.create(montreal, 2)))
}

func TestSkippedAndRepeatedHours(t *testing.T) {
	c := newTeam(t)
	night := tuesday
	night.Title, night.Date, night.Time = "Spring", "2027-03-21", "02:30"
	spring := c.create(night, 3)
	assert.Equal(t, []string{"2027-03-21T01:30Z", "2027-03-28T01:30Z", "2027-04-04T00:30Z"}, starts(spring), "02:30 is skipped, and starts at 03:30")
	c.edit(spring[1], true, func(f *fields) { f.Minutes = 90 })
	assert.Equal(t, starts(spring), starts(c.all()))

	night.Title, night.Date = "Autumn", "2027-10-31"
	autumn := c.create(night, 2)
	assert.Equal(t, []string{"2027-10-31T00:30Z", "2027-11-07T01:30Z"}, starts(autumn), "02:30 comes twice, and the first counts")
	assert.Equal(t, "2027-10-31T01:30Z", autumn[0].EndsAt.Format(minutes))
}

func TestSavingAgainShiftsNothingAndTellsNobody(t *testing.T) {
	c := newTeam(t)
	c.book(c.member, c.create(tuesday, 3)...)
	before := c.all()
	for _, date := range before {
		c.edit(date, true, func(*fields) {})
		c.edit(date, false, func(*fields) {})
	}
	assert.Equal(t, before, c.all())
	assert.Empty(t, c.told(c.member))

	move := c.draft(before[0], true, func(f *fields) { f.Date = "2027-03-24" })
	c.staff.Patch(staffPath(before[0]), move).OK()
	c.staff.Patch(staffPath(before[0]), move).OK()
	assert.Equal(t, []string{"2027-03-24T19:00Z", "2027-03-31T18:00Z", "2027-04-07T18:00Z"}, starts(c.all()))
	assert.Equal(t, []string{"changed"}, c.told(c.member))
}

func TestOneDateOrTheFollowing(t *testing.T) {
	c := newTeam(t)
	dates := c.create(tuesday, 4)
	c.edit(dates[2], false, func(f *fields) { f.Date = "2027-04-08" })
	c.edit(dates[3], false, func(f *fields) { f.Title = "With a guest" })
	c.edit(dates[1], true, func(f *fields) { f.Title, f.Time = "Evening call", "21:00" })

	assert.Equal(t, []string{"2027-03-23T19:00Z", "2027-03-30T19:00Z", "2027-04-08T18:00Z", "2027-04-13T19:00Z"}, starts(c.all()),
		"the date that was moved stays where it was put")
	assert.Equal(t, []string{"Team call", "Evening call", "Evening call", "With a guest"}, titles(c.all()))
}

func TestCancellingRemovingAndRestoring(t *testing.T) {
	c := newTeam(t)
	dates := c.create(tuesday, 4)
	states := func() []string { return each(c.all(), func(e event) string { return string(e.State) }) }
	c.setState(dates[1], calendar.Cancelled, false)
	assert.Equal(t, []string{"scheduled", "cancelled", "scheduled", "scheduled"}, states())
	c.setState(dates[3], calendar.Removed, false)
	c.setState(dates[2], calendar.Cancelled, true)
	assert.Equal(t, []string{"scheduled", "cancelled", "cancelled"}, states())
	assert.Equal(t, calendar.Removed, c.get(dates[3]).State)
	c.setState(dates[1], calendar.Scheduled, false)
	assert.Equal(t, []string{"scheduled", "scheduled", "cancelled"}, states())
}

func TestTwoStaffEditingAtOnceLoseNothing(t *testing.T) {
	c := newTeam(t)
	dates, colleague := c.create(tuesday, 3), c.Staff()
	edits := []calendar.EventEdit{
		c.draft(dates[0], true, func(f *fields) { f.Title = "Renamed" }),
		c.draft(dates[0], true, func(f *fields) { f.Time = "21:00" }),
		c.draft(dates[0], true, func(f *fields) { f.VideoLink = "https://meet.example/new" }),
	}
	stale := c.draft(dates[0], true, func(f *fields) { f.Title, f.Minutes = "Mine", 30 })
	apptest.Parallel(len(edits), func(i int) any { return colleague.Patch(staffPath(dates[0]), edits[i]).OK() })
	c.staff.Patch(staffPath(dates[0]), stale).Fails(409, "event_edited")

	last := c.get(dates[2])
	assert.Equal(t, []string{"Renamed", "https://meet.example/new", "2027-04-06T19:00Z", "2027-04-06T20:00Z"},
		[]string{last.Title, last.VideoLink, last.StartsAt.Format(minutes), last.EndsAt.Format(minutes)})
}
