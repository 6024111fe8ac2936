package text

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// codeAlphabet leaves out 0, O, 1, I and L, which people confuse.
const codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

// NewCode makes a random code that can be read aloud and typed.
func NewCode(length int) string {
	code := make([]byte, 0, length)
	for len(code) < length {
		var random [1]byte
		rand.Read(random[:])
		if index := int(random[0] % 32); index < len(codeAlphabet) {
			code = append(code, codeAlphabet[index])
		}
	}
	return string(code)
}

// CanonicalCode reads a code as typed: case, spaces, dashes and the kind of digits don't matter.
func CanonicalCode(typed string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsSpace(r) || unicode.In(r, unicode.Pd, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(r)
	}, WesternDigits(typed))
}
