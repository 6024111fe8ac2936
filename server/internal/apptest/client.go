package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/feature/auth"
	"ttc/internal/platform/fault"
)

// JSON is an object in a request or an answer.
type JSON = map[string]any

// Client calls the server as one person. Like the app, it refreshes once after a 401, so the clock may jump.
type Client struct {
	ID          uuid.UUID
	Email, Name string

	env    *Env
	mutex  sync.Mutex
	tokens auth.Tokens
}

// Tokens are the person's current tokens.
func (c *Client) Tokens() auth.Tokens {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.tokens
}

// Get calls a path, or a whole URL such as a signed link.
func (c *Client) Get(path string) *Response { return c.Do(http.MethodGet, path, nil) }

// Post is Do with POST.
func (c *Client) Post(path string, body any) *Response { return c.Do(http.MethodPost, path, body) }

// Put is Do with PUT.
func (c *Client) Put(path string, body any) *Response { return c.Do(http.MethodPut, path, body) }

// Patch is Do with PATCH.
func (c *Client) Patch(path string, body any) *Response { return c.Do(http.MethodPatch, path, body) }

// Delete is Do with DELETE.
func (c *Client) Delete(path string) *Response { return c.Do(http.MethodDelete, path, nil) }

// Do sends body as JSON, or as it is when it is []byte. headers are names and values in turn.
func (c *Client) Do(method, path string, body any, headers ...string) *Response {
	c.env.t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.env.t, err)
	}
	if strings.HasPrefix(path, "/") {
		path = c.env.URL + path
	}
	send := func() *Response {
		request, err := http.NewRequestWithContext(c.env.t.Context(), method, path, bytes.NewReader(content))
		require.NoError(c.env.t, err)
		request.Header.Set("Content-Type", "application/json")
		if token := c.Tokens().AccessToken; token != "" {
			request.Header.Set("Authorization", "Bearer "+token)
		}
		for i := 0; i < len(headers); i += 2 {
			request.Header.Set(headers[i], headers[i+1])
		}
		return c.env.Send(request)
	}
	response := send()
	if response.Status == http.StatusUnauthorized && c.refresh() {
		return send()
	}
	return response
}

func (c *Client) refresh() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.tokens.RefreshToken == "" {
		return false
	}
	response := c.env.Anonymous().Post("/auth/refresh", JSON{"refreshToken": c.tokens.RefreshToken})
	if response.Status != http.StatusOK {
		return false
	}
	c.tokens = As[auth.Tokens](response)
	return true
}

// Send makes a request as it is, and follows no redirect.
func (e *Env) Send(request *http.Request) *Response {
	e.t.Helper()
	response, err := e.server.Client().Transport.RoundTrip(request)
	require.NoError(e.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(e.t, err)
	return &Response{response.StatusCode, response.Header, body, e.t, request.Method + " " + request.URL.Path}
}

// Response is an answer, read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request string
}

// OK requires success.
func (r *Response) OK() *Response {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "%s answered %d %.500s", r.request, r.Status, r.Body)
	return r
}

// Fails requires a status and an error code.
func (r *Response) Fails(status int, code fault.Code) fault.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "%s answered %.500s", r.request, r.Body)
	var failure fault.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &failure))
	require.Equal(r.t, code, failure.Code, r.request)
	return failure
}

// Invalid requires this one field error and no other.
func (r *Response) Invalid(field string, code fault.FieldCode) {
	r.t.Helper()
	failure := r.Fails(http.StatusUnprocessableEntity, "invalid")
	require.Equal(r.t, []fault.FieldError{{Field: field, Code: code}}, failure.Fields, r.request)
}

// As requires success and decodes the answer.
func As[T any](r *Response) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.OK().Body, &value))
	return value
}
