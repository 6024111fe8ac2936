package main

import (
	"context"
	"crypto/tls"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"strings"

	"golang.org/x/crypto/acme"
	"golang.org/x/crypto/acme/autocert"
	"golang.org/x/net/idna"
)

type httpsFlags struct {
	Domain   domain   `placeholder:"NAME" help:"Serve HTTPS for this name, with a certificate from Let's Encrypt, whose terms you thereby accept."`
	HTTPPort uint16   `default:"80" help:"With --domain, the port that leads plain HTTP to HTTPS."`
	ACMEURL  *url.URL `name:"acme-url" default:"https://acme-v02.api.letsencrypt.org/directory" placeholder:"URL" help:"With --domain, another certificate authority's directory."`
}

// domain is a host name in its ASCII form.
type domain string

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *domain) UnmarshalText(typed []byte) error {
	name, err := idna.Lookup.ToASCII(strings.TrimSuffix(string(typed), "."))
	if len(typed) > 0 && (err != nil || !strings.Contains(name, ".") || net.ParseIP(name) != nil) {
		return errors.New("give a name alone, such as team.example")
	}
	*d = domain(name)
	return nil
}

func (f httpsFlags) certificates(folder string) *autocert.Manager {
	return &autocert.Manager{
		Prompt: autocert.AcceptTOS, HostPolicy: autocert.HostWhitelist(string(f.Domain)),
		Cache: autocert.DirCache(folder), Client: &acme.Client{DirectoryURL: f.ACMEURL.String()},
	}
}

// fetchCertificate spares the first visitor the wait, and tells the owner at once of a name that leads elsewhere.
func (f httpsFlags) fetchCertificate(ctx context.Context, certificates *autocert.Manager, log *slog.Logger) {
	_, err := certificates.GetCertificate(&tls.ClientHelloInfo{
		ServerName: string(f.Domain), CipherSuites: []uint16{tls.TLS_ECDHE_ECDSA_WITH_AES_128_GCM_SHA256},
	})
	if err != nil && ctx.Err() == nil {
		log.Error("no certificate yet: check that --domain leads to this machine, and that ports 80 and 443 are open", "error", err)
	}
}

func redirectTo(origin string) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		http.Redirect(w, r, origin+"/"+strings.TrimPrefix(r.URL.RequestURI(), "/"), http.StatusMovedPermanently)
	})
}
