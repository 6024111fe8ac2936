//go:build !linux

package localpg

import (
	"os"
	"syscall"
)

// Only Linux ends a child with its parent. Elsewhere the next start clears the survivor.
func endWithParent(*syscall.SysProcAttr) {}

// Without a ballast, a full disk stops the database until there is room.
func allocate(*os.File, int64) {}
