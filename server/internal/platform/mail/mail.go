// Package mail sends plain text through the team's SMTP server.
package mail

import (
	"context"
	"errors"
	netmail "net/mail"
	"net/netip"
	"strings"
	"time"

	smtp "github.com/wneessen/go-mail"
)

const (
	implicitTLSPort = 465
	sendTimeout     = 30 * time.Second
)

// Address is a sender, with or without a name.
type Address struct{ netmail.Address }

// UnmarshalText reads a setting.
func (a *Address) UnmarshalText(typed []byte) error {
	parsed, err := netmail.ParseAddress(string(typed))
	if err != nil {
		return errors.New("expected an address such as team@example.org")
	}
	a.Address = *parsed
	return nil
}

// Server is where mail is handed in.
type Server struct {
	Host           string
	Port           int
	User, Password string
	From           Address

	extra []smtp.Option
}

// Message is one email.
type Message struct {
	// SenderName stands in where From has no name.
	SenderName, To, Language, Subject, Text string
}

// Send hands a message in. It needs TLS with a valid certificate, unless the server is on this machine.
func (s Server) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := s.send(ctx, message); err != nil {
		// The error is logged, and servers quote the recipient.
		return errors.New("cannot send mail: " + strings.ReplaceAll(err.Error(), message.To, "recipient"))
	}
	return nil
}

func (s Server) send(ctx context.Context, message Message) error {
	from := s.From.Address
	if from.Name == "" {
		from.Name = message.SenderName
	}
	letter := smtp.NewMsg(smtp.WithNoDefaultUserAgent())
	letter.FromMailAddress(&from)
	letter.ToMailAddress(&netmail.Address{Address: message.To})
	letter.Subject(message.Subject)
	letter.SetGenHeader(smtp.HeaderContentLang, message.Language)
	letter.SetGenHeader("Auto-Submitted", "auto-generated")
	letter.SetBodyString(smtp.TypeTextPlain, message.Text)
	client, err := smtp.NewClient(s.Host, s.options()...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, letter)
}

func (s Server) options() []smtp.Option {
	security, login := smtp.WithTLSPolicy(smtp.TLSMandatory), smtp.SMTPAuthAutoDiscover
	if s.Port == implicitTLSPort {
		security = smtp.WithSSL()
	} else if s.isLoopback() {
		security, login = smtp.WithTLSPolicy(smtp.NoTLS), smtp.SMTPAuthPlainNoEnc
	}
	options := []smtp.Option{smtp.WithPort(s.Port), security}
	if s.User != "" {
		options = append(options, smtp.WithSMTPAuth(login), smtp.WithUsername(s.User), smtp.WithPassword(s.Password))
	}
	return append(options, s.extra...)
}

func (s Server) isLoopback() bool {
	address, _ := netip.ParseAddr(s.Host)
	return s.Host == "localhost" || address.IsLoopback()
}
