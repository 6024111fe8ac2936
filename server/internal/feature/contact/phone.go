package contact

import (
	"crypto/sha256"
	"encoding/binary"
	"strings"
	"unicode"

	"ttc/internal/platform/text"
)

// subscriberDigits is the end of a number, which is the same with and without the country's code.
const subscriberDigits = 8

func isDigit(r rune) bool { return r >= '0' && r <= '9' }

// isInNumber allows the punctuation that people write numbers with, and the direction marks that phones put around them.
func isInNumber(r rune) bool {
	return isDigit(r) || strings.ContainsRune("+()./", r) || (r > unicode.MaxASCII && unicode.In(r, unicode.Zs, unicode.Pd, unicode.Cf)) || r == ' ' || r == '-'
}

func digitsOf(written string) string {
	return strings.Map(func(r rune) rune {
		if isDigit(r) {
			return r
		}
		return -1
	}, written)
}

// subscriberOf is the same for 06 12 34 56 78 and +33612345678.
func subscriberOf(phone string) string {
	digits := digitsOf(phone)
	return strings.TrimLeft(digits[max(0, len(digits)-subscriberDigits):], "0")
}

// numbersIn gives the digits of each number in some text, for searching.
func numbersIn(written string) string {
	var numbers []string
	for run := range strings.FieldsFuncSeq(text.WesternDigits(written), func(r rune) bool { return !isInNumber(r) }) {
		if digits := digitsOf(run); digits != "" {
			numbers = append(numbers, digits)
		}
	}
	return strings.Join(numbers, " ")
}

// numberPatterns are the LIKE patterns that find a number or a part of it, and none for a search that holds words.
func numberPatterns(typed string) []string {
	typed = text.WesternDigits(typed)
	digits := digitsOf(typed)
	if digits == "" || strings.ContainsFunc(typed, func(r rune) bool { return !isInNumber(r) }) {
		return nil
	}
	// 0612 also finds +33 612, but 06 doesn't find every number with a 6.
	if subscriber := subscriberOf(digits); len(subscriber) >= 3 {
		digits = subscriber
	}
	return []string{"%" + digits + "%"}
}

// identityOf is the same for two spellings of one name and number.
func identityOf(name, phone string) int64 {
	return digestOf(strings.ToLower(strings.Join(strings.Fields(name), " ")) + "\x00" + subscriberOf(phone))
}

func digestOf(s string) int64 {
	sum := sha256.Sum256([]byte(s))
	return int64(binary.BigEndian.Uint64(sum[:]))
}
