package app

import (
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"

	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

const healthTimeout = 3 * time.Second

// addHealth answers /livez while the process runs, and /healthz while it can also reach the database.
func (a *App) addHealth(mux chi.Router) {
	ok := func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		_, _ = w.Write([]byte("ok\n"))
	}
	mux.Get("/livez", ok)
	mux.Get("/healthz", func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), healthTimeout)
		defer cancel()
		if a.Pool.Ping(ctx) != nil {
			api.WriteError(w, r, fault.Unavailable)
			return
		}
		ok(w, r)
	})
}
