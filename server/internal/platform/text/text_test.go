package text_test

import (
	"flag"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ttc/internal/platform/text"
)

func TestTidy(t *testing.T) {
	for typed, stored := range map[string]string{
		"\ufeff Zoe\u0301\u00a0\n": "Zoé", "a  b\nc": "a  b\nc", "\u200b\u200f \t": "", "👩\u200d💻": "👩\u200d💻",
	} {
		assert.Equal(t, stored, text.Tidy(typed))
	}
}

func TestTidyTextStaysAsItIs(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		once := text.Tidy(rapid.String().Draw(t, "typed"))
		assert.Equal(t, once, text.Tidy(once))
	})
}

func TestACodeSurvivesHowPeopleTypeIt(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		code := text.NewCode(8)
		require.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, code)
		var typed strings.Builder
		for _, r := range strings.ToLower(code) {
			if r <= '9' {
				r += rapid.SampledFrom([]rune{'0', '٠', '۰'}).Draw(t, "zero") - '0'
			}
			typed.WriteString(string(r) + rapid.SampledFrom([]string{"", " ", "-", "–", "\u00a0", "\u200f"}).Draw(t, "gap"))
		}
		assert.Equal(t, code, text.CanonicalCode(typed.String()))
	})
}
