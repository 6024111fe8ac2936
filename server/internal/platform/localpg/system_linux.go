package localpg

import (
	"os"
	"syscall"
)

func endWithParent(attributes *syscall.SysProcAttr) { attributes.Pdeathsig = fastShutdown }

func allocate(file *os.File, bytes int64) { _ = syscall.Fallocate(int(file.Fd()), 0, 0, bytes) }
