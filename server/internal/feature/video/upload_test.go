package video_test

import (
	"bytes"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"math/rand/v2"
	"net"
	"net/http/httptest"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/video"
	"ttc/internal/platform/blob"
)

// padded is a video followed by a box of random bytes, which players skip.
func padded(t *testing.T, padding int) []byte {
	box := make([]byte, padding)
	_, _ = rand.NewChaCha8([32]byte{}).Read(box)
	copy(box, append(binary.BigEndian.AppendUint32(nil, uint32(padding)), "free"...))
	return slices.Concat(apptest.Film(t, 60), box)
}

func checksum(content []byte) string { return fmt.Sprintf("%x", sha256.Sum256(content)) }

func (s *school) offsetAt(link string) int {
	offset, err := strconv.Atoi(s.Anonymous().Do("HEAD", link, nil).OK().Header.Get("Upload-Offset"))
	require.NoError(s.t, err)
	return offset
}

func TestAnUploadSurvivesACutAnExpiredLinkAndAChangeOfServer(t *testing.T) {
	s := newSchool(t)
	file, cut := padded(t, 18<<20), 17<<20+1
	link := s.staff.StartVideo(s.lesson, len(file)).UploadURL

	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(s.URL, "http://"))
	require.NoError(t, err)
	_, err = fmt.Fprintf(connection, "PATCH %s HTTP/1.1\r\nHost: team\r\nTus-Resumable: 1.0.0\r\nUpload-Offset: 0\r\n"+
		"Content-Type: application/offset+octet-stream\r\nContent-Length: %d\r\n\r\n%s", strings.TrimPrefix(link, s.URL), len(file), file[:cut])
	require.NoError(t, err)
	require.NoError(t, connection.Close())
	require.Eventually(t, func() bool { return s.offsetAt(link) == cut }, 30*time.Second, 10*time.Millisecond, "every byte that arrived counts")

	s.Clock.Advance(15 * time.Minute)
	s.staff.SendAt(link, cut, file[cut:cut+9]).Fails(403, "link_expired")
	other := httptest.NewServer(s.anotherInstance(nil).Handler)
	defer other.Close()
	s.Anonymous().SendAt(strings.Replace(s.status().Next.UploadURL, s.URL, other.URL, 1), cut, file[cut:]).OK()
	assert.Equal(t, video.Waiting, s.status().Next.State)
	part := apptest.Scalar[string](s.Env, "SELECT min(key) FROM video_parts")
	s.staff.Get(s.Media.URL(part)).Fails(404, "not_found")

	assert.Equal(t, checksum(file), s.prepare().Current.SHA256)
	assert.Equal(t, readyFiles, s.files(), "the uploaded file is not kept")
	assert.Equal(t, []string{"attached", "attached", "attached"}, apptest.Scalar[[]string](s.Env, "SELECT array_agg(state) FROM uploads"))
}

func TestRacingRequestsOfAnySizeStillMakeTheRightFile(t *testing.T) {
	s := newSchool(t)
	file, chance := padded(t, 50_000), rand.New(rand.NewPCG(1, 2))
	link := s.staff.StartVideo(s.lesson, len(file)).UploadURL
	s.staff.SendAt(link, 0, file[:1]).OK()
	for offset := 1; offset < len(file); offset = s.offsetAt(link) {
		lengths := []int{1 + chance.IntN(9000), 1 + chance.IntN(9000), 1 + chance.IntN(9000)}
		statuses := apptest.Parallel(3, func(i int) int {
			return s.staff.SendAt(link, offset, file[offset:min(len(file), offset+lengths[i])]).Status
		})
		require.ElementsMatch(t, []int{204, 409, 409}, statuses)
	}
	assert.Equal(t, checksum(file), s.prepare().Current.SHA256)
	assert.Equal(t, len(file), s.offsetAt(link), "a client that lost the last reply learns that all is there")
	assert.Equal(t, readyFiles, s.files())
}

func TestALinkTakesItsOwnFileAndNoMore(t *testing.T) {
	s := newSchool(t)
	upload, other := s.staff.StartVideo(s.lesson, 100), s.staff.StartVideo(s.locked, 100)
	for _, altered := range []string{
		strings.Replace(upload.UploadURL, upload.ID.String(), other.ID.String(), 1), strings.Replace(upload.UploadURL, "size=100", "size=101", 1),
		s.Media.URL("incoming/" + upload.ID.String()), "/files/incoming/x",
	} {
		s.staff.SendAt(altered, 0, []byte{0}).Fails(403, "forbidden")
	}
	assert.Equal(t, 413, s.staff.SendAt(upload.UploadURL, 0, make([]byte, 101)).Status)
	assert.Equal(t, 409, s.staff.SendAt(upload.UploadURL, 1, []byte{0}).Status)
	assert.Equal(t, "1.0.0", s.staff.Do("OPTIONS", upload.UploadURL, nil).OK().Header.Get("Tus-Version"))
	s.staff.Post(s.editor()+"/upload", other.NewVideo).Fails(409, "conflict")
	s.staff.Post(s.editor()+"/upload", JSON{"id": uuid.New(), "name": "a", "size": 4<<30 + 1}).Fails(413, "too_large")
	assert.Zero(t, s.offsetAt(upload.UploadURL))

	s.staff.SendAt(upload.UploadURL, 0, []byte{0}).OK()
	s.staff.Delete(s.editor() + "/upload").OK()
	s.staff.SendAt(upload.UploadURL, 1, []byte{0}).Fails(404, "not_found")
	assert.Empty(t, s.files())
	assert.Contains(t, []int{200, 507}, s.staff.Post(s.editor()+"/upload", JSON{"id": uuid.New(), "name": "a", "size": 4 << 30}).Status, "4 GB is allowed where the disk has room")
}

func TestADocumentOrPlaylistIsRefusedAtItsFirstBytes(t *testing.T) {
	s := newSchool(t)
	for _, start := range [][]byte{apptest.PDF(4000), append([]byte("#EXTM3U\n"), bytes.Repeat([]byte("#EXTINF:1,\na.ts\n"), 300)...), apptest.JPEG(800, 600)} {
		s.staff.SendAt(s.staff.StartVideo(s.lesson, 1<<20).UploadURL, 0, start).Fails(422, "unreadable_video")
		assert.EqualValues(t, "unreadable_video", s.status().Next.Failure)
	}
	assert.Empty(t, s.files())
}

func TestAFullDiskStopsAnUploadAndLosesNothing(t *testing.T) {
	var disk *blob.Disk
	s := newSchool(t, func(c *app.Config) {
		disk = new(c.Files.(blob.Disk))
		c.Files = disk
	})
	file := apptest.Film(t, 60)
	upload := s.staff.StartVideo(s.lesson, len(file))
	s.staff.SendAt(upload.UploadURL, 0, file[:99]).OK()
	disk.Reserve = 1 << 60
	s.staff.SendAt(upload.UploadURL, 99, file[99:]).Fails(507, "disk_full")
	s.staff.Post(s.editor()+"/upload", JSON{"id": uuid.New(), "name": "a", "size": 9}).Fails(507, "disk_full")
	disk.Reserve = 0
	s.staff.SendAt(s.startAgain(upload).Next.UploadURL, 99, file[99:]).OK()

	disk.Reserve = 1 << 60
	assert.EqualValues(t, "disk_full", s.prepare().Next.Failure)
	disk.Reserve = 0
	assert.Equal(t, video.Waiting, s.startAgain(upload).Next.State)
	assert.Equal(t, checksum(file), s.prepare().Current.SHA256)
	assert.Nil(t, s.startAgain(upload).Next, "the same file is not taken twice")
	assert.Equal(t, readyFiles, s.files())
}

func TestAnUploadIsKeptForADayAfterItsLastByte(t *testing.T) {
	s := newSchool(t)
	upload := s.staff.StartVideo(s.lesson, 100)
	for offset := range 2 {
		s.staff.SendAt(s.status().Next.UploadURL, offset, []byte{0}).OK()
		s.Clock.Advance(23 * time.Hour)
		require.NoError(t, s.Chores.RunOnce(t.Context()))
	}
	assert.Equal(t, []string{".part", ".part"}, s.files())
	s.Clock.Advance(time.Hour)
	require.NoError(t, s.Chores.RunOnce(t.Context()))
	assert.EqualValues(t, "video_source_missing", s.status().Next.Failure)
	assert.Empty(t, s.files())
	assert.Zero(t, s.offsetAt(s.startAgain(upload).Next.UploadURL))
}
