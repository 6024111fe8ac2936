package contact

import (
	"context"
	"encoding/base64"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"ttc/internal/feature/contact/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

var everyStatus = []string{string(Fresh), string(InTouch), string(FollowUp)}

// listRequest has a cursor of its own, since a page.Key cannot hold a name.
type listRequest struct {
	Cursor string `query:"cursor" maxLength:"448" doc:"The nextCursor of the page before."`
	Limit  int32  `query:"limit" default:"30" minimum:"1" maximum:"100"`
	Query  string `query:"q" maxLength:"100" doc:"Words of the name or the note, or digits of a number."`
	Status Status `query:"status"`
}

func cursorAt(row store.Contact) string {
	return base64.RawURLEncoding.EncodeToString(slices.Concat(row.ID[:], []byte(row.SortName)))
}

func (in listRequest) after() (name string, id uuid.UUID, err error) {
	if in.Cursor == "" {
		return "", uuid.Nil, nil
	}
	raw, err := base64.RawURLEncoding.DecodeString(in.Cursor)
	if err != nil || len(raw) < len(id) || !utf8.Valid(raw[len(id):]) || slices.Contains(raw[len(id):], 0) {
		return "", uuid.Nil, fault.BadValue.On("cursor")
	}
	return string(raw[len(id):]), uuid.UUID(raw), nil
}

func (s *Service) list(ctx context.Context, caller api.Caller, in *listRequest) (page.Page[Contact], error) {
	afterName, afterID, err := in.after()
	if err != nil {
		return page.Page[Contact]{}, err
	}
	request, statuses := page.Request{Limit: in.Limit}, everyStatus
	if in.Status != "" {
		statuses = []string{string(in.Status)}
	}
	var rows []store.Contact
	if words := strings.Fields(in.Query); len(words) > 0 {
		rows, err = s.queries.Search(ctx, store.SearchParams{
			OwnerID: caller.ProfileID, AfterName: afterName, AfterID: afterID, Statuses: statuses, RowLimit: request.Fetch(),
			Words: words, NumberPatterns: numberPatterns(in.Query),
		})
	} else {
		rows, err = s.queries.List(ctx, store.ListParams{
			OwnerID: caller.ProfileID, AfterName: afterName, AfterID: afterID, Statuses: statuses, RowLimit: request.Fetch(),
		})
	}
	result := page.Of(request, rows, func(row store.Contact) (Contact, page.Key) { return contactOf(row), page.Key{} })
	if result.NextCursor != "" {
		result.NextCursor = cursorAt(rows[in.Limit-1])
	}
	return result, err
}

type dueRequest struct {
	page.Request
	Today api.Date `query:"today" required:"true" doc:"The date where the member is."`
}

// firstDay comes before any date that the API takes.
var firstDay = time.Date(999, 1, 1, 0, 0, 0, 0, time.UTC)

func (s *Service) listDue(ctx context.Context, caller api.Caller, in *dueRequest) (page.Page[Contact], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Contact]{}, err
	}
	const secondsADay, lastDay = 24 * 60 * 60, 9000 * 366
	afterDate := api.DateAt(firstDay.AddDate(0, 0, int(min(max(after.Number, 0), lastDay))))
	rows, err := s.queries.ListDue(ctx, store.ListDueParams{
		OwnerID: caller.ProfileID, Today: in.Today.Column(), AfterDate: afterDate.Column(), AfterID: after.ID, RowLimit: in.Fetch(),
	})
	return page.Of(in.Request, rows, func(row store.Contact) (Contact, page.Key) {
		return contactOf(row), page.Key{Number: (row.NextContactAt.Time.Unix() - firstDay.Unix()) / secondsADay, ID: row.ID}
	}), err
}

// DueContacts is whom a member meant to contact by today.
type DueContacts struct {
	Items    []Contact `json:"items" doc:"The first of them."`
	DueCount int       `json:"dueCount"`
}

// Due gives the first contacts that are due by the member's own today, the most overdue first.
func (s *Service) Due(ctx context.Context, profileID uuid.UUID, today api.Date, limit int32) (DueContacts, error) {
	first, err := s.listDue(ctx, api.Caller{ProfileID: profileID}, &dueRequest{page.Request{Limit: limit}, today})
	if err != nil || first.NextCursor == "" {
		return DueContacts{first.Items, len(first.Items)}, err
	}
	count, err := s.queries.CountDue(ctx, store.CountDueParams{OwnerID: profileID, Today: today.Column()})
	return DueContacts{first.Items, int(count)}, err
}
