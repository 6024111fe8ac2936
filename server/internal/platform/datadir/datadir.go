// Package datadir prepares the folder that holds a team: its database, files and secret.
package datadir

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"syscall"

	"ttc/internal/platform/blob"
)

// MinSecretBytes is the length of the shortest secret.
const MinSecretBytes = 32

const (
	lockFile   = "ttc.lock"
	secretFile = "secret"
	demoFile   = "demo"
)

// ErrServed means that another process has the folder open.
var ErrServed = errors.New("another server is running on it")

// Dir is an opened data folder. Only one server has it open at a time.
type Dir struct {
	Path   string
	Secret []byte
	// IsServed tells a visitor that another process has the folder open.
	IsServed bool
	options  Options
	lock     *os.File
}

// Options say how a data folder is opened.
type Options struct {
	// A folder holds either the demo or a real team, for good.
	Demo bool
	// Secret is used instead of the folder's own. A new folder keeps it.
	Secret string
	// Annex is a folder elsewhere that the server must be able to write to. It is created, and so is its parent.
	Annex string
	// IsVisit allows a server to be running on the folder.
	IsVisit bool
	// KeepsRoot lets the process read what only root can. Close then gives all that it wrote to the folder's owner.
	KeepsRoot bool
}

// Default is the system's usual place for this user's data.
func Default(name string) (string, error) {
	if os.Geteuid() == 0 {
		return filepath.Join("/var/lib", name), nil
	}
	if runtime.GOOS == "darwin" {
		support, err := os.UserConfigDir()
		return filepath.Join(support, name), err
	}
	if shared := os.Getenv("XDG_DATA_HOME"); filepath.IsAbs(shared) {
		return filepath.Join(shared, name), nil
	}
	home, err := os.UserHomeDir()
	return filepath.Join(home, ".local", "share", name), err
}

// Open creates or reopens a data folder. When the process runs as root, it continues as an unprivileged user.
func Open(path string, options Options) (*Dir, error) {
	path, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	dir := &Dir{Path: path, options: options}
	if err := dir.open(); err != nil {
		dir.Close()
		if failure, ok := errors.AsType[*fs.PathError](err); ok {
			err = failure.Err
		}
		return nil, fmt.Errorf("cannot use the data folder %s: %w. Choose another with --data", path, err)
	}
	return dir, nil
}

func (d *Dir) open() error {
	if err := os.MkdirAll(d.Path, 0o755); err != nil {
		return err
	}
	if err := d.refuseForeignFiles(); err != nil {
		return err
	}
	if d.options.Annex != "" {
		// Whoever uses it reports that it is missing.
		_, _ = os.Mkdir(filepath.Dir(d.options.Annex), 0o755), os.Mkdir(d.options.Annex, 0o700)
	}
	if os.Geteuid() == 0 {
		if err := d.leaveRoot(); err != nil {
			return err
		}
	}
	if err := os.Chmod(d.Path, 0o700); err != nil {
		return err
	}
	var err error
	if d.lock, err = os.OpenFile(d.join(lockFile), os.O_CREATE|os.O_RDWR, 0o600); err != nil {
		return err
	}
	if d.IsServed = syscall.Flock(int(d.lock.Fd()), syscall.LOCK_EX|syscall.LOCK_NB) != nil; d.IsServed && !d.options.IsVisit {
		return ErrServed
	}
	if err := d.claimFor(d.options.Demo); err != nil {
		return err
	}
	if err := d.loadSecret(); err != nil {
		return err
	}
	if err := errors.Join(os.MkdirAll(d.Files(), 0o700), os.MkdirAll(d.Postgres(), 0o700)); err != nil {
		return err
	}
	if os.Geteuid() == 0 {
		d.giveBack() // Postgres runs as the owner of its folder
	}
	return nil
}

// refuseForeignFiles keeps a mistyped --data from changing the owner and mode of somebody's folder.
func (d *Dir) refuseForeignFiles() error {
	entries, err := os.ReadDir(d.Path)
	if err == nil && !d.has(lockFile) && !d.has(secretFile) && holdsMoreThan(entries, "") {
		return errors.New("it holds other files")
	}
	return err
}

func holdsMoreThan(entries []fs.DirEntry, name string) bool {
	return slices.ContainsFunc(entries, func(entry fs.DirEntry) bool {
		return !slices.Contains([]string{name, "lost+found", ".DS_Store"}, entry.Name())
	})
}

func (d *Dir) claimFor(demo bool) error {
	switch isDemo := d.has(demoFile); {
	case isDemo == demo:
		return nil
	case isDemo:
		return errors.New("it holds the demo, whose passwords are public")
	case d.has(secretFile):
		return errors.New("it holds a real team, which the demo must not touch")
	}
	return os.WriteFile(d.join(demoFile), nil, 0o600)
}

func (d *Dir) loadSecret() (err error) {
	if !d.has(secretFile) {
		return d.SetSecret([]byte(cmp.Or(d.options.Secret, rand.Text()+rand.Text())))
	}
	if d.Secret = []byte(d.options.Secret); len(d.Secret) == 0 {
		d.Secret, err = ReadSecret(d.Path)
	}
	return err
}

// ReadSecret reads a data folder's secret without opening the folder.
func ReadSecret(path string) ([]byte, error) {
	secret, err := os.ReadFile(filepath.Join(path, secretFile))
	if secret = bytes.TrimSpace(secret); err == nil && len(secret) < MinSecretBytes {
		return nil, errors.New("its secret file is damaged; delete that file to get a new secret")
	}
	return secret, err
}

// SetSecret replaces the folder's secret.
func (d *Dir) SetSecret(secret []byte) error {
	d.Secret = secret
	return blob.Disk{Dir: d.Path}.Put(context.Background(), secretFile, bytes.NewReader(secret))
}

// Files is the folder of uploaded files.
func (d *Dir) Files() string { return d.join("files") }

// Postgres is the folder of the private cluster.
func (d *Dir) Postgres() string { return d.join("postgres") }

// Close lets another server open the folder.
func (d *Dir) Close() {
	if os.Geteuid() == 0 && d.lock != nil && !d.IsServed {
		d.giveBack()
	}
	_ = d.lock.Close()
}

func (d *Dir) join(name string) string { return filepath.Join(d.Path, name) }

func (d *Dir) has(name string) bool {
	_, err := os.Lstat(d.join(name))
	return err == nil
}
