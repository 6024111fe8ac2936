package roster

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"ttc/internal/feature/roster/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
	"ttc/internal/platform/text"
)

// Account is a row of the roster.
type Account struct {
	ID          uuid.UUID  `json:"id" format:"uuid"`
	DisplayName string     `json:"displayName"`
	Email       string     `json:"email"`
	AvatarURL   string     `json:"avatarUrl,omitzero"`
	Status      api.Status `json:"status"`
	Role        string     `json:"role" enum:"member,staff"`
	IsOwner     bool       `json:"isOwner"`
}

type searchRequest struct {
	page.Request
	Query string `query:"q" maxLength:"100" doc:"Parts of the name in any order, or three or more letters of the email."`
	Show  string `query:"show" enum:"all,staff,no_sponsor,suspended,pending,rejected" default:"all"`
}

func (s *Service) search(ctx context.Context, _ api.Caller, in *searchRequest) (page.Page[Account], error) {
	rows, err := s.find(ctx, in)
	return page.Of(in.Request, rows, func(row store.BrowseRow) (Account, page.Key) {
		return Account{
			ID: row.ID, DisplayName: row.DisplayName, Email: row.Email, AvatarURL: s.deps.Media.ThumbnailURL(row.AvatarKey),
			Status: api.Status(row.Status), Role: row.Role, IsOwner: row.IsOwner,
		}, page.Key{Text: row.SortName, ID: row.ID}
	}), err
}

func (s *Service) find(ctx context.Context, in *searchRequest) ([]store.BrowseRow, error) {
	after, err := in.After()
	if err != nil {
		return nil, err
	}
	words := strings.Fields(in.Query)
	longest, isIndexed := text.BestForIndex(words)
	if !isIndexed {
		return s.queries.Browse(ctx, store.BrowseParams{Show: in.Show, Words: words, AfterName: after.Text, AfterID: after.ID, RowLimit: in.Fetch()})
	}
	found, err := s.queries.Search(ctx, store.SearchParams{
		Show: in.Show, LongestWord: longest, Words: words, Email: text.CanonicalEmail(in.Query), AfterName: after.Text, AfterID: after.ID, RowLimit: in.Fetch(),
	})
	return db.Convert(found, func(row store.SearchRow) store.BrowseRow { return store.BrowseRow(row) }), err
}
