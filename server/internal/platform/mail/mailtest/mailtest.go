// Package mailtest runs a real SMTP server on loopback for tests.
package mailtest

import (
	"bytes"
	"crypto/tls"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// The one login that the server accepts, and demands.
const (
	User     = "team"
	Password = "stamp"
)

// Letter is a message as its reader's program would show it.
type Letter struct {
	To            []string
	Header        mail.Header
	Subject, Text string
	OverTLS       bool
}

// Server keeps what it receives.
type Server struct {
	Port int
	// IsRefusing has it turn recipients down for now, quoting them as real servers do.
	IsRefusing atomic.Bool

	mutex   sync.Mutex
	letters []Letter
}

// Start listens until the test ends. With a TLS configuration it offers STARTTLS.
func Start(t testing.TB, config *tls.Config) *Server {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s := &Server{Port: listener.Addr().(*net.TCPAddr).Port}
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) { return &session{server: s, conn: conn}, nil }))
	server.TLSConfig, server.AllowInsecureAuth = config, true
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return s
}

// Take gives what has arrived since the last call.
func (s *Server) Take() []Letter {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	letters := s.letters
	s.letters = nil
	return letters
}

type session struct {
	server     *Server
	conn       *smtp.Conn
	isLoggedIn bool
	to         []string
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, user, password string) error {
		if s.isLoggedIn = user == User && password == Password; !s.isLoggedIn {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isLoggedIn {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if s.server.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "<" + to + ">: try again later"}
	}
	s.to = append(s.to, to)
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	var text bytes.Buffer
	if _, err := text.ReadFrom(quotedprintable.NewReader(message.Body)); err != nil {
		return err
	}
	_, overTLS := s.conn.TLSConnectionState()
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.letters = append(s.server.letters, Letter{s.to, message.Header, subject, text.String(), overTLS})
	return nil
}

func (s *session) Reset() { s.to = nil }

func (*session) Logout() error { return nil }
