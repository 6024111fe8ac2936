package text

import "unicode"

const trigramLength = 3

// BestForIndex picks the word of a search that narrows it most, and tells whether a trigram index can look it up.
func BestForIndex(words []string) (best string, isIndexed bool) {
	most := 0
	for _, word := range words {
		letters := 0
		for _, r := range word {
			if unicode.IsLetter(r) || unicode.IsDigit(r) {
				letters++
			}
		}
		if letters > most {
			best, most = word, letters
		}
	}
	return best, most >= trigramLength
}
