// Package media takes in files and hands them out, both through signed links.
// An upload is awaited, receiving, stored, attached by the feature that uses it, and at last released and erased.
package media

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"ttc/internal/feature/media/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/keys"
	"ttc/internal/platform/throttle"
)

const (
	unattachedLifetime = 24 * time.Hour
	// A decoded picture can take hundreds of megabytes.
	picturesAtOnce = 2
)

var badUpload = fault.DefineField("bad_upload")

// Service manages uploads.
type Service struct {
	queries   *store.Queries
	files     blob.Store
	clock     clock.Clock
	throttle  *throttle.Throttle
	linkKey   *keys.Signer
	publicURL string
	cleaning  *semaphore.Weighted
}

// New makes the Service.
func New(pool *pgxpool.Pool, clock clock.Clock, files blob.Store, secret keys.Key, publicURL string) *Service {
	return &Service{
		queries: store.New(pool), files: files, clock: clock, throttle: throttle.New(pool, clock),
		linkKey: secret.For("file links").Signer(), publicURL: publicURL, cleaning: semaphore.NewWeighted(picturesAtOnce),
	}
}

// Register adds the operations.
func (s *Service) Register(r *api.Router) {
	api.Handle(r, api.Op{ID: "presignUpload", Route: "POST /uploads/presign", Access: api.Applicant, Summary: "Get a link to upload one file"},
		func(ctx context.Context, caller api.Caller, in *api.Body[UploadInput]) (Upload, error) {
			return s.Presign(ctx, caller, in.Body)
		})
	api.HandleStream(r, api.Op{ID: "uploadFile", Route: "PUT /files/{folder}/{owner}/{name}", Access: api.Public, Summary: "Send a file's bytes to its signed link"},
		s.upload)
	api.HandleStream(r, api.Op{ID: "downloadFile", Route: "GET /files/{folder}/{owner}/{name}", Access: api.Public, Summary: "Read a file, or a range of it, by its signed link"},
		s.download)
}

// Attach keeps a file for good. It must be the owner's own finished upload, made for this purpose
// and not attached yet; otherwise the answer is a fault on field.
func (s *Service) Attach(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID, purpose Purpose, key, field string) error {
	attached, err := store.New(tx).Attach(ctx, store.AttachParams{Key: key, OwnerID: ownerID, Purpose: string(purpose)})
	if err == nil && attached == 0 {
		return badUpload.On(field)
	}
	return err
}

// Release stops serving files once tx commits. The next Sweep erases them. Empty keys are ignored.
func (s *Service) Release(ctx context.Context, tx pgx.Tx, keys ...string) error {
	if len(keys) == 0 {
		return nil
	}
	return store.New(tx).Release(ctx, keys)
}

// Sweep erases released files and uploads that nobody attached. A row goes last, so a failure is tried again.
func (s *Service) Sweep(ctx context.Context) error {
	if err := s.queries.ReleaseAbandoned(ctx, s.clock.Now().Add(-unattachedLifetime)); err != nil {
		return err
	}
	released, failures := s.queries.ListReleased(ctx)
	for _, key := range released {
		err := s.erase(ctx, key)
		if err == nil {
			err = s.queries.Delete(ctx, key)
		}
		failures = errors.Join(failures, err)
	}
	return failures
}

func (s *Service) erase(ctx context.Context, key string) error {
	return errors.Join(s.files.Delete(ctx, key), s.files.Delete(ctx, key+thumbnailSuffix), s.files.Delete(ctx, key+originalSuffix))
}
