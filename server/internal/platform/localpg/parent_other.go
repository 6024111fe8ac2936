//go:build !linux

package localpg

import "syscall"

// Only Linux ends a child with its parent. Elsewhere the next start clears the survivor.
func endWithParent(*syscall.SysProcAttr) {}
