package sheet

import (
	"fmt"
	"regexp"
	"strconv"
	"time"

	"ttc/internal/platform/api"
	"ttc/internal/platform/text"
)

var writtenDate = regexp.MustCompile(`^(\d{1,4})([-/.]) ?(\d{1,2})[-/.] ?(\d{1,4})(?:[ T]\d\d?:\d\d.*)?$`)

var (
	dayThenMonth = regexp.MustCompile(`^(?:\pL+ )?(?<day>\d\d?)(?:er|st|nd|rd|th)? (?<month>\pL+) (?<year>\d\d|\d{4})$`)
	monthThenDay = regexp.MustCompile(`^(?:\pL+ )?(?<month>\pL+) (?<day>\d\d?)(?:st|nd|rd|th)? (?<year>\d{4})$`)
	// dayNumber is how Excel shows a date from 2009 to 2064 whose cell has lost its format.
	dayNumber = regexp.MustCompile(`^([45]\d{4})(?:[.,]\d+)?$`)
)

var monthNames = NewVocabulary(map[int]string{
	1:  "january, jan, janvier, janv, januar, jänner, gennaio, gen, يناير, جانفي",
	2:  "february, feb, février, févr, fév, februar, febbraio, فبراير, فيفري",
	3:  "march, mar, mars, märz, mrz, marzo, مارس",
	4:  "april, apr, avril, avr, aprile, أبريل, أفريل",
	5:  "may, mai, maggio, mag, مايو, ماي",
	6:  "june, jun, juin, juni, giugno, giu, يونيو, جوان",
	7:  "july, jul, juillet, juil, juli, luglio, lug, يوليو, يوليوز, جويلية",
	8:  "august, aug, août, agosto, ago, أغسطس, غشت, أوت",
	9:  "september, sep, sept, septembre, settembre, set, سبتمبر, شتنبر",
	10: "october, oct, octobre, oktober, okt, ottobre, ott, أكتوبر",
	11: "november, nov, novembre, نوفمبر, نونبر",
	12: "december, dec, décembre, dezember, dez, dicembre, dic, ديسمبر, دجنبر",
})

// inNumbers writes a date with a month's name, or Excel's number for it, year first. Other cells stay as they are.
func inNumbers(cell string) string {
	if match := dayNumber.FindStringSubmatch(cell); match != nil {
		days, _ := strconv.Atoi(match[1])
		return time.Date(1899, time.December, 30+days, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
	}
	if writtenDate.MatchString(cell) {
		return cell
	}
	for _, order := range []*regexp.Regexp{dayThenMonth, monthThenDay} {
		if match := order.FindStringSubmatch(Words(cell)); match != nil {
			part := func(name string) string { return match[order.SubexpIndex(name)] }
			year := "20" + part("year")
			return fmt.Sprintf("%s-%d-%s", year[len(year)-4:], monthNames[part("month")], part("day"))
		}
	}
	return cell
}

// Dates reads a column of dates. Whether 03/10/2027 is in March or October is settled by the column's other dates.
type Dates struct{ sawDayFirst, sawMonthFirst bool }

func splitDate(cell string) (numbers [3]int, separator string, isYearFirst, ok bool) {
	match := writtenDate.FindStringSubmatch(inNumbers(text.WesternDigits(cell)))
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
