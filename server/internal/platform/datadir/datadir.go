// Package datadir prepares the folder that holds a team: its database, files and secret.
package datadir

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"strings"
	"syscall"
)

const (
	lockFile   = "ttc.lock"
	secretFile = "secret"
	demoFile   = "demo"
)

// Dir is an opened data folder. Only one server has it open at a time.
type Dir struct {
	Path   string
	Secret []byte
	// IsServed tells a visitor that another process has the folder open.
	IsServed bool
	lock     *os.File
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
// A folder holds either the demo or a real team, for good.
func Open(path string, demo bool) (*Dir, error) { return enter(path, demo, false) }

// Visit is Open for a command that can work beside a running server.
func Visit(path string, demo bool) (*Dir, error) { return enter(path, demo, true) }

func enter(path string, demo, isVisit bool) (*Dir, error) {
	path, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	dir := &Dir{Path: path}
	if err := dir.open(demo, isVisit); err != nil {
		dir.Close()
		if failure, ok := errors.AsType[*fs.PathError](err); ok {
			err = failure.Err
		}
		return nil, fmt.Errorf("cannot use the data folder %s: %w. Choose another with --data", path, err)
	}
	return dir, nil
}

func (d *Dir) open(demo, isVisit bool) error {
	if err := os.MkdirAll(d.Path, 0o755); err != nil {
		return err
	}
	if err := d.refuseForeignFiles(); err != nil {
		return err
	}
	if os.Geteuid() == 0 {
		if err := leaveRoot(d.Path); err != nil {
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
	if d.IsServed = syscall.Flock(int(d.lock.Fd()), syscall.LOCK_EX|syscall.LOCK_NB) != nil; d.IsServed && !isVisit {
		return errors.New("another server is running on it")
	}
	if err := d.claimFor(demo); err != nil {
		return err
	}
	if err := d.loadSecret(); err != nil {
		return err
	}
	return os.MkdirAll(d.Files(), 0o700)
}

// refuseForeignFiles keeps a mistyped --data from changing the owner and mode of somebody's folder.
func (d *Dir) refuseForeignFiles() error {
	entries, err := os.ReadDir(d.Path)
	if err != nil || d.has(lockFile) || d.has(secretFile) {
		return err
	}
	if slices.ContainsFunc(entries, func(entry fs.DirEntry) bool {
		return entry.Name() != "lost+found" && entry.Name() != ".DS_Store"
	}) {
		return errors.New("it holds other files")
	}
	return nil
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

func (d *Dir) loadSecret() error {
	path := d.join(secretFile)
	if !d.has(secretFile) {
		// Written aside first, so that a crash cannot leave half a secret.
		file, err := os.OpenFile(path+".new", os.O_CREATE|os.O_WRONLY|os.O_TRUNC|os.O_SYNC, 0o600)
		if err != nil {
			return err
		}
		_, err = file.WriteString(rand.Text() + rand.Text())
		if err := errors.Join(err, file.Close()); err != nil {
			return err
		}
		if err := os.Rename(file.Name(), path); err != nil {
			return err
		}
	}
	secret, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	if d.Secret = []byte(strings.TrimSpace(string(secret))); len(d.Secret) < 32 {
		return errors.New("its secret file is damaged; delete that file to get a new secret")
	}
	return nil
}

// Files is the folder of uploaded files.
func (d *Dir) Files() string { return d.join("files") }

// Postgres is the folder of the private cluster.
func (d *Dir) Postgres() string { return d.join("postgres") }

// Close lets another server open the folder.
func (d *Dir) Close() { _ = d.lock.Close() }

func (d *Dir) join(name string) string { return filepath.Join(d.Path, name) }

func (d *Dir) has(name string) bool {
	_, err := os.Lstat(d.join(name))
	return err == nil
}
