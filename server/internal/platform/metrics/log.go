package metrics

import (
	"context"
	"log/slog"

	"github.com/VictoriaMetrics/metrics"
)

// Watch gives a logger that also counts its errors, so that one alert covers requests and background work.
func (s *Set) Watch(log *slog.Logger) *slog.Logger {
	return slog.New(slog.NewMultiHandler(log.Handler(), errorCounter{s.set.NewCounter("ttc_errors_total")}))
}

type errorCounter struct{ count *metrics.Counter }

func (errorCounter) Enabled(_ context.Context, level slog.Level) bool {
	return level >= slog.LevelError
}
func (c errorCounter) WithAttrs([]slog.Attr) slog.Handler { return c }
func (c errorCounter) WithGroup(string) slog.Handler      { return c }

func (c errorCounter) Handle(context.Context, slog.Record) error {
	c.count.Inc()
	return nil
}
