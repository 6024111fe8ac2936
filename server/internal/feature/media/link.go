package media

import (
	"crypto/hmac"
	"net/http"
	"strconv"
	"strings"
	"time"

	"ttc/internal/platform/fault"
)

const (
	linkLifetime    = 15 * time.Minute
	filesPath       = "/files/"
	thumbnailSuffix = ".small.jpg"
)

var errLinkExpired = fault.Define(http.StatusForbidden, "link_expired")

// link is everything that a signature covers. The size of a download is 0.
type link struct {
	method, key   string
	size, expires int64
}

// URL is a signed link to a file, or "" for no key.
func (s *Service) URL(key string) string {
	if key == "" {
		return ""
	}
	// The link stays the same for a minute, so that a browser's cache recognises it.
	expires := s.clock.Now().Truncate(time.Minute).Add(linkLifetime)
	return s.sign(link{method: http.MethodGet, key: key, expires: expires.Unix()})
}

// ThumbnailURL is a signed link to the small version of a picture, or "" for no key.
func (s *Service) ThumbnailURL(key string) string {
	if key == "" {
		return ""
	}
	return s.URL(key + thumbnailSuffix)
}

func (s *Service) sign(l link) string {
	size := ""
	if l.size > 0 {
		size = "&size=" + strconv.FormatInt(l.size, 10)
	}
	return s.publicURL + filesPath + l.key + "?expires=" + strconv.FormatInt(l.expires, 10) + size + "&signature=" + s.signature(l)
}

func (s *Service) signature(l link) string {
	return s.linkKey.Sign(l.method, strconv.FormatInt(l.size, 10), strconv.FormatInt(l.expires, 10), l.key)
}

func (s *Service) verify(r *http.Request, method string) (link, error) {
	query := r.URL.Query()
	l := link{method: method, key: strings.TrimPrefix(r.URL.Path, filesPath)}
	// What isn't a number counts as 0, and the signature decides.
	l.size, _ = strconv.ParseInt(query.Get("size"), 10, 64)
	l.expires, _ = strconv.ParseInt(query.Get("expires"), 10, 64)
	if !hmac.Equal([]byte(query.Get("signature")), []byte(s.signature(l))) {
		return link{}, fault.Forbidden
	}
	if s.clock.Now().Unix() >= l.expires {
		return link{}, errLinkExpired
	}
	return l, nil
}
