package api

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jackc/pgx/v5/pgtype"
)

// Date is a day such as 2027-03-10, the same in every time zone. It is empty for none.
type Date string

// Schema implements huma.SchemaProvider. The pattern refuses a year typed as "27", which browsers send as 0027.
func (Date) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString, Format: "date", Pattern: "^([^0]|$)"}
	schema.PrecomputeMessages()
	return schema
}

// DateAt is the day of a moment, in that moment's own zone.
func DateAt(t time.Time) Date { return Date(t.Format(time.DateOnly)) }

// DateOf reads a date column.
func DateOf(column pgtype.Date) Date {
	if !column.Valid {
		return ""
	}
	return DateAt(column.Time)
}

// Column is the date for a query, and NULL for none.
func (d Date) Column() pgtype.Date {
	day, err := time.Parse(time.DateOnly, string(d))
	return pgtype.Date{Time: day, Valid: err == nil}
}
