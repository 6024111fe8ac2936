// Package text holds the product's rules for what people type.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// Tidy gives the form in which text is counted and stored: NFC, trimmed as JavaScript trims.
// Text with nothing to see in it becomes empty, so that it cannot pass for a name or a title.
func Tidy(s string) string {
	if !strings.ContainsFunc(s, isVisible) {
		return ""
	}
	return strings.TrimFunc(norm.NFC.String(s), func(r rune) bool {
		return r == '\uFEFF' || (unicode.IsSpace(r) && r != '\u0085')
	})
}

func isVisible(r rune) bool {
	return r == 0 || (!unicode.IsSpace(r) && !unicode.In(r, unicode.Cf, unicode.Cc))
}

// WesternDigits replaces Arabic and Persian digits with 0-9.
func WesternDigits(s string) string {
	return strings.Map(func(r rune) rune {
		switch {
		case r >= '٠' && r <= '٩':
			return '0' + r - '٠'
		case r >= '۰' && r <= '۹':
			return '0' + r - '۰'
		}
		return r
	}, s)
}

// Cut shortens text to so many characters, the last being an ellipsis.
func Cut(s string, characters int) string {
	if utf8.RuneCountInString(s) <= characters {
		return s
	}
	end := 0
	for range characters - 1 {
		_, size := utf8.DecodeRuneInString(s[end:])
		end += size
	}
	return s[:end] + "…"
}
