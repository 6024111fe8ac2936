package blob

import (
	"context"
	"crypto/md5"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"path"
	"strings"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// partBytes is how much of a file waits on disk to be sent. Waiting in memory, a crowd of uploads would exhaust it.
const partBytes = 16 << 20

// Bucket is a Store in an S3-compatible service.
type Bucket struct {
	client       *minio.Core
	name, prefix string
	scratchDir   string
}

// BucketSettings lead to a bucket.
type BucketSettings struct {
	// URL is https://HOST/BUCKET, with an optional folder and ?region=NAME.
	URL                  string
	AccessKey, SecretKey string
}

// NewBucket checks the settings' form, and sends nothing yet. Parts of uploads wait in scratchDir.
func NewBucket(settings BucketSettings, scratchDir string) (*Bucket, error) {
	errForm := errors.New("must look like https://s3.example.com/my-bucket")
	address, err := url.Parse(settings.URL)
	if err != nil || (address.Scheme != "https" && address.Scheme != "http") || address.User != nil {
		return nil, errForm
	}
	name, folder, _ := strings.Cut(strings.Trim(address.Path, "/"), "/")
	client, err := minio.NewCore(address.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKey, settings.SecretKey, ""),
		Secure: address.Scheme == "https", Region: address.Query().Get("region"), MaxRetries: 4,
	})
	switch {
	case err != nil || name == "":
		return nil, errForm
	case settings.AccessKey == "" || settings.SecretKey == "":
		return nil, errors.New("needs an access key and a secret key")
	}
	return &Bucket{client: client, name: name, prefix: folder, scratchDir: scratchDir}, nil
}

// CheckRoom implements Store. A bucket has no size.
func (b *Bucket) CheckRoom(int64) error { return nil }

// Put implements Store.
func (b *Bucket) Put(ctx context.Context, key string, content io.Reader) error {
	scratch, err := os.CreateTemp(b.scratchDir, "part-")
	if err != nil {
		return explainFull(err)
	}
	defer scratch.Close()
	if err := os.Remove(scratch.Name()); err != nil {
		return err
	}
	first, err := nextPart(scratch, content)
	if err != nil {
		return err
	}
	if first.Size() == partBytes {
		return b.putParts(ctx, b.object(key), first, func() (part, error) { return nextPart(scratch, content) })
	}
	_, err = b.client.PutObject(ctx, b.name, b.object(key), first, first.Size(), first.md5, "", minio.PutObjectOptions{DisableContentSha256: true})
	return err
}

type part struct {
	*io.SectionReader
	md5 string
}

func nextPart(scratch *os.File, content io.Reader) (part, error) {
	sum := md5.New()
	size, err := io.Copy(io.MultiWriter(io.NewOffsetWriter(scratch, 0), sum), io.LimitReader(content, partBytes))
	return part{io.NewSectionReader(scratch, 0, size), base64.StdEncoding.EncodeToString(sum.Sum(nil))}, explainFull(err)
}

func (b *Bucket) putParts(ctx context.Context, object string, current part, next func() (part, error)) (err error) {
	b.dropAbandonedParts(ctx)
	uploadID, err := b.client.NewMultipartUpload(ctx, b.name, object, minio.PutObjectOptions{})
	if err != nil {
		return err
	}
	defer func() {
		if err != nil {
			_ = b.client.AbortMultipartUpload(context.WithoutCancel(ctx), b.name, object, uploadID)
		}
	}()
	var sent []minio.CompletePart
	for current.Size() > 0 {
		receipt, err := b.client.PutObjectPart(ctx, b.name, object, uploadID, len(sent)+1, current, current.Size(),
			minio.PutObjectPartOptions{Md5Base64: current.md5, DisableContentSha256: true})
		if err != nil {
			return err
		}
		sent = append(sent, minio.CompletePart{PartNumber: receipt.PartNumber, ETag: receipt.ETag})
		if current.Size() < partBytes {
			break
		}
		if current, err = next(); err != nil {
			return err
		}
	}
	_, err = b.client.CompleteMultipartUpload(ctx, b.name, object, uploadID, sent, minio.PutObjectOptions{})
	return err
}

// dropAbandonedParts removes what a killed server left, which is billed although no listing shows it.
func (b *Bucket) dropAbandonedParts(ctx context.Context) {
	for upload := range b.client.ListIncompleteUploads(ctx, b.name, b.folder(""), true) {
		if upload.Err == nil && !upload.Initiated.IsZero() && time.Since(upload.Initiated) > abandonedAfter {
			_ = b.client.AbortMultipartUpload(ctx, b.name, upload.Key, upload.UploadID)
		}
	}
}

// Delete implements Store.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	err := b.client.RemoveObject(ctx, b.name, b.object(key), minio.RemoveObjectOptions{})
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil
	}
	return err
}

// List implements Place.
func (b *Bucket) List(ctx context.Context, folder string) (keys []string, err error) {
	prefix := b.folder(folder)
	for object := range b.client.ListObjectsIter(ctx, b.name, minio.ListObjectsOptions{Prefix: prefix, Recursive: true}) {
		if object.Err != nil {
			return nil, fmt.Errorf("cannot list the bucket: %w", object.Err)
		}
		if !strings.HasSuffix(object.Key, "/") {
			keys = append(keys, strings.TrimPrefix(object.Key, prefix))
		}
	}
	return keys, ctx.Err() // a cancelled listing just ends
}

func (b *Bucket) object(key string) string { return path.Join("/", b.prefix, path.Clean("/"+key))[1:] }

func (b *Bucket) folder(key string) string { return strings.TrimPrefix(b.object(key)+"/", "/") }
