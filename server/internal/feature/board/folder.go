package board

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/board/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// FolderName is what staff write of a folder.
type FolderName struct {
	Name string `json:"name" minLength:"1" maxLength:"120"`
}

// Folder is a folder of the Board.
type Folder struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	FolderName
}

// FolderSummary is a folder in the list.
type FolderSummary struct {
	Folder
	ResourceCount int32  `json:"resourceCount"`
	CoverURL      string `json:"coverUrl,omitzero" doc:"The thumbnail of its first image."`
}

func folderOf(row store.Folder) Folder { return Folder{row.ID, FolderName{row.Name}} }

func (s *Service) listFolders(ctx context.Context, _ api.Caller, in *page.Request) (page.Page[FolderSummary], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[FolderSummary]{}, err
	}
	rows, err := s.queries.ListFolders(ctx, store.ListFoldersParams{AfterPosition: after.Number, AfterID: after.ID, FetchRows: in.Fetch()})
	return page.Of(*in, rows, func(row store.ListFoldersRow) (FolderSummary, page.Key) {
		return FolderSummary{Folder{row.ID, FolderName{row.Name}}, row.ResourceCount, s.deps.Media.ThumbnailURL(row.CoverKey)},
			page.Key{Number: row.Position, ID: row.ID}
	}), err
}

func (s *Service) getFolder(ctx context.Context, _ api.Caller, in *api.ByID) (Folder, error) {
	row, err := s.queries.GetFolder(ctx, in.ID)
	return folderOf(row), err
}

func (s *Service) createFolder(ctx context.Context, caller api.Caller, in *api.Body[Folder]) (Folder, error) {
	if err := s.queries.AddFolder(ctx, store.AddFolderParams{ID: in.Body.ID, Name: in.Body.Name, CreatedBy: caller.ProfileID}); err != nil {
		return Folder{}, err
	}
	row, err := s.queries.GetFolder(ctx, in.Body.ID)
	if err == nil && (row.CreatedBy == nil || *row.CreatedBy != caller.ProfileID) {
		return Folder{}, fault.Conflict
	}
	return folderOf(row), err
}

func (s *Service) renameFolder(ctx context.Context, _ api.Caller, in *api.BodyByID[FolderName]) (Folder, error) {
	row, err := s.queries.RenameFolder(ctx, store.RenameFolderParams{ID: in.ID, Name: in.Body.Name})
	return folderOf(row), err
}

func (s *Service) deleteFolder(ctx context.Context, _ api.Caller, in *api.ByID) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		// From here nothing can be added to the folder, so no file is left behind.
		if err := q.LockFolder(ctx, in.ID); err != nil {
			return err
		}
		keys, err := q.EmptyFolder(ctx, in.ID)
		if err != nil {
			return err
		}
		if err := q.DeleteFolder(ctx, in.ID); err != nil {
			return err
		}
		return s.deps.Media.Release(ctx, tx, keys...)
	})
}

func (s *Service) reorderFolders(ctx context.Context, _ api.Caller, in *api.Body[BoardOrder]) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		positions, err := in.Body.deal(q.LockFolderPositions(ctx, in.Body.IDs))
		if err != nil {
			return err
		}
		return q.PlaceFolders(ctx, store.PlaceFoldersParams{Ids: in.Body.IDs, Positions: positions})
	})
}
