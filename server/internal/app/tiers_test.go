package app_test

import (
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// tiers run from the bottom up. A package may import from its own tier and those below.
var tiers = [][]string{
	{"internal/platform", "migrations"},
	{"internal/feature/settings", "internal/feature/media", "internal/feature/notification", "internal/feature/points", "internal/feature/member", "internal/feature/access", "internal/feature/audit"},
	{
		"internal/feature/auth", "internal/feature/course", "internal/feature/feed", "internal/feature/chat", "internal/feature/directory", "internal/feature/push", "internal/feature/video",
		"internal/feature/calendar", "internal/feature/board", "internal/feature/task", "internal/feature/goal", "internal/feature/contact",
	},
	{"internal/feature/team", "internal/feature/moderation", "internal/feature/home", "internal/feature/account"},
	{"internal/feature/roster", "internal/feature/invitation", "internal/feature/dashboard", "internal/feature/backup"},
	{"internal/app"},
	{"internal/demo"},
	{"cmd"},
	{"internal/apptest"},
}

func tierOf(path string) int {
	return slices.IndexFunc(tiers, func(roots []string) bool {
		return slices.ContainsFunc(roots, func(root string) bool { return strings.HasPrefix(path+"/", "ttc/"+root+"/") })
	})
}

func TestNoPackageImportsUpwardsOrAnotherFeaturesQueries(t *testing.T) {
	t.Parallel()
	listed, err := exec.Command("go", "list", "-f", `{{.ImportPath}} {{join .Imports " "}}`, "ttc/...").Output()
	require.NoError(t, err)
	require.Contains(t, string(listed), "ttc/internal/feature/auth ")
	for line := range strings.Lines(string(listed)) {
		paths := strings.Fields(line)
		importer := paths[0]
		require.NotEqual(t, -1, tierOf(importer), "give %s a tier", importer)
		for _, imported := range paths[1:] {
			assert.LessOrEqual(t, tierOf(imported), tierOf(importer), "%s imports %s", importer, imported)
			if owner, isStore := strings.CutSuffix(imported, "/store"); isStore {
				assert.Equal(t, owner, importer, "only its own feature may use %s", imported)
			}
		}
	}
}
