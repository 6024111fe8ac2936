package auth

import (
	"context"
	_ "embed"
	"runtime"
	"slices"
	"strings"
	"unicode"

	"github.com/alexedwards/argon2id"
	"github.com/trustelem/zxcvbn"
	"golang.org/x/sync/semaphore"

	"ttc/internal/platform/fault"
	"ttc/internal/platform/text"
)

const (
	// minScore stands for about a hundred million guesses.
	minScore = 3
	// The estimate's cost grows steeply with length, and a good password is good within this many characters.
	judgedCharacters = 40
)

var (
	passwordCommon   = fault.DefineField("password_common")
	passwordPersonal = fault.DefineField("password_personal")
	passwordPattern  = fault.DefineField("password_pattern")
)

var (
	hashParams = &argon2id.Params{Memory: 19456, Iterations: 2, Parallelism: 1, SaltLength: 16, KeyLength: 32}
	// hashing leaves half of the cores to everything else during a rush of sign-ins.
	hashing = semaphore.NewWeighted(int64(min(max(runtime.GOMAXPROCS(0)/2, 1), 4)))
)

var (
	//go:embed common-words.txt
	commonWordsFile string
	// commonWords adds to zxcvbn, which knows English words and keyboards alone. A line is one word or phrase.
	commonWords = strings.Split(inASCII(commonWordsFile+strings.ReplaceAll(commonWordsFile, " ", "")), "\n")
)

// hashNewPassword refuses an easily guessed password with the reason.
func hashNewPassword(ctx context.Context, password string, personal ...string) (string, error) {
	if err := hashing.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer hashing.Release(1)
	if weakness := weaknessOf(password, personal...); weakness != "" {
		return "", weakness.On("password")
	}
	return argon2id.CreateHash(password, hashParams)
}

// passwordMatches takes as long without a hash as with one, so that its speed doesn't reveal who has an account.
func passwordMatches(ctx context.Context, password, hash string) (bool, error) {
	if err := hashing.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer hashing.Release(1)
	if hash == "" {
		_, err := argon2id.CreateHash(password, hashParams)
		return false, err
	}
	return argon2id.ComparePasswordAndHash(password, hash)
}

// weaknessOf is "" for a password that is hard enough to guess.
func weaknessOf(password string, personal ...string) fault.FieldCode {
	var ownWords []string
	for _, detail := range personal {
		detail = strings.ToLower(detail)
		words := strings.FieldsFunc(detail, func(r rune) bool { return !unicode.IsLetter(r) })
		ownWords = slices.Concat(ownWords, []string{detail, strings.Join(words, "")}, words)
	}
	for i, word := range ownWords {
		ownWords[i] = inASCII(word)
	}
	judged := inASCII(password)
	judged = judged[:min(len(judged), judgedCharacters)]
	result := zxcvbn.PasswordStrength(judged, slices.Concat(ownWords, commonWords))
	if result.Score >= minScore {
		return ""
	}
	weakness := passwordPattern
	for _, match := range result.Sequence {
		if slices.Contains(ownWords, match.MatchedWord) && match.MatchedWord != "" {
			return passwordPersonal
		}
		if match.Pattern == "dictionary" {
			weakness = passwordCommon
		}
	}
	return weakness
}

// inASCII gives each other character a Latin letter to stand for it. zxcvbn counts bytes,
// and would take one Arabic letter typed ten times for a strong password.
func inASCII(s string) string {
	return strings.Map(func(r rune) rune {
		if r > unicode.MaxASCII {
			return 'a' + unicode.ToLower(r)%26
		}
		return r
	}, text.WesternDigits(s))
}
