package application_test

import (
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// layers lists the packages from the top down. A package that is not listed is a foundation.
var layers = [][]string{
	{"apitest"},
	{"application"},
	{"httpapi", "jobs"},
	{"onboarding", "dashboard", "privacy", "payrollfile"},
	{"auth", "payroll", "announcement", "birthday", "feedback"},
	{"attendance"},
	{"leave"},
	{"member"},
	{"schedule", "billing"},
	{"company"},
	{"notification", "audit"},
}

func getDepth(packageName string) int {
	if index := slices.IndexFunc(layers, func(layer []string) bool { return slices.Contains(layer, packageName) }); index >= 0 {
		return index
	}
	return len(layers)
}

func TestPackagesImportOnlyLowerLayers(t *testing.T) {
	const prefix = "kaamkaaj/internal/"
	listing, err := exec.Command("go", "list", "-f", `{{.Name}} {{join .Imports " "}}`, prefix+"...").Output()
	require.NoError(t, err)

	for line := range strings.Lines(string(listing)) {
		fields := strings.Fields(line)
		importer := fields[0]
		for _, importPath := range fields[1:] {
			if imported, isInternal := strings.CutPrefix(importPath, prefix); isInternal && getDepth(imported) < len(layers) {
				assert.Greater(t, getDepth(imported), getDepth(importer), "%s imports %s", importer, imported)
			}
		}
	}
}
