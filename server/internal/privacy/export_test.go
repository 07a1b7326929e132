package privacy_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"fmt"
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/privacy"
	"kaamkaaj/internal/spreadsheet"
)

// record holds the cells of a row by column title.
type record = map[string]string

// downloadExport returns the rows of each worksheet by its name, and of each CSV file by the file's name.
func downloadExport(t *testing.T, owner *apitest.Client, language string) map[string][]record {
	body := owner.Get("/company/export?language=" + language).RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	sheets := map[string][]record{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		if text, isCSV := strings.CutPrefix(string(content), spreadsheet.ByteOrderMark); isCSV {
			rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
			require.NoError(t, err)
			sheets[file.Name] = convertRows(rows)
			continue
		}
		workbook, err := excelize.OpenReader(bytes.NewReader(content))
		require.NoError(t, err)
		for _, name := range workbook.GetSheetList() {
			rows, err := workbook.GetRows(name, excelize.Options{RawCellValue: true})
			require.NoError(t, err)
			sheets[name] = convertRows(rows)
		}
	}
	return sheets
}

func convertRows(rows [][]string) (records []record) {
	for _, cells := range rows[1:] {
		converted := record{}
		for index, cell := range cells {
			if cell != "" {
				converted[rows[0][index]] = cell
			}
		}
		records = append(records, converted)
	}
	return records
}

func TestExportCoversEveryCompanyTable(t *testing.T) {
	t.Parallel()
	// receipt_claims holds only hashes.
	covered := append(privacy.ListExportedTables(), "receipt_claims")

	assert.Subset(t, covered, listCompanyTables(apitest.NewServer(t)))
}

func TestExportContent(t *testing.T) {
	company := newFilledCompany(t)
	company.server.MustCreateCompany(JSON{"name": "Other Stores"}).MustAddMember(JSON{"name": "Other Person"})

	sheets := downloadExport(t, company.owner, "en")

	t.Run("decrypts identifiers and keeps their leading zeros", func(t *testing.T) {
		assert.Subset(t, sheets["Salary slips"][0], record{"Bank account": bankAccount, "PAN": pan})
		assert.Contains(t, fmt.Sprint(sheets["Employees"]), "Bank account:"+bankAccount)
	})
	t.Run("writes amounts in rupees", func(t *testing.T) {
		assert.Subset(t, sheets["Salary slips"][0], record{"Month": "05/2026", "Basic": "20000", "Net pay": fmt.Sprint(company.slip.Net / 100)})
		assert.Subset(t, sheets["Other deductions"][0], record{"Name": "Uniform", "Amount": "300"})
	})
	t.Run("writes times in IST and options in words", func(t *testing.T) {
		assert.Subset(t, sheets["punches.csv"][0], record{"Employee": "Meena Iyer", "Type": "In", "Time": "09/06/2026 09:30:00"})
		assert.Subset(t, sheets["Shift hours"][0], record{"Start": "09:30", "Week-offs": "Sunday"})
	})
	t.Run("gives anonymous feedback no sender, id or time", func(t *testing.T) {
		expected := record{"Date": "10/06/2026", "Rating": "2", "Text": "=1+1 fans are broken", "Reviewed": "No"}
		assert.Equal(t, []record{expected}, sheets["Feedback"])
	})
	t.Run("has a muster roll for each month", func(t *testing.T) {
		assert.NotEmpty(t, sheets["May 2026"])
		assert.NotEmpty(t, sheets["June 2026"])
	})
	t.Run("holds no ciphertext and no other company", func(t *testing.T) {
		assert.NotRegexp(t, "dev:|Other Stores|Other Person", fmt.Sprint(sheets))
	})
	t.Run("is audited", func(t *testing.T) {
		assert.Contains(t, fmt.Sprint(sheets["audit-log.csv"]), "companyExported")
	})
}

func TestExportInHindi(t *testing.T) {
	company := newFilledCompany(t)

	sheets := downloadExport(t, company.owner, "hi")

	assert.Subset(t, sheets["वेतन पर्चियाँ"][0], record{"स्थिति": "फ़ाइनल", "बेसिक": "20000"})
}

func TestExportWorksAfterExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.MustCreateTrialCompany(JSON{"name": companyName})
	server.SetNow("2026-07-01 10:00")

	assert.Equal(t, companyName, downloadExport(t, owner, "en")["Company"][0]["Name"])
}
