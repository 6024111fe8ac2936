package main

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
)

func TestOversizedNestedAndSlowRequestsAreRefusedInBoundedMemory(t *testing.T) {
	t.Parallel()
	const atOnce, allowedBytesEach = 50, 400 << 10
	metricsPort := strconv.Itoa(unusedPort(t))
	server := start(t, newDataDir(t), "--metrics-port", metricsPort)
	server.setUp()
	allocated := func() float64 {
		answer, err := http.Get("http://127.0.0.1:" + metricsPort + "/metrics")
		require.NoError(t, err)
		defer answer.Body.Close()
		metrics, err := io.ReadAll(answer.Body)
		require.NoError(t, err)
		bytes, err := strconv.ParseFloat(string(regexp.MustCompile(`go_memstats_alloc_bytes_total (\S+)`).FindSubmatch(metrics)[1]), 64)
		require.NoError(t, err)
		return bytes
	}
	post := func(path string, announced int, body string) string {
		return fmt.Sprintf("POST %s HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n%s", path, server.accessToken, announced, body)
	}
	whole := func(path, body string) string { return post(path, len(body), body) }
	const hungUp = 0
	cases := []struct {
		name, request string
		status        int
	}{
		{"a stranger's gigabyte", post("/auth/signin", 1<<30, strings.Repeat(" ", 20<<10)), 413},
		{"a member's gigabyte", post("/posts", 1<<30, strings.Repeat(" ", 130<<10)), 413},
		{"a gigabyte of contacts", post("/contacts/import", 1<<30, ""), 413},
		{"deep nesting", whole("/posts", `{"text":`+strings.Repeat("[", 9000)+strings.Repeat("]", 9000)+"}"), 400},
		{"a flood of values", whole("/posts", `{"mentionIds":[`+strings.Repeat("{},", 40_000)+"{}]}"), 400},
		{"a huge header", "GET /me HTTP/1.1\r\nHost: a\r\nCookie: " + strings.Repeat("a", 50<<10), 431},
		{"headers that never end", "GET /me HTTP/1.1\r\nHost: a\r\n", hungUp},
		{"a body that never ends", post("/posts", 100, "{"), 408},
	}

	before := allocated()
	statuses := apptest.Parallel(atOnce*len(cases), func(i int) int {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.url, "http://"))
		require.NoError(t, err)
		defer connection.Close()
		require.NoError(t, connection.SetDeadline(time.Now().Add(patience)))
		_, _ = io.WriteString(connection, cases[i/atOnce].request) // the refusal may come before the end
		answer, err := http.ReadResponse(bufio.NewReader(connection), nil)
		if err != nil {
			assert.ErrorIs(t, err, io.ErrUnexpectedEOF, cases[i/atOnce].name)
			return hungUp
		}
		defer answer.Body.Close()
		return answer.StatusCode
	})
	for i, status := range statuses {
		require.Equal(t, cases[i/atOnce].status, status, cases[i/atOnce].name)
	}
	assert.Less(t, (allocated()-before)/float64(len(statuses)), float64(allowedBytesEach))
	server.must("GET", "/me", nil)
}
