package text

import (
	"time"

	"ttc/internal/platform/fault"
)

// Zone reads the IANA name of a time zone. Otherwise it answers a fault on field.
func Zone(name, field string) (*time.Location, error) {
	zone, err := time.LoadLocation(name)
	// Go reads "" and "Local" as zones, which no app would.
	if err != nil || name == "" || name == "Local" {
		return nil, fault.BadValue.On(field)
	}
	return zone, nil
}
