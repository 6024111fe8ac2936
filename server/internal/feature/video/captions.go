package video

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/video/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/captions"
)

type byLanguage struct {
	ID       uuid.UUID    `path:"id" format:"uuid"`
	Language api.Language `path:"language"`
}

// Captions is the text of a lesson's video in one language.
type Captions struct {
	Cues []captions.Cue `json:"cues" doc:"In the order of their start."`
}

func (s *Service) getCaptions(ctx context.Context, caller api.Caller, in *byLanguage) (Captions, error) {
	if err := s.checkOpen(ctx, caller, in.ID); err != nil {
		return Captions{}, err
	}
	row, err := s.queries.GetCaptions(ctx, store.GetCaptionsParams{LessonID: in.ID, Language: string(in.Language)})
	cues := make([]captions.Cue, len(row.Texts))
	for i, text := range row.Texts {
		cues[i] = captions.Cue{Start: row.Starts[i], End: row.Ends[i], Text: text}
	}
	return Captions{cues}, err
}

func (s *Service) saveCaptions(ctx context.Context, _ api.Caller, in *byLanguage, read api.ReadFile) (StaffVideo, error) {
	file, err := read()
	if err != nil {
		return StaffVideo{}, err
	}
	cues, err := captions.Read(file)
	if err != nil {
		return StaffVideo{}, err
	}
	row := store.SaveCaptionsParams{LessonID: in.ID, Language: string(in.Language)}
	for _, cue := range cues {
		row.Starts, row.Ends, row.Texts = append(row.Starts, cue.Start), append(row.Ends, cue.End), append(row.Texts, cue.Text)
	}
	return s.edit(ctx, in.ID, func(tx pgx.Tx, _ lessonVideos) error { return store.New(tx).SaveCaptions(ctx, row) })
}

func (s *Service) removeCaptions(ctx context.Context, _ api.Caller, in *byLanguage) (StaffVideo, error) {
	return s.edit(ctx, in.ID, func(tx pgx.Tx, _ lessonVideos) error {
		return store.New(tx).DeleteCaptions(ctx, store.DeleteCaptionsParams{LessonID: in.ID, Language: string(in.Language)})
	})
}
