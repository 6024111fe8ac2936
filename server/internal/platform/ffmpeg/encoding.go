package ffmpeg

import (
	"fmt"
	"math"
	"math/big"
	"slices"
	"time"
)

const keyframeSeconds = 4

type rendition struct {
	file                 string
	shortSide, longSide  int
	videoKbps, audioKbps int
	tuning               string
}

// A player fetches a file's whole index before it starts. Without B-frames, and with fewer audio samples,
// the small rendition's is less than half as large.
var (
	large = rendition{Large, 720, 1600, 2000, 96, "-crf 24 -ac 2 -ar 44100"}
	small = rendition{Small, 360, 800, 350, 40, "-crf 28 -bf 0 -ac 1 -ar 22050"}
)

func (r rendition) maxBytes(length time.Duration) int64 {
	return int64(length.Seconds()+keyframeSeconds) * int64(r.videoKbps+r.audioKbps) * 1000 / 8
}

// scale never enlarges, and gives square pixels and even sides. ffmpeg has turned the picture upright before it.
func (r rendition) scale() string {
	factor := fmt.Sprintf("min(1,min(%d/min(iw*sar,ih),%d/max(iw*sar,ih)))", r.shortSide, r.longSide)
	return fmt.Sprintf("scale=w='2*max(1,round(iw*sar*%[1]s/2))':h='2*max(1,round(ih*%[1]s/2))':out_range=tv,setsar=1", factor)
}

func (r rendition) output(source contents, threads int) []string {
	args := words("-map [%s]", r.file)
	if source.audio != nil {
		args = append(args, words("-map 0:%d -af aresample=async=1:first_pts=0 -c:a aac -aac_coder fast -b:a %dk", source.audio.Index, r.audioKbps)...)
	}
	perSecond, _ := frameRate(source.video).Float64()
	return slices.Concat(args,
		words("-c:v libx264 -preset veryfast -threads %d -maxrate %dk -bufsize %dk -g %.0f %s", threads, r.videoKbps, 2*r.videoKbps, keyframeSeconds*perSecond, r.tuning),
		// Sound and picture alternate by the half second instead of by the frame, which halves the index again.
		words("-map_metadata -1 -map_chapters -1 -chunk_duration 500000 -movflags +faststart"),
		words("-max_muxing_queue_size 4096 -t %.0f %s", (MaxDuration+time.Minute).Seconds(), r.file),
	)
}

// encoding decodes once for both renditions.
func encoding(source contents, threads int, canToneMap bool) []string {
	graph := fmt.Sprintf("[0:%d]fps=%s,%s,%sformat=yuv420p,split[%s][copy];[copy]%s[%s]",
		source.video.Index, frameRate(source.video), large.scale(), toStandardRange(source.video, canToneMap), Large, small.scale(), Small)
	return slices.Concat(
		words("-y -progress pipe:1 -threads %[1]d -filter_threads 1 -filter_complex_threads %[1]d", threads), input(Source),
		[]string{"-filter_complex", graph}, large.output(source, threads), small.output(source, threads),
	)
}

// frameRate keeps every nth frame, for at most about 30 a second.
func frameRate(video *stream) *big.Rat {
	rate, isKnown := new(big.Rat).SetString(video.FrameRate)
	if !isKnown {
		return big.NewRat(30, 1)
	}
	perSecond, _ := rate.Float64()
	if perSecond < 1 {
		return big.NewRat(1, 1)
	}
	return rate.Quo(rate, big.NewRat(int64(math.Ceil(perSecond/31)), 1))
}

// toStandardRange gives the filters without which HDR, as newer phones film by default, looks washed out.
func toStandardRange(video *stream, canToneMap bool) string {
	switch {
	case video.Transfer != "arib-std-b67" && video.Transfer != "smpte2084":
		return ""
	case !canToneMap:
		return "colorspace=all=bt709:iall=bt2020,"
	}
	return "zscale=tin=" + video.Transfer + ":min=bt2020nc:pin=bt2020:t=linear:npl=203,format=gbrpf32le,zscale=p=bt709," +
		"tonemap=mobius:desat=0:peak=5,zscale=t=bt709:m=bt709:r=tv,sidedata=delete,"
}
