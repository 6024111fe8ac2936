package datadir

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"syscall"
)

const serviceUser = "ttc"

// leaveRoot makes the whole process run as the folder's owner. A folder of root's goes to the service user first.
func (d *Dir) leaveRoot() error {
	path := d.Path
	uid, gid, err := ownerOf(path)
	if err != nil {
		return err
	}
	if uid == 0 {
		if uid, gid, err = serviceIDs(); err != nil {
			return err
		}
		// The whole tree, since root may have copied it here from another machine.
		if err := give(path, uid, gid); err != nil {
			return err
		}
	}
	giveAnnex(d.options.Annex, uid, gid)
	if d.options.KeepsRoot {
		return nil
	}
	if err := errors.Join(syscall.Setgroups(nil), syscall.Setgid(gid), syscall.Setuid(uid)); err != nil {
		return fmt.Errorf("cannot give up root: %w", err)
	}
	if _, err := os.Stat(path); errors.Is(err, fs.ErrPermission) {
		return fmt.Errorf("the server works as an unprivileged user, who may not enter %s", closedAncestor(path))
	}
	return os.Chdir(path)
}

// giveAnnex takes only what is root's, and the parent only if it holds nothing else.
func giveAnnex(annex string, uid, gid int) {
	if owner, _, err := ownerOf(annex); err != nil || owner != 0 {
		return
	}
	_ = give(annex, uid, gid)
	parent := filepath.Dir(annex)
	if owner, _, err := ownerOf(parent); err == nil && owner == 0 {
		if entries, err := os.ReadDir(parent); err == nil && !holdsMoreThan(entries, filepath.Base(annex)) {
			_ = os.Chown(parent, uid, gid)
		}
	}
}

func (d *Dir) giveBack() {
	uid, gid, err := ownerOf(d.Path)
	if err != nil {
		return
	}
	_ = give(d.Path, uid, gid)
	if owner, _, err := ownerOf(d.options.Annex); err == nil && owner == uid {
		_ = give(d.options.Annex, uid, gid)
	}
}

func give(tree string, uid, gid int) error {
	return filepath.WalkDir(tree+"/.", func(entry string, _ fs.DirEntry, err error) error {
		return errors.Join(err, os.Lchown(entry, uid, gid))
	})
}

func ownerOf(path string) (uid, gid int, err error) {
	info, err := os.Stat(path)
	if err != nil {
		return 0, 0, err
	}
	owner := info.Sys().(*syscall.Stat_t)
	return int(owner.Uid), int(owner.Gid), nil
}

func closedAncestor(path string) string {
	for {
		if _, err := os.Stat(path); err == nil {
			return path
		}
		path = filepath.Dir(path)
	}
}

func serviceIDs() (uid, gid int, err error) {
	account, err := user.Lookup(serviceUser)
	if err != nil {
		// Its exit status is no guide: a server starting beside this one may have just added the user.
		_ = exec.Command("useradd", "--system", "--no-create-home", "--shell", "/usr/sbin/nologin", serviceUser).Run()
		if account, err = user.Lookup(serviceUser); err != nil {
			return 0, 0, errors.New("the server doesn't work as root; add a user named " + serviceUser + ", or start it as an ordinary user")
		}
	}
	uid, uidErr := strconv.Atoi(account.Uid)
	gid, gidErr := strconv.Atoi(account.Gid)
	return uid, gid, errors.Join(uidErr, gidErr)
}
