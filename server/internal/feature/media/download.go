package media

import (
	"errors"
	"io/fs"
	"net/http"
	"strings"
	"time"

	"ttc/internal/platform/fault"
)

// downloadTimeout frees a stalled connection. A player that needs longer asks for the next range.
const downloadTimeout = time.Hour

func (s *Service) download(w http.ResponseWriter, r *http.Request) error {
	link, err := s.verify(r, http.MethodGet)
	if err != nil {
		return err
	}
	contentType, err := s.queries.GetContentType(r.Context(), strings.TrimSuffix(link.key, thumbnailSuffix))
	if err != nil {
		return err
	}
	file, err := s.files.Open(r.Context(), link.key)
	if errors.Is(err, fs.ErrNotExist) {
		return fault.NotFound
	} else if err != nil {
		return err
	}
	defer file.Close()
	_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(downloadTimeout))
	header := w.Header()
	header.Set("Content-Type", contentType)
	header.Set("Cache-Control", "private, max-age=900, immutable")
	header.Set("ETag", `"`+link.key+`"`) // a key's bytes never change
	http.ServeContent(w, r, "", time.Time{}, file)
	return nil
}
