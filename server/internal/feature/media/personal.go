package media

import (
	"context"
	"errors"
	"io"
	"path"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/media/store"
)

// personalPurposes are those of a member's own files. What staff upload for the others is the team's.
var personalPurposes = []string{string(Avatar), string(Assignment), string(Post)}

// ListPersonal gives the keys of a member's own files.
func (s *Service) ListPersonal(ctx context.Context, ownerID uuid.UUID) ([]string, error) {
	return s.queries.ListOwnedFiles(ctx, store.ListOwnedFilesParams{OwnerID: ownerID, Purposes: personalPurposes})
}

// OpenPersonal reads one of the files of ListPersonal.
func (s *Service) OpenPersonal(ctx context.Context, key string) (io.ReadCloser, error) {
	return s.files.Open(ctx, key)
}

// Erase releases a member's own files, and whatever they uploaded and never attached.
func (s *Service) Erase(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID) error {
	q := store.New(tx)
	var folders []string
	for _, rule := range purposes {
		folders = append(folders, path.Join(rule.folder, ownerID.String()))
	}
	if err := q.VacateFolders(ctx, folders); err != nil {
		return err
	}
	return q.ReleaseOwned(ctx, store.ReleaseOwnedParams{OwnerID: ownerID, Purposes: personalPurposes})
}

// SweepFolders removes the folders of deleted members that Sweep has emptied.
func (s *Service) SweepFolders(ctx context.Context) error {
	vacated, failures := s.queries.ListVacatedFolders(ctx)
	for _, row := range vacated {
		var err error
		if !row.IsInUse {
			err = s.files.Delete(ctx, row.Folder)
		}
		if err == nil {
			err = s.queries.ForgetFolder(ctx, row.Folder)
		}
		failures = errors.Join(failures, err)
	}
	return failures
}
