package media

import (
	"bytes"
	"context"
	"io"
	"net/http"

	"ttc/internal/platform/fault"
)

const (
	pdfType = "application/pdf"
	// Readers accept some bytes before a PDF's header and after its end mark, and programs do write them.
	pdfHeadBytes = 1 << 10
	pdfTailBytes = 64 << 10
)

var errUnreadablePDF = fault.Define(http.StatusUnprocessableEntity, "unreadable_pdf")

// keepPDF stores the bytes as they are, so that signatures and passwords hold. It refuses another format and a file that was cut short.
func (s *Service) keepPDF(ctx context.Context, key string, content io.Reader) (contentType string, err error) {
	if err := s.files.Put(ctx, key, content); err != nil {
		return "", err
	}
	file, err := s.files.Open(ctx, key)
	if err != nil {
		return "", err
	}
	defer file.Close()
	size, err := file.Seek(0, io.SeekEnd)
	if err != nil {
		return "", err
	}
	if err := expectMark(file, "%PDF-", 0, pdfHeadBytes); err != nil {
		return "", err
	}
	return pdfType, expectMark(file, "%%EOF", max(0, size-pdfTailBytes), pdfTailBytes)
}

func expectMark(file io.ReadSeeker, mark string, offset, length int64) error {
	if _, err := file.Seek(offset, io.SeekStart); err != nil {
		return err
	}
	part, err := io.ReadAll(io.LimitReader(file, length))
	if err == nil && !bytes.Contains(part, []byte(mark)) {
		return errUnreadablePDF
	}
	return err
}
