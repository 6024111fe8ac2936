package media

import (
	"context"
	"errors"
	"mime"
	"net/http"
	"path"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"ttc/internal/feature/media/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/throttle"
)

// Purpose is what a file is uploaded for.
type Purpose string

// The purposes of an upload.
const (
	Avatar     Purpose = "avatar"
	Cover      Purpose = "cover"
	Assignment Purpose = "assignment"
	Post       Purpose = "post"
	BoardImage Purpose = "board_image"
	BoardPDF   Purpose = "board_pdf"
)

// Schema implements huma.SchemaProvider.
func (Purpose) Schema(huma.Registry) *huma.Schema {
	return api.Enum(Avatar, Cover, Assignment, Post, BoardImage, BoardPDF)
}

// kind is a family of files.
type kind struct {
	maxBytes int64
	// extensions maps each accepted content type to the ending of its key.
	extensions map[string]string
}

var (
	pictures = kind{10 << 20, map[string]string{"image/jpeg": ".jpg", "image/png": ".jpg", "image/webp": ".jpg", "image/gif": ".jpg"}}
	pdfs     = kind{50 << 20, map[string]string{pdfType: ".pdf"}}
)

var purposes = map[Purpose]struct {
	kind
	folder  string
	access  api.Access
	perHour int32
}{
	Avatar:     {pictures, "avatars", api.Applicant, 30},
	Assignment: {pictures, "assignments", api.Member, 200},
	Post:       {pictures, "posts", api.Member, 200},
	Cover:      {pictures, "covers", api.Staff, 500},
	BoardImage: {pictures, "board", api.Staff, 2000},
	BoardPDF:   {pdfs, "board", api.Staff, 2000},
}

var errUnsupportedType = fault.Define(http.StatusUnsupportedMediaType, "unsupported_type")

// ErrDiskFull is how blob.ErrNoRoom is told.
var ErrDiskFull = fault.Define(http.StatusInsufficientStorage, "disk_full")

// UploadInput announces a file.
type UploadInput struct {
	Purpose     Purpose `json:"purpose"`
	ContentType string  `json:"contentType" maxLength:"255" doc:"JPEG, PNG, WebP or GIF for a picture; PDF for board_pdf."`
	Size        int64   `json:"size" minimum:"1" doc:"In bytes: at most 10 MiB for a picture and 50 MiB for a PDF."`
}

// Upload says where to PUT the bytes, and the key to attach afterwards.
type Upload struct {
	Key string `json:"key"`
	URL string `json:"url"`
}

// Presign picks a key for the caller's file and signs the link that takes it.
func (s *Service) Presign(ctx context.Context, caller api.Caller, in UploadInput) (Upload, error) {
	rule := purposes[in.Purpose]
	contentType, _, _ := mime.ParseMediaType(in.ContentType)
	extension, accepted := rule.extensions[contentType]
	switch {
	case !caller.Has(rule.access):
		return Upload{}, fault.Forbidden
	case !accepted:
		return Upload{}, errUnsupportedType
	case in.Size > rule.maxBytes:
		return Upload{}, fault.TooLarge
	}
	limit := throttle.Limit{Name: "upload " + string(in.Purpose), Max: rule.perHour, Window: time.Hour}
	if err := s.throttle.Take(ctx, limit, caller.ProfileID.String()); err != nil {
		return Upload{}, err
	}
	if err := s.files.CheckRoom(in.Size); err != nil {
		return Upload{}, explainNoRoom(err)
	}
	key := path.Join(rule.folder, caller.ProfileID.String(), uuid.NewString()+extension)
	err := s.queries.Create(ctx, store.CreateParams{Key: key, OwnerID: caller.ProfileID, Purpose: string(in.Purpose), CreatedAt: s.clock.Now()})
	return Upload{Key: key, URL: s.sign(link{http.MethodPut, key, in.Size, s.clock.Now().Add(linkLifetime).Unix()})}, err
}

func explainNoRoom(err error) error {
	if errors.Is(err, blob.ErrNoRoom) {
		return ErrDiskFull
	}
	return err
}
