//go:build !linux

package ffmpeg

import "syscall"

// Only Linux ends a child with its parent. Elsewhere it finishes into a folder that has been removed.
func endWithParent(*syscall.SysProcAttr) {}
