// Package api declares HTTP operations. Each has an access level, validated input,
// one error model and an entry in the OpenAPI document.
package api

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humachi"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"ttc/internal/platform/fault"
)

const (
	bodyReadTimeout = 10 * time.Second
	requestTimeout  = 20 * time.Second
)

// Op describes one operation.
type Op struct {
	ID      string // names the method of the generated client
	Route   string // such as "GET /courses/{id}"
	Access  Access
	Summary string
	// IsPreview marks a POST that changes nothing, and so stays out of the audit log.
	IsPreview bool

	movesFile bool
}

// None is the input of an operation that takes nothing.
type None struct{}

// ByID is the input of an operation on one item.
type ByID struct {
	ID uuid.UUID `path:"id" format:"uuid"`
}

// Body is the input of an operation that takes a JSON body alone.
type Body[T any] struct {
	Body T
}

// BodyByID is the input of an operation that takes a JSON body for one item.
type BodyByID[T any] struct {
	ID   uuid.UUID `path:"id" format:"uuid"`
	Body T
}

// Router collects the operations of all features.
type Router struct {
	mux          chi.Router
	huma         huma.API
	authenticate Authenticator
	auditor      Auditor
}

// NewRouter adds operations to mux, and serves their description at /openapi.json.
func NewRouter(mux chi.Router, authenticate Authenticator) *Router {
	config := huma.DefaultConfig("Team Training Community", "1")
	config.OpenAPIPath, config.DocsPath, config.SchemasPath, config.CreateHooks = "", "", "", nil
	config.Formats = map[string]huma.Format{"application/json": jsonFormat, "json": jsonFormat}
	// Phones update late, so a field that this server doesn't know is ignored.
	config.AllowAdditionalPropertiesByDefault = true
	config.Components.SecuritySchemes = map[string]*huma.SecurityScheme{
		"bearer": {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
	}
	config.OnAddOperation = append(config.OnAddOperation, forbidNull)
	router := &Router{mux: mux, huma: humachi.New(mux, config), authenticate: authenticate}
	mux.Get("/openapi.json", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, http.StatusOK, router.OpenAPI())
	})
	return router
}

// forbidNull corrects huma, which calls a pointer nullable although omitzero leaves it out instead.
func forbidNull(document *huma.OpenAPI, _ *huma.Operation) {
	for _, schema := range document.Components.Schemas.Map() {
		for _, property := range schema.Properties {
			property.Nullable = false
		}
	}
}

// OpenAPI describes the operations added so far.
func (r *Router) OpenAPI() *huma.OpenAPI { return r.huma.OpenAPI() }

// Handle adds an operation that answers with JSON.
func Handle[In, Out any](r *Router, op Op, handler func(context.Context, Caller, *In) (Out, error)) {
	type output struct{ Body Out }
	huma.Register(r.huma, r.describe(op), func(ctx context.Context, in *In) (*output, error) {
		out, err := perform(ctx, r, op, in, handler)
		if err != nil {
			return nil, err
		}
		return &output{out}, nil
	})
}

// HandleEmpty adds an operation that answers 204.
func HandleEmpty[In any](r *Router, op Op, handler func(context.Context, Caller, *In) error) {
	answer := func(ctx context.Context, caller Caller, in *In) (*None, error) {
		return &None{}, handler(ctx, caller, in)
	}
	huma.Register(r.huma, r.describe(op), func(ctx context.Context, in *In) (*None, error) { return perform(ctx, r, op, in, answer) })
}

func (r *Router) describe(op Op) huma.Operation {
	if op.Access == "" {
		panic(fmt.Sprintf("operation %s declares no access level", op.ID))
	}
	method, path, _ := strings.Cut(op.Route, " ")
	described := huma.Operation{
		OperationID: op.ID, Method: method, Path: path, Summary: op.Summary,
		MaxBodyBytes: op.Access.maxBodyBytes(), BodyReadTimeout: bodyReadTimeout,
		Extensions:  map[string]any{"x-access": op.Access},
		Middlewares: huma.Middlewares{r.guard(op)},
	}
	if op.Access != Public {
		described.Security = []map[string][]string{{"bearer": {}}}
	}
	return described
}

// guard runs before the input is read, so a refused caller learns nothing from validation.
func (r *Router) guard(op Op) func(huma.Context, func(huma.Context)) {
	return func(hc huma.Context, next func(huma.Context)) {
		req, w := humachi.Unwrap(hc)
		timeout := requestTimeout
		if op.movesFile {
			timeout += fileTimeout
		}
		ctx, cancel := context.WithTimeout(req.Context(), timeout)
		defer cancel()
		caller, err := r.admit(ctx, req, op.Access)
		if err != nil {
			WriteError(w, req, err)
			return
		}
		if op.movesFile {
			extendDeadlines(w)
		}
		w.Header().Set("Cache-Control", "no-store")
		next(answering{hc, context.WithValue(ctx, exchangeKey{}, &exchange{caller, req, w})})
	}
}

func (r *Router) admit(ctx context.Context, req *http.Request, access Access) (Caller, error) {
	if access == Public {
		return Caller{}, nil
	}
	token, found := strings.CutPrefix(req.Header.Get("Authorization"), "Bearer ")
	if !found {
		return Caller{}, fault.Unauthorized
	}
	caller, err := r.authenticate(ctx, token)
	if err == nil && !caller.Has(access) {
		err = fault.Forbidden
	}
	// A person's devices may be in different languages.
	if asked := Language(req.Header.Get("Accept-Language")); slices.Contains(Languages, asked) {
		caller.Language = asked
	}
	return caller, err
}
