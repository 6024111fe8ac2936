// Package webapp serves the browser build of the app.
package webapp

import (
	"io"
	"io/fs"
	"mime"
	"net/http"
	"path"
	"strings"
	"time"
)

// Prefix is where the app lives.
const Prefix = "/app/"

// encodings are the compressed twins that the build writes beside each file, best first.
var encodings = []struct{ name, suffix string }{{"br", ".br"}, {"gzip", ".gz"}}

// Handler serves files from build, and the app's page for every screen's address.
// Signed file links use publicOrigin, which can differ from the address in the browser's bar.
func Handler(build fs.FS, publicOrigin string) http.Handler {
	policy := strings.Join([]string{
		"default-src 'self'",
		"style-src 'self' 'unsafe-inline'",
		"worker-src 'self' blob:", // the HEIC decoder
		"img-src 'self' blob: data: " + publicOrigin,
		"media-src 'self' blob: " + publicOrigin,
		"connect-src 'self' blob: data: " + publicOrigin,
		"object-src 'none'", "base-uri 'none'", "form-action 'self'", "frame-ancestors 'none'",
	}, "; ")

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		name := strings.TrimPrefix(r.URL.Path, Prefix)
		hasHashedName := strings.HasPrefix(name, "_expo/") || strings.HasPrefix(name, "assets/")
		if info, err := fs.Stat(build, name); err != nil || info.IsDir() {
			if hasHashedName {
				http.NotFound(w, r)
				return
			}
			name = "index.html"
		}
		header := w.Header()
		header.Set("Content-Security-Policy", policy)
		header.Set("Vary", "Accept-Encoding")
		header.Set("Cache-Control", "no-cache")
		if hasHashedName {
			header.Set("Cache-Control", "public, max-age=31536000, immutable")
		}
		if contentType := mime.TypeByExtension(path.Ext(name)); contentType != "" {
			header.Set("Content-Type", contentType)
		}
		for _, encoding := range encodings {
			if _, err := fs.Stat(build, name+encoding.suffix); err == nil && accepts(r, encoding.name) {
				header.Set("Content-Encoding", encoding.name)
				name += encoding.suffix
				break
			}
		}
		serveFile(w, r, build, name)
	})
}

func accepts(r *http.Request, encoding string) bool {
	for offer := range strings.SplitSeq(r.Header.Get("Accept-Encoding"), ",") {
		if name, params, err := mime.ParseMediaType(offer); err == nil && name == encoding {
			return params["q"] != "0"
		}
	}
	return false
}

// serveFile is http.ServeFileFS without its redirect of index.html.
func serveFile(w http.ResponseWriter, r *http.Request, build fs.FS, name string) {
	file, err := build.Open(name)
	if err != nil {
		http.NotFound(w, r)
		return
	}
	defer file.Close()
	// Scripts are large and some connections are slow.
	_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(5 * time.Minute))
	http.ServeContent(w, r, name, time.Time{}, file.(io.ReadSeeker))
}
