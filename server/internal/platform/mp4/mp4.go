// Package mp4 blanks the tags of an MP4 or QuickTime file, where phones write the place of filming.
package mp4

import (
	"bufio"
	"encoding/binary"
	"io"
	"math"
)

const (
	shortHeader = 8
	longHeader  = 16
)

// WithoutTags reads source with each box of tags turned into padding. Nothing moves, so the file's offsets stay right.
func WithoutTags(source io.Reader) io.Reader {
	return &reader{source: bufio.NewReaderSize(source, 256<<10)}
}

type reader struct {
	source *bufio.Reader
	// header and payload count what is left to read of the current box.
	header, payload int64
	isTags          bool
}

func (r *reader) Read(into []byte) (int, error) {
	if r.header == 0 && r.payload == 0 {
		if err := r.nextBox(); err != nil {
			return 0, err
		}
	}
	left := &r.header
	if r.header == 0 {
		left = &r.payload
	}
	count, err := r.source.Read(into[:min(int64(len(into)), *left)])
	if r.isTags && r.header == 0 {
		clear(into[:count])
	}
	*left -= int64(count)
	return count, err
}

func (r *reader) nextBox() error {
	start, err := r.source.Peek(longHeader)
	if len(start) < longHeader {
		// Too few bytes are left to hold a tag.
		r.payload, r.isTags = math.MaxInt64, false
		if err == io.EOF {
			return nil
		}
		return err
	}
	size := int64(binary.BigEndian.Uint32(start))
	r.header = shortHeader
	if size == 1 {
		size, r.header = int64(binary.BigEndian.Uint64(start[shortHeader:])), longHeader
	}
	if size < r.header { // 0 means "to the end of the file"
		size = math.MaxInt64
	}
	r.payload, r.isTags = size-r.header, false
	switch kind := start[4:shortHeader]; string(kind) {
	case "moov", "trak":
		r.payload = 0 // what follows is their children
	case "udta", "meta", "uuid":
		r.isTags = true
		copy(kind, "free") // changes the buffer that Read takes the header from
	}
	return nil
}
