package media_test

import (
	"bytes"
	"context"
	"errors"
	"image/jpeg"
	"io"
	"io/fs"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/media"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func presign(person *apptest.Client, purpose media.Purpose, size int) media.Upload {
	return apptest.As[media.Upload](person.Presign(purpose, size))
}

func attach(env *apptest.Env, person *apptest.Client, purpose media.Purpose, key string) error {
	ctx := context.Background()
	return db.Transact(ctx, env.Pool, func(tx pgx.Tx) error { return env.Media.Attach(ctx, tx, person.ID, purpose, key, "key") })
}

func storedFiles(env *apptest.Env) []string {
	names, _ := fs.Glob(os.DirFS(env.FilesDir), "*/*/*")
	return names
}

func TestWhoMayUploadWhat(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	for person, expected := range map[*apptest.Client][]int{
		env.Pending(): {200, 403, 403, 403}, env.Rejected(): {200, 403, 403, 403}, env.Suspended(): {403, 403, 403, 403},
		env.Member(): {200, 200, 403, 403}, env.Staff(): {200, 200, 200, 200},
	} {
		for i, purpose := range []media.Purpose{media.Avatar, media.Assignment, media.Cover, media.BoardPDF} {
			assert.Equal(t, expected[i], person.Presign(purpose, 10).Status, purpose)
		}
	}
}

func TestPresignLimits(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	assert.Regexp(t, "^covers/"+owner.ID.String()+`/[0-9a-f-]{36}\.jpg$`, presign(owner, media.Cover, 10<<20).Key)
	owner.Presign(media.Cover, 10<<20+1).Fails(413, "too_large")
	owner.Presign(media.BoardPDF, 50<<20).OK()
	owner.Presign(media.BoardPDF, 50<<20+1).Fails(413, "too_large")
	owner.Presign(media.Cover, 0).Invalid("size", "out_of_range")
	for _, contentType := range []string{"image/svg+xml", "image/heic", "video/mp4", ""} {
		owner.Post("/uploads/presign", JSON{"purpose": "cover", "contentType": contentType, "size": 10}).Fails(415, "unsupported_type")
	}
	for range 30 {
		owner.Presign(media.Avatar, 10).OK()
	}
	env.Clock.Advance(time.Duration(owner.Presign(media.Avatar, 10).Fails(429, "rate_limited").RetryAfter) * time.Second)
	owner.Presign(media.Avatar, 10).OK()
}

func TestUploadsStopBeforeTheDiskIsFull(t *testing.T) {
	t.Parallel()
	var disk *blob.Disk
	env := apptest.New(t, func(c *app.Config) {
		disk = new(c.Files.(blob.Disk))
		c.Files = disk
	})
	upload := presign(env.Owner(), media.BoardPDF, 100)
	disk.Reserve = 1 << 60
	env.Owner().Presign(media.BoardPDF, 100).Fails(507, "disk_full")
	env.Owner().Put(upload.URL, apptest.PDF(100)).Fails(507, "disk_full")
	assert.Empty(t, storedFiles(env))
}

func TestSignatureCoversMethodKeySizeAndExpiry(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	visitor, document := env.Anonymous(), apptest.PDF(100)
	upload, other := presign(env.Owner(), media.BoardPDF, 100), presign(env.Owner(), media.BoardPDF, 100)
	visitor.Get(upload.URL).Fails(403, "forbidden")
	for _, altered := range []string{
		env.Media.URL(upload.Key), strings.Replace(upload.URL, upload.Key, other.Key, 1), "/files/" + upload.Key,
		strings.Replace(upload.URL, "size=100", "size=101", 1), strings.Replace(upload.URL, "expires=", "expires=9", 1),
	} {
		visitor.Put(altered, document).Fails(403, "forbidden")
	}
	download := env.Media.URL(upload.Key)
	visitor.Get(download).Fails(404, "not_found")

	env.Clock.Advance(13 * time.Minute)
	visitor.Put(upload.URL, document).OK()
	visitor.Get(download).OK()
	env.Clock.Advance(2 * time.Minute)
	visitor.Put(other.URL, document).Fails(403, "link_expired")
	visitor.Get(download).Fails(403, "link_expired")
	assert.Empty(t, env.Media.URL("")+env.Media.ThumbnailURL(""))
}

func TestBytesAreCheckedWhateverTheyClaim(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, photo := env.Owner(), apptest.JPEG(400, 300)
	heic := []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")
	for _, c := range []struct {
		purpose media.Purpose
		content []byte
		code    fault.Code
	}{
		{media.Cover, []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), "unreadable_picture"},
		{media.Cover, photo[:len(photo)/2], "unreadable_picture"}, {media.Cover, heic, "unreadable_picture"},
		{media.Cover, []byte("GIF89a\x10\x27\x10\x27\x00\x00\x00"), "too_many_pixels"},
		{media.BoardPDF, photo, "unreadable_pdf"}, {media.BoardPDF, heic, "unreadable_pdf"}, {media.BoardPDF, []byte("<html>"), "unreadable_pdf"},
	} {
		owner.Put(presign(owner, c.purpose, len(c.content)).URL, c.content).Fails(422, c.code)
	}
	assert.Empty(t, storedFiles(env))
}

func TestFailedUploadCanBeRetriedAndAFinishedOneNotOverwritten(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	upload := presign(owner, media.BoardPDF, 9000)
	for _, size := range []int{10, 8999, 9001} {
		owner.Put(upload.URL, apptest.PDF(size)).Fails(400, "wrong_size")
		chunked, err := http.NewRequest(http.MethodPut, upload.URL, io.MultiReader(bytes.NewReader(apptest.PDF(size))))
		require.NoError(t, err)
		env.Send(chunked).Fails(400, "wrong_size")
	}
	assert.Empty(t, storedFiles(env))

	variant := func(i int) []byte { return append(apptest.PDF(8999), byte(i)) }
	statuses := apptest.Parallel(6, func(i int) int { return owner.Put(upload.URL, variant(i)).Status })
	assert.Equal(t, []int{204, 409, 409, 409, 409, 409}, slices.Sorted(slices.Values(statuses)))
	owner.Put(upload.URL, variant(9)).Fails(409, "already_uploaded")
	assert.Equal(t, variant(slices.Index(statuses, 204)), owner.Get(env.Media.URL(upload.Key)).Body)
}

func TestDownloads(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	visitor, document := env.Anonymous(), apptest.PDF(100_000)
	link := env.Media.URL(env.Owner().UploadBytes(media.BoardPDF, document))
	part := visitor.Do("GET", link, nil, "Range", "bytes=500-999", "Accept-Encoding", "gzip")
	assert.Equal(t, 206, part.Status)
	assert.Equal(t, document[500:1000], part.Body)
	for name, value := range map[string]string{
		"Content-Range": "bytes 500-999/100000", "Content-Type": "application/pdf", "X-Content-Type-Options": "nosniff", "Access-Control-Allow-Origin": "*",
	} {
		assert.Equal(t, value, part.Header.Get(name))
	}
	assert.Equal(t, "100000", visitor.Do("HEAD", link, nil).OK().Header.Get("Content-Length"))
	assert.Contains(t, visitor.Do("OPTIONS", link, nil).OK().Header.Get("Access-Control-Allow-Methods"), "PUT")

	key := env.Owner().UploadBytes(media.Cover, apptest.JPEG(1700, 170))
	for link, width := range map[string]int{env.Media.URL(key): 1600, env.Media.ThumbnailURL(key): 640} {
		config, err := jpeg.DecodeConfig(bytes.NewReader(visitor.Get(link).OK().Body))
		require.NoError(t, err)
		assert.Equal(t, width, config.Width)
	}
}

func TestOnlyOwnFinishedUploadsAttach(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person, refusal := env.Member(), "invalid key:bad_upload"
	key := person.Upload(media.Assignment)
	assert.EqualError(t, attach(env, env.Owner(), media.Assignment, key), refusal)
	assert.EqualError(t, attach(env, person, media.Avatar, key), refusal)
	assert.EqualError(t, attach(env, person, media.Assignment, presign(person, media.Assignment, 10).Key), refusal)
	require.NoError(t, attach(env, person, media.Assignment, key))
	assert.EqualError(t, attach(env, person, media.Assignment, key), refusal)
}

func TestSweepErasesWhatIsReleasedOrUnattachedForADay(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	kept, released, abandoned := owner.Upload(media.BoardPDF), owner.Upload(media.Cover), owner.Upload(media.Cover)
	presign(owner, media.Cover, 10)
	require.NoError(t, errors.Join(attach(env, owner, media.BoardPDF, kept), attach(env, owner, media.Cover, released)))
	require.NoError(t, db.Transact(t.Context(), env.Pool, func(tx pgx.Tx) error { return env.Media.Release(t.Context(), tx, released, "") }))
	owner.Get(env.Media.ThumbnailURL(released)).Fails(404, "not_found")

	env.Clock.Advance(23 * time.Hour)
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	assert.ElementsMatch(t, []string{kept, abandoned, abandoned + ".small.jpg"}, storedFiles(env))
	env.Clock.Advance(time.Hour)
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	assert.Equal(t, []string{kept}, storedFiles(env))
	assert.Equal(t, 1, apptest.Scalar[int](env, "SELECT count(*) FROM uploads"))
}
