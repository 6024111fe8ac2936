package video_test

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/video"
	"ttc/internal/platform/ffmpeg"
)

func TestThePreviousVideoPlaysUntilItsReplacementIsReady(t *testing.T) {
	s := newSchool(t)
	me, first := s.Member(), s.staff.AddVideo(s.lesson)
	me.Put("/videos/"+first.String()+"/position", JSON{"seconds": 9}).OK()
	before := s.playback(me)

	s.staff.UploadVideo(s.lesson, apptest.Film(t, 30)[:3500])
	assert.EqualValues(t, "damaged_video", s.prepare().Next.Failure)
	assert.Equal(t, readyFiles, s.files())
	second := s.staff.UploadVideo(s.lesson, apptest.Film(t, 30))
	assert.Equal(t, first, s.playback(me).ID)
	me.Get(before.SmallURL).OK()

	assert.Nil(t, s.prepare().Next)
	after := s.playback(me)
	assert.Equal(t, []any{second.ID, 30.0, int32(0)}, []any{after.ID, after.Seconds, after.Position})
	assert.EqualValues(t, 30, apptest.As[course.Course](me.Get("/courses/" + s.course)).Lessons[0].VideoSeconds)
	for old, fresh := range map[string]string{before.URL: after.URL, before.SmallURL: after.SmallURL, before.PosterURL: after.PosterURL} {
		me.Get(old).Fails(404, "not_found")
		me.Get(fresh).OK()
	}
	assert.Equal(t, readyFiles, s.files())
	s.staff.Put("/staff/lessons/"+s.lesson, JSON{"version": 1, "title": "An editor that was open all along"}).OK()
}

func TestAVideoIsClaimedOnce(t *testing.T) {
	s := newSchool(t)
	s.staff.UploadVideo(s.lesson, apptest.Film(t, 60))
	var conversions atomic.Int32
	counting := &hooked{before: func(context.Context, ffmpeg.Job) error { conversions.Add(1); return nil }}
	require.NoError(t, errors.Join(apptest.Parallel(3, func(int) error { return s.anotherInstance(counting).Videos.PrepareWaiting(t.Context()) })...))
	assert.EqualValues(t, 1, conversions.Load())
	assert.NotNil(t, s.status().Current)
}

func TestACrashedJobIsTakenOverButNotForEver(t *testing.T) {
	s := newSchool(t)
	upload, crash := s.staff.UploadVideo(s.lesson, apptest.Film(t, 60)), errors.New("killed")
	crashing := s.anotherInstance(&hooked{before: func(context.Context, ffmpeg.Job) error { return crash }})
	left := func() []string {
		names, _ := filepath.Glob(filepath.Join(crashing.Video.Scratch.Dir, "*"))
		return names
	}
	for range 3 {
		require.ErrorIs(t, crashing.Videos.PrepareWaiting(t.Context()), crash)
		assert.Equal(t, video.Processing, s.prepare().Next.State, "the lease still holds")
		assert.Len(t, left(), 1)
		s.Clock.Advance(time.Minute)
	}
	require.NoError(t, crashing.Videos.PrepareWaiting(t.Context()))
	assert.EqualValues(t, "video_interrupted", s.status().Next.Failure)
	assert.Empty(t, left())

	s.startAgain(upload)
	require.ErrorIs(t, crashing.Videos.PrepareWaiting(t.Context()), crash)
	s.Clock.Advance(time.Minute)
	assert.Equal(t, upload.ID, s.prepare().Current.ID)
}

func TestAServerThatLostItsClaimChangesNothing(t *testing.T) {
	s := newSchool(t)
	s.staff.UploadVideo(s.lesson, apptest.Film(t, 60))
	var taken video.Playback
	slow := s.anotherInstance(&hooked{before: func(context.Context, ffmpeg.Job) error {
		s.Exec("UPDATE videos SET state = 'waiting', claim = ''")
		s.prepare()
		taken = s.playback(s.staff)
		return nil
	}})
	require.NoError(t, slow.Videos.PrepareWaiting(t.Context()))
	s.staff.Get(taken.URL).OK()
	assert.Equal(t, readyFiles, s.files())
}

func TestAJobShowsItsProgressAndStopsWithTheServerOrWhenCancelled(t *testing.T) {
	s := newSchool(t)
	s.staff.UploadVideo(s.lesson, apptest.Film(t, 60))
	runUntil := func(ctx context.Context, interrupt func()) error {
		return s.anotherInstance(&hooked{before: func(ctx context.Context, job ffmpeg.Job) error {
			job.OnProgress(0.5)
			require.Eventually(t, func() bool { return s.status().Next.Percent == 49 }, 30*time.Second, 50*time.Millisecond)
			interrupt()
			<-ctx.Done()
			return ctx.Err()
		}}).Videos.PrepareWaiting(ctx)
	}
	running, stop := context.WithCancel(t.Context())
	require.ErrorIs(t, runUntil(running, stop), context.Canceled)
	assert.Equal(t, "waiting 0", apptest.Scalar[string](s.Env, "SELECT state || ' ' || attempts FROM videos"))

	require.NoError(t, runUntil(t.Context(), func() { s.staff.Delete(s.editor() + "/upload").OK() }))
	assert.Empty(t, s.files())
}

func TestAfterARestoreAMissingSourceFailsPlainly(t *testing.T) {
	s := newSchool(t)
	lose := func() { require.NoError(t, os.RemoveAll(filepath.Join(s.FilesDir, "videos"))) }
	upload := s.staff.UploadVideo(s.lesson, apptest.Film(t, 60))
	lose()
	assert.EqualValues(t, "video_source_missing", s.prepare().Next.Failure)

	s.staff.SendAt(s.startAgain(upload).Next.UploadURL, 0, apptest.Film(t, 60)[:99]).OK()
	lose()
	assert.Zero(t, s.startAgain(upload).Next.Received, "half an upload starts over")
}

func TestWithoutFFmpegStaffAreToldWhy(t *testing.T) {
	env, id := apptest.New(t), uuid.NewString()
	s := &school{Env: env, t: t, staff: env.Owner(), lesson: id}
	s.staff.Post("/staff/courses", JSON{"id": id, "title": "Course"}).OK()
	s.staff.Post("/staff/courses/"+id+"/lessons", JSON{"id": id, "title": "Lesson"}).OK()
	upload, path := s.staff.UploadVideo(id, apptest.Film(t, 60)), os.Getenv("PATH")

	t.Setenv("PATH", t.TempDir())
	assert.EqualValues(t, "no_ffmpeg", s.prepare().Next.Failure)
	s.staff.Post(s.editor()+"/upload", upload.NewVideo).Fails(501, "no_ffmpeg")
	t.Setenv("PATH", path)
	s.startAgain(upload)
	assert.Equal(t, upload.ID, s.prepare().Current.ID)
}
