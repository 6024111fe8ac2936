package video_test

import (
	"context"
	"io/fs"
	"os"
	"path"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/video"
	"ttc/internal/platform/ffmpeg"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

// readyFiles are the endings of a poster with its thumbnail, and of two renditions.
var readyFiles = []string{".jpg", ".jpg", ".mp4", ".mp4"}

// school has a published course of two lessons, the second of them locked.
type school struct {
	*apptest.Env
	t                      *testing.T
	staff                  *apptest.Client
	course, lesson, locked string
}

func newSchool(t *testing.T, adjust ...func(*app.Config)) *school {
	t.Parallel()
	env := apptest.New(t, adjust...)
	s := &school{env, t, env.Owner(), uuid.NewString(), uuid.NewString(), uuid.NewString()}
	s.staff.Post("/staff/courses", JSON{"id": s.course, "title": "Course"}).OK()
	for _, id := range []string{s.lesson, s.locked} {
		s.staff.Post("/staff/courses/"+s.course+"/lessons", JSON{"id": id, "title": "Lesson"}).OK()
		s.staff.Post("/staff/lessons/"+id+"/publish", nil).OK()
	}
	s.staff.Post("/staff/courses/"+s.course+"/publish", nil).OK()
	return s
}

func (s *school) editor() string { return "/staff/lessons/" + s.lesson + "/video" }

func (s *school) status() video.StaffVideo {
	return apptest.As[video.StaffVideo](s.staff.Get(s.editor()))
}

func (s *school) startAgain(upload video.UploadedVideo) video.StaffVideo {
	return apptest.As[video.StaffVideo](s.staff.Post(s.editor()+"/upload", upload.NewVideo))
}

func (s *school) playback(person *apptest.Client) video.Playback {
	return apptest.As[video.Playback](person.Get("/lessons/" + s.lesson + "/video"))
}

func (s *school) prepare() video.StaffVideo {
	require.NoError(s.t, s.Videos.PrepareWaiting(s.t.Context()))
	return s.status()
}

// files gives the endings of what is stored after a sweep.
func (s *school) files() []string {
	require.NoError(s.t, s.Media.Sweep(s.t.Context()))
	names, _ := fs.Glob(os.DirFS(s.FilesDir), "*/*/*")
	for i, name := range names {
		names[i] = path.Ext(name)
	}
	slices.Sort(names)
	return names
}

// anotherInstance shares the database and the file store, and nothing else.
func (s *school) anotherInstance(converter video.Converter) *app.App {
	config := s.Config
	config.Video.Scratch.Dir, config.Video.Converter = s.t.TempDir(), converter
	return app.New(config)
}

// hooked is the real ffmpeg, with something that happens just before it starts.
type hooked struct {
	ffmpeg.Converter
	before func(context.Context, ffmpeg.Job) error
}

func (h *hooked) Convert(ctx context.Context, job ffmpeg.Job) (ffmpeg.Result, error) {
	if err := h.before(ctx, job); err != nil {
		return ffmpeg.Result{}, err
	}
	return h.Converter.Convert(ctx, job)
}
