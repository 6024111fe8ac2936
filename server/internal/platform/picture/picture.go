// Package picture turns an untrusted image into plain JPEGs: upright, opaque, bounded and without metadata.
package picture

import (
	"bytes"
	"errors"
	"image"
	"image/draw"
	_ "image/gif" // registers the format
	"image/jpeg"
	_ "image/png" // registers the format
	"math"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
	"github.com/rwcarlsen/goexif/exif"
	_ "golang.org/x/image/webp" // registers the format
)

const (
	maxPixels     = 50_000_000
	fullSide      = 1600
	thumbnailSide = 640
	jpegQuality   = 84
)

// Why a file is refused.
var (
	ErrUnreadable    = errors.New("not a JPEG, PNG, WebP or GIF picture")
	ErrTooManyPixels = errors.New("more than 50 megapixels")
)

// Picture is a cleaned image.
type Picture struct {
	Full, Thumbnail []byte
}

// Clean checks the bytes, whatever they claim to be. Of an animation it keeps the first frame.
func Clean(data []byte) (Picture, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains([]string{"jpeg", "png", "webp", "gif"}, format) {
		return Picture{}, ErrUnreadable
	}
	if int64(config.Width)*int64(config.Height) > maxPixels {
		return Picture{}, ErrTooManyPixels
	}
	// Not imaging.Decode, which holds every frame of an animation in memory and refuses damaged EXIF.
	decoded, _, err := image.Decode(bytes.NewReader(data))
	if err != nil || decoded.Bounds().Empty() {
		return Picture{}, ErrUnreadable
	}
	if format == "webp" {
		widenRange(decoded)
	}
	full := fit(onWhite(decoded), fullSide)
	if turn, ok := turns[orientation(data)]; ok {
		full = turn(full)
	}
	var cleaned Picture
	if cleaned.Full, err = encode(full); err != nil {
		return Picture{}, err
	}
	cleaned.Thumbnail, err = encode(fit(full, thumbnailSide))
	return cleaned, err
}

// onWhite uses the standard library, because imaging reads a lossy WebP with transparency as empty.
func onWhite(source image.Image) image.Image {
	switch source.(type) {
	case *image.YCbCr, *image.Gray:
		return source
	}
	flat := image.NewRGBA(image.Rectangle{Max: source.Bounds().Size()})
	draw.Draw(flat, flat.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(flat, flat.Rect, source, source.Bounds().Min, draw.Over)
	return flat
}

// widenRange corrects a lossy WebP, whose values run from 16 to 235 or 240. Go reads them as 0 to 255, which looks faded.
func widenRange(source image.Image) {
	if transparent, ok := source.(*image.NYCbCrA); ok {
		source = &transparent.YCbCr
	}
	planes, ok := source.(*image.YCbCr)
	if !ok {
		return
	}
	stretch := func(plane []byte, oldZero, newZero, span float64) {
		for i, value := range plane {
			plane[i] = byte(min(max(math.Round((float64(value)-oldZero)*255/span+newZero), 0), 255))
		}
	}
	stretch(planes.Y, 16, 0, 219)
	stretch(planes.Cb, 128, 128, 224)
	stretch(planes.Cr, 128, 128, 224)
}

// turns undoes each EXIF orientation.
var turns = map[int]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// orientation is 0 when the picture doesn't say.
func orientation(data []byte) int {
	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil {
		return 0
	}
	tags, _ := metadata.Exif() // damage elsewhere in the block still leaves the main tags
	if tags == nil {
		return 0
	}
	tag, err := tags.Get(exif.Orientation)
	if err != nil || tag.Count == 0 {
		return 0
	}
	value, _ := tag.Int(0)
	return value
}

func fit(source image.Image, side int) image.Image {
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	long := max(width, height)
	if long <= side {
		return source
	}
	scale := func(length int) int { return max(1, (length*side+long/2)/long) }
	return imaging.Resize(source, scale(width), scale(height), imaging.CatmullRom)
}

func encode(source image.Image) ([]byte, error) {
	// Every pixel is opaque by now, so the two layouts are the same, and the encoder is fast on RGBA alone.
	opaque := imaging.AsNRGBA(source)
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, &image.RGBA{Pix: opaque.Pix, Stride: opaque.Stride, Rect: opaque.Rect}, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}
