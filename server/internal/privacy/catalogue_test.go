package privacy

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// ListExportedTables exposes the tables of exportFiles to the HTTP tests.
func ListExportedTables() (tables []string) {
	for _, file := range exportFiles {
		for _, sheet := range file.sheets {
			tables = append(tables, sheet.table)
		}
	}
	return tables
}

func TestEveryTitleHasHindiText(t *testing.T) {
	for _, file := range exportFiles {
		for _, sheet := range file.sheets {
			assert.NotEmpty(t, hindiTitles[sheet.title], sheet.title)
			for _, column := range sheet.columns {
				assert.NotEmpty(t, hindiTitles[column.title], column.title)
			}
		}
	}
}
