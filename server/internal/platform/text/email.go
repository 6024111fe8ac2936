package text

import (
	"net/mail"
	"strings"
	"unicode"
)

const maxEmailBytes = 254

// CanonicalEmail also drops the invisible direction marks that come along when an address is copied from Arabic text.
func CanonicalEmail(typed string) string {
	return strings.TrimSpace(strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Cf, r) {
			return -1
		}
		return unicode.ToLower(r)
	}, typed))
}

// IsEmail tells whether email is one bare address.
func IsEmail(email string) bool {
	if _, domain, _ := strings.Cut(email, "@"); len(email) > maxEmailBytes || !strings.Contains(domain, ".") {
		return false
	}
	parsed, err := mail.ParseAddress(email)
	return err == nil && parsed.Address == email
}
