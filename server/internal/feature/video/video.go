// Package video takes in a lesson's video, prepares it in the background, and serves it with its captions
// and each member's place in it.
//
// A video is uploading, waiting, processing, and then ready or failed. Its state is in Postgres and its bytes
// in the file store, so any instance can take the next step. Writes lock the lesson, then its videos, then files.
package video

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/course"
	"ttc/internal/feature/media"
	"ttc/internal/feature/video/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/captions"
	"ttc/internal/platform/chore"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/ffmpeg"
)

const (
	queueInterval = 5 * time.Second
	sweepInterval = 10 * time.Minute
)

// Converter is ffmpeg.
type Converter interface {
	Check(ctx context.Context) error
	Convert(ctx context.Context, job ffmpeg.Job) (ffmpeg.Result, error)
}

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Log       *slog.Logger
	Chores    *chore.List
	Files     blob.Store
	Media     *media.Service
	Courses   *course.Service
	Converter Converter
	// Scratch is a folder of this instance alone. Whatever is in it gets erased.
	Scratch blob.Disk
}

// Service is the video feature.
type Service struct {
	deps        Deps
	queries     *store.Queries
	queue       *chore.Chore
	scratchLock sync.Mutex
}

// New makes the Service.
func New(deps Deps) *Service {
	s := &Service{deps: deps, queries: store.New(deps.Pool)}
	s.queue = deps.Chores.Add("videos", queueInterval, s.PrepareWaiting)
	deps.Chores.Add("abandoned videos", sweepInterval, s.sweep)
	return s
}

// Register adds the feature's operations.
func (s *Service) Register(r *api.Router) {
	op := func(access api.Access, id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: access, Summary: summary}
	}
	api.Handle(r, op(api.Member, "getVideo", "GET /lessons/{id}/video", "Get new links to a lesson's video, with my place in it"), s.getVideo)
	api.Handle(r, op(api.Member, "getCaptions", "GET /lessons/{id}/captions/{language}", "Read a lesson's captions"), s.getCaptions)
	api.HandleEmpty(r, op(api.Member, "saveVideoPosition", "PUT /videos/{id}/position", "Remember my place in a video"), s.savePosition)

	api.Handle(r, op(api.Staff, "getStaffVideo", "GET /staff/lessons/{id}/video", "See how far a lesson's video is, with a new upload link"), s.getStaffVideo)
	api.Handle(r, op(api.Staff, "startVideoUpload", "POST /staff/lessons/{id}/video/upload", "Announce a lesson's next video, or take it up again"), s.startUpload)
	api.Handle(r, op(api.Staff, "cancelVideoUpload", "DELETE /staff/lessons/{id}/video/upload", "Give up a lesson's next video"), s.cancelUpload)
	api.Handle(r, op(api.Staff, "removeVideo", "DELETE /staff/lessons/{id}/video", "Erase a lesson's videos and captions"), s.removeVideo)
	api.HandleUpload(r, op(api.Staff, "saveCaptions", "POST /staff/lessons/{id}/captions/{language}", "Set captions from an SRT or WebVTT file"), captions.MaxBytes, s.saveCaptions)
	api.Handle(r, op(api.Staff, "removeCaptions", "DELETE /staff/lessons/{id}/captions/{language}", "Erase one language's captions"), s.removeCaptions)

	tus := s.tusHandler()
	api.HandleStream(r, op(api.Public, "getVideoOffset", "HEAD /files/incoming/{id}", "tus 1.0: ask how much of a video has arrived, by its signed link"), tus)
	api.HandleStream(r, op(api.Public, "sendVideoBytes", "PATCH /files/incoming/{id}", "tus 1.0: send more of a video to its signed link"), tus)
}
