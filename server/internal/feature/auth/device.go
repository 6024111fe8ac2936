package auth

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/mileusna/useragent"

	"ttc/internal/feature/auth/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// Device is one sign-in.
type Device struct {
	ID         uuid.UUID `json:"id" format:"uuid"`
	System     string    `json:"system" doc:"Such as Android or Windows. Empty when unknown."`
	Browser    string    `json:"browser" doc:"Empty for the phone app, and when unknown."`
	SignedInAt time.Time `json:"signedInAt"`
	LastUsedAt time.Time `json:"lastUsedAt" doc:"To within 15 minutes."`
	IsCurrent  bool      `json:"isCurrent"`
}

// Only these names are kept, so that whoever signs in cannot put words of their own on the list.
var knownBrowsers = []string{
	useragent.Chrome, useragent.HeadlessChrome, useragent.Safari, useragent.Firefox, useragent.Edge,
	useragent.Opera, useragent.SamsungBrowser, useragent.Vivaldi,
}

func describeDevice(userAgent string) (system, browser string) {
	// The phone app speaks through each system's own HTTP library.
	switch {
	case strings.HasPrefix(userAgent, "okhttp/"):
		return useragent.Android, ""
	case strings.Contains(userAgent, " CFNetwork/"):
		return useragent.IOS, ""
	}
	parsed := useragent.Parse(userAgent)
	if !slices.Contains(knownBrowsers, parsed.Name) {
		return parsed.OS, ""
	}
	return parsed.OS, parsed.Name
}

func (c *Credentials) listDevices(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[Device], error) {
	before, err := in.Before()
	if err != nil {
		return page.Page[Device]{}, err
	}
	rows, err := c.queries.ListDevices(ctx, store.ListDevicesParams{
		ProfileID: caller.ProfileID, Now: c.clock.Now(), BeforeTime: before.Time(), BeforeID: before.ID, RowLimit: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListDevicesRow) (Device, page.Key) {
		return Device{row.ID, row.System, row.Browser, row.SignedInAt, row.LastUsedAt, row.ID == caller.SessionID}, page.At(row.SignedInAt, row.ID)
	}), err
}

func (c *Credentials) signOutDevice(ctx context.Context, caller api.Caller, in *api.ByID) error {
	_, err := c.queries.DeleteDevice(ctx, store.DeleteDeviceParams{ID: in.ID, ProfileID: caller.ProfileID})
	return err
}

func signOutOthers(ctx context.Context, q *store.Queries, caller api.Caller) error {
	return q.DeleteOtherDevices(ctx, store.DeleteOtherDevicesParams{ProfileID: caller.ProfileID, KeptID: caller.SessionID})
}
