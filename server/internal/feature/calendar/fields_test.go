package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Every quarter of an hour of a year, in zones whose clocks move at midnight, by half an hour, or by a whole day.
func TestAWallTimeIsItsFirstInstant(t *testing.T) {
	for name, year := range map[string]int{"Europe/Paris": 2027, "America/Havana": 2024, "Australia/Lord_Howe": 2024, "Pacific/Apia": 2011, "Pacific/Auckland": 2024} {
		zone, err := time.LoadLocation(name)
		require.NoError(t, err)
		seen := map[time.Time]bool{}
		for at := time.Date(year, 1, 1, 0, 0, 0, 0, time.UTC); at.Year() == year; at = at.Add(15 * time.Minute) {
			local := at.In(zone)
			wall := time.Date(local.Year(), local.Month(), local.Day(), local.Hour(), local.Minute(), 0, 0, time.UTC)
			if !seen[wall] {
				require.Equal(t, at, instantOf(wall, zone), name)
			}
			seen[wall] = true
		}
	}
}
