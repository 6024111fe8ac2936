// Package directory lets members find each other.
package directory

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/directory/store"
	"ttc/internal/feature/points"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
	"ttc/internal/platform/text"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool   *pgxpool.Pool
	Points *points.Service
	Access *access.Service
}

// Service is the directory feature.
type Service struct {
	deps    Deps
	queries *store.Queries
}

// New makes the Service.
func New(deps Deps) *Service { return &Service{deps, store.New(db.Shared(deps.Pool))} }

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "listMembers", Route: "GET /members", Access: api.Member, Summary: "List or search the members, by name"}, s.list)
	api.Handle(r, api.Op{ID: "getMember", Route: "GET /members/{id}", Access: api.Member, Summary: "Get a member's profile"}, s.get)
}

// ListedMember is a row of the directory.
type ListedMember struct {
	access.Person
	Bio string `json:"bio" doc:"Its start."`
}

// Profile is a member as the others see them.
type Profile struct {
	access.Person
	Bio      string       `json:"bio"`
	Points   int32        `json:"points"`
	Level    points.Level `json:"level"`
	JoinedAt time.Time    `json:"joinedAt"`
}

type searchRequest struct {
	page.Request
	Query string `query:"q" maxLength:"100" doc:"Parts of the name, in any order. Case and accents don't matter. Names that start with it come first."`
}

// A cursor's number tells which of the two parts of a search it stands in.
const (
	startsWithQuery = iota + 1
	holdsQuery
)

type match struct {
	store.BrowseRow
	part int64
}

func (s *Service) findStarting(ctx context.Context, viewerID uuid.UUID, in *searchRequest, after page.Key) ([]match, error) {
	rows, err := s.queries.ListStarting(ctx, store.ListStartingParams{ViewerID: viewerID, Typed: in.Query, AfterName: after.Text, AfterID: after.ID, RowLimit: in.Fetch()})
	return db.Convert(rows, func(row store.ListStartingRow) match { return match{store.BrowseRow(row), startsWithQuery} }), err
}

func (s *Service) findOthers(ctx context.Context, viewerID uuid.UUID, in *searchRequest, after page.Key) ([]match, error) {
	words := strings.Fields(in.Query)
	longest, isIndexed := text.BestForIndex(words)
	switch {
	case len(words) == 0:
		return nil, nil
	case !isIndexed:
		rows, err := s.queries.Browse(ctx, store.BrowseParams{
			ViewerID: viewerID, Typed: in.Query, Words: words, AfterName: after.Text, AfterID: after.ID, RowLimit: in.Fetch(),
		})
		return db.Convert(rows, func(row store.BrowseRow) match { return match{row, holdsQuery} }), err
	}
	rows, err := s.queries.Search(ctx, store.SearchParams{
		ViewerID: viewerID, Typed: in.Query, Words: words, LongestWord: longest, LastWord: words[len(words)-1],
		AfterName: after.Text, AfterID: after.ID, RowLimit: in.Fetch(),
	})
	return db.Convert(rows, func(row store.SearchRow) match { return match{store.BrowseRow(row), holdsQuery} }), err
}

func (s *Service) find(ctx context.Context, viewerID uuid.UUID, in *searchRequest, after page.Key) ([]match, error) {
	if after.Number == holdsQuery {
		return s.findOthers(ctx, viewerID, in, after)
	}
	starting, err := s.findStarting(ctx, viewerID, in, after)
	if err != nil || len(starting) == int(in.Fetch()) {
		return starting, err
	}
	others, err := s.findOthers(ctx, viewerID, in, page.Key{})
	return append(starting, others...), err
}

func (s *Service) list(ctx context.Context, caller api.Caller, in *searchRequest) (page.Page[ListedMember], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[ListedMember]{}, err
	}
	rows, err := s.find(ctx, caller.ProfileID, in, after)
	return page.Of(in.Request, rows, func(row match) (ListedMember, page.Key) {
		return ListedMember{s.deps.Access.PersonOf(row.ID, row.DisplayName, row.AvatarKey, row.Role), row.Bio},
			page.Key{Number: row.part, Text: row.SortName, ID: row.ID}
	}), err
}

func (s *Service) get(ctx context.Context, caller api.Caller, in *api.ByID) (Profile, error) {
	row, err := s.queries.GetProfile(ctx, store.GetProfileParams{ViewerID: caller.ProfileID, ID: in.ID})
	if err != nil {
		return Profile{}, err
	}
	standing, err := s.deps.Points.StandingOf(ctx, api.Caller{ProfileID: row.ID, Language: caller.Language})
	return Profile{s.deps.Access.PersonOf(row.ID, row.DisplayName, row.AvatarKey, row.Role), row.Bio, standing.Points, standing.Level, row.JoinedAt}, err
}
