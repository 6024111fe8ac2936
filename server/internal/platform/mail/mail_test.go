package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	smtp "github.com/wneessen/go-mail"

	"ttc/internal/platform/mail/mailtest"
)

var hello = Message{SenderName: "Équipe", To: "zoe@team.example", Language: "ar", Subject: "مرحبا", Text: "رمز\r\n.\r\nZoé"}

func serverAt(t *testing.T, host string, port int) Server {
	server := Server{Host: host, Port: port, User: mailtest.User, Password: mailtest.Password}
	require.NoError(t, server.From.UnmarshalText([]byte("team@team.example")))
	return server
}

// remote bears the name in Go's test certificate, and is dialled on loopback whatever its name.
func remote(t *testing.T, inbox *mailtest.Server, trust *tls.Config) Server {
	server := serverAt(t, "example.com", 587)
	server.extra = []smtp.Option{smtp.WithDialContextFunc(func(ctx context.Context, _, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, "tcp", fmt.Sprint("127.0.0.1:", inbox.Port))
	})}
	if trust != nil {
		server.extra = append(server.extra, smtp.WithTLSConfig(trust))
	}
	return server
}

func TestAnotherMachineGetsMailOverVerifiedTLSOrNotAtAll(t *testing.T) {
	web := httptest.NewTLSServer(nil)
	defer web.Close()
	offer := &tls.Config{Certificates: web.TLS.Certificates}
	trust := &tls.Config{ServerName: "example.com", RootCAs: web.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs}
	plain, secure := mailtest.Start(t, nil), mailtest.Start(t, offer)

	require.ErrorContains(t, remote(t, plain, trust).Send(t.Context(), hello), "STARTTLS")
	require.ErrorContains(t, remote(t, secure, nil).Send(t.Context(), hello), "certificate")
	assert.Empty(t, append(plain.Take(), secure.Take()...))

	require.NoError(t, remote(t, secure, trust).Send(t.Context(), hello))
	assert.True(t, secure.Take()[0].OverTLS)
}

func TestTextStaysTextAndErrorsNameNobody(t *testing.T) {
	inbox := mailtest.Start(t, nil)
	server, message := serverAt(t, "127.0.0.1", inbox.Port), hello
	message.SenderName, message.Subject = "A\"\r\nBcc: x@team.example", "مرحبا\r\nBcc: x@team.example"
	require.NoError(t, server.Send(t.Context(), message))
	letter := inbox.Take()[0]
	assert.Equal(t, []string{hello.To}, letter.To)
	assert.Empty(t, letter.Header.Get("Bcc"))
	assert.Contains(t, letter.Subject, "مرحبا")
	assert.Contains(t, letter.Text, hello.Text)

	inbox.IsRefusing.Store(true)
	err := server.Send(t.Context(), hello)
	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), hello.To)
}
