package video_test

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/video"
	"ttc/internal/platform/api"
	"ttc/internal/platform/captions"
)

func saying(text string) []byte { return []byte("1\n00:00:01,000 --> 00:00:02,500\n" + text) }

func TestMyPlaceIsMineAndOutlivesTheLink(t *testing.T) {
	s := newSchool(t)
	me, place := s.Member(), "/videos/"+s.staff.AddVideo(s.lesson).String()+"/position"
	old := s.playback(me)
	for _, seconds := range []int{40, 12} {
		me.Put(place, JSON{"seconds": seconds}).OK()
	}
	s.Clock.Advance(20 * time.Minute)
	renewed := s.playback(me)
	assert.EqualValues(t, 12, renewed.Position)
	assert.Equal(t, 206, me.Do("GET", renewed.URL, nil, "Range", "bytes=999-").Status)
	me.Get(old.URL).Fails(403, "link_expired")
	assert.Zero(t, s.playback(s.staff).Position)

	me.Put(place, JSON{"seconds": 58}).OK()
	assert.Zero(t, s.playback(me).Position, "a video that was seen to its end starts over")
	me.Put(place, JSON{"seconds": -1}).Invalid("seconds", "out_of_range")
	me.Put("/videos/"+uuid.NewString()+"/position", JSON{"seconds": 1}).Fails(404, "not_found")
}

func TestALockedOrUnpublishedLessonGivesNoVideoOrCaption(t *testing.T) {
	s := newSchool(t)
	me, paths := s.Member(), []string{"/lessons/" + s.locked + "/video", "/lessons/" + s.locked + "/captions/fr"}
	s.staff.AddVideo(s.locked)
	s.staff.Post("/staff"+paths[1], saying("Bonjour")).OK()
	statuses := func(person *apptest.Client) []int {
		return []int{person.Get(paths[0]).Status, person.Get(paths[1]).Status}
	}

	assert.Equal(t, []int{409, 409}, statuses(me))
	me.Post("/lessons/"+s.lesson+"/complete", nil).OK()
	assert.Equal(t, []int{200, 200}, statuses(me))
	s.staff.Post("/staff/courses/"+s.course+"/unpublish", nil).OK()
	assert.Equal(t, []int{404, 404}, statuses(me))
	assert.Equal(t, []int{200, 200}, statuses(s.staff))
}

func TestCaptionsPerLanguage(t *testing.T) {
	s := newSchool(t)
	path := "/lessons/" + s.lesson + "/captions/"
	for _, file := range [][2]string{{"fr", "Salut"}, {"fr", "Bonjour"}, {"ar", "مرحبا"}, {"de", "Hallo"}} {
		s.staff.Post("/staff"+path+file[0], saying(file[1])).OK()
	}
	s.staff.Post("/staff"+path+"fr", apptest.PDF(99)).Fails(422, "unreadable_captions")
	s.staff.Post("/staff"+path+"es", saying("Hola")).Invalid("language", "bad_value")
	s.staff.Post("/staff/lessons/"+uuid.NewString()+"/captions/fr", saying("Salut")).Fails(404, "not_found")
	s.staff.Delete("/staff" + path + "de").OK()
	s.staff.AddVideo(s.lesson)

	assert.Equal(t, []video.CaptionTrack{{Language: "ar", CueCount: 1}, {Language: "fr", CueCount: 1}}, s.status().Captions)
	assert.Equal(t, []api.Language{"ar", "fr"}, s.playback(s.staff).Captions)
	assert.Equal(t, []captions.Cue{{Start: 1, End: 2.5, Text: "Bonjour"}}, apptest.As[video.Captions](s.Member().Get(path+"fr")).Cues)
	s.staff.Get(path+"de").Fails(404, "not_found")
}

func TestFilesGoWithTheirVideoLessonOrCourse(t *testing.T) {
	s := newSchool(t)
	for _, removal := range [][2]string{{s.lesson, s.editor()}, {s.lesson, "/staff/lessons/" + s.lesson}, {s.locked, "/staff/courses/" + s.course}} {
		s.lesson = removal[0]
		assert.Equal(t, video.StaffVideo{Captions: []video.CaptionTrack{}}, s.status())
		assert.Empty(t, apptest.As[course.Lesson](s.staff.Get("/lessons/"+s.lesson)).VideoURL)
		s.staff.AddVideo(s.lesson)
		s.staff.UploadVideo(s.lesson, apptest.Film(t, 60))
		s.staff.Post("/staff/lessons/"+s.lesson+"/captions/fr", saying("Salut")).OK()
		link := s.playback(s.staff).SmallURL

		s.staff.Delete(removal[1]).OK()
		s.staff.Get(link).Fails(404, "not_found")
		assert.Empty(t, s.files(), removal[1])
	}
	s.staff.Get(s.editor()).Fails(404, "not_found")
	require.NoError(t, s.Media.SweepFolders(t.Context()))
	assert.NoDirExists(t, filepath.Join(s.FilesDir, "videos", s.lesson))
}
