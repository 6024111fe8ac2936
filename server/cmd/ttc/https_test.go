package main

import (
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/letsencrypt/pebble/v2/ca"
	"github.com/letsencrypt/pebble/v2/db"
	"github.com/letsencrypt/pebble/v2/va"
	"github.com/letsencrypt/pebble/v2/wfe"
	"github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func unusedPort(t *testing.T) int {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr).Port
}

// startNameServer answers that every name is this machine.
func startNameServer(t *testing.T) (address string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		_ = dns.ActivateAndServe(listener, nil, dns.HandlerFunc(func(w dns.ResponseWriter, asked *dns.Msg) {
			answer := new(dns.Msg).SetReply(asked)
			if question := asked.Question[0]; question.Qtype == dns.TypeA {
				record, _ := dns.NewRR(question.Name + " A 127.0.0.1")
				answer.Answer = []dns.RR{record}
			}
			_ = w.WriteMsg(answer)
		}))
	}()
	return listener.Addr().String()
}

// Pebble is the authority that Let's Encrypt publishes for tests. It checks the challenge as the real one does.
func TestADomainGetsItsCertificateOnceAndPlainHTTPLeadsThere(t *testing.T) {
	t.Setenv("PEBBLE_VA_NOSLEEP", "1")
	t.Setenv("PEBBLE_WFE_NONCEREJECT", "0")
	plainPort, securePort, metricsPort := unusedPort(t), unusedPort(t), unusedPort(t)
	silent, store := log.New(io.Discard, "", 0), db.NewMemoryStore()
	issuer := ca.New(silent, store, "", "ecdsa", 0, 1, map[string]ca.Profile{"default": {}})
	checker := va.New(silent, plainPort, securePort, false, startNameServer(t), store)
	front := wfe.New(silent, store, checker, issuer, []string{"pebble.example"}, false, false, 0, 0)
	authority := httptest.NewTLSServer(front.Handler())
	defer authority.Close()
	trustFile := filepath.Join(newDataDir(t), "authority.pem")
	require.NoError(t, os.WriteFile(trustFile, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: authority.Certificate().Raw}), 0o644))

	roots := x509.NewCertPool()
	roots.AddCert(issuer.GetRootCert(0).Cert)
	browser := &http.Transport{TLSClientConfig: &tls.Config{RootCAs: roots, ServerName: "team.example"}, ForceAttemptHTTP2: true, DisableKeepAlives: true}
	get := func(scheme string, port int, path string) (answer http.Response) {
		request, err := http.NewRequest(http.MethodGet, scheme+"://127.0.0.1:"+strconv.Itoa(port)+path, nil)
		require.NoError(t, err)
		require.EventuallyWithT(t, func(t *assert.CollectT) {
			response, err := browser.RoundTrip(request)
			require.NoError(t, err)
			answer = *response
			require.NoError(t, response.Body.Close())
		}, patience, 100*time.Millisecond)
		return answer
	}

	dir := newDataDir(t)
	for range 2 {
		server := command(t.Context(), "serve", "--data", dir, "--domain", "Team.Example", "--acme-url", authority.URL+wfe.DirectoryPath,
			"--host", "127.0.0.1", "--port", strconv.Itoa(securePort), "--http-port", strconv.Itoa(plainPort), "--metrics-port", strconv.Itoa(metricsPort))
		server.Env, server.Stderr = append(server.Env, "SSL_CERT_FILE="+trustFile), t.Output()
		require.NoError(t, server.Start())

		health := get("https", securePort, "/healthz")
		assert.Equal(t, "HTTP/2.0 200 OK", health.Proto+" "+health.Status)
		assert.NotEmpty(t, health.Header.Get("Strict-Transport-Security"))
		assert.Equal(t, "https://team.example:"+strconv.Itoa(securePort)+"/app/?a=b", get("http", plainPort, "/app/?a=b").Header.Get("Location"))
		assert.Equal(t, http.StatusNotFound, get("https", securePort, "/metrics").StatusCode)
		assert.Equal(t, http.StatusOK, get("http", metricsPort, "/metrics").StatusCode)

		require.NoError(t, server.Process.Signal(syscall.SIGTERM))
		require.NoError(t, server.Wait())
		authority.Close() // the second start has to use the stored certificate
	}
}
