package api_test

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ttc/internal/platform/api"
	"ttc/internal/platform/metrics"
)

func serve(t *testing.T, register func(*api.Router)) *httptest.Server {
	mux := api.NewMux(api.Front{Log: slog.New(slog.DiscardHandler), Metrics: metrics.New(nil, nil)})
	register(api.NewRouter(mux, nil))
	server := httptest.NewUnstartedServer(mux)
	server.Config.ReadTimeout, server.Config.WriteTimeout = 200*time.Millisecond, 200*time.Millisecond
	server.Start()
	t.Cleanup(server.Close)
	return server
}

func TestAnUploadMayOutlastTheServersOwnDeadlines(t *testing.T) {
	t.Parallel()
	type Received struct{ Text string }
	server := serve(t, func(r *api.Router) {
		api.HandleUpload(r, api.Op{ID: "send", Route: "POST /file", Access: api.Public}, 9,
			func(_ context.Context, _ api.Caller, _ *api.None, read api.ReadFile) (Received, error) {
				content, err := read()
				return Received{string(content)}, err
			})
	})
	body, sender := io.Pipe()
	time.AfterFunc(500*time.Millisecond, func() {
		_, _ = io.WriteString(sender, "late")
		_ = sender.Close()
	})
	response, err := server.Client().Post(server.URL+"/file", "text/csv", io.MultiReader(strings.NewReader("too "), body))
	require.NoError(t, err)
	defer response.Body.Close()
	answer, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.JSONEq(t, `{"Text": "too late"}`, string(answer))
}

func TestHalfADownloadDoesNotPassForAWholeOne(t *testing.T) {
	t.Parallel()
	server := serve(t, func(r *api.Router) {
		api.HandleDownload(r, api.Op{ID: "get", Route: "GET /file", Access: api.Public},
			func(context.Context, api.Caller, *api.None) (api.Download, error) {
				return api.Download{Name: "a.csv", ContentType: "text/csv", Write: func(w io.Writer) error {
					_, _ = io.WriteString(w, strings.Repeat("row\n", 100_000))
					return errors.New("the database went away")
				}}, nil
			})
	})
	response, err := server.Client().Get(server.URL + "/file")
	if err == nil {
		defer response.Body.Close()
		require.Equal(t, http.StatusOK, response.StatusCode)
		_, err = io.ReadAll(response.Body)
	}
	require.Error(t, err)
}
