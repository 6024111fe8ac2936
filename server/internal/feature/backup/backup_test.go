package backup_test

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/backup"
	"ttc/internal/feature/media"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/vault"
)

type JSON = apptest.JSON

const day = 24 * time.Hour

var withPassword = JSON{"password": apptest.Password}

func TestMain(m *testing.M) { apptest.Main(m) }

// disk lets a test step in before a read or a write.
type disk struct {
	blob.Disk
	before func(key string) error
}

func newDisk(t *testing.T) *disk {
	return &disk{blob.Disk{Dir: t.TempDir()}, func(string) error { return nil }}
}

func (d *disk) Put(ctx context.Context, key string, content io.Reader) error {
	if err := d.before(key); err != nil {
		return err
	}
	return d.Disk.Put(ctx, key, content)
}

func (d *disk) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	if err := d.before(key); err != nil {
		return nil, err
	}
	return d.Disk.Open(ctx, key)
}

func (d *disk) failWith(err error) { d.before = func(string) error { return err } }

type world struct {
	*apptest.Env
	t             *testing.T
	files, second *disk
}

func newWorld(t *testing.T) *world {
	t.Parallel()
	w := &world{t: t, files: newDisk(t), second: newDisk(t)}
	home := newDisk(t).Disk
	w.Env = apptest.New(t, func(c *app.Config) {
		c.Files = w.files
		c.Backups = backup.Config{Home: backup.Place{Name: home.Dir, Store: home}, Second: backup.Place{Name: w.second.Dir, Store: w.second}, IsDaily: true}
	})
	w.Clock.Set(time.Date(2027, 3, 26, 12, 0, 0, 0, time.UTC))
	return w
}

func (w *world) vault() *vault.Vault { return vault.New(w.second.Disk, vault.KeyOf(w.Secret)) }

func (w *world) snapshots() []vault.Snapshot {
	snapshots, err := w.vault().Snapshots(w.t.Context())
	require.NoError(w.t, err)
	return snapshots
}

func (w *world) copies() []string {
	copies, err := filepath.Glob(w.second.Dir + "/*/*/files/*/*")
	require.NoError(w.t, err)
	return copies
}

func (w *world) after(passed time.Duration) error {
	w.Clock.Advance(passed)
	return w.Chores.RunOnce(w.t.Context())
}

func (w *world) take(verifies bool) backup.Result {
	result, err := w.Backup.Take(w.t.Context(), backup.Order{Occasion: vault.Manual, Verifies: verifies})
	require.NoError(w.t, err)
	return result
}

func (w *world) status() backup.BackupStatus {
	return apptest.As[backup.ServerStatus](w.Owner().Get("/staff/server")).Backup
}

func (w *world) postPicture(author *apptest.Client) (path, key string) {
	id, key := uuid.NewString(), author.Upload(media.Post)
	author.Post("/posts", JSON{"id": id, "text": "Look", "imageKey": key}).OK()
	return "/posts/" + id, key
}

func TestOneBackupEachNightAtThreeInTheTeamsZone(t *testing.T) {
	w := newWorld(t)
	require.NoError(t, w.after(0))
	assert.Empty(t, w.snapshots(), "there is no team yet")
	w.Owner()
	// Summer time begins in Paris on the 28th.
	for i, moment := range []string{"03-26T12:00", "03-27T01:59", "03-27T02:00", "03-28T00:59", "03-28T01:00", "03-28T23:00"} {
		now, err := time.Parse("2006-01-02T15:04", "2027-"+moment)
		require.NoError(t, err)
		w.Clock.Set(now)
		require.NoError(t, errors.Join(apptest.Parallel(2, func(int) error { return w.after(0) })...))
		assert.Len(t, w.snapshots(), i/2+1, moment)
	}

	w.Owner().Post("/staff/server/backup", nil).OK()
	assert.True(t, w.status().IsRequested)
	require.NoError(t, w.after(0))
	assert.False(t, w.status().IsRequested)
	assert.Equal(t, vault.Manual, w.snapshots()[0].Occasion)
}

func TestAFailureIsShownAndTriedAgainAndNoDeletionIsMissedMeanwhile(t *testing.T) {
	w := newWorld(t)
	marks := func() [][]byte {
		marks, err := w.vault().Marks(t.Context())
		require.NoError(t, err)
		return marks
	}
	w.Member().Post("/account/delete", withPassword).OK()
	assert.Len(t, marks(), 1, "noted before the answer")
	require.NoError(t, w.after(0))

	w.second.failWith(fs.ErrPermission)
	w.Member().Post("/account/delete", withPassword).OK()
	require.Error(t, w.after(40*day))
	assert.EqualValues(t, "no_place", w.status().Failure)
	assert.True(t, w.status().IsOverdue)

	w.second.failWith(nil)
	require.NoError(t, w.after(time.Minute))
	assert.Len(t, marks(), 2)
	assert.NotNil(t, w.status().FailedAt, "not tried again so soon")

	w.postPicture(w.Owner())
	w.second.before = func(key string) error {
		if strings.HasSuffix(key, ".sql.zst.age") {
			return blob.ErrNoRoom
		}
		return nil
	}
	require.Error(t, w.after(time.Hour))
	assert.EqualValues(t, "no_room", w.status().Failure)
	assert.Len(t, w.snapshots(), 1, "the last one stays, however old")
	assert.Empty(t, w.copies(), "the room is given back")

	w.second.failWith(nil)
	require.NoError(t, w.after(time.Hour))
	assert.Nil(t, w.status().FailedAt)
	assert.WithinDuration(t, w.Clock.Now(), *w.status().SucceededAt, time.Minute)
}

func TestAFileIsCopiedOnceUnreadablyAndGoesThirtyDaysAfterItsLastBackup(t *testing.T) {
	w := newWorld(t)
	author := w.Member()
	post, _ := w.postPicture(author)
	assert.Equal(t, 2, w.take(false).Copied, "the picture and its thumbnail")
	w.postPicture(author)
	second := w.take(false)
	assert.Equal(t, []int{4, 2}, []int{second.Files, second.Copied})
	require.NoError(t, filepath.WalkDir(w.second.Dir, func(path string, entry fs.DirEntry, err error) error {
		content, _ := os.ReadFile(path)
		assert.True(t, entry.IsDir() || strings.HasPrefix(string(content), "age-encryption.org/v1\n"), path)
		assert.NotContains(t, path, author.ID.String())
		return err
	}))

	author.Delete(post).OK()
	require.NoError(t, w.after(29*day))
	assert.Len(t, w.snapshots(), 3)
	assert.Len(t, w.copies(), 4)
	require.NoError(t, w.after(day))
	assert.Len(t, w.snapshots(), 2)
	assert.Len(t, w.copies(), 2)
}

func TestAFileErasedUnderASnapshotMakesItStartAgain(t *testing.T) {
	w := newWorld(t)
	author := w.Member()
	_, early := w.postPicture(author)
	var latePost, late atomic.Value
	var wasErased atomic.Bool
	w.files.before = func(key string) error {
		switch {
		case key == early: // while the bulk is copied
			post, key := w.postPicture(author)
			latePost.Store(post)
			late.Store(key)
		case key == late.Load() && !wasErased.Swap(true): // under the snapshot, which names it
			author.Delete(latePost.Load().(string)).OK()
			return w.Media.Sweep(t.Context())
		}
		return nil
	}
	result := w.take(false)
	assert.True(t, wasErased.Load())
	assert.Empty(t, result.Lost)
	assert.Equal(t, 2, result.Files)
}

func TestABackupStopsWhenItLosesItsTurn(t *testing.T) {
	w := newWorld(t)
	w.postPicture(w.Owner())
	w.files.before = func(string) error {
		w.Exec(`SELECT pg_terminate_backend(pid, 5000), pg_sleep(0.5) FROM pg_locks JOIN pg_database d ON d.oid = database
			WHERE locktype = 'advisory' AND datname = current_database()`)
		return nil
	}
	_, err := w.Backup.Take(t.Context(), backup.Order{Occasion: vault.Manual})
	require.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, w.snapshots())
}

func TestDamagedCopiesAreReplacedAndLostFilesReported(t *testing.T) {
	w := newWorld(t)
	w.postPicture(w.Owner())
	w.take(false)
	require.NoError(t, os.Truncate(w.copies()[0], 300))
	assert.Equal(t, 1, w.take(true).Damaged)
	assert.Zero(t, w.take(true).Copied)

	_, key := w.postPicture(w.Owner())
	require.NoError(t, w.files.Delete(t.Context(), key))
	assert.Equal(t, []string{key}, w.take(false).Lost)
	assert.EqualValues(t, 1, w.status().LostFiles)
}

func TestEachOwnerIsAskedToKeepTheKeyUntilItWasShown(t *testing.T) {
	w := newWorld(t)
	w.Owner().Post("/staff/server/recovery-key", JSON{"password": "a guess"}).Invalid("password", "wrong_password")
	assert.True(t, w.status().IsKeyUnseen)
	shown := apptest.As[backup.RecoveryKey](w.Owner().Post("/staff/server/recovery-key", withPassword))
	assert.EqualValues(t, vault.KeyOf(w.Secret), shown.Key)
	assert.False(t, w.status().IsKeyUnseen)

	heir := w.Member()
	w.Owner().Post("/staff/owner", JSON{"memberId": heir.ID, "password": apptest.Password}).OK()
	assert.True(t, apptest.As[backup.ServerStatus](heir.Get("/staff/server")).Backup.IsKeyUnseen)
}

func TestAFolderOnTheSameDiskIsNoSecondPlace(t *testing.T) {
	t.Parallel()
	folder := func(path string) backup.Place { return backup.Place{Name: path, Store: blob.Disk{Dir: path}} }
	home := folder(t.TempDir())
	assert.False(t, backup.Config{Home: home}.IsElsewhere())
	assert.False(t, backup.Config{Home: home, Second: folder(t.TempDir())}.IsElsewhere())
	assert.True(t, backup.Config{Home: home, Second: folder("/dev")}.IsElsewhere())
}
