package board

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/board/store"
	"ttc/internal/feature/media"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

var purposes = map[Kind]media.Purpose{Image: media.BoardImage, PDF: media.BoardPDF}

// NewResource has a key, a url or a text, as its kind asks.
type NewResource struct {
	ID    uuid.UUID `json:"id" format:"uuid"`
	Kind  Kind      `json:"kind"`
	Title string    `json:"title" minLength:"1" maxLength:"120"`
	Key   string    `json:"key,omitzero" maxLength:"200" doc:"An upload with the purpose board_image or board_pdf."`
	URL   string    `json:"url,omitzero" maxLength:"2000" doc:"https, with a host and no credentials."`
	Text  string    `json:"text,omitzero" maxLength:"2000"`
}

// ResourceEdit changes the fields that it holds.
type ResourceEdit struct {
	Title    *string    `json:"title,omitzero" minLength:"1" maxLength:"120"`
	URL      *string    `json:"url,omitzero" minLength:"1" maxLength:"2000" doc:"For a link."`
	Text     *string    `json:"text,omitzero" minLength:"1" maxLength:"2000" doc:"For a text."`
	FolderID *uuid.UUID `json:"folderId,omitzero" format:"uuid" doc:"Moves it to the end of that folder."`
}

// content keeps what the kind asks for.
func (r NewResource) content() (row store.AddResourceParams, err error) {
	switch r.Kind {
	case Link:
		row.Url, err = text.Link(r.URL, "url")
	case Text:
		if row.Text = r.Text; r.Text == "" {
			err = fault.Required.On("text")
		}
	default:
		if row.Key = r.Key; r.Key == "" {
			err = fault.Required.On("key")
		}
	}
	return row, err
}

func (s *Service) createResource(ctx context.Context, caller api.Caller, in *api.BodyByID[NewResource]) (Resource, error) {
	row, err := in.Body.content()
	if err != nil {
		return Resource{}, err
	}
	row.ID, row.FolderID, row.Kind, row.Title, row.CreatedBy = in.Body.ID, in.ID, string(in.Body.Kind), in.Body.Title, caller.ProfileID
	err = db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		added, err := store.New(tx).AddResource(ctx, row)
		if err != nil {
			return explainMissingFolder(err)
		}
		if added == 0 {
			isRepeat, err := store.New(tx).IsResourceBy(ctx, store.IsResourceByParams{ID: row.ID, CreatedBy: caller.ProfileID})
			if err == nil && !isRepeat {
				return fault.Conflict
			}
			return err
		}
		if row.Key == "" {
			return nil
		}
		return s.deps.Media.Attach(ctx, tx, caller.ProfileID, purposes[in.Body.Kind], row.Key, "key")
	})
	if err != nil {
		return Resource{}, err
	}
	return s.getResource(ctx, caller, &api.ByID{ID: row.ID})
}

func (s *Service) editResource(ctx context.Context, caller api.Caller, in *api.BodyByID[ResourceEdit]) (Resource, error) {
	edit := store.EditResourceParams{ID: in.ID, Title: in.Body.Title, Text: in.Body.Text, FolderID: in.Body.FolderID}
	if in.Body.URL != nil {
		link, err := text.Link(*in.Body.URL, "url")
		if err != nil {
			return Resource{}, err
		}
		edit.Url = &link
	}
	if err := s.queries.EditResource(ctx, edit); err != nil {
		return Resource{}, explainMissingFolder(err)
	}
	return s.getResource(ctx, caller, &api.ByID{ID: in.ID})
}

func explainMissingFolder(err error) error {
	if db.Violates(err, "resources_folder") {
		return fault.NotFound
	}
	return err
}

func (s *Service) deleteResource(ctx context.Context, _ api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		keys, err := store.New(tx).DeleteResource(ctx, in.ID)
		if err != nil {
			return err
		}
		return s.deps.Media.Release(ctx, tx, keys...)
	})
}

func (s *Service) reorderResources(ctx context.Context, _ api.Caller, in *api.BodyByID[BoardOrder]) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		positions, err := in.Body.deal(q.LockResourcePositions(ctx, store.LockResourcePositionsParams{FolderID: in.ID, Ids: in.Body.IDs}))
		if err != nil {
			return err
		}
		return q.PlaceResources(ctx, store.PlaceResourcesParams{Ids: in.Body.IDs, Positions: positions})
	})
}
