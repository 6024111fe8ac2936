package apptest

import (
	"bytes"
	"image"
	"image/jpeg"

	"ttc/internal/feature/media"
)

// JPEG is a plain picture.
func JPEG(width, height int) []byte {
	var encoded bytes.Buffer
	_ = jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil)
	return encoded.Bytes()
}

// PDF begins and ends as one does, which is as far as the server reads.
func PDF(size int) []byte {
	content := make([]byte, size)
	for i := range content {
		content[i] = byte(i % 251)
	}
	copy(content, "%PDF-")
	copy(content[size-len("%%EOF"):], "%%EOF")
	return content
}

// Presign asks for a link to upload size bytes of a picture or PDF.
func (c *Client) Presign(purpose media.Purpose, size int) *Response {
	contentType := "image/jpeg"
	if purpose == media.BoardPDF {
		contentType = "application/pdf"
	}
	return c.Post("/uploads/presign", media.UploadInput{Purpose: purpose, ContentType: contentType, Size: int64(size)})
}

// UploadBytes uploads content and gives its key.
func (c *Client) UploadBytes(purpose media.Purpose, content []byte) string {
	c.env.t.Helper()
	upload := As[media.Upload](c.Presign(purpose, len(content)))
	c.env.Anonymous().Put(upload.URL, content).OK()
	return upload.Key
}

// Upload uploads a small file that suits the purpose and gives its key.
func (c *Client) Upload(purpose media.Purpose) string {
	c.env.t.Helper()
	if purpose == media.BoardPDF {
		return c.UploadBytes(purpose, PDF(1000))
	}
	return c.UploadBytes(purpose, JPEG(40, 30))
}
