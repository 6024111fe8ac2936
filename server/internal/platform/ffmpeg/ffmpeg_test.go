package ffmpeg_test

import (
	"bytes"
	"context"
	"errors"
	"image/png"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/platform/ffmpeg"
)

var converter ffmpeg.Converter

// workshop is the folder of one conversion.
type workshop struct {
	*testing.T
	job      ffmpeg.Job
	progress []float64
}

// film makes a source with ffmpeg, from its test signals.
func film(t *testing.T, options string) *workshop {
	w := &workshop{T: t}
	w.job = ffmpeg.Job{Dir: t.TempDir(), CheckRoom: func(int64) error { return nil }, OnProgress: func(done float64) { w.progress = append(w.progress, done) }}
	w.run("ffmpeg", "-f lavfi -i "+options+" "+ffmpeg.Source)
	return w
}

func (w *workshop) run(program, args string) string {
	command := exec.CommandContext(w.Context(), program, strings.Fields("-v error "+args)...)
	command.Dir = w.job.Dir
	output, err := command.CombinedOutput()
	require.NoError(w, err, "%s", output)
	return strings.Join(strings.Fields(string(output)), " ")
}

func (w *workshop) read(name string) []byte {
	content, err := os.ReadFile(filepath.Join(w.job.Dir, name))
	require.NoError(w, err)
	return content
}

func (w *workshop) write(name string, content []byte) {
	require.NoError(w, os.WriteFile(filepath.Join(w.job.Dir, name), content, 0o600))
}

func (w *workshop) convert() ffmpeg.Result {
	result, err := converter.Convert(w.Context(), w.job)
	require.NoError(w, err)
	return result
}

func (w *workshop) refusal() error {
	_, err := converter.Convert(w.Context(), w.job)
	return err
}

func (w *workshop) streams(name string) string {
	return w.run("ffprobe", "-of csv=p=0 -show_entries stream=codec_name,width,height,pix_fmt,channels,r_frame_rate:stream_side_data=rotation "+name)
}

func (w *workshop) posterAt(x, y int) []float64 {
	poster, err := png.Decode(bytes.NewReader(w.read(ffmpeg.Poster)))
	require.NoError(w, err)
	r, g, b, _ := poster.At(x, y).RGBA()
	return []float64{float64(r >> 8), float64(g >> 8), float64(b >> 8)}
}

func TestAPhonesFileComesOutUprightAndWithoutItsPlace(t *testing.T) {
	t.Parallel()
	w := film(t, "color=blue:size=1920x1080:rate=60,drawbox=w=960:color=red:t=fill -f lavfi -i sine -t 0.2 -ac 6 "+
		"-c:v libx265 -preset ultrafast -x265-params log-level=none -pix_fmt yuvj420p -timecode 01:00:00:00 "+
		"-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=+48.8584+002.2945/ -metadata:s:v handler_name=+48.8584 -f mov")
	// A phone held upright films sideways, and says so in the matrix of the track's header.
	source := w.read(ffmpeg.Source)
	copy(source[bytes.Index(source, []byte("tkhd"))+44:], "\x00\x00\x00\x00\x00\x01\x00\x00\x00\x00\x00\x00\xff\xff\x00\x00\x00\x00\x00\x00")
	w.write(ffmpeg.Source, source)
	require.Contains(t, w.streams(ffmpeg.Source), "hevc,1920,1080,yuvj420p,60/1,-90")
	require.Contains(t, string(source), "48.8584")

	result := w.convert()
	assert.Equal(t, []int32{720, 1280}, []int32{result.Width, result.Height})
	assert.InDelta(t, 0.2, result.Duration.Seconds(), 0.05)
	assert.Equal(t, "h264,720,1280,yuv420p,30/1 aac,2,0/0", w.streams(ffmpeg.Large))
	assert.Equal(t, "h264,360,640,yuv420p,30/1 aac,1,0/0", w.streams(ffmpeg.Small))
	assert.InDeltaSlice(t, []float64{255, 0, 0}, w.posterAt(360, 100), 20, "the left is now the top")
	assert.InDeltaSlice(t, []float64{0, 0, 255}, w.posterAt(360, 1200), 20)
	for _, name := range []string{ffmpeg.Large, ffmpeg.Small, ffmpeg.Poster} {
		content := w.read(name)
		assert.False(t, bytes.Contains(content, []byte("48.8584")) || bytes.Contains(content, []byte("loci")), "%s names the place", name)
		assert.LessOrEqual(t, bytes.Index(content, []byte("moov")), bytes.Index(content, []byte("mdat")), "%s starts with its index", name)
	}
}

func TestOtherKindsOfRecording(t *testing.T) {
	t.Parallel()
	for name, c := range map[string]struct{ options, streams string }{
		"a browser's, of unknown length":  {"testsrc=size=161x121:rate=10 -t 2 -f matroska -live 1 -c:v ffv1", "h264,162,122,yuv420p,10/1"},
		"a camcorder's, with wide pixels": {"testsrc2=size=144x108:rate=50,setsar=4/3 -f lavfi -i sine -t 2 -f mpegts", "h264,192,108,yuv420p,25/1 aac,2,0/0"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			w := film(t, c.options)
			assert.InDelta(t, 2, w.convert().Duration.Seconds(), 0.15)
			assert.Equal(t, c.streams, w.streams(ffmpeg.Large))
			assert.InDelta(t, 1, slices.Max(w.progress), 0.2)
		})
	}
}

func TestHDRKeepsItsColours(t *testing.T) {
	t.Parallel()
	if build, _ := exec.CommandContext(t.Context(), "ffmpeg", "-version").Output(); !bytes.Contains(build, []byte("libzimg")) {
		t.Skip("this ffmpeg cannot make an HDR video")
	}
	for _, transfer := range []string{"arib-std-b67", "smpte2084"} {
		w := film(t, "color=0x906040:size=64x64,format=gbrp,zscale=tin=bt709:pin=bt709:t="+transfer+":p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le "+
			"-t 0.2 -color_trc "+transfer+" -color_primaries bt2020 -colorspace bt2020nc -c:v ffv1 -f matroska")
		w.convert()
		assert.InDeltaSlice(t, []float64{0x90, 0x60, 0x40}, w.posterAt(9, 9), 6, transfer)
		assert.Equal(t, "yuv420p,bt709", w.run("ffprobe", "-of csv=p=0 -show_entries stream=pix_fmt,color_transfer "+ffmpeg.Small))
	}
}

func TestWhatIsNotAWholeVideoIsRefused(t *testing.T) {
	t.Parallel()
	w := film(t, "testsrc2=size=64x36 -t 1 -f mpegts")
	w.write("other.ts", w.read(ffmpeg.Source))
	for _, content := range []string{
		"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n#EXT-X-ENDLIST\n", "ffconcat version 1.0\nfile other.ts\n", "%PDF-1.7\n%%EOF\n",
	} {
		w.write(ffmpeg.Source, []byte(content))
		assert.ErrorIs(t, w.refusal(), ffmpeg.ErrNotVideo, content)
	}
	assert.ErrorIs(t, film(t, "sine -t 1 -f mp4").refusal(), ffmpeg.ErrNotVideo, "sound alone")
	assert.ErrorIs(t, film(t, "color=size=16x16:rate=1/600 -t 15000 -c:v mjpeg -f mov").refusal(), ffmpeg.ErrTooLong)

	for _, container := range []string{"-f mp4", "-movflags faststart -f mp4", "-f matroska"} {
		w := film(t, "testsrc2=size=64x36:rate=5 -t 30 "+container)
		whole := w.read(ffmpeg.Source)
		w.write(ffmpeg.Source, whole[:len(whole)*2/3])
		assert.ErrorIs(t, w.refusal(), ffmpeg.ErrDamaged, container)
	}
}

func TestAConversionStopsWhenItMust(t *testing.T) {
	t.Parallel()
	w := film(t, "testsrc2=size=64x36 -t 1 -f mp4")
	ctx, cancel := context.WithCancel(t.Context())
	w.job.OnProgress = func(float64) { cancel() }
	_, err := converter.Convert(ctx, w.job)
	require.ErrorIs(t, err, context.Canceled)
	require.NotErrorIs(t, err, ffmpeg.ErrDamaged)

	full := errors.New("no room")
	w.job.CheckRoom = func(int64) error { return full }
	assert.ErrorIs(t, w.refusal(), full)
}
