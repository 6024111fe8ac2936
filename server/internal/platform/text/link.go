package text

import (
	"net/url"
	"strconv"
	"strings"
	"unicode"

	"ttc/internal/platform/fault"
)

var badLink = fault.DefineField("bad_link")

// Link checks an address that members will open: https, a host and no credentials. Otherwise it answers a fault on field.
func Link(typed, field string) (string, error) {
	parsed, err := url.Parse(typed)
	if err != nil || parsed.Scheme != "https" || parsed.User != nil || strings.Trim(parsed.Hostname(), ".") == "" ||
		strings.ContainsFunc(typed, disguisesLink) {
		return "", badLink.On(field)
	}
	if _, err := strconv.ParseUint("0"+parsed.Port(), 10, 16); err != nil {
		return "", badLink.On(field)
	}
	// Keyboards capitalise the first letter, and Android opens a scheme only in lower case.
	return parsed.Scheme + typed[len(parsed.Scheme):], nil
}

// Browsers read a backslash as a slash, so they would see another host than Go does.
func disguisesLink(r rune) bool { return r == '\\' || unicode.IsSpace(r) || !isVisible(r) }
