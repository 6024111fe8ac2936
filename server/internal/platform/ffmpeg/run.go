package ffmpeg

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"syscall"
	"time"
)

const (
	// niceness lets requests and Postgres go first.
	niceness          = 10
	maxComplaintBytes = 2 << 10
)

func words(format string, values ...any) []string {
	return strings.Fields(fmt.Sprintf(format, values...))
}

// run gives the start of the errors that the program printed, which it can do and still succeed.
func run(ctx context.Context, limit time.Duration, dir string, output io.Writer, program string, args ...string) (string, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, limit, ErrTimedOut)
	defer cancel()
	var complaints firstBytes
	command := exec.CommandContext(ctx, program, append([]string{"-v", "error"}, args...)...)
	command.Dir, command.Stdout, command.Stderr = dir, output, &complaints
	command.Env = []string{"PATH=" + os.Getenv("PATH")} // the server's own holds secrets
	// In a group of its own, it does not take the server's Ctrl-C for a failure of the video.
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	endWithParent(command.SysProcAttr)
	err := command.Start()
	if err == nil {
		_ = syscall.Setpriority(syscall.PRIO_PGRP, command.Process.Pid, niceness) // refused when the server is nicer still
		err = command.Wait()
	}
	switch {
	case ctx.Err() != nil:
		err = context.Cause(ctx)
	case bytes.Contains(complaints, []byte("No space left on device")):
		err = syscall.ENOSPC
	case err != nil:
		err = fmt.Errorf("%s: %w: %s", program, err, complaints)
	}
	return string(complaints), err
}

// blame lays a failure on the file when the program gave up by itself, and not when it was killed.
func blame(err, fault error) error {
	const afterSignal = 255
	if exit, ok := errors.AsType[*exec.ExitError](err); ok && exit.Exited() && exit.ExitCode() != afterSignal {
		return errors.Join(fault, err)
	}
	return err
}

type firstBytes []byte

func (f *firstBytes) Write(more []byte) (int, error) {
	*f = append(*f, more[:min(len(more), maxComplaintBytes-len(*f))]...)
	return len(more), nil
}

// progressWriter reads the lines of -progress, and reports how far into the video ffmpeg is.
type progressWriter struct {
	report  func(time.Duration)
	pending string
}

func (p *progressWriter) Write(more []byte) (int, error) {
	lines := strings.Split(p.pending+string(more), "\n")
	p.pending = lines[len(lines)-1]
	for _, line := range lines[:len(lines)-1] {
		if at, err := strconv.ParseInt(strings.TrimPrefix(line, "out_time_us="), 10, 64); err == nil && at > 0 {
			p.report(time.Duration(at) * time.Microsecond)
		}
	}
	return len(more), nil
}
