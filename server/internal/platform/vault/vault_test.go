package vault_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"io/fs"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ttc/internal/platform/vault"
)

func TestARecoveryKeyNeverChangesAndIsReadAsPeopleCopyIt(t *testing.T) {
	key := vault.KeyOf([]byte("a secret of thirty-two characters"))
	require.EqualValues(t, "DYWG-FHJB-CTJK-F852-QDPH-SB25-JNDJ-1XX2", key)
	for _, typed := range []string{
		string(key) + "\r\n", strings.ToLower(string(key)),
		strings.NewReplacer("-", " ", "0", "O", "1", "l").Replace(string(key)),
		"\u200e" + strings.NewReplacer("-", "–", "5", "٥").Replace(string(key)),
	} {
		read, err := vault.ParseKey(typed)
		require.NoError(t, err)
		assert.Equal(t, key, read)
	}
	for _, typed := range []string{"", string(key[:34]), string(key) + "-AAAA-AAAA", "!" + string(key[1:])} {
		_, err := vault.ParseKey(typed)
		assert.Error(t, err, typed)
	}
}

var errCrash = errors.New("crash")

// failing is a place in memory that takes a number of changes and then no more.
type failing struct {
	files   map[string][]byte
	changes int
}

func (f *failing) CheckRoom(int64) error {
	if f.changes--; f.changes < 0 {
		return errCrash
	}
	return nil
}

func (f *failing) Put(_ context.Context, key string, content io.Reader) (err error) {
	if err = f.CheckRoom(0); err == nil {
		f.files[key], err = io.ReadAll(content)
	}
	return err
}

func (f *failing) Delete(_ context.Context, key string) (err error) {
	if err = f.CheckRoom(0); err == nil {
		delete(f.files, key)
	}
	return err
}

func (f *failing) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	if f.files[key] == nil {
		return nil, fs.ErrNotExist
	}
	return struct {
		io.ReadSeeker
		io.Closer
	}{bytes.NewReader(f.files[key]), io.NopCloser(nil)}, nil
}

func (f *failing) List(_ context.Context, folder string) (keys []string, err error) {
	for key := range f.files {
		if rest, ok := strings.CutPrefix(key, folder+"/"); ok {
			keys = append(keys, rest)
		}
	}
	slices.Sort(keys)
	return keys, nil
}

func TestEverySnapshotListedIsWholeWhereverACrashFalls(t *testing.T) {
	ctx := t.Context()
	rapid.Check(t, func(t *rapid.T) {
		place := &failing{files: map[string][]byte{}, changes: 1}
		v, now := vault.New(place, "KEY"), time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC)
		require.NoError(t, v.Prepare(ctx))
		night := func(files []string) error {
			holds, err := v.Holdings(ctx)
			for _, key := range files {
				if !holds(key) {
					err = errors.Join(err, v.PutFile(ctx, key, strings.NewReader(key)))
				}
			}
			snapshot := vault.Snapshot{TakenAt: now, Occasion: vault.Daily}
			return errors.Join(err, v.PutDatabase(ctx, snapshot, strings.NewReader("rows")),
				v.Complete(ctx, snapshot, vault.Manifest{Files: files}), v.Expire(ctx, now.AddDate(0, 0, -2)))
		}
		for range 6 {
			now, place.changes = now.AddDate(0, 0, 1), rapid.IntRange(0, 10).Draw(t, "changes")
			crash := night(rapid.SliceOfDistinct(rapid.SampledFrom([]string{"a", "b", "c", "d"}), rapid.ID).Draw(t, "files"))

			snapshots, err := v.Snapshots(ctx)
			require.NoError(t, err)
			named := map[string]bool{}
			for _, snapshot := range snapshots {
				manifest, err := v.Manifest(ctx, snapshot)
				require.NoError(t, errors.Join(err, v.ReadDatabase(ctx, snapshot, vault.Verify)))
				for _, key := range manifest.Files {
					named[key] = true
				}
			}
			for key := range named {
				require.NoError(t, v.ReadFile(ctx, key, vault.Verify))
			}
			if crash == nil {
				require.Len(t, place.files, 1+2*len(snapshots)+len(named), "nothing else is left")
			}
		}
	})
}
