package blob

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"strconv"
	"strings"

	"github.com/minio/minio-go/v7"
)

// Nothing tells how much a reader wants, so it gets a short stretch first, and longer ones as it goes on.
const (
	firstStretch   = 512 << 10
	longestStretch = 32 << 20
)

// Open implements Store.
func (b *Bucket) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	file := &remoteFile{ctx: ctx, bucket: b, object: b.object(key), stretch: firstStretch}
	switch err := file.fetch(); {
	case minio.ToErrorResponse(err).Code == minio.NoSuchKey:
		return nil, fs.ErrNotExist
	case err != nil && minio.ToErrorResponse(err).Code != minio.InvalidRange: // an empty file has no range
		return nil, err
	}
	return file, nil
}

type remoteFile struct {
	ctx            context.Context
	bucket         *Bucket
	object         string
	size, position int64

	// body holds the bytes from bodyAt up to bodyEnd.
	body            io.ReadCloser
	bodyAt, bodyEnd int64
	stretch         int64
}

func (f *remoteFile) fetch() error {
	_ = f.Close()
	var options minio.GetObjectOptions
	if err := options.SetRange(f.position, f.position+f.stretch-1); err != nil {
		return err
	}
	body, info, header, err := f.bucket.client.GetObject(f.ctx, f.bucket.name, f.object, options)
	if err != nil {
		return err
	}
	f.body, f.bodyAt, f.bodyEnd, f.stretch = body, f.position, f.position+info.Size, min(4*f.stretch, longestStretch)
	_, total, isRange := strings.Cut(header.Get("Content-Range"), "/")
	switch {
	case isRange:
		f.size, err = strconv.ParseInt(total, 10, 64)
	case f.position == 0:
		f.size = info.Size
	default:
		err = errors.New("the bucket's service ignores ranges")
	}
	if err != nil {
		_ = f.Close()
	}
	return err
}

func (f *remoteFile) Read(buffer []byte) (int, error) {
	if f.position >= f.size {
		return 0, io.EOF
	}
	if f.position != f.bodyAt {
		f.stretch = firstStretch
	}
	if f.body == nil || f.position != f.bodyAt || f.bodyAt == f.bodyEnd {
		if err := f.fetch(); err != nil {
			return 0, err
		}
		return f.readBody(buffer)
	}
	n, err := f.readBody(buffer)
	if err != nil {
		// Services hang up on a reader who pauses, as a video's does. The next Read asks anew.
		_ = f.Close()
		if n == 0 {
			return f.Read(buffer)
		}
	}
	return n, nil
}

func (f *remoteFile) readBody(buffer []byte) (int, error) {
	n, err := f.body.Read(buffer)
	f.position += int64(n)
	f.bodyAt = f.position
	switch {
	case f.bodyAt == f.bodyEnd && n > 0:
		return n, nil
	case errors.Is(err, io.EOF):
		return n, io.ErrUnexpectedEOF
	}
	return n, err
}

func (f *remoteFile) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += f.position
	case io.SeekEnd:
		offset += f.size
	}
	if offset < 0 {
		return 0, fs.ErrInvalid
	}
	f.position = offset
	return offset, nil
}

func (f *remoteFile) Close() error {
	body := f.body
	if f.body = nil; body == nil {
		return nil
	}
	return body.Close()
}
