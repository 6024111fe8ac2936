// Package blob keeps files by key.
package blob

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"golang.org/x/sys/unix"
)

// ErrNoRoom means that storing a file would leave too little disk for Postgres.
var ErrNoRoom = errors.New("not enough free disk")

// Store is where files live. Keys are made by the server and look like relative paths.
type Store interface {
	// CheckRoom answers ErrNoRoom unless size more bytes fit.
	CheckRoom(size int64) error
	// Put stores the whole of content durably, or nothing.
	Put(ctx context.Context, key string, content io.Reader) error
	// Open answers fs.ErrNotExist for an unknown key.
	Open(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete accepts a key that is already gone.
	Delete(ctx context.Context, key string) error
}

// Disk is a Store in a folder.
type Disk struct {
	Dir string
	// Reserve is how many bytes of the disk stay free.
	Reserve int64
}

// roomCheckBytes is how much is written between two looks at the disk, which other uploads fill too.
const roomCheckBytes = 32 << 20

// CheckRoom implements Store.
func (d Disk) CheckRoom(size int64) error {
	var stats unix.Statfs_t
	if err := unix.Statfs(d.Dir, &stats); err != nil {
		return err
	}
	if float64(stats.Bavail)*float64(stats.Bsize) < float64(size)+float64(d.Reserve) {
		return ErrNoRoom
	}
	return nil
}

// Put implements Store. One key has one writer at a time.
func (d Disk) Put(_ context.Context, key string, content io.Reader) error {
	path := d.path(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	partial, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return err
	}
	defer os.Remove(partial.Name())
	if err := errors.Join(d.fill(partial, content), partial.Close()); err != nil {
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

func (d Disk) fill(file *os.File, content io.Reader) error {
	for {
		if err := d.CheckRoom(0); err != nil {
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

const partialSuffix = ".partial"

func (d Disk) path(key string) string { return filepath.Join(d.Dir, filepath.Clean("/"+key)) }
