package vault

import (
	"context"
	"encoding/hex"
	"io"
	"path"
	"strings"

	"ttc/internal/platform/keys"
)

const filesFolder = "files"

// copyID names a file's copy. It is a keyed hash, because a file's key holds its uploader's id.
type copyID [16]byte

func (v *Vault) idOf(key string) copyID { return copyID(keys.Key(v.key).Sign([]byte("file " + key))) }

func (id copyID) name() string {
	spelt := hex.EncodeToString(id[:])
	return path.Join(filesFolder, spelt[:2], spelt+".age")
}

// PutFile keeps a copy of a file, for all the snapshots that name it.
func (v *Vault) PutFile(ctx context.Context, key string, content io.Reader) error {
	return v.write(ctx, v.idOf(key).name(), content)
}

// ReadFile hands use the content of a file.
func (v *Vault) ReadFile(ctx context.Context, key string, use func(io.Reader) error) error {
	return v.read(ctx, v.idOf(key).name(), use)
}

// Holdings tells which files have a copy by now.
func (v *Vault) Holdings(ctx context.Context) (holds func(key string) bool, err error) {
	copies, err := v.copies(ctx)
	return func(key string) bool { return copies[v.idOf(key)] }, err
}

func (v *Vault) copies(ctx context.Context) (map[copyID]bool, error) {
	names, err := v.list(ctx, filesFolder)
	copies := make(map[copyID]bool, len(names))
	for _, name := range names {
		if id, err := hex.DecodeString(strings.TrimSuffix(path.Base(name), ".age")); err == nil && len(id) == len(copyID{}) {
			copies[copyID(id)] = true
		}
	}
	return copies, err
}

func (v *Vault) dropUnnamedFiles(ctx context.Context) error {
	unnamed, err := v.copies(ctx)
	if err != nil {
		return err
	}
	snapshots, err := v.Snapshots(ctx)
	if err != nil {
		return err
	}
	for _, snapshot := range snapshots {
		if len(unnamed) == 0 {
			break
		}
		manifest, err := v.Manifest(ctx, snapshot)
		if err != nil {
			return err
		}
		for _, key := range manifest.Files {
			delete(unnamed, v.idOf(key))
		}
	}
	for id := range unnamed {
		if err := v.place.Delete(ctx, v.path(id.name())); err != nil {
			return err
		}
	}
	return nil
}
