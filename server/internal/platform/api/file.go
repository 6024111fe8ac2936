package api

import (
	"context"
	"errors"
	"io"
	"mime"
	"net/http"
	"os"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"ttc/internal/platform/fault"
)

// fileTimeout lets 20 MB through at about 1 Mbit/s.
const fileTimeout = 3 * time.Minute

var anyFile = map[string]*huma.MediaType{
	"application/octet-stream": {Schema: &huma.Schema{Type: huma.TypeString, Format: "binary"}},
}

// ReadFile gives the body of a request. A handler calls it once it has agreed to hold that much in memory.
type ReadFile func() ([]byte, error)

// HandleUpload adds an operation whose body is a file of at most maxBytes, and which answers with JSON.
func HandleUpload[In, Out any](r *Router, op Op, maxBytes int64, handler func(context.Context, Caller, *In, ReadFile) (Out, error)) {
	op.movesFile = true
	Handle(r, op, func(ctx context.Context, caller Caller, in *In) (out Out, err error) {
		current := exchangeOf(ctx)
		if current.request.ContentLength > maxBytes {
			return out, fault.TooLarge
		}
		return handler(ctx, caller, in, func() ([]byte, error) { return current.readBody(maxBytes) })
	})
	for _, path := range r.OpenAPI().Paths {
		if path.Post != nil && path.Post.OperationID == op.ID {
			path.Post.RequestBody = &huma.RequestBody{Required: true, Content: anyFile}
			return
		}
	}
	panic("upload operation " + op.ID + " must be a POST")
}

func (e *exchange) readBody(maxBytes int64) ([]byte, error) {
	content, err := io.ReadAll(http.MaxBytesReader(e.response, e.request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, fault.TooLarge
	}
	switch {
	case errors.Is(err, os.ErrDeadlineExceeded):
		return nil, fault.TooSlow
	case err != nil:
		return nil, fault.Malformed
	}
	return content, nil
}

// Download is a file that is written while it is sent.
type Download struct {
	Name, ContentType string
	Write             func(io.Writer) error
}

// HandleDownload adds an operation that answers with a file.
func HandleDownload[In any](r *Router, op Op, handler func(context.Context, Caller, *In) (Download, error)) {
	op.movesFile = true
	described := r.describe(op)
	described.Responses = map[string]*huma.Response{"200": {Description: "The file", Content: anyFile}}
	huma.Register(r.huma, described, func(ctx context.Context, in *In) (*huma.StreamResponse, error) {
		file, err := perform(ctx, r, op, in, handler)
		if err != nil {
			return nil, err
		}
		return &huma.StreamResponse{Body: func(hc huma.Context) {
			hc.SetHeader("Content-Type", file.ContentType)
			hc.SetHeader("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
			if err := file.Write(hc.BodyWriter()); err != nil {
				// Cutting the connection keeps half a file from passing for a whole one.
				panic(http.ErrAbortHandler)
			}
		}}, nil
	})
}

// extendDeadlines lifts the server's own, which suit small requests.
func extendDeadlines(w http.ResponseWriter) {
	connection, deadline := http.NewResponseController(w), time.Now().Add(fileTimeout)
	// They fail only where there is no connection, as in the demo.
	_ = connection.SetReadDeadline(deadline)
	_ = connection.SetWriteDeadline(deadline.Add(requestTimeout))
}
