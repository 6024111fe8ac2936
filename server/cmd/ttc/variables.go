package main

import (
	"fmt"
	"slices"
	"strings"

	"github.com/agnivade/levenshtein"
	"github.com/alecthomas/kong"
)

const slipsInAName = 2

// checkVariables refuses a misspelt setting, which would silently leave its default in force.
// Names that resemble no setting belong to other programs, such as the phone app's build.
func checkVariables(model *kong.Application, environment []string) error {
	var known []string
	for _, command := range model.Leaves(false) {
		for _, flag := range command.Flags {
			known = append(known, flag.Envs...)
		}
	}
	for _, entry := range environment {
		name, _, _ := strings.Cut(entry, "=")
		if !strings.HasPrefix(name, "TTC_") || slices.Contains(known, name) {
			continue
		}
		slips := func(setting string) int { return levenshtein.ComputeDistance(strings.ToUpper(name), setting) }
		if nearest := slices.MinFunc(known, func(a, b string) int { return slips(a) - slips(b) }); slips(nearest) <= slipsInAName {
			return fmt.Errorf("%s is not a setting. Did you mean %s?", name, nearest)
		}
	}
	return nil
}
