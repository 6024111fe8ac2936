package localpg

import (
	"context"
	"os"
	"path/filepath"
	"time"

	"ttc/internal/platform/blob"
)

// On a full disk Postgres stops, and cannot recover without room. A ballast file holds that room back,
// so that the team can still read, see the warning and delete something.
const (
	ballastBytes = 96 << 20
	fullBelow    = 48 << 20
	roomyAbove   = 1 << 30
	roomInterval = time.Second
)

func (c *Cluster) ballastPath() string { return filepath.Join(c.dir, "ballast") }

func (c *Cluster) hasLessThan(bytes int64) bool {
	free, _, err := blob.Disk{Dir: c.dir}.Space()
	return err == nil && free < bytes
}

func (c *Cluster) keepBallast() {
	if _, err := os.Stat(c.ballastPath()); err == nil || c.hasLessThan(roomyAbove) {
		return
	}
	if file, err := os.Create(c.ballastPath()); err == nil {
		allocate(file, ballastBytes)
		_ = file.Close()
	}
}

// launchWithRoom outlasts a full disk.
func (c *Cluster) launchWithRoom(ctx, running context.Context) (<-chan error, error) {
	for tries := 0; ; tries++ {
		wasFull := c.hasLessThan(fullBelow)
		if wasFull && os.Remove(c.ballastPath()) == nil {
			c.log.Error("the disk is full; the database goes on with its last reserve", "folder", c.dir)
		}
		exited, err := c.launch(ctx, running)
		if err == nil || ctx.Err() != nil || (!wasFull && !c.hasLessThan(fullBelow)) {
			return exited, err
		}
		if tries%60 == 0 {
			c.log.Error("the disk is full; the database starts once there is room", "folder", c.dir)
		}
		time.Sleep(roomInterval)
	}
}
