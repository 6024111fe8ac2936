package board_test

import (
	"bytes"
	"io/fs"
	"net/url"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/board"
	"ttc/internal/feature/media"
	"ttc/internal/platform/page"
)

func TestMain(m *testing.M) { apptest.Main(m) }

type JSON = apptest.JSON

var smallPDF = []byte("%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n")

type team struct {
	*apptest.Env
	t             *testing.T
	staff, member *apptest.Client
}

func newTeam(t *testing.T) team {
	t.Parallel()
	env := apptest.New(t)
	return team{env, t, env.Owner(), env.Member()}
}

func (c team) folder(name string) string {
	return apptest.As[board.Folder](c.staff.Post("/staff/folders", JSON{"id": uuid.New(), "name": name})).ID.String()
}

func (c team) post(folder string, resource board.NewResource) *apptest.Response {
	return c.staff.Post("/staff/folders/"+folder+"/resources", resource)
}

func (c team) text(folder, title, text string) board.Resource {
	return apptest.As[board.Resource](c.post(folder, board.NewResource{ID: uuid.New(), Kind: board.Text, Title: title, Text: text}))
}

func (c team) newImage() board.NewResource {
	return board.NewResource{ID: uuid.New(), Kind: board.Image, Title: "Poster", Key: c.staff.Upload(media.BoardImage)}
}

func (c team) sendPDF(content []byte) (key string, answer *apptest.Response) {
	upload := apptest.As[media.Upload](c.staff.Post("/uploads/presign", JSON{"purpose": "board_pdf", "contentType": "application/pdf", "size": len(content)}))
	return upload.Key, c.Anonymous().Put(upload.URL, content)
}

func (c team) pdf(folder string, content []byte) board.Resource {
	key, answer := c.sendPDF(content)
	answer.OK()
	return apptest.As[board.Resource](c.post(folder, board.NewResource{ID: uuid.New(), Kind: board.PDF, Title: "Guide", Key: key}))
}

func (c team) listed(path, field string) (values []any) {
	for _, item := range apptest.As[page.Page[JSON]](c.member.Get(path)).Items {
		values = append(values, item[field])
	}
	return values
}

func (c team) filesAfterSweep() (count int) {
	require.NoError(c.t, c.Media.Sweep(c.t.Context()))
	require.NoError(c.t, filepath.WalkDir(c.FilesDir, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			count++
		}
		return err
	}))
	return count
}

func TestStaffRenameReorderAndMove(t *testing.T) {
	c := newTeam(t)
	first, _, third := c.folder("A"), c.folder("B"), c.folder("C")
	c.staff.Patch("/staff/folders/"+first, JSON{"name": "Posters"}).OK()
	c.staff.Post("/staff/folders/order", JSON{"ids": []string{third, first}}).OK()
	c.staff.Post("/staff/folders/order", JSON{"ids": []string{uuid.NewString(), first}}).Fails(404, "not_found")
	assert.Equal(t, []any{"C", "B", "Posters"}, c.listed("/folders", "name"))

	moved, one, two := c.text(third, "Moved", "Hello {name}"), c.text(first, "One", "1"), c.text(first, "Two", "2")
	c.staff.Post("/staff/folders/"+first+"/resources/order", JSON{"ids": []any{two.ID, one.ID}}).OK()
	c.staff.Patch("/staff/resources/"+moved.ID.String(), JSON{"folderId": uuid.New()}).Fails(404, "not_found")
	c.staff.Patch("/staff/resources/"+moved.ID.String(), JSON{"folderId": first}).OK()
	c.staff.Patch("/staff/resources/"+two.ID.String(), JSON{"title": "Second", "folderId": first}).OK()
	assert.Equal(t, []any{"Second", "One", "Moved"}, c.listed("/folders/"+first+"/resources", "title"))
	assert.Equal(t, []any{0.0, 0.0, 3.0}, c.listed("/folders", "resourceCount"))

	start := apptest.As[page.Page[JSON]](c.member.Get("/folders/" + first + "/resources?limit=2"))
	assert.Equal(t, []any{"Hello {name}"}, c.listed("/folders/"+first+"/resources?cursor="+start.NextCursor, "text"))
}

func TestEachKindNeedsItsContent(t *testing.T) {
	c := newTeam(t)
	folder := c.folder("A")
	post := func(kind board.Kind, key, link string) *apptest.Response {
		return c.post(folder, board.NewResource{ID: uuid.New(), Kind: kind, Title: "Title", Key: key, URL: link})
	}
	post(board.Text, "", "").Invalid("text", "required")
	post(board.Image, "", "").Invalid("key", "required")
	post(board.Link, "", "http://shop.example").Invalid("url", "bad_link")
	post(board.PDF, c.newImage().Key, "").Invalid("key", "bad_upload")
	post(board.Image, c.Staff().Upload(media.BoardImage), "").Invalid("key", "bad_upload")
	link := apptest.As[board.Resource](post(board.Link, "", "Https://shop.example"))
	c.staff.Patch("/staff/resources/"+link.ID.String(), JSON{"url": "https://me@shop.example"}).Invalid("url", "bad_link")
	assert.Equal(t, []any{"https://shop.example"}, c.listed("/folders/"+folder+"/resources", "url"))
}

func TestCreatingAgainGivesTheFirstResult(t *testing.T) {
	c := newTeam(t)
	folder, image, colleague := c.folder("A"), c.newImage(), c.Staff()
	apptest.Parallel(6, func(int) any { return c.post(folder, image).OK() })
	c.staff.Post("/staff/folders", JSON{"id": folder, "name": "Again"}).OK()
	colleague.Post("/staff/folders", JSON{"id": folder, "name": "Mine"}).Fails(409, "conflict")
	colleague.Post("/staff/folders/"+folder+"/resources", image).Fails(409, "conflict")
	assert.Equal(t, []any{"A"}, c.listed("/folders", "name"))
	assert.Equal(t, []any{1.0}, c.listed("/folders", "resourceCount"))
	c.Anonymous().Get(c.listed("/folders", "coverUrl")[0].(string)).OK()
}

func TestSearchIgnoresCaseAccentsAndVowelMarks(t *testing.T) {
	c := newTeam(t)
	c.text(c.folder("A"), "Hélène Weiß", "100% naturel")
	c.text(c.folder("B"), "أحمد", "مُحَمَّد")
	for typed, title := range map[string]string{"helene": "Hélène Weiß", "WEISS": "Hélène Weiß", "%": "Hélène Weiß", "احمد": "أحمد", "محمد": "أحمد"} {
		assert.Equal(t, []any{title}, c.listed("/resources?q="+url.QueryEscape(typed), "title"), typed)
	}
	assert.Empty(t, c.listed("/resources?q=_", "title"))
}

func TestDeletingReleasesTheFiles(t *testing.T) {
	c := newTeam(t)
	folder := c.folder("A")
	image, pdf := apptest.As[board.Resource](c.post(folder, c.newImage())), c.pdf(folder, smallPDF)
	require.Equal(t, 3, c.filesAfterSweep())

	c.staff.Delete("/staff/resources/" + image.ID.String()).OK()
	c.Anonymous().Get(image.ThumbnailURL).Fails(404, "not_found")
	assert.Equal(t, 1, c.filesAfterSweep())
	c.staff.Delete("/staff/folders/" + folder).OK()
	c.Anonymous().Get(pdf.URL).Fails(404, "not_found")
	c.member.Get("/folders/"+folder+"/resources").Fails(404, "not_found")
	assert.Zero(t, c.filesAfterSweep())
}

func TestAFolderDeletedDuringUploadsKeepsNoFile(t *testing.T) {
	c := newTeam(t)
	folder, images := c.folder("A"), apptest.Parallel(8, func(int) board.NewResource { return c.newImage() })
	apptest.Parallel(len(images), func(i int) any {
		if i == len(images)/2 {
			return c.staff.Delete("/staff/folders/" + folder).OK()
		}
		return assert.Contains(t, []int{200, 404}, c.post(folder, images[i]).Status)
	})
	assert.Zero(t, apptest.Scalar[int](c.Env, "SELECT count(*) FROM uploads WHERE state = 'attached'"))
}

func TestAPDFIsForStaffUpToFiftyMegabytes(t *testing.T) {
	c := newTeam(t)
	announce := func(who *apptest.Client, contentType string, size int) *apptest.Response {
		return who.Post("/uploads/presign", JSON{"purpose": "board_pdf", "contentType": contentType, "size": size})
	}
	announce(c.member, "application/pdf", 99).Fails(403, "forbidden")
	c.member.Presign(media.BoardImage, 99).Fails(403, "forbidden")
	announce(c.staff, "image/svg+xml", 99).Fails(415, "unsupported_type")
	announce(c.staff, "application/pdf", 50<<20).OK()
	announce(c.staff, "application/pdf", 50<<20+1).Fails(413, "too_large")
}

func TestAPDFIsCheckedAndServedUnchanged(t *testing.T) {
	c := newTeam(t)
	for _, content := range [][]byte{[]byte("<html><script></script>%%EOF"), apptest.JPEG(8, 8), smallPDF[:len(smallPDF)-9]} {
		_, answer := c.sendPDF(content)
		answer.Fails(422, "unreadable_pdf")
	}
	assert.Zero(t, c.filesAfterSweep())

	padded := slices.Concat([]byte("\xef\xbb\xbf\r\n"), smallPDF, bytes.Repeat([]byte{0}, 4096))
	for _, content := range [][]byte{smallPDF, padded} {
		served := c.Anonymous().Get(c.pdf(c.folder("A"), content).URL).OK()
		assert.Equal(t, content, served.Body)
		assert.Equal(t, "application/pdf", served.Header.Get("Content-Type"))
		assert.Equal(t, "nosniff", served.Header.Get("X-Content-Type-Options"))
	}
}
