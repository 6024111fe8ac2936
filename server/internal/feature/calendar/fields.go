package calendar

import (
	"time"

	"ttc/internal/feature/calendar/store"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

var (
	startOfCalendar = time.Date(2000, 1, 1, 0, 0, 0, 0, time.UTC)
	endOfCalendar   = time.Date(2200, 1, 1, 0, 0, 0, 0, time.UTC)
)

// EventFields is a date as staff write it.
type EventFields struct {
	Title       string `json:"title" minLength:"1" maxLength:"120"`
	Description string `json:"description,omitzero" maxLength:"2000"`
	Kind        Kind   `json:"kind"`
	VideoLink   string `json:"videoLink" minLength:"1" maxLength:"2000" doc:"https, with a host and no credentials."`
	Date        string `json:"date" minLength:"1" doc:"Such as 2027-03-23, in timeZone."`
	Time        string `json:"time" minLength:"1" doc:"Such as 20:00, in timeZone. A time that the clocks skip starts that much later; one that they repeat is the first."`
	TimeZone    string `json:"timeZone,omitzero" maxLength:"64" doc:"An IANA name. By default, the team's."`
	Minutes     int32  `json:"minutes" minimum:"1" maximum:"1440"`
}

func fieldsOf(row store.Event) EventFields {
	return EventFields{
		Title: row.Title, Description: row.Description, Kind: Kind(row.Kind), VideoLink: row.VideoLink,
		Date: row.LocalDate, Time: row.LocalTime, TimeZone: row.TimeZone, Minutes: int32(row.EndsAt.Sub(row.StartsAt) / time.Minute),
	}
}

// checked gives the fields as they are stored, or a fault.
func (f EventFields) checked() (_ EventFields, err error) {
	if f.VideoLink, err = text.Link(f.VideoLink, "videoLink"); err != nil {
		return f, err
	}
	_, err = f.start()
	return f, err
}

// start is the instant at which the clocks of the event's zone show its date and time.
func (f EventFields) start() (time.Time, error) {
	day, err := time.Parse(time.DateOnly, f.Date)
	if err != nil {
		return day, fault.BadValue.On("date")
	}
	if day.Before(startOfCalendar) || !day.Before(endOfCalendar) {
		return day, fault.OutOfRange.On("date")
	}
	wall, err := time.Parse("2006-01-02 15:04", f.Date+" "+f.Time)
	if err != nil || len(f.Time) != len("15:04") {
		return wall, fault.BadValue.On("time")
	}
	zone, err := text.Zone(f.TimeZone, "timeZone")
	if err != nil {
		return wall, err
	}
	return instantOf(wall, zone), nil
}

// instantOf follows RFC 5545 where time.Date promises nothing: around a change of the clocks, the offset from before it
// serves both for a time that is skipped and for one that comes twice.
func instantOf(wall time.Time, zone *time.Location) time.Time {
	offsetAt := func(t time.Time) time.Duration {
		_, seconds := t.In(zone).Zone()
		return time.Duration(seconds) * time.Second
	}
	before, after := offsetAt(wall.AddDate(0, 0, -1)), offsetAt(wall.AddDate(0, 0, 1))
	if offsetAt(wall.Add(-before)) != before && offsetAt(wall.Add(-after)) == after {
		return wall.Add(-after)
	}
	return wall.Add(-before)
}

// weeksLater takes checked fields.
func (f EventFields) weeksLater(weeks int32) EventFields {
	day, _ := time.Parse(time.DateOnly, f.Date)
	f.Date = day.AddDate(0, 0, 7*int(weeks)).Format(time.DateOnly)
	return f
}

// part is a field that is edited, compared and kept as an exception on its own.
type part struct {
	exception string
	copy      func(to *EventFields, from EventFields)
}

// A date that was moved keeps its whole start, whichever of the three fields moved it.
var parts = []part{
	{"title", func(to *EventFields, from EventFields) { to.Title = from.Title }},
	{"description", func(to *EventFields, from EventFields) { to.Description = from.Description }},
	{"kind", func(to *EventFields, from EventFields) { to.Kind = from.Kind }},
	{"link", func(to *EventFields, from EventFields) { to.VideoLink = from.VideoLink }},
	{"length", func(to *EventFields, from EventFields) { to.Minutes = from.Minutes }},
	{"start", func(to *EventFields, from EventFields) { to.Date = from.Date }},
	{"start", func(to *EventFields, from EventFields) { to.Time = from.Time }},
	{"start", func(to *EventFields, from EventFields) { to.TimeZone = from.TimeZone }},
}

func (p part) differs(a, b EventFields) bool {
	mixed := a
	p.copy(&mixed, b)
	return mixed != a
}
