package localpg

import (
	"errors"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

const oldestMajor = 15

// usualPlaces are where Debian, Red Hat and Homebrew keep programs that are not on PATH.
var usualPlaces = []string{
	"/usr/lib/postgresql/*/bin", "/usr/pgsql-*/bin",
	"/opt/homebrew/opt/postgresql*/bin", "/usr/local/opt/postgresql*/bin",
}

var majorInVersion = regexp.MustCompile(`\(PostgreSQL\) (\d+)`)

// Installed maps each usable major version of one of Postgres's programs to its folder.
func Installed(name string) map[int]string {
	var candidates []string
	for _, pattern := range usualPlaces {
		matches, _ := filepath.Glob(filepath.Join(pattern, name))
		candidates = append(candidates, matches...)
	}
	if onPath, err := exec.LookPath(name); err == nil {
		candidates = append(candidates, onPath)
	}
	folders := map[int]string{}
	for _, program := range candidates {
		version, _ := exec.Command(program, "--version").Output()
		if match := majorInVersion.FindSubmatch(version); match != nil {
			if major, _ := strconv.Atoi(string(match[1])); major >= oldestMajor {
				folders[major] = filepath.Dir(program)
			}
		}
	}
	return folders
}

// programsFor picks the programs that can open the cluster in dataPath, or the newest for a new one.
func programsFor(dataPath string) (string, error) {
	folders := Installed("postgres")
	if len(folders) == 0 {
		return "", fmt.Errorf("no PostgreSQL %d or later was found. Install it, or set TTC_DATABASE_URL", oldestMajor)
	}
	newest := slices.Max(slices.Collect(maps.Keys(folders)))
	written, err := os.ReadFile(filepath.Join(dataPath, "PG_VERSION"))
	if errors.Is(err, os.ErrNotExist) {
		return folders[newest], nil
	} else if err != nil {
		return "", err
	}
	version := strings.TrimSpace(string(written))
	major, _ := strconv.Atoi(version)
	if folder, ok := folders[major]; ok {
		return folder, nil
	}
	return "", fmt.Errorf(upgradeSteps, dataPath, version, newest, folders[newest], strings.Join(initOptions, " "))
}

const upgradeSteps = `the database in %[1]s was made by PostgreSQL %[2]s, and this machine has PostgreSQL %[3]d. Nothing was changed.
Install PostgreSQL %[2]s and start again: the data then opens as it is.
To upgrade it, with both versions installed and as the user who owns the folder:
  1. mv %[1]s %[1]s.old
  2. %[4]s/initdb %[5]s %[1]s
  3. %[4]s/pg_upgrade --username=ttc --old-bindir=<PostgreSQL %[2]s's bin folder> --old-datadir=%[1]s.old --new-datadir=%[1]s
  4. Start the server, check the team's data, and only then delete %[1]s.old`
