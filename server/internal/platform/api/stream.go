package api

import (
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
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
	r.mux.Options(described.Path, answerPreflight)
	r.mux.MethodFunc(described.Method, described.Path, func(w http.ResponseWriter, req *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*")
		w.Header().Set("Access-Control-Expose-Headers", "Content-Range, Accept-Ranges")
		if err := handler(w, req); err != nil {
			WriteError(w, req, err)
		}
	})
}

func answerPreflight(w http.ResponseWriter, _ *http.Request) {
	header := w.Header()
	header.Set("Access-Control-Allow-Origin", "*")
	header.Set("Access-Control-Allow-Methods", "GET, PUT")
	header.Set("Access-Control-Allow-Headers", "Content-Type, Range")
	w.WriteHeader(http.StatusNoContent)
}
