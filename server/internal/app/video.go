package app

import (
	"cmp"
	"runtime"

	"ttc/internal/feature/video"
	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/ffmpeg"
)

// VideoOptions say how videos are prepared.
type VideoOptions struct {
	VideoThreads uint8 `placeholder:"N" help:"The threads for each step of preparing a video. Default: half the cores, at most 4."`

	// Scratch is where ffmpeg works.
	Scratch blob.Disk `kong:"-"`
	// Converter is the ffmpeg on the PATH when nil.
	Converter video.Converter `kong:"-"`
}

func (a *App) addVideo(router *api.Router) {
	converter := a.Video.Converter
	if converter == nil {
		converter = &ffmpeg.Converter{Threads: cmp.Or(int(a.Video.VideoThreads), min(4, runtime.GOMAXPROCS(0)/2))}
	}
	a.Videos = video.New(video.Deps{
		Pool: a.Pool, Clock: a.Clock, Log: a.Log, Chores: a.Chores, Files: a.Files, Media: a.Media, Courses: a.Courses,
		Converter: converter, Scratch: a.Video.Scratch,
	})
	a.Videos.Register(router)
}
