package board

import (
	"cmp"
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"ttc/internal/feature/board/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// Kind is what a resource is.
type Kind string

// The kinds of resource.
const (
	Image Kind = "image"
	Link  Kind = "link"
	PDF   Kind = "pdf"
	Text  Kind = "text"
)

// Schema implements huma.SchemaProvider.
func (Kind) Schema(huma.Registry) *huma.Schema { return api.Enum(Image, Link, PDF, Text) }

// Resource is something in a folder.
type Resource struct {
	ID           uuid.UUID `json:"id" format:"uuid"`
	FolderID     uuid.UUID `json:"folderId" format:"uuid"`
	Kind         Kind      `json:"kind"`
	Title        string    `json:"title"`
	URL          string    `json:"url,omitzero" doc:"A link's address, or a signed link to an image or a PDF."`
	ThumbnailURL string    `json:"thumbnailUrl,omitzero"`
	Text         string    `json:"text,omitzero" doc:"A ready-made text. {name} stands for the person it is sent to."`
}

func (s *Service) resourceOf(row store.GetResourceRow) (Resource, page.Key) {
	resource := Resource{
		ID: row.ID, FolderID: row.FolderID, Kind: Kind(row.Kind), Title: row.Title, URL: cmp.Or(row.Url, s.deps.Media.URL(row.Key)), Text: row.Text,
	}
	if resource.Kind == Image {
		resource.ThumbnailURL = s.deps.Media.ThumbnailURL(row.Key)
	}
	return resource, page.Key{Number: row.Position, ID: row.ID}
}

func (s *Service) getResource(ctx context.Context, _ api.Caller, in *api.ByID) (Resource, error) {
	row, err := s.queries.GetResource(ctx, in.ID)
	resource, _ := s.resourceOf(row)
	return resource, err
}

type folderRequest struct {
	api.ByID
	page.Request
}

func (s *Service) listResources(ctx context.Context, _ api.Caller, in *folderRequest) (page.Page[Resource], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Resource]{}, err
	}
	rows, err := s.queries.ListResources(ctx, store.ListResourcesParams{FolderID: in.ID, AfterPosition: after.Number, AfterID: after.ID, FetchRows: in.Fetch()})
	if err == nil && len(rows) == 0 {
		_, err = s.queries.GetFolder(ctx, in.ID)
	}
	return page.Of(in.Request, rows, func(row store.ListResourcesRow) (Resource, page.Key) { return s.resourceOf(store.GetResourceRow(row)) }), err
}

type searchRequest struct {
	Query string `query:"q" maxLength:"100"`
	page.Request
}

func (s *Service) searchResources(ctx context.Context, _ api.Caller, in *searchRequest) (page.Page[Resource], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Resource]{}, err
	}
	rows, err := s.queries.SearchResources(ctx, store.SearchResourcesParams{Q: in.Query, AfterPosition: after.Number, AfterID: after.ID, FetchRows: in.Fetch()})
	return page.Of(in.Request, rows, func(row store.SearchResourcesRow) (Resource, page.Key) {
		return s.resourceOf(store.GetResourceRow(row))
	}), err
}
