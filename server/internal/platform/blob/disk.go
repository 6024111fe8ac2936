package blob

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"golang.org/x/sys/unix"
)

// Disk is a Store in a folder.
type Disk struct {
	Dir string
	// Reserve is how many bytes of the disk stay free.
	Reserve int64
}

// roomCheckBytes is how much is written between two looks at the disk, which other uploads fill too.
const roomCheckBytes = 32 << 20

// Space measures the disk in bytes.
func (d Disk) Space() (free, total int64, err error) {
	var stats unix.Statfs_t
	if err := unix.Statfs(d.Dir, &stats); err != nil {
		return 0, 0, &fs.PathError{Op: "measure", Path: d.Dir, Err: err}
	}
	// Some network disks claim more than an int64 holds.
	bytes := func(blocks uint64) int64 { return int64(min(float64(blocks)*float64(stats.Bsize), 1<<53)) }
	return bytes(stats.Bavail), bytes(stats.Blocks), nil
}

// CheckRoom implements Store.
func (d Disk) CheckRoom(size int64) error {
	free, _, err := d.Space()
	if err == nil && free-size < d.Reserve {
		return ErrNoRoom
	}
	return err
}

// Put implements Store. One key has one writer at a time.
func (d Disk) Put(ctx context.Context, key string, content io.Reader) error {
	return explainFull(d.put(ctx, key, content))
}

func (d Disk) put(ctx context.Context, key string, content io.Reader) error {
	path := d.path(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	partial, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return err
	}
	defer os.Remove(partial.Name())
	if err := errors.Join(d.fill(ctx, partial, content), partial.Close()); err != nil {
		return err
	}
	if err := os.Rename(partial.Name(), path); err != nil {
		return err
	}
	folder, err := os.Open(filepath.Dir(path))
	if err != nil {
		return err
	}
	defer folder.Close()
	return folder.Sync()
}

func (d Disk) fill(ctx context.Context, file *os.File, content io.Reader) error {
	for {
		if err := errors.Join(ctx.Err(), d.CheckRoom(0)); err != nil {
			return err
		}
		written, err := io.Copy(file, io.LimitReader(content, roomCheckBytes))
		if err != nil {
			return err
		}
		if written < roomCheckBytes {
			return file.Sync()
		}
	}
}

// Open implements Store.
func (d Disk) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.Open(d.path(key))
}

// Delete implements Store. It also removes what a crash left half written.
func (d Disk) Delete(_ context.Context, key string) error {
	for _, path := range []string{d.path(key), d.path(key) + partialSuffix} {
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// List implements Place. On its way it removes what a crash left half written long ago.
func (d Disk) List(_ context.Context, folder string) (keys []string, err error) {
	root := d.path(folder)
	err = fs.WalkDir(os.DirFS(root), ".", func(key string, entry fs.DirEntry, err error) error {
		switch {
		case errors.Is(err, fs.ErrNotExist):
		case err != nil || entry.IsDir():
			return err
		case !strings.HasSuffix(key, partialSuffix):
			keys = append(keys, key)
		default:
			if info, err := entry.Info(); err == nil && time.Since(info.ModTime()) > abandonedAfter {
				_ = os.Remove(filepath.Join(root, key))
			}
		}
		return nil
	})
	return keys, err
}

// abandonedAfter is the age at which an unfinished Put can only be that of a killed server.
const abandonedAfter = 24 * time.Hour

const partialSuffix = ".partial"

func (d Disk) path(key string) string { return filepath.Join(d.Dir, filepath.Clean("/"+key)) }
