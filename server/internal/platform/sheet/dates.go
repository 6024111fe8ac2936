package sheet

import (
	"regexp"
	"strconv"
	"time"

	"ttc/internal/platform/api"
	"ttc/internal/platform/text"
)

var writtenDate = regexp.MustCompile(`^(\d{1,4})([-/.]) ?(\d{1,2})[-/.] ?(\d{1,4})(?:[ T]\d\d?:\d\d.*)?$`)

// Dates reads a column of dates. Whether 03/10/2027 is in March or October is settled by the column's other dates.
type Dates struct{ sawDayFirst, sawMonthFirst bool }

func splitDate(cell string) (numbers [3]int, separator string, isYearFirst, ok bool) {
	match := writtenDate.FindStringSubmatch(text.WesternDigits(cell))
	if match == nil {
		return numbers, "", false, false
	}
	for i, part := range []string{match[1], match[3], match[4]} {
		numbers[i], _ = strconv.Atoi(part)
	}
	return numbers, match[2], len(match[1]) == 4, true
}

// Observe learns from one cell. Show it the whole column before reading any.
func (d *Dates) Observe(cell string) {
	if n, _, isYearFirst, ok := splitDate(cell); ok && !isYearFirst {
		d.sawDayFirst, d.sawMonthFirst = d.sawDayFirst || n[0] > 12, d.sawMonthFirst || n[1] > 12
	}
}

// Read gives a cell's date, and none where it is no date or could be two.
func (d Dates) Read(cell string) api.Date {
	n, separator, isYearFirst, ok := splitDate(cell)
	var year, month, day int
	switch {
	case !ok:
		return ""
	case isYearFirst:
		year, month, day = n[0], n[1], n[2]
	case n[1] > 12, n[0] <= 12 && d.sawMonthFirst && !d.sawDayFirst:
		month, day, year = n[0], n[1], n[2]
	case n[0] > 12, n[0] == n[1], !d.sawMonthFirst && (d.sawDayFirst || separator == "."):
		day, month, year = n[0], n[1], n[2]
	default:
		return ""
	}
	if year < 100 && !isYearFirst {
		year += 2000
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if year < 1000 || int(date.Month()) != month || date.Day() != day {
		return ""
	}
	return api.DateAt(date)
}
