package localpg

import "syscall"

func endWithParent(attributes *syscall.SysProcAttr) { attributes.Pdeathsig = fastShutdown }
