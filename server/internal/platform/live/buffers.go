package live

import (
	"bufio"
	"net"
	"net/http"
)

// bufferBytes holds any event. The 4 kB that net/http hands over, twice, would be most of an idle socket's memory.
const bufferBytes = 256

type withSmallBuffers struct{ http.ResponseWriter }

func (w withSmallBuffers) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, buffers, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err != nil || buffers.Reader.Buffered() > 0 {
		return conn, buffers, err
	}
	return conn, bufio.NewReadWriter(bufio.NewReaderSize(conn, bufferBytes), bufio.NewWriterSize(conn, bufferBytes)), nil
}
