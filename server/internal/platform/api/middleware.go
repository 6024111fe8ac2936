package api

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"runtime/debug"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"

	"ttc/internal/platform/fault"
	"ttc/internal/platform/metrics"
)

// Front is how the server meets its visitors.
type Front struct {
	Log     *slog.Logger
	Metrics *metrics.Set
	IsHTTPS bool
	Proxies []Network
}

// NewMux makes a router with what every request needs: a log line, recovery and security headers.
func NewMux(front Front) *chi.Mux {
	mux := chi.NewRouter()
	mux.Use(findAddress(front.Proxies)...)
	mux.Use(recordRequests(front.Log, front.Metrics), recoverPanics, securityHeaders(front.IsHTTPS),
		refuseUnstorableURLs, compressJSON, middleware.GetHead)
	notFound := func(w http.ResponseWriter, r *http.Request) { WriteError(w, r, fault.NotFound) }
	mux.NotFound(notFound)
	mux.MethodNotAllowed(notFound)
	return mux
}

type failureKey struct{}

func noteFailure(ctx context.Context, err error) {
	if failure, ok := ctx.Value(failureKey{}).(*error); ok {
		*failure = err
	}
}

// recordRequests logs the route's pattern and never the URL, which can hold a code or a signature.
func recordRequests(log *slog.Logger, counts *metrics.Set) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			started := time.Now()
			var failure error
			ctx := context.WithValue(r.Context(), failureKey{}, &failure)
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r.WithContext(ctx))

			route, took := chi.RouteContext(ctx).RoutePattern(), time.Since(started)
			counts.CountRequest(r.Method, route, recorder.Status(), took)
			level := slog.LevelDebug
			attrs := []slog.Attr{
				slog.String("method", r.Method),
				slog.String("route", route),
				slog.Int("status", recorder.Status()),
				slog.Float64("ms", float64(took.Microseconds())/1000),
			}
			if failure != nil && ctx.Err() == nil {
				level, attrs = slog.LevelError, append(attrs, slog.String("error", failure.Error()))
			}
			log.LogAttrs(ctx, level, "request", attrs...)
		})
	}
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if cause := recover(); cause != nil {
				if err, isError := cause.(error); isError && errors.Is(err, http.ErrAbortHandler) {
					panic(cause)
				}
				WriteError(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func securityHeaders(https bool) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			header := w.Header()
			header.Set("X-Content-Type-Options", "nosniff")
			header.Set("Referrer-Policy", "no-referrer")
			header.Set("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
			if https {
				header.Set("Strict-Transport-Security", "max-age=31536000")
			}
			next.ServeHTTP(w, r)
		})
	}
}

// refuseUnstorableURLs keeps NUL and broken UTF-8 in parameters away from Postgres.
func refuseUnstorableURLs(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		decoded, err := url.QueryUnescape(r.URL.RequestURI())
		if err != nil || !utf8.ValidString(decoded) || strings.ContainsRune(decoded, 0) {
			WriteError(w, r, fault.Malformed)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// compressJSON stays out of the way of files, which go from disk to socket without a copy.
func compressJSON(next http.Handler) http.Handler {
	compressed := gzhttp.GzipHandler(next)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, "/files/") || strings.HasPrefix(r.URL.Path, "/app/") || r.URL.Path == "/ws" {
			next.ServeHTTP(w, r)
			return
		}
		compressed.ServeHTTP(w, r)
	})
}
