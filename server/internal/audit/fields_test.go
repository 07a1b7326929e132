package audit_test

import (
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/internal/httpapi"
)

var (
	// valuesPattern matches a Values literal, or a line that assigns to a field of a Change.
	valuesPattern = regexp.MustCompile(`audit\.Values\{[^}]*\}|\.(Before|After)\[".*`)
	keyPattern    = regexp.MustCompile(`"(\w+)"[:\]]`)
)

func listEnumValues(schemaName string) []any {
	return httpapi.GetContract().Document.Components.Schemas[schemaName].Value.Enum
}

// The app has a label for each AuditField, so a recorded field that is not in the enum could not be shown.
func TestAuditFieldListsEveryRecordedField(t *testing.T) {
	paths, err := filepath.Glob("../*/*.go")
	require.NoError(t, err)
	var recorded []any
	for _, path := range paths {
		source, err := os.ReadFile(path)
		require.NoError(t, err)
		for _, values := range valuesPattern.FindAllString(string(source), -1) {
			for _, key := range keyPattern.FindAllStringSubmatch(values, -1) {
				recorded = append(recorded, key[1])
			}
		}
	}

	require.NotEmpty(t, recorded)
	assert.Subset(t, listEnumValues("AuditField"), recorded)
}
