package settings

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/platform/api"
)

func TestTextsHaveTheSameSectionsInEveryLanguage(t *testing.T) {
	seen := map[string]bool{}
	for _, language := range api.Languages {
		texts, err := shippedIn(language)
		require.NoError(t, err)
		assert.Equal(t, []int{6, 4}, []int{strings.Count(texts.Rules, "## "), strings.Count(texts.Privacy, "## ")}, language)
		seen[texts.Rules], seen[texts.Privacy], seen[texts.Contact] = true, true, true
	}
	assert.Len(t, seen, 15, "no text is a copy of another language's")
}
