package main

import (
	"errors"
	"fmt"
	"path/filepath"
	"strings"

	"ttc/internal/feature/backup"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/datadir"
	"ttc/internal/platform/vault"
)

// diskReserve is what uploads and backups leave free for Postgres.
const diskReserve = 1 << 30

type storageFlags struct {
	Data        string `placeholder:"DIR" help:"The folder for the database, files and secret. Default: the system's usual place for this user."`
	DatabaseURL string `placeholder:"URL" help:"A Postgres to use instead of the private one in the data folder."`
	Demo        bool   `help:"Open a fictional team, in a data folder of its own."`

	BackupTo        string `group:"Backups" placeholder:"PLACE" help:"A folder on another disk, or a bucket such as https://s3.example.com/my-bucket. Default: the data folder."`
	BackupAccessKey string `group:"Backups" placeholder:"KEY" help:"The access key of that bucket."`
	BackupSecretKey string `group:"Backups" placeholder:"SECRET" help:"Its secret key. Prefer the variable, which other users cannot list."`
	NoBackups       bool   `group:"Backups" help:"Take no backup unasked: neither at night, nor before an upgrade or a restore."`

	FilesBucket    string `group:"Several servers" placeholder:"URL" help:"A bucket for the files instead of the data folder, such as https://s3.example.com/my-bucket."`
	FilesAccessKey string `group:"Several servers" placeholder:"KEY" help:"The access key of that bucket."`
	FilesSecretKey string `group:"Several servers" placeholder:"SECRET" help:"Its secret key. Prefer the variable."`
	Secret         string `group:"Several servers" placeholder:"SECRET" help:"The secret that they share, instead of the one in the data folder. Prefer the variable."`
	Adopt          bool   `group:"Several servers" env:"-" help:"Go on with another secret or place for files than the team had."`
}

// places is where the flags lead.
type places struct {
	dir     datadir.Dir
	files   blob.Store
	backups backup.Config
}

// places checks the flags, and touches nothing.
func (f storageFlags) places() (p places, err error) {
	switch {
	case f.Demo && f.DatabaseURL != "":
		return p, errors.New("the demo keeps its own database. Start it without --database-url or TTC_DATABASE_URL")
	case f.Demo && (f.FilesBucket != "" || f.Secret != ""):
		return p, errors.New("the demo keeps its own files and secret. Start it without --files-bucket and --secret, or their variables")
	case f.Secret != "" && len(f.secret()) < datadir.MinSecretBytes:
		return p, fmt.Errorf("--secret must have at least %d characters", datadir.MinSecretBytes)
	}
	if p.dir.Path, err = f.dataPath(); err != nil {
		return p, err
	}
	p.files = blob.Disk{Dir: p.dir.Files(), Reserve: diskReserve}
	if f.FilesBucket != "" {
		settings := blob.BucketSettings{URL: f.FilesBucket, AccessKey: f.FilesAccessKey, SecretKey: f.FilesSecretKey}
		if p.files, err = blob.NewBucket(settings, p.dir.Path); err != nil {
			return p, fmt.Errorf("--files-bucket %w (--files-access-key, --files-secret-key)", err)
		}
	}
	p.backups = backup.Config{Home: folderPlace(p.dir.Path), IsDaily: !f.NoBackups, IsDemo: f.Demo}
	if f.BackupTo != "" {
		if p.backups.Second, err = f.backupPlace(f.BackupTo, p.dir.Path); err != nil {
			return p, fmt.Errorf("--backup-to %w", err)
		}
	}
	return p, nil
}

func (f storageFlags) secret() string { return strings.TrimSpace(f.Secret) }

// backupPlace reads a folder or a bucket's address, with or without the folder that backups add to it.
func (f storageFlags) backupPlace(typed, scratchDir string) (backup.Place, error) {
	if !strings.Contains(typed, "://") {
		path, err := filepath.Abs(typed)
		if filepath.Base(path) == vault.Folder {
			path = filepath.Dir(path)
		}
		return folderPlace(path), err
	}
	bucket, err := blob.NewBucket(blob.BucketSettings{URL: typed, AccessKey: f.BackupAccessKey, SecretKey: f.BackupSecretKey}, scratchDir)
	if err != nil {
		return backup.Place{}, fmt.Errorf("%w (--backup-access-key, --backup-secret-key)", err)
	}
	return backup.Place{Name: typed, Store: bucket}, nil
}

func folderPlace(path string) backup.Place {
	return backup.Place{Name: path, Store: blob.Disk{Dir: path, Reserve: diskReserve}}
}

// annex is the folder outside the data folder that backups are written to, if any.
func (p places) annex() string {
	if disk, isFolder := p.backups.Second.Store.(blob.Disk); isFolder {
		return filepath.Join(disk.Dir, vault.Folder)
	}
	return ""
}

func (f storageFlags) dataPath() (string, error) {
	if f.Data != "" {
		return filepath.Abs(f.Data)
	}
	name := "ttc"
	if f.Demo {
		name = "ttc-demo"
	}
	path, err := datadir.Default(name)
	if err != nil {
		return "", fmt.Errorf("cannot find a place for the data: %w. Choose one with --data", err)
	}
	return path, nil
}
