package backup

import (
	"context"
	"errors"
	"os"
	"syscall"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"ttc/internal/platform/api"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/pgdump"
)

const (
	// lowDiskBytes leaves time to act: the largest video no longer fits.
	lowDiskBytes = 5 << 30
	overdueAfter = 48 * time.Hour
)

// Cause is why a backup failed, as far as staff can act on it. The server's log has the details.
type Cause string

const (
	noRoom    Cause = "no_room"
	noPlace   Cause = "no_place"
	noProgram Cause = "no_program"
	other     Cause = "other"
)

// Schema implements huma.SchemaProvider.
func (Cause) Schema(huma.Registry) *huma.Schema { return api.Enum(noRoom, noPlace, noProgram, other) }

func causeOf(err error) Cause {
	switch {
	case errors.Is(err, blob.ErrNoRoom):
		return noRoom
	case errors.Is(err, errPlace):
		return noPlace
	case errors.Is(err, pgdump.ErrNotInstalled):
		return noProgram
	}
	return other
}

// ServerStatus is what staff should keep an eye on.
type ServerStatus struct {
	Backup BackupStatus `json:"backup"`
	Disk   *DiskStatus  `json:"disk,omitzero" doc:"The disk of the data folder."`
}

// BackupStatus says how backups to the present place are going.
type BackupStatus struct {
	IsDaily     bool       `json:"isDaily"`
	IsElsewhere bool       `json:"isElsewhere" doc:"They go to a bucket or to another disk than the data's."`
	IsRequested bool       `json:"isRequested" doc:"The owner asked for one, which has not ended yet."`
	IsOverdue   bool       `json:"isOverdue" doc:"The last one is more than two days old."`
	IsKeyUnseen bool       `json:"isKeyUnseen" doc:"The caller is the owner, and has never been shown the recovery key."`
	SucceededAt *time.Time `json:"succeededAt,omitzero"`
	LostFiles   int32      `json:"lostFiles" doc:"Files that the last one could not find on the server."`
	FailedAt    *time.Time `json:"failedAt,omitzero" doc:"Present when the last try failed."`
	Failure     Cause      `json:"failure,omitzero"`
}

// DiskStatus measures a disk.
type DiskStatus struct {
	FreeBytes  int64 `json:"freeBytes"`
	TotalBytes int64 `json:"totalBytes"`
	IsLow      bool  `json:"isLow"`
}

func (s *Service) getStatus(ctx context.Context, caller api.Caller, _ *api.None) (ServerStatus, error) {
	past, err := s.history(ctx)
	if err != nil {
		return ServerStatus{}, err
	}
	status := ServerStatus{Backup: BackupStatus{
		IsDaily: s.deps.IsDaily, IsElsewhere: s.deps.IsElsewhere(), IsRequested: past.RequestedAt != nil,
		IsOverdue:   past.SucceededAt != nil && s.deps.Clock.Now().Sub(*past.SucceededAt) > overdueAfter,
		SucceededAt: past.SucceededAt, LostFiles: past.LostFiles, FailedAt: past.FailedAt, Failure: Cause(past.Failure),
	}}
	if disk, ok := s.deps.Home.Store.(blob.Disk); ok {
		if free, total, err := disk.Space(); err == nil && total > 0 {
			status.Disk = &DiskStatus{FreeBytes: free, TotalBytes: total, IsLow: free < lowDiskBytes}
		}
	}
	if caller.IsOwner {
		isSeen, err := s.queries.HasReceipt(ctx, s.receipt(caller))
		status.Backup.IsKeyUnseen = !isSeen
		return status, err
	}
	return status, nil
}

// IsElsewhere tells whether backups would outlive the data's disk. The folder of a disk that is not mounted would not.
func (c Config) IsElsewhere() bool {
	if _, isFolder := c.Second.Store.(blob.Disk); !isFolder {
		return c.Second.Store != nil
	}
	home, homeErr := os.Stat(c.Home.Name)
	second, secondErr := os.Stat(c.Second.Name)
	return homeErr == nil && secondErr == nil && home.Sys().(*syscall.Stat_t).Dev != second.Sys().(*syscall.Stat_t).Dev
}

// RecoveryKeyInput confirms who is asking.
type RecoveryKeyInput struct {
	Password string `json:"password" minLength:"1" maxLength:"128"`
}

// RecoveryKey opens the backups.
type RecoveryKey struct {
	Key string `json:"key"`
}

func (s *Service) showKey(ctx context.Context, caller api.Caller, in *api.Body[RecoveryKeyInput]) (RecoveryKey, error) {
	if err := s.deps.Auth.CheckPassword(ctx, caller, in.Body.Password); err != nil {
		return RecoveryKey{}, err
	}
	return RecoveryKey{string(s.key)}, s.queries.KeepReceipt(ctx, s.receipt(caller))
}

func (s *Service) receipt(caller api.Caller) []byte {
	return s.deps.Secret.For("recovery key receipts").Sign(caller.ProfileID[:])
}
