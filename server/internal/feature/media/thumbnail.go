package media

import (
	"context"
	"io"
)

// ReadThumbnail gives the small JPEG of a picture, or nothing for no key.
func (s *Service) ReadThumbnail(ctx context.Context, key string) ([]byte, error) {
	if key == "" {
		return nil, nil
	}
	file, err := s.files.Open(ctx, key+thumbnailSuffix)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}
