package picture_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/platform/picture"
)

var red = color.NRGBA{224, 16, 16, 255}

// lossyWebP is 32×16: red on the left and transparent on the right. Go has no encoder to make it with.
const lossyWebP = "UklGRnoAAABXRUJQVlA4WAoAAAAQAAAAHwAADwAAQUxQSBMAAAABDzD/ERFCIJDkLz3AAhH9j+IFAFZQOCBAAAAAMAMAnQEqIAAQAD4xFIhCoiEhGAQAIAMEoAuy6AfgAAhFAAD+91kv/0Yfww/hh/fS//tSz9qWftSz/tMfSgAAAA=="

// marked has a red top-left quarter, and is transparent or black elsewhere.
func marked(width, height int) *image.RGBA {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(red), image.Point{}, draw.Src)
	return canvas
}

// photo is a JPEG whose EXIF block holds an orientation and then the word "GPS-secret".
func photo(t *testing.T, source image.Image, orientation byte) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00" + string(orientation) + "\x00\x00\x00\x00\x00\x00GPS-secret"
	return slices.Concat([]byte{0xFF, 0xD8, 0xFF, 0xE1, 0, byte(len(exif) + 2)}, []byte(exif), encoded.Bytes()[2:])
}

func clean(t *testing.T, data []byte) image.Image {
	cleaned, err := picture.Clean(data)
	require.NoError(t, err)
	assert.NotRegexp(t, "Exif|GPS-secret", string(cleaned.Full)+string(cleaned.Thumbnail))
	full, err := jpeg.Decode(bytes.NewReader(cleaned.Full))
	require.NoError(t, err)
	return full
}

func assertColor(t *testing.T, expected, actual color.Color, label any) {
	t.Helper()
	channels := func(c color.Color) []uint32 {
		r, g, b, _ := c.RGBA()
		return []uint32{r >> 8, g >> 8, b >> 8}
	}
	assert.InDeltaSlice(t, channels(expected), channels(actual), 6, "%v", label)
}

func TestPhonePhotoBecomesUprightAndSmall(t *testing.T) {
	t.Parallel()
	assert.Equal(t, image.Pt(1200, 1600), clean(t, photo(t, image.NewGray(image.Rect(0, 0, 4032, 3024)), 6)).Bounds().Size())
}

func TestEveryOrientation(t *testing.T) {
	t.Parallel()
	// Where the middle of the stored top-left quarter belongs.
	for orientation, at := range map[byte]image.Point{
		0: {32, 16}, 1: {32, 16}, 2: {96, 16}, 3: {96, 48}, 4: {32, 48}, 5: {16, 32}, 6: {48, 32}, 7: {48, 96}, 8: {16, 96}, 99: {32, 16},
	} {
		assertColor(t, red, clean(t, photo(t, marked(128, 64), orientation)).At(at.X, at.Y), orientation)
	}
}

func TestTransparencyTurnsWhiteAndColoursStay(t *testing.T) {
	t.Parallel()
	var asPNG, asGIF bytes.Buffer
	require.NoError(t, png.Encode(&asPNG, marked(32, 32)))
	paletted := image.NewPaletted(image.Rect(0, 0, 32, 32), color.Palette{color.Transparent, red})
	draw.Draw(paletted, paletted.Rect, marked(32, 32), image.Point{}, draw.Src)
	require.NoError(t, gif.Encode(&asGIF, paletted, nil))
	asWebP, err := base64.StdEncoding.DecodeString(lossyWebP)
	require.NoError(t, err)
	for format, data := range map[string][]byte{"png": asPNG.Bytes(), "gif": asGIF.Bytes(), "webp": asWebP} {
		full := clean(t, data)
		assertColor(t, red, full.At(4, 4), format)
		assertColor(t, color.White, full.At(28, 4), format)
	}
}

func TestFiftyMegapixelsIsJudgedFromTheHeader(t *testing.T) {
	t.Parallel()
	for height, expected := range map[uint16]error{5000: picture.ErrUnreadable, 5001: picture.ErrTooManyPixels} {
		header := binary.LittleEndian.AppendUint16(binary.LittleEndian.AppendUint16([]byte("GIF89a"), 10_000), height)
		_, err := picture.Clean(append(header, 0, 0, 0))
		assert.ErrorIs(t, err, expected)
	}
}

func TestAThinPictureKeepsAPixel(t *testing.T) {
	t.Parallel()
	assert.Equal(t, image.Pt(1600, 1), clean(t, photo(t, marked(9000, 1), 1)).Bounds().Size())
}
