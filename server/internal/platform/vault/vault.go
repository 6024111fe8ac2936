// Package vault is the format of backups, which docs/backups.md describes. All but the deletion marks is encrypted with age.
package vault

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strings"

	"filippo.io/age"

	"ttc/internal/platform/blob"
	"ttc/internal/platform/keys"
)

// Folder is what backups add to the place that they are given.
const Folder = "ttc-backups"

const (
	keyFile         = "key.age"
	deletionsFolder = "deletions"
	// The recovery key is random, so slowing guesses would only cost memory.
	scryptWork = 10
)

// Vault is one team's backups in one place. Each recovery key has a folder of its own,
// so a new server that is given the place of a lost one cannot expire what that one left.
type Vault struct {
	place    blob.Place
	key      RecoveryKey
	folder   string
	identity *age.X25519Identity
}

// New touches nothing yet. Listing and deletion marks work at once; the rest needs Unlock or Prepare first.
func New(place blob.Place, key RecoveryKey) *Vault {
	return &Vault{place: place, key: key, folder: path.Join(Folder, hex.EncodeToString(keys.Key(key).For("folder")[:6]))}
}

// Unlock reads the key of an existing vault.
func (v *Vault) Unlock(ctx context.Context) error {
	passphrase, err := age.NewScryptIdentity(string(v.key))
	if err != nil {
		return err
	}
	passphrase.SetMaxWorkFactor(scryptWork)
	return v.readWith(ctx, passphrase, keyFile, func(content io.Reader) error {
		written, err := io.ReadAll(content)
		if err == nil {
			v.identity, err = age.ParseX25519Identity(string(written))
		}
		return err
	})
}

// Prepare unlocks the vault, and creates it at first. One process at a time may write to it.
func (v *Vault) Prepare(ctx context.Context) error {
	err := v.Unlock(ctx)
	if !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	// Under a new key, copies that nobody can read any more would pass for done.
	if copies, err := v.list(ctx, filesFolder); err != nil {
		return err
	} else if len(copies) > 0 {
		return fmt.Errorf("%s is missing. Put it back, or move that folder away to start anew", v.path(keyFile))
	}
	passphrase, err := age.NewScryptRecipient(string(v.key))
	if err != nil {
		return err
	}
	passphrase.SetWorkFactor(scryptWork)
	if v.identity, err = age.GenerateX25519Identity(); err != nil {
		return err
	}
	return v.writeFor(ctx, passphrase, keyFile, strings.NewReader(v.identity.String()))
}

// AddMark notes a deletion. Each mark is a file of its own, so that instances need no turns.
func (v *Vault) AddMark(ctx context.Context, mark []byte) error {
	return blob.Urgently(v.place).Put(ctx, v.path(deletionsFolder, hex.EncodeToString(mark)), strings.NewReader("\n"))
}

// Marks lists the deletions noted.
func (v *Vault) Marks(ctx context.Context) (marks [][]byte, err error) {
	names, err := v.list(ctx, deletionsFolder)
	for _, name := range names {
		if mark, err := hex.DecodeString(name); err == nil {
			marks = append(marks, mark)
		}
	}
	return marks, err
}

func (v *Vault) write(ctx context.Context, name string, content io.Reader) error {
	return v.writeFor(ctx, v.identity.Recipient(), name, content)
}

func (v *Vault) writeFor(ctx context.Context, recipient age.Recipient, name string, content io.Reader) error {
	sealed, err := age.EncryptReader(content, recipient)
	if err != nil {
		return err
	}
	return v.place.Put(ctx, v.path(name), sealed)
}

func (v *Vault) read(ctx context.Context, name string, use func(io.Reader) error) error {
	return v.readWith(ctx, v.identity, name, use)
}

func (v *Vault) readWith(ctx context.Context, identity age.Identity, name string, use func(io.Reader) error) (err error) {
	defer func() {
		if err != nil {
			err = fmt.Errorf("%s: %w", v.path(name), err)
		}
	}()
	sealed, err := v.place.Open(ctx, v.path(name))
	if err != nil {
		return err
	}
	defer sealed.Close()
	content, err := age.Decrypt(sealed, identity)
	if err != nil {
		return err
	}
	return use(content)
}

func (v *Vault) list(ctx context.Context, folder string) ([]string, error) {
	return v.place.List(ctx, v.path(folder))
}

func (v *Vault) path(names ...string) string { return path.Join(v.folder, path.Join(names...)) }

// Verify reads content to its end, where age has checked every byte.
func Verify(content io.Reader) error {
	_, err := io.Copy(io.Discard, content)
	return err
}
