package video

import (
	"context"
	"errors"
	"io/fs"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/video/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

const maxBytes = 4 << 30

// Stage is how far a video has come.
type Stage string

// The stages of a video.
const (
	Uploading  Stage = "uploading"
	Waiting    Stage = "waiting"
	Processing Stage = "processing"
	Ready      Stage = "ready"
	Failed     Stage = "failed"
)

// Schema implements huma.SchemaProvider.
func (Stage) Schema(huma.Registry) *huma.Schema {
	return api.Enum(Uploading, Waiting, Processing, Ready, Failed)
}

// NewVideo announces a file.
type NewVideo struct {
	ID   uuid.UUID `json:"id" format:"uuid" doc:"Names this file. The same id goes on with its upload, or retries it after a failure."`
	Name string    `json:"name" minLength:"1" maxLength:"255"`
	Size int64     `json:"size" minimum:"1" doc:"In bytes: at most 4 GiB."`
}

// UploadedVideo is a file that staff sent, or are sending.
type UploadedVideo struct {
	NewVideo
	State     Stage      `json:"state"`
	Received  int64      `json:"received" doc:"In bytes. A failed video that still has them all is retried without a new upload."`
	UploadURL string     `json:"uploadUrl,omitzero" doc:"While uploading: a tus 1.0 upload URL, good for 15 minutes."`
	Percent   int32      `json:"percent" doc:"Of the processing."`
	Failure   fault.Code `json:"failure,omitzero"`
	SHA256    string     `json:"sha256,omitzero" doc:"Once ready: of the file as it arrived."`
}

// StaffVideo is a lesson's video in the editor.
type StaffVideo struct {
	Current  *UploadedVideo `json:"current,omitzero" doc:"What members watch."`
	Next     *UploadedVideo `json:"next,omitzero" doc:"Takes its place once it is ready."`
	Captions []CaptionTrack `json:"captions"`
}

// CaptionTrack is one language's captions.
type CaptionTrack struct {
	Language api.Language `json:"language"`
	CueCount int32        `json:"cueCount"`
}

func (s *Service) getStaffVideo(ctx context.Context, _ api.Caller, in *api.ByID) (StaffVideo, error) {
	return s.readStaffVideo(ctx, s.queries, in.ID)
}

func (s *Service) readStaffVideo(ctx context.Context, q *store.Queries, lessonID uuid.UUID) (StaffVideo, error) {
	var view StaffVideo
	tracks, err := q.ListCaptions(ctx, lessonID)
	if err != nil {
		return view, err
	}
	if len(tracks) == 0 {
		return view, fault.NotFound
	}
	for _, track := range tracks {
		if track.Language != nil {
			view.Captions = append(view.Captions, CaptionTrack{api.Language(*track.Language), *track.CueCount})
		}
	}
	videos, err := q.ListVideos(ctx, lessonID)
	for _, v := range videos {
		video := &UploadedVideo{
			NewVideo: NewVideo{v.ID, v.Name, v.Size}, State: Stage(v.State), Received: v.Received, Percent: v.Percent,
			Failure: fault.Code(v.Failure), SHA256: v.Sha256,
		}
		if video.State == Uploading {
			video.UploadURL = s.deps.Media.ResumableURL(incomingFolder+v.ID.String(), v.Size)
		}
		if video.State == Ready {
			view.Current = video
		} else {
			view.Next = video
		}
	}
	return view, err
}

// lessonVideos holds a lesson's videos, either of which can be nil.
type lessonVideos struct{ current, next *store.Video }

func lockVideos(ctx context.Context, tx pgx.Tx, lessonID uuid.UUID) (locked lessonVideos, err error) {
	q := store.New(tx)
	if _, err := q.LockLesson(ctx, lessonID); err != nil {
		return locked, err
	}
	videos, err := q.LockVideos(ctx, lessonID)
	for _, video := range videos {
		if Stage(video.State) == Ready {
			locked.current = &video
		} else {
			locked.next = &video
		}
	}
	return locked, err
}

func (s *Service) edit(ctx context.Context, lessonID uuid.UUID, change func(pgx.Tx, lessonVideos) error) (StaffVideo, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (StaffVideo, error) {
		videos, err := lockVideos(ctx, tx, lessonID)
		if err == nil {
			err = change(tx, videos)
		}
		if err != nil {
			return StaffVideo{}, explain(err)
		}
		return s.readStaffVideo(ctx, store.New(tx), lessonID)
	})
}

func (s *Service) startUpload(ctx context.Context, _ api.Caller, in *api.BodyByID[NewVideo]) (StaffVideo, error) {
	file := in.Body
	if file.Size > maxBytes {
		return StaffVideo{}, fault.TooLarge
	}
	if err := s.deps.Converter.Check(ctx); err != nil {
		return StaffVideo{}, explain(err)
	}
	isFile := func(video *store.Video) bool { return video != nil && video.ID == file.ID && video.Size == file.Size }
	return s.edit(ctx, in.ID, func(tx pgx.Tx, videos lessonVideos) error {
		if isFile(videos.next) {
			if err := s.resume(ctx, tx, file.ID); !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
		if err := s.erase(ctx, tx, videos.next); err != nil || isFile(videos.current) {
			return err
		}
		// The store and the copy for ffmpeg are usually on one disk.
		if err := errors.Join(s.deps.Files.CheckRoom(file.Size), s.checkScratchRoom(2*file.Size)); err != nil {
			return err
		}
		err := store.New(tx).AddVideo(ctx, store.AddVideoParams{ID: file.ID, LessonID: in.ID, Name: file.Name, Size: file.Size, Now: s.deps.Clock.Now()})
		if db.Violates(err, "videos_pkey") {
			return fault.Conflict
		}
		return err
	})
}

// resume answers fs.ErrNotExist when what had arrived is gone, as after a restore.
func (s *Service) resume(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	q := store.New(tx)
	parts, err := q.ListParts(ctx, id)
	if err != nil {
		return err
	}
	if len(parts) > 0 {
		first, err := s.deps.Files.Open(ctx, parts[0])
		if err != nil {
			return err
		}
		defer first.Close()
	}
	db.AfterCommit(tx, s.queue.Wake)
	return q.ResumeVideo(ctx, store.ResumeVideoParams{ID: id, Now: s.deps.Clock.Now()})
}

func (s *Service) cancelUpload(ctx context.Context, _ api.Caller, in *api.ByID) (StaffVideo, error) {
	return s.edit(ctx, in.ID, func(tx pgx.Tx, videos lessonVideos) error { return s.erase(ctx, tx, videos.next) })
}

func (s *Service) removeVideo(ctx context.Context, _ api.Caller, in *api.ByID) (StaffVideo, error) {
	return s.edit(ctx, in.ID, func(tx pgx.Tx, videos lessonVideos) error {
		for _, video := range []*store.Video{videos.current, videos.next} {
			if err := s.erase(ctx, tx, video); err != nil {
				return err
			}
		}
		if err := store.New(tx).DeleteAllCaptions(ctx, in.ID); err != nil {
			return err
		}
		return s.deps.Courses.SetVideo(ctx, tx, in.ID, "", 0)
	})
}

func (s *Service) erase(ctx context.Context, tx pgx.Tx, video *store.Video) error {
	if video == nil {
		return nil
	}
	if err := s.releaseSource(ctx, tx, video.ID); err != nil {
		return err
	}
	if err := s.deps.Media.Release(ctx, tx, video.LargeKey, video.SmallKey, video.PosterKey); err != nil {
		return err
	}
	return store.New(tx).DeleteVideo(ctx, video.ID)
}
