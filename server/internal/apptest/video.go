package apptest

import (
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/feature/video"
)

var films sync.Map

// Film is a tiny, silent video that lasts so many seconds.
func Film(t testing.TB, seconds int) []byte {
	t.Helper()
	if film, isMade := films.Load(seconds); isMade {
		return film.([]byte)
	}
	path := filepath.Join(t.TempDir(), "film.mp4")
	args := strings.Fields("-v error -f lavfi -i testsrc2=size=64x36:rate=2 -t " + strconv.Itoa(seconds))
	output, err := exec.CommandContext(t.Context(), "ffmpeg", append(args, path)...).CombinedOutput()
	require.NoError(t, err, "%s", output)
	film, err := os.ReadFile(path)
	require.NoError(t, err)
	films.Store(seconds, film)
	return film
}

// StartVideo announces a file as a lesson's next video.
func (c *Client) StartVideo(lessonID string, size int) video.UploadedVideo {
	c.env.t.Helper()
	file := video.NewVideo{ID: uuid.New(), Name: "lesson.mp4", Size: int64(size)}
	return *As[video.StaffVideo](c.Post("/staff/lessons/"+lessonID+"/video/upload", file)).Next
}

// SendAt is a tus PATCH.
func (c *Client) SendAt(link string, offset int, content []byte) *Response {
	c.env.t.Helper()
	return c.Do("PATCH", link, content, "Tus-Resumable", "1.0.0", "Content-Type", "application/offset+octet-stream", "Upload-Offset", strconv.Itoa(offset))
}

// UploadVideo sends a file whole, which then waits to be prepared.
func (c *Client) UploadVideo(lessonID string, content []byte) video.UploadedVideo {
	c.env.t.Helper()
	upload := c.StartVideo(lessonID, len(content))
	c.SendAt(upload.UploadURL, 0, content).OK()
	return upload
}

// AddVideo gives a lesson a ready video of one minute, and gives the video's id.
func (c *Client) AddVideo(lessonID string) uuid.UUID {
	c.env.t.Helper()
	upload := c.UploadVideo(lessonID, Film(c.env.t, 60))
	require.NoError(c.env.t, c.env.Videos.PrepareWaiting(c.env.t.Context()))
	return upload.ID
}
