package mp4_test

import (
	"bytes"
	"encoding/binary"
	"slices"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"ttc/internal/platform/mp4"
)

func box(kind string, children ...[]byte) []byte {
	payload := slices.Concat(children...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(kind), payload)
}

func TestTagsBecomePaddingAndNothingElseChanges(t *testing.T) {
	place := []byte("+48.8577+002.2950/")
	frames := box("udta", []byte("frames that look like a box"))
	longData := slices.Concat([]byte("\x00\x00\x00\x01mdat"), binary.BigEndian.AppendUint64(nil, uint64(16+len(frames))), frames)
	film := func(userData, metadata []byte) []byte {
		return slices.Concat(box("ftyp", []byte("qt  ")), longData,
			box("moov", box("trak", box("tkhd", []byte("rotation")), userData), metadata), box("wide"))
	}
	padding := box("free", make([]byte, len(place)))

	source := bytes.NewReader(film(box("udta", place), box("meta", place)))
	require.NoError(t, iotest.TestReader(mp4.WithoutTags(iotest.OneByteReader(source)), film(padding, padding)))
}
