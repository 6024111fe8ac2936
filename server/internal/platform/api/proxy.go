package api

import (
	"errors"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5/middleware"
)

// Network is a range of addresses, in CIDR notation.
type Network string

// UnmarshalText implements encoding.TextUnmarshaler. It also takes a single address.
func (n *Network) UnmarshalText(typed []byte) error {
	prefix, err := netip.ParsePrefix(string(typed))
	if address, notOne := netip.ParseAddr(string(typed)); notOne == nil {
		prefix, err = address.Prefix(address.BitLen())
	}
	// To believe everyone would let each visitor choose their own address.
	if err != nil || prefix.Bits() == 0 {
		return errors.New("give the proxy's own address or network, such as 127.0.0.1 or 10.0.0.0/24")
	}
	*n = Network(prefix.String())
	return nil
}

// findAddress takes the connection's address, unless that is a proxy which names its visitor.
func findAddress(proxies []Network) []func(http.Handler) http.Handler {
	steps := []func(http.Handler) http.Handler{middleware.ClientIPFromRemoteAddr}
	var trusted []string
	for _, proxy := range proxies {
		trusted = append(trusted, string(proxy))
	}
	if len(trusted) > 0 {
		steps = append(steps, middleware.ClientIPFromXFF(trusted...))
	}
	return steps
}
