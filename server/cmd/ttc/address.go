package main

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"
	"syscall"

	"ttc/internal/platform/api"
)

const (
	loopback  = "127.0.0.1"
	plainPort = 8080
	httpsPort = 443
)

type addressFlags struct {
	Port      *uint16       `placeholder:"PORT" help:"The port to listen on; 0 takes any free one. Default: 8080, or 443 with --domain."`
	Host      string        `placeholder:"ADDRESS" help:"The address to listen on. Default: 127.0.0.1, or all with --domain."`
	PublicURL string        `placeholder:"URL" help:"The address that people use. Default: http://localhost:PORT, or that of --domain."`
	Proxy     []api.Network `placeholder:"ADDRESS" help:"The addresses or networks of the proxies in front, whose X-Forwarded-For is believed."`
	HTTPS     httpsFlags    `embed:""`
}

// check refuses settings under which links would lead nowhere, or all visitors would count as one.
func (f addressFlags) check() error {
	if f.PublicURL == "" {
		isLocal := f.Host == "localhost" || net.ParseIP(cmp.Or(f.Host, loopback)).IsLoopback()
		switch {
		case f.HTTPS.Domain != "":
		case !isLocal:
			return errors.New("with this --host, give the address that people will use, such as --public-url https://team.example")
		case len(f.Proxy) > 0:
			return errors.New("with --proxy, give the address that people will use, such as --public-url https://team.example")
		}
		return nil
	}
	parsed, err := url.Parse(f.PublicURL)
	switch {
	case err != nil, parsed.Scheme != "http" && parsed.Scheme != "https", parsed.Hostname() == "",
		!strings.EqualFold(strings.TrimSuffix(f.PublicURL, "/"), parsed.Scheme+"://"+parsed.Host):
		return errors.New("--public-url must be an address without a path, such as https://team.example")
	case f.HTTPS.Domain != "" && (parsed.Scheme != "https" || !strings.EqualFold(parsed.Hostname(), string(f.HTTPS.Domain))):
		return errors.New("--public-url must be an https address at --domain. You can leave it out")
	case f.HTTPS.Domain == "" && parsed.Scheme == "https" && len(f.Proxy) == 0:
		return errors.New("an https --public-url needs the address of the proxy that serves it, such as --proxy 127.0.0.1. Without a proxy, use --domain")
	}
	return nil
}

func (f addressFlags) listen() (net.Listener, error) {
	if f.HTTPS.Domain != "" {
		return listen(f.Host, *cmp.Or(f.Port, new(uint16(httpsPort))), "--host", "--port")
	}
	return listen(cmp.Or(f.Host, loopback), *cmp.Or(f.Port, new(uint16(plainPort))), "--host", "--port")
}

func listen(host string, port uint16, hostFlag, portFlag string) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(host, strconv.Itoa(int(port))))
	switch {
	case errors.Is(err, syscall.EADDRINUSE):
		return nil, fmt.Errorf("port %d is already in use. Stop the program that has it, or choose another with %s", port, portFlag)
	case errors.Is(err, syscall.EACCES):
		return nil, fmt.Errorf("this user may not open port %d. Choose one above 1023 with %s", port, portFlag)
	case err != nil:
		return nil, fmt.Errorf("cannot listen on %s. Give an address of this machine with %s", host, hostFlag)
	}
	return listener, nil
}

// origin writes the public address as a browser writes its Origin header.
func (f addressFlags) origin(listener net.Listener) string {
	own := "http://localhost"
	if f.HTTPS.Domain != "" {
		own = "https://" + string(f.HTTPS.Domain)
	}
	own += ":" + strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	origin := strings.ToLower(strings.TrimSuffix(cmp.Or(f.PublicURL, own), "/"))
	if strings.HasPrefix(origin, "https:") {
		return strings.TrimSuffix(origin, ":443")
	}
	return strings.TrimSuffix(origin, ":80")
}
