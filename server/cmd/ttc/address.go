package main

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"
	"syscall"
)

func (c *serveCommand) listen() (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port))))
	switch {
	case errors.Is(err, syscall.EADDRINUSE):
		return nil, fmt.Errorf("port %d is already in use. Stop the program that has it, or choose another with --port", c.Port)
	case errors.Is(err, syscall.EACCES):
		return nil, fmt.Errorf("this user may not open port %d. Choose one above 1023 with --port", c.Port)
	case err != nil:
		return nil, fmt.Errorf("cannot listen on %s. Give an address of this machine with --host", c.Host)
	}
	return listener, nil
}

// checkAddress refuses settings under which the server's links would lead nowhere.
func (c *serveCommand) checkAddress() error {
	if c.PublicURL == "" {
		if c.Host != "localhost" && !net.ParseIP(c.Host).IsLoopback() {
			return errors.New("with this --host, give the address that people will use, such as --public-url https://team.example")
		}
		return nil
	}
	parsed, err := url.Parse(c.PublicURL)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Hostname() == "" ||
		!strings.EqualFold(strings.TrimSuffix(c.PublicURL, "/"), parsed.Scheme+"://"+parsed.Host) {
		return errors.New("--public-url must be an address without a path, such as https://team.example")
	}
	return nil
}

// origin writes the public address as a browser writes its Origin header.
func (c *serveCommand) origin(listener net.Listener) string {
	if c.PublicURL == "" {
		return fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	}
	origin := strings.ToLower(strings.TrimSuffix(c.PublicURL, "/"))
	if strings.HasPrefix(origin, "https:") {
		return strings.TrimSuffix(origin, ":443")
	}
	return strings.TrimSuffix(origin, ":80")
}
