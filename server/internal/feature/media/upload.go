package media

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"time"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/media/store"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/picture"
)

const (
	// stallTimeout is how long an upload may go without a byte. One that keeps moving has no deadline.
	stallTimeout   = time.Minute
	originalSuffix = ".original"
)

var (
	errAlreadyUploaded   = fault.Define(http.StatusConflict, "already_uploaded")
	errWrongSize         = fault.Define(http.StatusBadRequest, "wrong_size")
	errUnreadablePicture = fault.Define(http.StatusUnprocessableEntity, "unreadable_picture")
	errTooManyPixels     = fault.Define(http.StatusUnprocessableEntity, "too_many_pixels")
)

func (s *Service) upload(w http.ResponseWriter, r *http.Request) error {
	link, err := s.verify(r, http.MethodPut)
	if err != nil {
		return err
	}
	if r.ContentLength >= 0 && r.ContentLength != link.size {
		return errWrongSize
	}
	if err := s.Receive(r.Context(), link.key, &uploadBody{r.Body, http.NewResponseController(w), link.size}); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

// Receive checks and stores the bytes of a presigned key, once. After a failure the key can be tried again.
func (s *Service) Receive(ctx context.Context, key string, content io.Reader) error {
	// A caller who leaves must not leave the row claimed.
	bookkeeping := context.WithoutCancel(ctx)
	purpose, err := s.queries.Claim(bookkeeping, key)
	if errors.Is(err, pgx.ErrNoRows) {
		if _, err := s.queries.GetContentType(ctx, key); err == nil {
			return errAlreadyUploaded
		}
		return fault.Conflict // still on its way, or released
	} else if err != nil {
		return err
	}
	keep := s.keepPicture
	if Purpose(purpose) == BoardPDF {
		keep = s.keepPDF
	}
	contentType, err := keep(ctx, key, content)
	if err != nil {
		return errors.Join(explainNoRoom(err), s.erase(bookkeeping, key), s.queries.Unclaim(bookkeeping, key))
	}
	_, err = s.queries.Finish(bookkeeping, store.FinishParams{Key: key, ContentType: contentType})
	if errors.Is(err, pgx.ErrNoRows) { // swept meanwhile
		return errors.Join(err, s.erase(bookkeeping, key))
	}
	return err
}

func (s *Service) keepPicture(ctx context.Context, key string, content io.Reader) (contentType string, err error) {
	// The original waits for its turn on disk, so that a crowd of uploads takes no more memory than two.
	if err := s.files.Put(ctx, key+originalSuffix, content); err != nil {
		return "", err
	}
	cleaned, err := s.clean(ctx, key+originalSuffix)
	switch {
	case errors.Is(err, picture.ErrUnreadable):
		return "", errUnreadablePicture
	case errors.Is(err, picture.ErrTooManyPixels):
		return "", errTooManyPixels
	case err != nil:
		return "", err
	}
	return "image/jpeg", errors.Join(
		s.files.Delete(ctx, key+originalSuffix),
		s.files.Put(ctx, key, bytes.NewReader(cleaned.Full)),
		s.files.Put(ctx, key+thumbnailSuffix, bytes.NewReader(cleaned.Thumbnail)),
	)
}

func (s *Service) clean(ctx context.Context, key string) (picture.Picture, error) {
	if err := s.cleaning.Acquire(ctx, 1); err != nil {
		return picture.Picture{}, err
	}
	defer s.cleaning.Release(1)
	file, err := s.files.Open(ctx, key)
	if err != nil {
		return picture.Picture{}, err
	}
	defer file.Close()
	data, err := io.ReadAll(file)
	if err != nil {
		return picture.Picture{}, err
	}
	return picture.Clean(data)
}

// uploadBody insists on the signed size, and moves the connection's deadlines along with the bytes.
type uploadBody struct {
	body       io.Reader
	connection *http.ResponseController
	remaining  int64
}

func (u *uploadBody) Read(buffer []byte) (int, error) {
	_ = u.connection.SetReadDeadline(time.Now().Add(stallTimeout))
	_ = u.connection.SetWriteDeadline(time.Now().Add(2 * stallTimeout))
	n, err := u.body.Read(buffer)
	u.remaining -= int64(n)
	switch {
	case errors.Is(err, os.ErrDeadlineExceeded):
		return 0, fault.TooSlow
	case u.remaining < 0, err != nil && u.remaining > 0:
		return 0, errWrongSize
	}
	return n, err
}
