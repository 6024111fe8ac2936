package calendar_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/calendar"
	"ttc/internal/platform/page"
)

func TestStaffSeeWhoBooked(t *testing.T) {
	c := newTeam(t)
	e, other, leaver := c.create(tuesday, 1)[0], c.Member(), c.Member()
	apptest.Parallel(10, func(int) any { return c.member.Put(bookingPath(e), nil).OK() })
	c.book(other, e)
	c.book(leaver, e)
	leaver.Delete(bookingPath(e)).OK()
	other.Put("/blocks/"+c.staff.ID.String(), nil).OK()

	assert.Equal(t, []access.Person{{ID: c.member.ID, DisplayName: c.member.Name}, {ID: other.ID, DisplayName: other.Name}},
		apptest.As[page.Page[access.Person]](c.staff.Get(staffPath(e)+"/bookings")).Items)
	assert.EqualValues(t, 2, apptest.As[calendar.StaffEvent](c.staff.Get(staffPath(e))).BookingCount)
	assert.True(t, c.all()[0].Booked)
	assert.False(t, apptest.As[event](leaver.Get("/events/"+e.ID.String())).Booked)
}

func TestWhatIsOverOrCancelledCannotBeBooked(t *testing.T) {
	c := newTeam(t)
	dates := c.create(tuesday, 2)
	c.setState(dates[1], calendar.Cancelled, false)
	c.setClock("2027-03-23T20:00Z")
	for _, date := range dates {
		c.member.Put(bookingPath(date), nil).Fails(409, "event_closed")
	}
}

func TestChangesAndCancellationsTellThoseWhoBookedOnce(t *testing.T) {
	c := newTeam(t)
	dates, earlier, bystander := c.create(tuesday, 4), c.Member(), c.Member()
	c.book(c.member, dates[2], dates[3])
	c.book(earlier, dates[0])
	c.edit(dates[1], true, func(f *fields) { f.Time = "21:00" })
	c.setState(dates[1], calendar.Cancelled, true)
	c.setState(dates[1], calendar.Cancelled, true)
	c.edit(dates[2], false, func(f *fields) { f.Title = "Still off" })
	c.setState(dates[1], calendar.Removed, true)

	require.Equal(t, []string{"changed", "cancelled"}, c.told(c.member))
	news := c.notifications(c.member)
	assert.Equal(t, []any{true, false, dates[2].ID.String(), "Team call"}, []any{news[0]["read"], news[1]["read"], news[1]["targetId"], news[1]["subject"]})
	c.setClock("2027-03-24T12:00Z")
	c.edit(dates[0], false, func(f *fields) { f.Title = "It is over" })
	assert.Empty(t, c.told(earlier))
	assert.Empty(t, c.told(bystander))
}

func TestRemindersComeADayAndAQuarterOfAnHourAhead(t *testing.T) {
	c := newTeam(t)
	e, leaver := c.create(tuesday, 1)[0], c.Member()
	c.book(c.member, e)
	c.book(leaver, e)
	leaver.Delete(bookingPath(e)).OK()
	for _, step := range []struct {
		at   string
		told []string
	}{
		{"2027-03-22T18:59Z", nil},
		{"2027-03-22T19:00Z", []string{"day_ahead"}},
		{"2027-03-22T19:01Z", []string{"day_ahead"}},
		{"2027-03-23T18:44Z", []string{"day_ahead"}},
		{"2027-03-23T18:45Z", []string{"day_ahead", "soon"}},
		{"2027-03-23T18:46Z", []string{"day_ahead", "soon"}},
	} {
		c.runChoresAt(step.at)
		assert.Equal(t, step.told, c.told(c.member), step.at)
	}
	assert.Empty(t, c.told(leaver))
}

func TestTwoInstancesRemindOnce(t *testing.T) {
	c := newTeam(t)
	e, people := c.create(tuesday, 1)[0], []*apptest.Client{c.member, c.Member(), c.Member()}
	for _, person := range people {
		c.book(person, e)
	}
	instances := []*app.App{c.App, app.New(c.Config)}
	c.setClock("2027-03-22T19:00Z")
	require.NoError(t, errors.Join(apptest.Parallel(8, func(i int) error { return instances[i%2].Chores.RunOnce(t.Context()) })...))
	for _, person := range people {
		assert.Equal(t, []string{"day_ahead"}, c.told(person))
	}
}

func TestNoReminderIsStaleAfterDowntime(t *testing.T) {
	for back, told := range map[string][]string{
		"2027-03-22T19:40Z": {"day_ahead"}, "2027-03-23T09:00Z": nil, "2027-03-23T18:50Z": {"soon"}, "2027-03-23T19:00Z": nil,
	} {
		t.Run(back, func(t *testing.T) {
			c := newTeam(t)
			c.book(c.member, c.create(tuesday, 1)...)
			c.runChoresAt(back)
			assert.Equal(t, told, c.told(c.member))
		})
	}
}

func TestALateBookingGetsOnlyWhatIsStillAhead(t *testing.T) {
	c := newTeam(t)
	e, lastMinute := c.create(tuesday, 1)[0], c.Member()
	c.setClock("2027-03-22T19:05Z")
	c.book(c.member, e)
	c.runChoresAt("2027-03-22T19:06Z")
	c.setClock("2027-03-23T18:50Z")
	c.book(lastMinute, e)
	c.runChoresAt("2027-03-23T18:51Z")
	assert.Equal(t, []string{"soon"}, c.told(c.member))
	assert.Empty(t, c.told(lastMinute))
}

func TestRemindersFollowAMoveAndStopWithACancellation(t *testing.T) {
	c := newTeam(t)
	e := c.create(tuesday, 1)[0]
	c.book(c.member, e)
	c.runChoresAt("2027-03-22T19:00Z")
	c.edit(e, false, func(f *fields) { f.Date = "2027-03-25" })
	c.runChoresAt("2027-03-23T18:45Z")
	c.runChoresAt("2027-03-24T19:00Z")
	c.setState(e, calendar.Cancelled, false)
	c.runChoresAt("2027-03-25T18:45Z")
	assert.Equal(t, []string{"day_ahead", "changed", "day_ahead", "cancelled"}, c.told(c.member))
}
