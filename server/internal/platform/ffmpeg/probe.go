package ffmpeg

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"strings"
	"time"
)

// maxPixels admits 8K.
const maxPixels = 8192 * 4608

// input opens a file as one of the containers that cameras and editors write. None of them can name
// another file or an address, as a playlist can.
func input(name string) []string {
	return words("-protocol_whitelist file -format_whitelist mov,matroska,avi,mpegts,mpeg,asf,flv,ogg -max_pixels %d -i %s", maxPixels, name)
}

type stream struct {
	Index         int
	Kind          string `json:"codec_type"`
	Codec         string `json:"codec_name"`
	Width, Height int32
	SampleFormat  string  `json:"sample_fmt"`
	FrameRate     string  `json:"r_frame_rate"`
	Transfer      string  `json:"color_transfer"`
	Duration      float64 `json:"duration,string"`
	Disposition   struct {
		Cover int `json:"attached_pic"`
	}
}

// contents is the picture and the sound to keep of a file.
type contents struct {
	video, audio *stream
	duration     time.Duration
}

func probe(ctx context.Context, dir, name string) (contents, error) {
	var output bytes.Buffer
	complaints, err := run(ctx, baseTime, dir, &output, "ffprobe", append(input(name), "-of", "json", "-show_entries",
		"format=duration:stream=index,codec_type,codec_name,width,height,sample_fmt,r_frame_rate,color_transfer,duration:stream_disposition=attached_pic")...)
	if strings.Contains(complaints, "moov atom not found") { // a phone writes it last
		return contents{}, ErrDamaged
	} else if err != nil {
		return contents{}, blame(err, ErrNotVideo)
	}
	var file struct {
		Streams []*stream
		Format  struct {
			Duration float64 `json:"duration,string"`
		}
	}
	if err := json.Unmarshal(output.Bytes(), &file); err != nil {
		return contents{}, err
	}
	var found contents
	var seconds float64
	for _, s := range file.Streams {
		switch {
		case found.video == nil && s.Kind == "video" && s.Codec != "" && s.Disposition.Cover == 0:
			found.video, seconds = s, max(seconds, s.Duration)
		case found.audio == nil && s.SampleFormat != "": // an iPhone's spatial sound has no decoder, and so no format
			found.audio, seconds = s, max(seconds, s.Duration)
		}
	}
	if found.video == nil {
		return contents{}, ErrNotVideo
	}
	if found.duration = time.Duration(min(cmp.Or(seconds, file.Format.Duration), 2*MaxDuration.Seconds()) * float64(time.Second)); found.duration <= 0 {
		found.duration, err = measure(ctx, dir, name, found.video)
	}
	return found, err
}

// measure reads through a file that does not say how long it is, such as a browser's recording.
func measure(ctx context.Context, dir, name string, video *stream) (length time.Duration, err error) {
	progress := &progressWriter{report: func(at time.Duration) { length = at }}
	_, err = run(ctx, baseTime, dir, progress, "ffmpeg", slices.Concat(input(name), words("-progress pipe:1 -map 0:%d -c copy -f null -", video.Index))...)
	if err == nil && length <= 0 {
		return 0, ErrNotVideo
	}
	return length, blame(err, ErrDamaged)
}
