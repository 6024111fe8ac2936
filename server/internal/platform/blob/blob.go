// Package blob keeps files by key.
package blob

import (
	"context"
	"errors"
	"io"
	"syscall"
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

// Place is a Store whose keys can be listed.
type Place interface {
	Store
	// List gives the keys below a folder, without the folder and in no order.
	List(ctx context.Context, folder string) ([]string, error)
}

// Urgently lets a few bytes that must not be refused use a disk's reserve.
func Urgently(store Store) Store {
	if disk, isDisk := store.(Disk); isDisk {
		return Disk{Dir: disk.Dir}
	}
	return store
}

// explainFull also covers a disk that another program filled since the last look at it.
func explainFull(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return ErrNoRoom
	}
	return err
}
