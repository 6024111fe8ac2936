package api

import (
	"context"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"

	"ttc/internal/platform/fault"
)

// HandleStream adds a public operation that moves bytes. It checks its own signature and sets its own deadlines.
// The signature is its only credential, so pages of any origin may call it.
func HandleStream(r *Router, op Op, handler func(http.ResponseWriter, *http.Request) error) {
	if op.Access != Public {
		panic("stream operation " + op.ID + " must be public")
	}
	described := r.describe(op)
	described.Responses = map[string]*huma.Response{"2XX": {Description: "Success"}}
	described.Extensions["x-stream"] = true
	for segment := range strings.SplitSeq(described.Path, "/") {
		if name, isParam := strings.CutPrefix(segment, "{"); isParam {
			described.Parameters = append(described.Parameters, &huma.Param{
				Name: strings.TrimSuffix(name, "}"), In: "path", Required: true, Schema: &huma.Schema{Type: huma.TypeString},
			})
		}
	}
	r.OpenAPI().AddOperation(&described)
	r.mux.Options(described.Path, preflightFor(described.Method))
	r.mux.MethodFunc(described.Method, described.Path, func(w http.ResponseWriter, req *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*")
		w.Header().Set("Access-Control-Expose-Headers", "Content-Range, Accept-Ranges, Tus-Resumable, Upload-Offset, Upload-Length")
		if err := handler(w, req); err != nil {
			WriteError(w, req, err)
		}
	})
}

// PublicError is what a caller learns of err, for a stream that words its own answer.
func PublicError(ctx context.Context, err error) *fault.Error { return publicError(ctx, err) }

func preflightFor(method string) http.HandlerFunc {
	isTus := method == http.MethodHead || method == http.MethodPatch
	return func(w http.ResponseWriter, _ *http.Request) {
		header := w.Header()
		methods, headers := "GET, PUT", "Content-Type, Range"
		if isTus {
			methods, headers = "HEAD, PATCH", "Content-Type, Tus-Resumable, Upload-Offset"
			header.Set("Tus-Version", "1.0.0")
		}
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Allow-Methods", methods)
		header.Set("Access-Control-Allow-Headers", headers)
		w.WriteHeader(http.StatusNoContent)
	}
}
