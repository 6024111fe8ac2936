// Package metrics counts what one instance does, for Prometheus. No label names a person or an item.
package metrics

import (
	"fmt"
	"net/http"
	"net/http/pprof"
	"sync"
	"time"

	"github.com/VictoriaMetrics/metrics"
	"github.com/jackc/pgx/v5/pgxpool"
)

var secondsBounds = []float64{0.005, 0.025, 0.1, 0.5, 2.5, 10}

// Set holds an instance's metrics.
type Set struct {
	set      *metrics.Set
	requests sync.Map // of *metrics.PrometheusHistogram, by requestKind
}

type requestKind struct {
	method, route string
	status        int
}

// New makes a Set that reports on the pool of database connections and counts the open sockets.
func New(pool *pgxpool.Pool, countSockets func() int) *Set {
	set := metrics.NewSet()
	for name, read := range map[string]func() float64{
		"ttc_sockets":                     func() float64 { return float64(countSockets()) },
		"ttc_database_connections_in_use": func() float64 { return float64(pool.Stat().AcquiredConns()) },
		"ttc_database_connections_max":    func() float64 { return float64(pool.Stat().MaxConns()) },
		"ttc_database_wait_seconds_total": func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() },
	} {
		set.NewGauge(name, read)
	}
	return &Set{set: set}
}

// CountRequest records an answered request. Without a route, its method is whatever a stranger sent, and is left out.
func (s *Set) CountRequest(method, route string, status int, took time.Duration) {
	if route == "" {
		method = ""
	}
	kind := requestKind{method, route, status}
	histogram, isKnown := s.requests.Load(kind)
	if !isKnown {
		name := fmt.Sprintf(`ttc_request_duration_seconds{method=%q,route=%q,status="%d"}`, method, route, status)
		histogram = s.set.GetOrCreatePrometheusHistogramExt(name, secondsBounds)
		s.requests.Store(kind, histogram)
	}
	histogram.(*metrics.PrometheusHistogram).Update(took.Seconds())
}

// Handler serves /metrics and /debug/pprof/. It asks for no password, so it has a port of its own.
func (s *Set) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /metrics", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "text/plain; version=0.0.4; charset=utf-8")
		s.set.WritePrometheus(w)
		metrics.WriteProcessMetrics(w)
	})
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
