package vault

import (
	"context"
	"io"
	"path"
	"slices"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
)

const (
	snapshotsFolder = "snapshots"
	manifestSuffix  = ".json.age"
	databaseSuffix  = ".sql.zst.age"
	// No colons, which the disks that people plug in often refuse.
	timeLayout = "2006-01-02T15-04-05.000Z"
)

// Occasion is why a snapshot was taken.
type Occasion string

// The occasions of a snapshot.
const (
	Daily         Occasion = "daily"
	Manual        Occasion = "manual"
	BeforeUpgrade Occasion = "before-upgrade"
	BeforeRestore Occasion = "before-restore"
)

// Snapshot is the team at one moment.
type Snapshot struct {
	TakenAt  time.Time
	Occasion Occasion
}

// Name begins with the time, in UTC.
func (s Snapshot) Name() string { return s.TakenAt.UTC().Format(timeLayout) + "_" + string(s.Occasion) }

func (s Snapshot) file(suffix string) string { return path.Join(snapshotsFolder, s.Name()+suffix) }

func parseSnapshot(file, suffix string) (Snapshot, bool) {
	name, hasSuffix := strings.CutSuffix(file, suffix)
	moment, occasion, _ := strings.Cut(name, "_")
	takenAt, err := time.Parse(timeLayout, moment)
	return Snapshot{takenAt, Occasion(occasion)}, hasSuffix && err == nil
}

// Manifest is all of a snapshot but its rows and its files' bytes.
type Manifest struct {
	SchemaVersion int64    `json:"schemaVersion"`
	PostgresMajor int      `json:"postgresMajor"`
	IsDemo        bool     `json:"isDemo"`
	Secret        string   `json:"secret"`
	Files         []string `json:"files"`
}

// PutDatabase keeps a snapshot's rows.
func (v *Vault) PutDatabase(ctx context.Context, s Snapshot, dump io.Reader) error {
	return v.write(ctx, s.file(databaseSuffix), dump)
}

// ReadDatabase hands use what PutDatabase was given.
func (v *Vault) ReadDatabase(ctx context.Context, s Snapshot, use func(io.Reader) error) error {
	return v.read(ctx, s.file(databaseSuffix), use)
}

// Complete comes last: a snapshot exists once it has a manifest.
func (v *Vault) Complete(ctx context.Context, s Snapshot, manifest Manifest) error {
	content, output := io.Pipe()
	defer content.Close()
	go func() { output.CloseWithError(json.MarshalWrite(output, manifest)) }()
	return v.write(ctx, s.file(manifestSuffix), content)
}

// Manifest reads what Complete was given.
func (v *Vault) Manifest(ctx context.Context, s Snapshot) (manifest Manifest, err error) {
	err = v.read(ctx, s.file(manifestSuffix), func(content io.Reader) error { return json.UnmarshalRead(content, &manifest) })
	return manifest, err
}

// Snapshots lists the complete snapshots, newest first.
func (v *Vault) Snapshots(ctx context.Context) (snapshots []Snapshot, err error) {
	files, err := v.list(ctx, snapshotsFolder)
	for _, file := range files {
		if snapshot, ok := parseSnapshot(file, manifestSuffix); ok {
			snapshots = append(snapshots, snapshot)
		}
	}
	slices.SortFunc(snapshots, func(a, b Snapshot) int { return b.TakenAt.Compare(a.TakenAt) })
	return snapshots, err
}

// Expire deletes the snapshots taken before a moment, those never completed, and the files that no other one names.
func (v *Vault) Expire(ctx context.Context, before time.Time) error {
	files, err := v.list(ctx, snapshotsFolder)
	if err != nil {
		return err
	}
	// Manifests go first, so that an interruption leaves none without its data.
	for _, suffix := range []string{manifestSuffix, databaseSuffix} {
		for _, file := range files {
			snapshot, ok := parseSnapshot(file, suffix)
			if ok && (snapshot.TakenAt.Before(before) || !slices.Contains(files, snapshot.Name()+manifestSuffix)) {
				if err := v.place.Delete(ctx, v.path(snapshotsFolder, file)); err != nil {
					return err
				}
			}
		}
	}
	return v.dropUnnamedFiles(ctx)
}
