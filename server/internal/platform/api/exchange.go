package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5/middleware"
)

type exchangeKey struct{}

// exchange is the HTTP request behind an operation.
type exchange struct {
	caller   Caller
	request  *http.Request
	response http.ResponseWriter
}

func exchangeOf(ctx context.Context) *exchange {
	current, _ := ctx.Value(exchangeKey{}).(*exchange)
	return current
}

// Request gives an operation its HTTP request, for cookies and origins.
func Request(ctx context.Context) *http.Request { return exchangeOf(ctx).request }

// SetCookie adds a cookie to an operation's answer.
func SetCookie(ctx context.Context, cookie *http.Cookie) {
	http.SetCookie(exchangeOf(ctx).response, cookie)
}

// Address names the caller's network for rate limits. One IPv6 subscriber holds a whole /64.
func Address(ctx context.Context) string {
	address := middleware.GetClientIPAddr(ctx).Unmap()
	if network, err := address.Prefix(64); err == nil && address.Is6() {
		return network.String()
	}
	return address.String()
}

// UserAgent is what the caller's software says it is, or "" outside a request.
func UserAgent(ctx context.Context) string {
	if current := exchangeOf(ctx); current != nil {
		return current.request.UserAgent()
	}
	return ""
}

// The alias lets it be embedded beside a method named Context.
type humaContext = huma.Context

// answering carries the exchange to the handler.
type answering struct {
	humaContext
	ctx context.Context
}

func (a answering) Context() context.Context { return a.ctx }

// SetStatus leaves a 200 to the first write, so that the body can still state its length.
func (a answering) SetStatus(status int) {
	if status != http.StatusOK {
		a.humaContext.SetStatus(status)
	}
}
