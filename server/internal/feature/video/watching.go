package video

import (
	"context"

	"github.com/google/uuid"

	"ttc/internal/feature/video/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Whoever stopped within closingSeconds of the end has seen the video, and starts it over.
const closingSeconds = 3

// Playback is what a player needs. Its links last 14 minutes at least.
type Playback struct {
	ID        uuid.UUID      `json:"id" format:"uuid"`
	URL       string         `json:"url" doc:"Up to 720p."`
	SmallURL  string         `json:"smallUrl" doc:"Up to 360p."`
	PosterURL string         `json:"posterUrl"`
	Seconds   float64        `json:"seconds"`
	Width     int32          `json:"width"`
	Height    int32          `json:"height"`
	Position  int32          `json:"position" doc:"The second at which to go on."`
	Captions  []api.Language `json:"captions"`
}

// WatchPosition is where a member is in a video.
type WatchPosition struct {
	Seconds int32 `json:"seconds" minimum:"0" maximum:"86400"`
}

// checkOpen lets staff preview any lesson.
func (s *Service) checkOpen(ctx context.Context, caller api.Caller, lessonID uuid.UUID) error {
	if caller.Has(api.Staff) {
		return nil
	}
	return s.deps.Courses.CheckOpen(ctx, caller.ProfileID, lessonID)
}

func (s *Service) getVideo(ctx context.Context, caller api.Caller, in *api.ByID) (Playback, error) {
	if err := s.checkOpen(ctx, caller, in.ID); err != nil {
		return Playback{}, err
	}
	row, err := s.queries.GetPlayback(ctx, store.GetPlaybackParams{ProfileID: caller.ProfileID, LessonID: in.ID})
	if err != nil {
		return Playback{}, err
	}
	if float64(row.Position) > row.Seconds-closingSeconds {
		row.Position = 0
	}
	link := s.deps.Media.URL
	return Playback{
		ID: row.ID, URL: link(row.LargeKey), SmallURL: link(row.SmallKey), PosterURL: link(row.PosterKey),
		Seconds: row.Seconds, Width: row.Width, Height: row.Height, Position: row.Position,
		Captions: db.Convert(row.Languages, func(language string) api.Language { return api.Language(language) }),
	}, nil
}

// savePosition checks no lock: only an open lesson tells a member its video's id.
func (s *Service) savePosition(ctx context.Context, caller api.Caller, in *api.BodyByID[WatchPosition]) error {
	saved, err := s.queries.SavePosition(ctx, store.SavePositionParams{ProfileID: caller.ProfileID, VideoID: in.ID, Seconds: in.Body.Seconds, Now: s.deps.Clock.Now()})
	if err == nil && saved == 0 {
		return fault.NotFound
	}
	return err
}
